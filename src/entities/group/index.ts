export { createInviteLink, parseInviteLink } from './model/inviteLink';
export { getMemberLoadState } from './model/memberLoadState';
export { MemberAvatars } from './ui/MemberAvatars';
export { RefreshErrorBanner } from './ui/RefreshErrorBanner';
export { RiderRow } from './ui/RiderRow';
export { ScoreCard } from './ui/ScoreCard';

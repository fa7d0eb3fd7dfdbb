export { invalidateShareQueries, useShareList, type ShareList } from './model/shareQueries';
export { getShareStatus, type Share } from './model/shareStatus';
export { useRefreshSharesOnFocus } from './model/useRefreshSharesOnFocus';
export { RiderCapacity } from './ui/RiderCapacity';
export { ShareCard, type ShareActions } from './ui/ShareCard';
export { SharePills } from './ui/SharePills';

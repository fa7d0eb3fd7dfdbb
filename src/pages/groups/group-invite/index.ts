export { GroupInvitePage } from './ui/GroupInvitePage';

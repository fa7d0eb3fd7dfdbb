export { BlockedRidersPage } from './ui/BlockedRidersPage';

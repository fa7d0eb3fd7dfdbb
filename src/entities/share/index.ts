export { getShareStatus, type Share } from './model/shareStatus';
export { invalidateShareQueries, useShareList } from './model/shareQueries';
export { ShareCard, type ShareActions } from './ui/ShareCard';

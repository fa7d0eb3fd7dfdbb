export { ShareDetailPage } from './ui/ShareDetailPage';

export { RideDetailPage } from './ui/RideDetailPage';

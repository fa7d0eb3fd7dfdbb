export { TrackDetailPage } from './ui/TrackDetailPage';

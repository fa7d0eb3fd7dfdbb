export { PlaceDetailPage } from './ui/PlaceDetailPage';

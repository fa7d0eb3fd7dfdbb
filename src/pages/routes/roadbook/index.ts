export { RoadbookPage } from './ui/RoadbookPage';

export { getNoteWording } from './model/noteWording';
export { RoadbookRowView } from './ui/RoadbookRowView';

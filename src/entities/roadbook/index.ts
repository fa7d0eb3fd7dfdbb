export { getNoteWording, translateWording } from './model/noteWording';
export { listRowMarks, type RowMark } from './model/rowMarks';
export { DrawingView } from './ui/DrawingView';
export { RoadbookExcerpt } from './ui/RoadbookExcerpt';
export { RoadbookRowView } from './ui/RoadbookRowView';

export { ShareSheetPage } from './ui/ShareSheetPage';

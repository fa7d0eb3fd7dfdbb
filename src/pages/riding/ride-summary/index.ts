export { RideSummaryPage } from './ui/RideSummaryPage';

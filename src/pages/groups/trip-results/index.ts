export { ResultMapPage } from './ui/ResultMapPage';
export { ResultsPage } from './ui/ResultsPage';

export { ExportPage } from './ui/ExportPage';

export { StoredFilesPage } from './ui/StoredFilesPage';

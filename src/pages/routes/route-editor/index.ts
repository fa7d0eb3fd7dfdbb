export { useDraftCleanup } from './model/storage/useDraftCleanup';
export { RouteEditorPage } from './ui/RouteEditorPage';

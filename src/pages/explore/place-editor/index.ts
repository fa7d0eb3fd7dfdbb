export { PlaceEditorPage } from './ui/PlaceEditorPage';

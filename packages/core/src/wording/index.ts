export { ENGLISH_WORDING, WORDING_NAMESPACE, type TranslateWording } from './englishWording';
export { describeNote, formatNoteText, type NoteWording } from './noteWording';
export { convertSpeedLimit, formatCap, formatRowDistance, type Units } from './rowFigures';

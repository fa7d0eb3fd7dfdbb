export { ENGLISH_WORDING, WORDING_NAMESPACE, type TranslateWording } from './englishWording';
export { insertNoBreakSpaces } from './lineBreaks';
export {
  WORDING_SEPARATOR,
  describeNote,
  formatNoteText,
  hasGeneratedText,
  type NoteWording,
} from './noteWording';
export { convertSpeedLimit, formatCap, formatRowDistance, type Units } from './rowFigures';

export { buildFileName, type FileKind } from './fileName';

export { parseChunkedJson, stringifyChunkedJson } from './chunkedJson';

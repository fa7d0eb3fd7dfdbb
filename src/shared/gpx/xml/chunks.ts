import { MAX_XML_DEPTH, MAX_XML_ELEMENT_LENGTH } from '@dustbook/core/limits';
import { FileError } from '../fileError';
import { getLocalName, readToken, type XmlToken } from './tokens';

/** About 400 track points, which Hermes parses in a few frames. */
const CHUNK_LENGTH = 48 * 1024;
/** More than `CHUNK_LENGTH` can hold, so only a single oversized point reaches it. */
const MAX_CHUNK_TOKEN_COUNT = 20_000;
const MAX_PROLOG_LENGTH = 64 * 1024;
const HTML_START = /^\s*(?:<\?xml[^>]*>\s*)?<(?:!doctype )?html/i;
const POINT_NAMES = new Set(['trkpt', 'rtept', 'wpt']);

/** A part of the document that is well-formed XML on its own. */
export interface XmlChunk {
  xml: string;
  /** How many leading start tags reopen elements of the previous chunk. */
  reopenedCount: number;
  /** The fraction of the document up to the end of this chunk. */
  progress: number;
}

function readRootToken(text: string): XmlToken {
  const firstCharacter = text.trimStart().charAt(0);
  if (firstCharacter === '') throw new FileError('empty_file', 'The file has no content');
  if (firstCharacter !== '<') throw new FileError('other_format', 'The file is not XML');
  if (HTML_START.test(text)) throw new FileError('web_page', 'The file is an HTML page');
  let token = readToken(text, 0);
  while (token?.kind === 'ignored' && token.startIndex < MAX_PROLOG_LENGTH) {
    token = readToken(text, token.endIndex);
  }
  if (!token) throw new FileError('truncated', 'The file ends before its root element');
  const rootName = getLocalName(token.name);
  if (rootName === 'gpx') return token;
  throw new FileError(
    'other_format',
    `Expected the root element <gpx>, found <${rootName.slice(0, 50)}>`
  );
}

function requireNoElementAfter(text: string, rootEndIndex: number): void {
  let token = readToken(text, rootEndIndex);
  while (token?.kind === 'ignored' && token.startIndex < rootEndIndex + MAX_PROLOG_LENGTH) {
    token = readToken(text, token.endIndex);
  }
  if (token) {
    throw new FileError('malformed_xml', `Markup follows </gpx> at offset=${token.startIndex}`);
  }
}

function requireParsableSize(length: number, tokenCount: number): void {
  if (length <= MAX_XML_ELEMENT_LENGTH && tokenCount <= MAX_CHUNK_TOKEN_COUNT) return;
  throw new FileError(
    'element_too_large',
    `One element exceeds length=${MAX_XML_ELEMENT_LENGTH} or tagCount=${MAX_CHUNK_TOKEN_COUNT}`
  );
}

function updateOpenTags(openTags: XmlToken[], token: XmlToken): void {
  if (token.kind === 'start' && openTags.push(token) > MAX_XML_DEPTH) {
    throw new FileError('nesting_too_deep', `Elements are nested beyond depth=${MAX_XML_DEPTH}`);
  }
  if (token.kind === 'end' && openTags.pop()?.name !== token.name) {
    throw new FileError('malformed_xml', `Unmatched end tag at offset=${token.startIndex}`);
  }
}

/**
 * Checks that `text` is one well-formed `gpx` element and splits it, because fast-xml-parser
 * neither pauses nor notices truncation. A point is never split, except between its shaping
 * points. The extensions of track points are checked and left out.
 */
export function* splitIntoChunks(text: string): Generator<XmlChunk> {
  const openTags: XmlToken[] = [];
  let token = readRootToken(text);
  let chunk = { xml: '', reopenedCount: 0, startIndex: token.startIndex, tokenCount: 0 };
  let copyIndex = token.startIndex;
  let point: { name: string; depth: number } | null = null;
  let omittedDepth: number | null = null;

  for (;;) {
    const chunkLength = token.startIndex - chunk.startIndex;
    chunk.tokenCount++;
    requireParsableSize(chunkLength, chunk.tokenCount);

    const isElementStart = token.kind === 'start' || token.kind === 'empty';
    const name = isElementStart ? getLocalName(token.name) : '';
    if (
      isElementStart &&
      chunkLength > CHUNK_LENGTH &&
      (point === null || (point.name === 'rtept' && name === 'rpt'))
    ) {
      const endTags = openTags.map((tag) => `</${tag.name}>`).reverse();
      const xml = chunk.xml + text.slice(copyIndex, token.startIndex) + endTags.join('');
      yield { xml, reopenedCount: chunk.reopenedCount, progress: token.startIndex / text.length };
      const startTags = openTags.map((tag) => text.slice(tag.startIndex, tag.endIndex)).join('');
      if (startTags.length > CHUNK_LENGTH) {
        throw new FileError('element_too_large', `The open tags have length=${startTags.length}`);
      }
      chunk = {
        xml: startTags,
        reopenedCount: openTags.length,
        startIndex: token.startIndex,
        tokenCount: 0,
      };
      copyIndex = token.startIndex;
    }

    if (point === null && POINT_NAMES.has(name)) point = { name, depth: openTags.length };
    if (omittedDepth === null && name === 'extensions' && point?.name === 'trkpt') {
      chunk.xml += text.slice(copyIndex, token.startIndex);
      omittedDepth = openTags.length;
    }
    updateOpenTags(openTags, token);
    if (openTags.length === omittedDepth) {
      copyIndex = token.endIndex;
      omittedDepth = null;
    }
    if (openTags.length === point?.depth) point = null;
    if (openTags.length === 0) break;

    const nextToken = readToken(text, token.endIndex);
    if (!nextToken) {
      throw new FileError('truncated', `The file ends with ${openTags.length} unclosed elements`);
    }
    token = nextToken;
  }

  requireNoElementAfter(text, token.endIndex);
  const xml = chunk.xml + text.slice(copyIndex, token.endIndex);
  yield { xml, reopenedCount: chunk.reopenedCount, progress: 1 };
}

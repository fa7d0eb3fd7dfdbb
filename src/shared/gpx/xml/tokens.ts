import { FileError } from '../fileError';

/** One piece of markup, from `startIndex` to before `endIndex`. */
export interface XmlToken {
  /** `ignored` is a comment, a processing instruction or a DOCTYPE. */
  kind: 'start' | 'end' | 'empty' | 'cdata' | 'ignored';
  /** The tag name with its prefix. Empty unless the token is a tag. */
  name: string;
  startIndex: number;
  endIndex: number;
}

const TAG =
  /<(\/?)([^\s<>/!?="']+)(?:\s+[^\s<>/="']+\s*=\s*(?:"[^"<]*"|'[^'<]*')){0,200}\s*(\/?)>/y;

const SECTIONS = [
  { kind: 'cdata', opener: '<![CDATA[', closer: ']]>' },
  { kind: 'ignored', opener: '<!--', closer: '-->' },
  { kind: 'ignored', opener: '<?', closer: '?>' },
  { kind: 'ignored', opener: '<!DOCTYPE', closer: '>' },
  { kind: 'ignored', opener: '<!doctype', closer: '>' },
] as const;

export function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function readSection(text: string, startIndex: number): XmlToken {
  const section = SECTIONS.find(({ opener }) => text.startsWith(opener, startIndex));
  const closerIndex = text.indexOf(section?.closer ?? '>', startIndex);
  if (closerIndex === -1) {
    throw new FileError('truncated', `The markup at offset=${startIndex} has no end`);
  }
  if (!section) throw new FileError('malformed_xml', `Invalid markup at offset=${startIndex}`);
  const isDoctype = section.closer === '>';
  if (isDoctype && text.slice(startIndex, closerIndex).includes('[')) {
    throw new FileError('doctype_entities', `The DOCTYPE at offset=${startIndex} has declarations`);
  }
  const endIndex = closerIndex + section.closer.length;
  return { kind: section.kind, name: '', startIndex, endIndex };
}

/** Returns the first markup at or after `fromIndex`, or null when only text remains. */
export function readToken(text: string, fromIndex: number): XmlToken | null {
  const startIndex = text.indexOf('<', fromIndex);
  if (startIndex === -1) return null;
  TAG.lastIndex = startIndex;
  const match = TAG.exec(text);
  if (!match) return readSection(text, startIndex);
  const kind = match[1] ? 'end' : match[3] ? 'empty' : 'start';
  return { kind, name: match[2], startIndex, endIndex: TAG.lastIndex };
}

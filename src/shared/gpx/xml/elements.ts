import XmlBuilder from 'fast-xml-builder';
import { XMLParser } from 'fast-xml-parser';
import { FileError } from '../fileError';
import type { XmlChunk } from './chunks';
import { getLocalName } from './tokens';

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';
/** A failed write leaves a block of zeros, and the XML around it can still be well-formed. */
const ZEROED_BLOCK = '\0'.repeat(32);

/** A node of fast-xml-parser's ordered output. Its first key is the tag name or `#text`. */
type OrderedNode = { [name: string]: OrderedNode[] } & {
  [TEXT_KEY]?: string;
  [ATTRIBUTES_KEY]?: Record<string, string>;
};

export interface XmlElement {
  /** The tag name without its prefix. */
  name: string;
  qualifiedName: string;
  attributes: Record<string, string>;
  /** The element's own text, trimmed. */
  text: string;
  children: XmlElement[];
  /** True when the element started in an earlier chunk. */
  isContinuation: boolean;
  node: OrderedNode;
}

const ORDERED_OPTIONS = { preserveOrder: true, ignoreAttributes: false, attributeNamePrefix: '' };

// `jPath: false` saves building a path string for each node.
const PARSER_OPTIONS = { ...ORDERED_OPTIONS, parseTagValue: false, jPath: false };

// `htmlEntities` also enables numeric character references.
const entityParser = new XMLParser({ ...PARSER_OPTIONS, htmlEntities: true });
/** Faster, for the many chunks that hold only points. */
const plainParser = new XMLParser({ ...PARSER_OPTIONS, processEntities: false });
const builder = new XmlBuilder(ORDERED_OPTIONS);

function convertNode(node: OrderedNode): XmlElement {
  const qualifiedName = Object.keys(node)[0];
  const children: XmlElement[] = [];
  let text = '';
  for (const childNode of node[qualifiedName]) {
    if (childNode[TEXT_KEY] === undefined) children.push(convertNode(childNode));
    else text += childNode[TEXT_KEY];
  }
  return {
    name: getLocalName(qualifiedName),
    qualifiedName,
    attributes: node[ATTRIBUTES_KEY] ?? {},
    text,
    children,
    isContinuation: false,
    node,
  };
}

function parseRootElement(xml: string): XmlElement {
  const parser = xml.includes('&') ? entityParser : plainParser;
  // The parser discards indentation too, but only after collecting it character by character.
  const compactXml = xml.includes('<![CDATA[') ? xml : xml.replace(/>\s+</g, '><');
  try {
    return convertNode(parser.parse(compactXml)[0]);
  } catch (error) {
    throw new FileError('malformed_xml', `The XML parser refused the file: ${error}`);
  }
}

/** Returns the root element of `chunk`. */
export function parseChunk({ xml, reopenedCount }: XmlChunk): XmlElement {
  if (xml.includes(ZEROED_BLOCK)) {
    throw new FileError('malformed_xml', `The file has ${ZEROED_BLOCK.length} NULs in a row`);
  }
  const root = parseRootElement(xml);
  let element: XmlElement | undefined = root;
  for (let depth = 0; element && depth < reopenedCount; depth++) {
    element.isContinuation = true;
    element = element.children.at(0);
  }
  return root;
}

export function findChild(element: XmlElement, name: string): XmlElement | undefined {
  return element.children.find((child) => child.name === name);
}

/** Returns an empty string when `element` has no such child. */
export function getChildText(element: XmlElement, name: string): string {
  return findChild(element, name)?.text ?? '';
}

export function serializeElement({ node }: XmlElement): string {
  return builder.build([node]);
}

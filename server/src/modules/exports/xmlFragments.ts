import type { Position } from '@dustbook/core/geometry';
import { replaceControlCharacters } from '@dustbook/core/openrally';
import XmlBuilder from 'fast-xml-builder';

/** An element in the ordered form of fast-xml-builder. */
export type XmlNode = Record<string, unknown>;

const builder = new XmlBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
});

/** XML Schema decimals have no exponent. Seven decimals of a degree are about 1 cm. */
const decimalFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumFractionDigits: 7,
  signDisplay: 'negative',
});

export function formatDecimal(value: number): string {
  return decimalFormat.format(value);
}

/** The GPX schema excludes a longitude of +180. */
export function formatLongitude(lon: number): string {
  const text = formatDecimal(lon);
  return text === '180' ? '-180' : text;
}

export function createElement(
  name: string,
  content: string | XmlNode[],
  attributes: Record<string, string> = {}
): XmlNode {
  const children = typeof content === 'string' ? [{ '#text': content }] : content;
  return { [name]: children, ':@': attributes };
}

export function createPointElement(name: string, position: Position, children: XmlNode[]): XmlNode {
  return createElement(name, children, {
    lat: formatDecimal(position.lat),
    lon: formatLongitude(position.lon),
  });
}

/** Returns one line for each element, with every text and attribute escaped. */
export function serializeElements(elements: readonly XmlNode[]): string {
  return replaceControlCharacters(
    elements.map((element) => `${builder.build([element])}\n`).join('')
  );
}

import { findOpenRallyElement, type OpenRallyElement } from '@dustbook/core/openrally';
import { parseNumber } from '../values';
import type { OpenRallyRow } from './rows';

const KILOMETERS_PER_MILE = 1.609344;
const METERS_PER_YARD = 0.9144;
/** `statue` is the spelling of the OpenRally schema. */
const IMPERIAL_UNITS_NAME = /^(statue|statute|imperial|miles?)$/i;
/** Elements whose text is in miles or miles per hour, with the decimals of their metric value. */
const DECIMAL_COUNTS_BY_ELEMENT = new Map([
  ['distance', 6],
  ['reset', 6],
  ['speed', 0],
  ['dz', 0],
]);

function scaleNumber(text: string, factor: number, decimalCount: number): string {
  const value = parseNumber(text);
  return value === null ? text : (value * factor).toFixed(decimalCount);
}

function convertElementToMetric(element: OpenRallyElement): OpenRallyElement {
  const attributes = { ...element.attributes };
  for (const key of ['open', 'clear']) {
    if (key in attributes) attributes[key] = scaleNumber(attributes[key], METERS_PER_YARD, 0);
  }
  const decimalCount = DECIMAL_COUNTS_BY_ELEMENT.get(element.name);
  if (decimalCount === undefined) return { ...element, attributes };
  const text = scaleNumber(element.text, KILOMETERS_PER_MILE, decimalCount);
  return { ...element, attributes, text };
}

export function convertRowsToMetric(rows: OpenRallyRow[], unitsName: string): OpenRallyRow[] {
  if (!IMPERIAL_UNITS_NAME.test(unitsName.trim())) return rows;
  return rows.map((row) => ({ ...row, elements: row.elements.map(convertElementToMetric) }));
}

/** Returns the value of the row's element `name`, or null unless it is from 0 to `maxValue`. */
export function readRowNumber(row: OpenRallyRow, name: string, maxValue: number): number | null {
  const value = parseNumber(findOpenRallyElement(row.elements, name)?.text);
  return value !== null && value >= 0 && value <= maxValue ? value : null;
}

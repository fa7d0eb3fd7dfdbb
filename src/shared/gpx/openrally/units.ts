import { findOpenRallyElement, type OpenRallyElement } from '@dustbook/core/openrally';
import { parseNumber } from '../values';
import type { OpenRallyRow } from './rows';

/** Kilometres per unit of distance, and metres per unit of radius. */
interface UnitFactors {
  distance: number;
  radius: number;
}

const METRIC_FACTORS: UnitFactors = { distance: 1, radius: 1 };
const IMPERIAL_FACTORS: UnitFactors = { distance: 1.609344, radius: 0.9144 };
/** `statue` is the spelling of the OpenRally schema. */
const IMPERIAL_UNITS_NAME = /^(statue|statute|imperial|miles?)$/i;
/** Elements whose text is a distance or a speed, with the decimals of their metric value. */
const DECIMAL_COUNTS_BY_ELEMENT = new Map([
  ['distance', 6],
  ['reset', 6],
  ['speed', 0],
  ['dz', 0],
]);

function scaleNumber(text: string, factor: number, decimalCount: number): string {
  const value = parseNumber(text);
  return value === null ? text : String(Number((value * factor).toFixed(decimalCount)));
}

function convertElementToMetric(element: OpenRallyElement, factors: UnitFactors): OpenRallyElement {
  const attributes = { ...element.attributes };
  for (const key of ['open', 'clear']) {
    if (key in attributes) attributes[key] = scaleNumber(attributes[key], factors.radius, 0);
  }
  const decimalCount = DECIMAL_COUNTS_BY_ELEMENT.get(element.name);
  if (decimalCount === undefined) return { ...element, attributes };
  const text = scaleNumber(element.text, factors.distance, decimalCount);
  return { ...element, attributes, text };
}

/** Also rewrites each converted number with a decimal point, as an export needs it. */
export function convertRowsToMetric(rows: OpenRallyRow[], unitsName: string): OpenRallyRow[] {
  const factors = IMPERIAL_UNITS_NAME.test(unitsName.trim()) ? IMPERIAL_FACTORS : METRIC_FACTORS;
  return rows.map((row) => ({
    ...row,
    elements: row.elements.map((element) => convertElementToMetric(element, factors)),
  }));
}

/** Returns the value of the row's element `name`, or null unless it is from 0 to `maxValue`. */
export function readRowNumber(row: OpenRallyRow, name: string, maxValue: number): number | null {
  const value = parseNumber(findOpenRallyElement(row.elements, name)?.text);
  return value !== null && value >= 0 && value <= maxValue ? value : null;
}

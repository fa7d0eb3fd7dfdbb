import type { Position } from '@dustbook/core/geometry';
import { MAX_NAME_LENGTH } from '@dustbook/core/limits';
import { replaceControlCharacters } from '@dustbook/core/openrally';
import { z } from 'zod';

const DECIMAL_NUMBER = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Accepts an exponent and a decimal comma. Returns null for anything but a finite number. */
export function parseNumber(text: string | undefined): number | null {
  if (text === undefined || !DECIMAL_NUMBER.test(text)) return null;
  const value = Number(text.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Returns epoch milliseconds, or null for an invalid time. A time without a zone is UTC. */
export function parseTimestamp(text: string): number | null {
  const match = TIMESTAMP.exec(text);
  if (!match) return null;
  const [, date, time, fraction = '0', zoneHours = '+00', zoneMinutes = '00'] = match;
  // Date.parse turns 30 February into a day of March.
  if (!z.regexes.date.test(date)) return null;
  const epochMs = Date.parse(`${date}T${time}${zoneHours}:${zoneMinutes}`);
  return Number.isNaN(epochMs) ? null : epochMs + Math.round(Number(`0.${fraction}`) * 1000);
}

/** Returns null for a missing or impossible coordinate, and for 0/0, which means "no fix". */
export function parsePosition(attributes: Record<string, string>): Position | null {
  const lat = parseNumber(attributes.lat);
  const lon = parseNumber(attributes.lon);
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** Returns at most `maxLength` UTF-16 units, without control characters or half a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
  return replaceControlCharacters(text.trim().slice(0, maxLength)).trim();
}

/** Returns `text` as one line that fits a name together with `suffix`. */
export function shortenName(text: string, suffix: string = ''): string {
  return shortenText(text, MAX_NAME_LENGTH - suffix.length).replace(/\s+/g, ' ') + suffix;
}

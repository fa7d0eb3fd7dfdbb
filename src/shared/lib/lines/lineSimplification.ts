import type { Position } from '@dustbook/core/geometry';
import { createLineSimplifier } from '@dustbook/core/simplification';
import { decode, encode } from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';

const lineSimplifier = createLineSimplifier(simplify);

export const { simplifyLine, simplifyLineInSteps } = lineSimplifier;

export function encodeOutline(positions: readonly Position[]): string {
  return encode(lineSimplifier.simplifyToOutline(positions).map(({ lat, lon }) => [lat, lon]));
}

export function decodeOutline(outline: string): Position[] {
  return decode(outline).map(([lat, lon]) => ({ lat, lon }));
}

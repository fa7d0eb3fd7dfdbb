import { createLineSimplifier } from '@dustbook/core/simplification';
import type { Position } from '@dustbook/core/geometry';
import polylineCodec from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';

export const { simplifyLine, simplifyLineInSteps, simplifyToOutline } =
  createLineSimplifier(simplify);

export function encodePolyline(positions: readonly Position[]): string {
  return polylineCodec.encode(positions.map(({ lat, lon }) => [lat, lon]));
}

export function encodeOutline(positions: readonly Position[]): string {
  return encodePolyline(simplifyToOutline(positions));
}

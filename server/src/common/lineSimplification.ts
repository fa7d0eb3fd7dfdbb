import { createLineSimplifier } from '@dustbook/core/simplification';
import type { Position } from '@dustbook/core/geometry';
import polylineCodec from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';

export const { simplifyLine, simplifyToOutline } = createLineSimplifier(simplify);

export function encodeOutline(positions: readonly Position[]): string {
  return polylineCodec.encode(simplifyToOutline(positions).map(({ lat, lon }) => [lat, lon]));
}

import { MAX_RIDE_POINT_COUNT } from '@dustbook/core/limits';
import { validateJsonBody, type ValidationResult } from '../../common/http/validation';
import { encodeOutline } from '../../common/lineSimplification';
import { rideInputSchema, type RideInput } from './schemas';

/** A validated ride whose points are already serialised, so that storing it takes little CPU time. */
export interface RideUpload extends Omit<RideInput, 'points'> {
  pointsJson: string;
  pointCount: number;
  outline: string;
}

export function buildRideUpload({ points, ...fields }: RideInput): RideUpload {
  return {
    ...fields,
    pointsJson: JSON.stringify(points),
    pointCount: points.length,
    outline: encodeOutline(points),
  };
}

export function validateRideUpload(body: Uint8Array | undefined): ValidationResult<RideUpload> {
  const result = validateJsonBody(
    rideInputSchema,
    body,
    `Expected valid values, and at most maxPointCount=${MAX_RIDE_POINT_COUNT} points`
  );
  return 'value' in result ? { value: buildRideUpload(result.value) } : result;
}

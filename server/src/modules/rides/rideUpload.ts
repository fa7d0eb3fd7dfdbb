import { encodeOutline } from '../../common/lineSimplification';
import { rideInputSchema, type RideInput } from './schemas';

/** A validated ride whose points are already serialised, so that storing it takes little CPU time. */
export interface RideUpload extends Omit<RideInput, 'points'> {
  pointsJson: string;
  pointCount: number;
  outline: string;
}

/** Plain data, because an error loses its class between threads. */
export type UploadParseResult =
  { upload: RideUpload } | { issue: { path: string; message: string } };

export function buildRideUpload({ points, ...fields }: RideInput): RideUpload {
  return {
    ...fields,
    pointsJson: JSON.stringify(points),
    pointCount: points.length,
    outline: encodeOutline(points),
  };
}

export function parseRideUpload(body: Uint8Array | undefined): UploadParseResult {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(body));
  } catch {
    return { issue: { path: 'body', message: 'Expected JSON' } };
  }
  const result = rideInputSchema.safeParse(json);
  if (result.success) return { upload: buildRideUpload(result.data) };
  const [{ path, message }] = result.error.issues;
  return { issue: { path: ['body', ...path].join('.'), message } };
}

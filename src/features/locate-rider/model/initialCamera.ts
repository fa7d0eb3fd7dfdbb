import { computeBounds, type Position } from '@dustbook/core/geometry';
import type { Place, RouteSummary } from '@/shared/api';
import { decodeOutline } from '@/shared/lib/lines';
import type { MapCamera } from '@/shared/map';

const LOCAL_ZOOM = 12;
const WORLD_CAMERA: MapCamera = { center: { lat: 30, lon: 0 }, zoom: 2 };

type LocatedRecord =
  Pick<RouteSummary, 'outline' | 'createdAt'> | Pick<Place, 'lat' | 'lon' | 'createdAt'>;

/** Returns a camera on `position`, else on the newest record that has coordinates, else on the world. */
export function selectInitialCamera(
  position: Position | null,
  records: LocatedRecord[]
): MapCamera {
  if (position) return { center: position, zoom: LOCAL_ZOOM };

  const newestRecord = records
    .filter((record) => 'lat' in record || record.outline !== '')
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .at(0);
  if (!newestRecord) return WORLD_CAMERA;

  return 'lat' in newestRecord
    ? { center: { lat: newestRecord.lat, lon: newestRecord.lon }, zoom: LOCAL_ZOOM }
    : { bounds: computeBounds(decodeOutline(newestRecord.outline)) };
}

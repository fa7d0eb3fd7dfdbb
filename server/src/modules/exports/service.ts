import { buildFileName } from '@dustbook/core/file-name';
import type { Database } from '../../common/database/database';
import { ConflictError } from '../../common/errors';
import type { FileResult } from '../../common/http/responses';
import { GPX_CONTENT_TYPE } from '../files/schemas';
import { getRoute } from '../routes/service';
import { writeGpx } from './gpxWriter';
import { writeOpenRally } from './openRallyWriter';
import type { ExportFormat } from './schemas';

export async function exportRoute(
  database: Database,
  ownerId: string,
  routeId: string,
  format: ExportFormat
): Promise<FileResult> {
  const route = await getRoute(database, ownerId, routeId);
  if (format === 'gpx' && route.geometry.length === 0) {
    throw new ConflictError('roadbook_only', `Route ${routeId} has no line for format=gpx`);
  }
  if (format === 'openrally' && route.notes.length === 0) {
    throw new ConflictError('no_roadbook', `Route ${routeId} has no notes for format=openrally`);
  }
  const xml = format === 'gpx' ? await writeGpx(route) : await writeOpenRally(route);
  return {
    content: Buffer.from(xml),
    contentType: GPX_CONTENT_TYPE,
    fileName: buildFileName(route.name, format),
  };
}

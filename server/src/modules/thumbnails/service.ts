import pLimit from 'p-limit';
import type { Database } from '../../common/database/database';
import { NotFoundError } from '../../common/errors';
import { defineFileResponse, type FileResult } from '../../common/http/responses';
import { findRouteVersionWithoutNotes } from '../route-versions/repository';
import { getRouteSummary } from '../routes/service';
import { renderMapImage } from '../tiles/mapRenderer';
import { getMapRevision, MAP_IMAGE_CONTENT_TYPE } from '../tiles/service';
import { listTrackSummariesByIds } from '../tracks/repository';
import { getTrack } from '../tracks/service';
import { findThumbnailImage, upsertThumbnail, type ThumbnailKey } from './repository';
import { layOutThumbnail, type ThumbnailContent } from './thumbnailLayout';

const PIXEL_RATIO = 2.5;
/** A list requests many thumbnails at once, and each render holds a whole point list. */
const limitConcurrency = pLimit(2);

export const thumbnailResponse = defineFileResponse([MAP_IMAGE_CONTENT_TYPE]);

interface ThumbnailRequest extends ThumbnailKey {
  /** Changes whenever the result of `loadContent` does. */
  contentKey: string;
  loadContent: () => Promise<ThumbnailContent>;
}

function renderThumbnail(database: Database, content: ThumbnailContent): Promise<Buffer> {
  const { viewport, overlay } = layOutThumbnail(content);
  return renderMapImage(database, {
    viewport,
    overlay,
    pixelRatio: PIXEL_RATIO,
    // The denser pixels resolve finer features than a tile of the same scale has.
    detailZoom: Math.round(viewport.zoom) + 1,
    labelKinds: ['city', 'town', 'village', 'hamlet'],
  });
}

/** Returns the image from the cache, after rendering it if it is missing. Checks no permission. */
export async function getThumbnail(
  database: Database,
  request: ThumbnailRequest
): Promise<FileResult> {
  const revision = `${await getMapRevision(database)}/${request.contentKey}`;
  let image = await findThumbnailImage(database, request, revision);
  if (!image) {
    image = await limitConcurrency(async () =>
      renderThumbnail(database, await request.loadContent())
    );
    await upsertThumbnail(database, request, revision, image);
  }
  return { content: image, contentType: MAP_IMAGE_CONTENT_TYPE, cacheControl: 'private, no-cache' };
}

export async function getRouteThumbnail(
  database: Database,
  ownerId: string,
  routeId: string
): Promise<FileResult> {
  const { version, contentId } = await getRouteSummary(database, ownerId, routeId);
  return getThumbnail(database, {
    ownerId,
    subjectType: 'route',
    subjectId: routeId,
    // Only a draft's line changes within a version.
    contentKey: version === 0 ? contentId : String(version),
    async loadContent() {
      const routeVersion = await findRouteVersionWithoutNotes(database, { routeId, version });
      if (!routeVersion) throw new NotFoundError('Route', routeId);
      return routeVersion;
    },
  });
}

export async function getTrackThumbnail(
  database: Database,
  ownerId: string,
  trackId: string
): Promise<FileResult> {
  const summary = (await listTrackSummariesByIds(database, ownerId, [trackId])).at(0);
  if (!summary) throw new NotFoundError('Track', trackId);
  return getThumbnail(database, {
    ownerId,
    subjectType: 'track',
    subjectId: trackId,
    contentKey: summary.contentId,
    loadContent: async () => ({ geometry: (await getTrack(database, ownerId, trackId)).points }),
  });
}

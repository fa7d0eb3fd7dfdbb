import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import type { Database } from '../../common/database/database';
import { createThreadPool } from '../../common/threads/threadPool';
import type { LabelKind } from '../map-data/mapKinds';
import { getMetersPerPixel, WORLD_WIDTH_M } from '../map-data/webMercator';
import { LABEL_BUFFER_PX, type MapScene, type Viewport } from './mapScene';
import type { paintScene } from './scenePainter';
import { listLabels, listLayers } from './sceneRepository';

const THREAD_COUNT = Math.min(2, availableParallelism());

/** Each render uses one database connection at a time, which leaves the rest to other requests. */
const limitConcurrency = pLimit(2 * THREAD_COUNT);
const painterPool = createThreadPool<typeof paintScene>({
  moduleUrl: new URL('./scenePainter.ts', import.meta.url),
  exportName: 'paintScene',
  maxThreadCount: THREAD_COUNT,
  taskCountPerThread: 2,
});

interface MapImageRequest extends Pick<MapScene, 'viewport' | 'pixelRatio' | 'overlay'> {
  /** The image shows the features and labels of this zoom. */
  detailZoom: number;
  /** All kinds when omitted. */
  labelKinds?: LabelKind[];
}

/** Near the antimeridian, adds a copy of `viewport` at the opposite edge of the world. */
function listWrappedViewports(viewport: Viewport): Viewport[] {
  const metersPerPixel = getMetersPerPixel(viewport.zoom);
  const westM = viewport.westM - LABEL_BUFFER_PX * metersPerPixel;
  const eastM = viewport.westM + (viewport.widthPx + LABEL_BUFFER_PX) * metersPerPixel;
  return [-WORLD_WIDTH_M, 0, WORLD_WIDTH_M]
    .filter((shiftM) => westM + shiftM < WORLD_WIDTH_M / 2 && eastM + shiftM > -WORLD_WIDTH_M / 2)
    .map((shiftM) => ({ ...viewport, westM: viewport.westM + shiftM }));
}

/** Returns a PNG. Painting runs in a worker thread, so it does not delay other requests. */
export function renderMapImage(
  database: Database,
  { detailZoom, labelKinds, ...frame }: MapImageRequest
): Promise<Buffer> {
  return limitConcurrency(async () => {
    const scene: MapScene = { ...frame, layers: [], labels: [] };
    for (const viewport of listWrappedViewports(frame.viewport)) {
      scene.layers.push(...(await listLayers(database, viewport, detailZoom)));
      scene.labels.push(...(await listLabels(database, viewport, detailZoom, labelKinds)));
    }
    return Buffer.from(await painterPool.run(scene));
  });
}

import { createLocalProjection, type Position } from '@dustbook/core/geometry';
import { randomUUID } from 'expo-crypto';
import { buildTrack } from '@/entities/track';
import { createAnchorAtDistance } from '@/pages/routes/route-editor/model/draft/anchors';
import {
  EMPTY_DRAFT,
  listControlPoints,
  type Draft,
} from '@/pages/routes/route-editor/model/draft/draft';
import type { DrawingMode } from '@/pages/routes/route-editor/model/draft/draftLeg';
import { appendPoint } from '@/pages/routes/route-editor/model/draft/lineEdits';
import { putSpeedZone, putWaypoint } from '@/pages/routes/route-editor/model/draft/planEdits';
import type { Track } from '@/shared/api';

const projection = createLocalProjection({ lat: 0, lon: 10 });

/** Returns the position `x` metres east and `y` metres north of a fixed origin. */
export const createPosition = (x: number, y: number = 0) => projection.toPosition({ x, y });

export function convertToMeters(position: Position) {
  const { x, y } = projection.toPlane(position);
  // Adding 0 turns -0 into 0.
  return [Math.round(x) + 0, Math.round(y) + 0];
}

export const listControlMeters = (draft: Draft) => listControlPoints(draft).map(convertToMeters);

export function drawDraft(mode: DrawingMode, ...pointsM: [x: number, y?: number][]) {
  return pointsM.reduce(
    (draft, [x, y]) => appendPoint(draft, createPosition(x, y), mode),
    EMPTY_DRAFT
  );
}

export function addWaypoint(draft: Draft, distM: number) {
  const anchor = createAnchorAtDistance(draft.legs, distM);
  return putWaypoint(draft, { id: randomUUID(), name: '', radiusM: 30, mandatory: true, anchor });
}

export function addSpeedZone(draft: Draft, startDistM: number, endDistM: number) {
  const start = createAnchorAtDistance(draft.legs, startDistM);
  const end = createAnchorAtDistance(draft.legs, endDistM);
  return putSpeedZone(draft, { id: randomUUID(), limitKmh: 30, start, end });
}

/** Returns an imported track that runs east with a point every 10 m. */
export function createTrack(pointCount: number, fields: Partial<Track> = {}) {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    ...createPosition(index * 10),
    ele: index % 100,
    t: index * 1000,
  }));
  return buildTrack({ ownerId: randomUUID(), name: 'Import', source: 'gpx', points, ...fields });
}

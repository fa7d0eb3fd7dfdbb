import { measurePath, type Position } from '@dustbook/core/geometry';
import type { Leg, TrackPoint } from '@dustbook/core/track';
import { randomUUID } from 'expo-crypto';
import type { Route, RoutePlan, Track } from '@/shared/api';
import { createAnchorAtDistance, createAnchorAtPosition } from './anchors';
import { EMPTY_DRAFT, type Anchor, type Draft } from './draft';
import { getLegStart, type DraftLeg } from './draftLeg';
import { createLegLine } from './legLine';
import { orderZoneEnds } from './planEdits';

const ORIGINAL_LEG_COUNT = 6;
const MIN_ORIGINAL_LEG_LENGTH_M = 500;
/** Bounds the work of a gesture, which reads only the legs that it changes. */
const MAX_ORIGINAL_LEG_POINT_COUNT = 4000;
const EMPTY_PLAN: RoutePlan = { waypoints: [], speedZones: [] };

/** What the editor was opened with. Both are null for a new drawing. */
export interface EditorSource {
  route: Route | null;
  track: Track | null;
}

/** Divides an imported or recorded line into legs of about equal length. */
function divideIntoLegs(points: readonly TrackPoint[]): Leg[] {
  const { distancesM, lengthM } = measurePath(points);
  const legLengthM = Math.max(MIN_ORIGINAL_LEG_LENGTH_M, lengthM / ORIGINAL_LEG_COUNT);
  const legs: Leg[] = [];
  let fromIdx = 0;
  for (let toIdx = 1; toIdx < points.length; toIdx++) {
    const isLegEnd =
      toIdx === points.length - 1 ||
      toIdx - fromIdx === MAX_ORIGINAL_LEG_POINT_COUNT ||
      distancesM[toIdx] - distancesM[fromIdx] >= legLengthM;
    if (!isLegEnd) continue;
    legs.push({ toIdx, mode: 'original' });
    fromIdx = toIdx;
  }
  return legs;
}

/** Line ids derive from `contentKey`, so that a stored draft can refer to these lines without a copy. */
function createLegs(points: TrackPoint[], savedLegs: Leg[] | null, contentKey: string): DraftLeg[] {
  const legs = savedLegs ?? divideIntoLegs(points);
  return legs.map(({ toIdx, mode, requestedMode }, index) => {
    const fromIdx = index === 0 ? 0 : legs[index - 1].toIdx;
    const lineId = `${contentKey}-${fromIdx}-${toIdx}`;
    const line = createLegLine(points.slice(fromIdx, toIdx + 1), lineId);
    const status = requestedMode ? 'saved_straight' : 'complete';
    return { id: randomUUID(), mode: requestedMode ?? mode, status, line, isReversed: false };
  });
}

function createSourceLegs({ route, track }: EditorSource): DraftLeg[] {
  if (track) return createLegs(track.points, track.legs, track.contentId);
  if (!route) return [];
  const points = route.geometry.map((point) => ({ ...point, t: null }));
  return createLegs(points, null, `${route.id}-${route.version}`);
}

export function createInitialDraft(source: EditorSource): Draft {
  const legs = createSourceLegs(source);
  if (legs.length === 0) return EMPTY_DRAFT;
  const { waypoints, speedZones } = source.route?.plan ?? EMPTY_PLAN;
  const createAnchor = (position: Position | null, distM: number): Anchor =>
    position ? createAnchorAtPosition(legs, position, distM) : createAnchorAtDistance(legs, distM);
  return {
    start: getLegStart(legs[0]),
    legs,
    waypoints: waypoints.map(({ id, name, radiusM, mandatory, lat, lon, distM }) => ({
      id,
      name,
      radiusM,
      mandatory,
      anchor: createAnchor({ lat, lon }, distM),
    })),
    speedZones: speedZones.map(({ id, limitKmh, start, end, startDistM, endDistM }) =>
      orderZoneEnds({
        id,
        limitKmh,
        start: createAnchor(start, startDistM),
        end: createAnchor(end, endDistM),
      })
    ),
    isLineEdited: false,
    initialItemIds: [...waypoints, ...speedZones].map(({ id }) => id),
  };
}

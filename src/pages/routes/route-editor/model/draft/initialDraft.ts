import { measurePath, type Position } from '@dustbook/core/geometry';
import type { Leg, TrackPoint } from '@dustbook/core/track';
import { randomUUID } from 'expo-crypto';
import type { Route, RoutePlan, Track } from '@/shared/api';
import { completeSteps, type Steps } from '@/shared/lib/steps';
import { createAnchorAtDistance, createAnchorAtPosition } from './anchors';
import {
  EMPTY_DRAFT,
  type Anchor,
  type Draft,
  type DraftSpeedZone,
  type DraftWaypoint,
} from './draft';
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
function* createLegs(
  points: TrackPoint[],
  savedLegs: Leg[] | null,
  contentKey: string
): Steps<DraftLeg[]> {
  const legs: DraftLeg[] = [];
  let fromIdx = 0;
  for (const { toIdx, mode, requestedMode } of savedLegs ?? divideIntoLegs(points)) {
    yield;
    const lineId = `${contentKey}-${fromIdx}-${toIdx}`;
    const line = createLegLine(points.slice(fromIdx, toIdx + 1), lineId);
    const status = requestedMode ? 'saved_straight' : 'complete';
    legs.push({ id: randomUUID(), mode: requestedMode ?? mode, status, line, isReversed: false });
    fromIdx = toIdx;
  }
  return legs;
}

function* createSourceLegs({ route, track }: EditorSource): Steps<DraftLeg[]> {
  if (track) return yield* createLegs(track.points, track.legs, track.contentId);
  if (!route) return [];
  const points = route.geometry.map(({ lat, lon, ele }) => ({ lat, lon, ele, t: null }));
  return yield* createLegs(points, null, `${route.id}-${route.version}`);
}

/** Each anchor is a step, because it can need a search of whole legs. */
function* createAnchor(legs: DraftLeg[], position: Position | null, distM: number): Steps<Anchor> {
  yield;
  return position
    ? createAnchorAtPosition(legs, position, distM)
    : createAnchorAtDistance(legs, distM);
}

export function* createInitialDraftInSteps(source: EditorSource): Steps<Draft> {
  const legs = yield* createSourceLegs(source);
  if (legs.length === 0) return EMPTY_DRAFT;
  const plan = source.route?.plan ?? EMPTY_PLAN;

  const waypoints: DraftWaypoint[] = [];
  for (const { id, name, radiusM, mandatory, lat, lon, distM } of plan.waypoints) {
    const anchor = yield* createAnchor(legs, { lat, lon }, distM);
    waypoints.push({ id, name, radiusM, mandatory, anchor });
  }
  const speedZones: DraftSpeedZone[] = [];
  for (const zone of plan.speedZones) {
    const start = yield* createAnchor(legs, zone.start, zone.startDistM);
    const end = yield* createAnchor(legs, zone.end, zone.endDistM);
    speedZones.push(orderZoneEnds({ id: zone.id, limitKmh: zone.limitKmh, start, end }));
  }
  return {
    start: getLegStart(legs[0]),
    legs,
    waypoints,
    speedZones,
    isLineEdited: false,
    initialItemIds: [...waypoints, ...speedZones].map(({ id }) => id),
  };
}

export function createInitialDraft(source: EditorSource): Draft {
  return completeSteps(createInitialDraftInSteps(source));
}

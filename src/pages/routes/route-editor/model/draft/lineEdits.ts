import { measureDistanceM, type Position } from '@dustbook/core/geometry';
import { createAnchorAtDistance, findLegIndex } from './anchors';
import { listControlDistancesM, listControlPoints, measureLegsM, type Draft } from './draft';
import {
  createLeg,
  getLegEnd,
  getLegStart,
  reverseLeg,
  splitLeg,
  type DraftLeg,
  type DrawingMode,
} from './draftLeg';
import { createTrackPoint } from './legLine';
import { replaceLegs } from './legReplacement';
import { clipPlan, mapAnchors } from './planEdits';

export const MIN_LEG_LENGTH_M = 1;
/** A move redraws this much of an original leg, or twice the moved distance when that is more. */
const MIN_REDRAWN_LENGTH_M = 500;

/** An original leg cannot be redrawn in its own mode, so it takes `drawingMode`. */
function getRedrawMode({ mode }: DraftLeg, drawingMode: DrawingMode): DrawingMode {
  return mode === 'original' ? drawingMode : mode;
}

export function appendPoint(draft: Draft, position: Position, mode: DrawingMode): Draft {
  const point = createTrackPoint(position);
  const finish = listControlPoints(draft).at(-1);
  if (!finish) return { ...draft, start: point, isLineEdited: true };
  if (measureDistanceM(finish, point) < MIN_LEG_LENGTH_M) return draft;
  const legCount = draft.legs.length;
  return replaceLegs(draft, legCount, legCount, [createLeg(finish, point, mode)]);
}

export function canReturnToStart({ start, legs }: Draft): boolean {
  const lastLeg = legs.at(-1);
  if (!start || !lastLeg) return false;
  return measureDistanceM(start, getLegEnd(lastLeg)) >= MIN_LEG_LENGTH_M;
}

export function returnToStart(draft: Draft, mode: DrawingMode): Draft {
  return draft.start ? appendPoint(draft, draft.start, mode) : draft;
}

/** Redraws the adjacent legs. Of a long original leg, only the part near the point is redrawn. */
export function movePoint(
  draft: Draft,
  pointIndex: number,
  position: Position,
  drawingMode: DrawingMode
): Draft {
  const point = createTrackPoint(position);
  if (draft.legs.length === 0) return { ...draft, start: point };
  const movedM = measureDistanceM(listControlPoints(draft)[pointIndex], point);
  if (movedM < MIN_LEG_LENGTH_M) return draft;
  const redrawnM = Math.max(MIN_REDRAWN_LENGTH_M, 2 * movedM);
  const isPartlyKept = ({ mode, line }: DraftLeg): boolean =>
    mode === 'original' && line.lengthM > redrawnM + MIN_REDRAWN_LENGTH_M;

  function moveLegEnd(leg: DraftLeg): DraftLeg[] {
    const mode = getRedrawMode(leg, drawingMode);
    if (!isPartlyKept(leg)) return [createLeg(getLegStart(leg), point, mode)];
    const [keptLeg] = splitLeg(leg, leg.line.lengthM - redrawnM);
    return [keptLeg, createLeg(getLegEnd(keptLeg), point, mode)];
  }

  function moveLegStart(leg: DraftLeg): DraftLeg[] {
    const mode = getRedrawMode(leg, drawingMode);
    if (!isPartlyKept(leg)) return [createLeg(point, getLegEnd(leg), mode)];
    const [, keptLeg] = splitLeg(leg, redrawnM);
    return [createLeg(point, getLegStart(keptLeg), mode), keptLeg];
  }

  return replaceLegs(draft, Math.max(0, pointIndex - 1), pointIndex + 1, [
    ...(pointIndex > 0 ? moveLegEnd(draft.legs[pointIndex - 1]) : []),
    ...(pointIndex < draft.legs.length ? moveLegStart(draft.legs[pointIndex]) : []),
  ]);
}

export function findNearestPointIndex({ legs }: Draft, distM: number): number {
  const gapsM = listControlDistancesM(legs).map((pointDistM) => Math.abs(pointDistM - distM));
  return gapsM.indexOf(Math.min(...gapsM));
}

/** Adds a control point at `distM` without changing the line, unless one is already there. */
export function insertPoint(draft: Draft, distM: number): Draft {
  const legIndex = findLegIndex(draft.legs, distM);
  const legDistM = distM - listControlDistancesM(draft.legs)[legIndex];
  const remainingM = draft.legs[legIndex].line.lengthM - legDistM;
  if (Math.min(legDistM, remainingM) < MIN_LEG_LENGTH_M) return draft;
  const legs = draft.legs.flatMap((leg, index) =>
    index === legIndex ? splitLeg(leg, legDistM) : leg
  );
  return { ...draft, legs, isLineEdited: true };
}

/** Keeps the control points from `firstIndex` to `lastIndex` (inclusive), and the plan between them. */
function slicePoints(draft: Draft, firstIndex: number, lastIndex: number): Draft {
  const legs = draft.legs.slice(firstIndex, lastIndex);
  const start = listControlPoints(draft).at(firstIndex) ?? null;
  const slicedDraft = { ...draft, start, legs, isLineEdited: true };
  if (legs.length === 0) return { ...slicedDraft, waypoints: [], speedZones: [] };
  const distancesM = listControlDistancesM(draft.legs);
  const plan = clipPlan(
    draft,
    createAnchorAtDistance(draft.legs, distancesM[firstIndex]),
    createAnchorAtDistance(draft.legs, distancesM[lastIndex])
  );
  return { ...slicedDraft, ...plan };
}

export function deletePoint(draft: Draft, pointIndex: number, drawingMode: DrawingMode): Draft {
  const lastIndex = draft.legs.length;
  if (pointIndex === 0) return slicePoints(draft, 1, lastIndex);
  if (pointIndex === lastIndex) return slicePoints(draft, 0, lastIndex - 1);
  const [incomingLeg, outgoingLeg] = draft.legs.slice(pointIndex - 1, pointIndex + 1);
  const mode = getRedrawMode(incomingLeg, drawingMode);
  return replaceLegs(draft, pointIndex - 1, pointIndex + 1, [
    createLeg(getLegStart(incomingLeg), getLegEnd(outgoingLeg), mode),
  ]);
}

export function trimStart(draft: Draft, distM: number): Draft {
  const splitDraft = insertPoint(draft, distM);
  return slicePoints(splitDraft, findNearestPointIndex(splitDraft, distM), splitDraft.legs.length);
}

export function trimEnd(draft: Draft, distM: number): Draft {
  const splitDraft = insertPoint(draft, distM);
  return slicePoints(splitDraft, 0, findNearestPointIndex(splitDraft, distM));
}

export function setLegMode(draft: Draft, legIndex: number, mode: DrawingMode): Draft {
  const leg = draft.legs[legIndex];
  if (leg.mode === mode) return draft;
  return replaceLegs(draft, legIndex, legIndex + 1, [
    createLeg(getLegStart(leg), getLegEnd(leg), mode),
  ]);
}

export function reverseDraft(draft: Draft): Draft {
  if (draft.legs.length === 0) return draft;
  const lengthM = measureLegsM(draft.legs);
  const legs = draft.legs.map(reverseLeg).reverse();
  return {
    ...draft,
    ...mapAnchors(draft, (anchor) => ({ ...anchor, distM: Math.max(0, lengthM - anchor.distM) })),
    start: getLegStart(legs[0]),
    legs,
    isLineEdited: true,
  };
}

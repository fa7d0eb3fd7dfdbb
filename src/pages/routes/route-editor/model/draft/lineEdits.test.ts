import fc from 'fast-check';
import {
  addSpeedZone,
  addWaypoint,
  createPosition,
  createTrack,
  drawDraft,
  listControlMeters,
} from '@test/draftFactory';
import { joinLegs } from '../saving/draftChanges';
import { measureLegsM, type Draft } from './draft';
import { getLegEnd, getLegStart } from './draftLeg';
import { createInitialDraft } from './initialDraft';
import {
  appendPoint,
  deletePoint,
  insertPoint,
  movePoint,
  returnToStart,
  reverseDraft,
  trimEnd,
  trimStart,
} from './lineEdits';

const draft = drawDraft('straight', [0], [1000], [2000], [3000]);
const listEastingsM = (editedDraft: Draft) => listControlMeters(editedDraft).map(([x]) => x);

describe('control points', () => {
  it('ignores a second tap on the finish', () => {
    expect(appendPoint(draft, createPosition(3000), 'straight')).toBe(draft);
  });

  it('replaces only the legs next to a moved point', () => {
    const { legs } = movePoint(draft, 1, createPosition(1000, 500), 'straight');

    expect(legs.map((leg) => draft.legs.includes(leg))).toEqual([false, false, true]);
  });

  it('inserts a point on a leg', () => {
    expect(listEastingsM(insertPoint(draft, 1400))).toEqual([0, 1000, 1400, 2000, 3000]);
  });

  it('inserts a point on a reversed leg', () => {
    const editedDraft = insertPoint(reverseDraft(draft), 400);

    expect(listEastingsM(editedDraft)).toEqual([3000, 2600, 2000, 1000, 0]);
  });

  it.each([
    [0, [1000, 2000, 3000]],
    [1, [0, 2000, 3000]],
    [3, [0, 1000, 2000]],
  ])('deletes the point at index %i', (pointIndex, expectedEastingsM) => {
    expect(listEastingsM(deletePoint(draft, pointIndex, 'straight'))).toEqual(expectedEastingsM);
  });

  it('is empty after the only point is deleted', () => {
    expect(deletePoint(drawDraft('dirt', [0]), 0, 'dirt').start).toBeNull();
  });

  it('closes the loop with a leg back to the start', () => {
    expect(listEastingsM(returnToStart(draft, 'straight'))).toEqual([0, 1000, 2000, 3000, 0]);
  });

  it('keeps the legs connected through any sequence of edits', () => {
    const getPointIndex = ({ legs }: Draft, fraction: number) => Math.round(fraction * legs.length);
    const editArbitrary = fc.constantFrom<(current: Draft, fraction: number) => Draft>(
      (current, fraction) => appendPoint(current, createPosition(fraction * 9000, 700), 'dirt'),
      (current, fraction) => insertPoint(current, fraction * measureLegsM(current.legs)),
      (current, fraction) => trimStart(current, (fraction * measureLegsM(current.legs)) / 2),
      (current, fraction) => deletePoint(current, getPointIndex(current, fraction), 'dirt'),
      (current, fraction) =>
        movePoint(current, getPointIndex(current, fraction), createPosition(0, 90), 'straight'),
      reverseDraft
    );
    const stepArbitrary = fc.tuple(editArbitrary, fc.integer({ min: 0, max: 100 }));
    const importedDraft = createInitialDraft({ route: null, track: createTrack(900) });

    fc.assert(
      fc.property(fc.array(stepArbitrary), (steps) => {
        const { start, legs } = steps.reduce(
          (current, [editDraft, percent]) =>
            current.legs.length > 0 ? editDraft(current, percent / 100) : current,
          importedDraft
        );

        expect(legs.map(getLegStart)).toEqual([start, ...legs.map(getLegEnd)].slice(0, -1));
      })
    );
  });
});

describe('waypoints and speed zones', () => {
  it('shifts a waypoint when an earlier leg gets longer', () => {
    const editedDraft = movePoint(addWaypoint(draft, 2500), 0, createPosition(-400), 'straight');

    expect(editedDraft.waypoints[0].anchor.distM).toBeCloseTo(2900);
  });

  it('marks a waypoint that the line has left', () => {
    const position = createPosition(1000, 800);

    const editedDraft = movePoint(addWaypoint(draft, 900), 1, position, 'straight');

    expect(editedDraft.waypoints[0].anchor.isOnLine).toBe(false);
  });

  it('attaches a waypoint again when another leg passes it', () => {
    const detour = movePoint(addWaypoint(draft, 900), 1, createPosition(1000, 800), 'straight');

    expect(returnToStart(detour, 'straight').waypoints[0].anchor.isOnLine).toBe(true);
  });

  it('swaps the ends of a zone when the route is reversed', () => {
    const [{ start, end }] = reverseDraft(addSpeedZone(draft, 200, 700)).speedZones;

    expect([start.distM, end.distM].map(Math.round)).toEqual([2300, 2800]);
  });

  it('removes a waypoint on the trimmed end', () => {
    expect(trimEnd(addWaypoint(draft, 2500), 1500).waypoints).toEqual([]);
  });

  it('shortens a zone that crosses the trimmed start', () => {
    const [{ start, end }] = trimStart(addSpeedZone(draft, 200, 700), 500).speedZones;

    expect([start.distM, end.distM].map(Math.round)).toEqual([0, 200]);
  });
});

describe('a track of 50,000 points', () => {
  const track = createTrack(50_000);
  const importedDraft = createInitialDraft({ route: null, track });

  it('gets 14 control points', () => {
    expect(listControlMeters(importedDraft)).toHaveLength(14);
  });

  it('keeps exactly its points when a control point is inserted', () => {
    const { points } = joinLegs(insertPoint(importedDraft, 123_456));

    expect(points.filter((point, index) => point !== track.points[index])).toEqual([]);
  });

  it('loses only the points within 500 m of a moved control point', () => {
    const editedDraft = movePoint(importedDraft, 1, createPosition(40_000, 100), 'straight');

    const keptPoints = new Set(joinLegs(editedDraft).points);
    expect(track.points.filter((point) => !keptPoints.has(point))).toEqual(
      track.points.slice(3951, 4050)
    );
  });

  it('is reversed without copying a line', () => {
    const lines = new Set(importedDraft.legs.map(({ line }) => line));

    expect(reverseDraft(importedDraft).legs.every(({ line }) => lines.has(line))).toBe(true);
  });
});

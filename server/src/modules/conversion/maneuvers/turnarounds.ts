import {
  MIN_REVERSAL_DEG,
  getPointDistM,
  getSegmentSpan,
  measureHeadingDeg,
  type RouteLine,
} from '../routeLine';
import { createReversalShape, type RouteEvent } from './routeEvent';

const ENTRY_CHORD_LENGTH_M = 15;

/** Returns the points where the route returns along the way on which it came. */
export function findTurnarounds(line: RouteLine): RouteEvent[] {
  const events: RouteEvent[] = [];
  for (let index = 1; index < line.headingsDeg.length; index++) {
    if (line.headingsDeg[index - 1] - line.headingsDeg[index] < MIN_REVERSAL_DEG) continue;
    const { way } = getSegmentSpan(line, index);
    if (!way || way.wayId !== getSegmentSpan(line, index - 1).way?.wayId) continue;

    const distM = getPointDistM(line, index);
    const entryHeadingDeg = measureHeadingDeg(line, distM - ENTRY_CHORD_LENGTH_M, distM);
    events.push({
      kind: 'junction',
      distM,
      turn: { type: 'turnaround', angleDeg: -180 },
      shape: createReversalShape(distM, entryHeadingDeg, entryHeadingDeg - 180),
    });
  }
  return events;
}

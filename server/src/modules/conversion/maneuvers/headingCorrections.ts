import { findSegmentIndex } from '@dustbook/core/geometry';
import simplify from 'simplify-js';
import { getPlanePoint, listSpanRuns, measureHeadingDeg, type RouteLine } from '../routeLine';
import { classifyTurn, createVertexShape, sliceByDistance, type RouteEvent } from './routeEvent';

/** Less than the 50 m at which navigation reports the rider off track. */
const MAX_DEVIATION_M = 40;

function listCorrections(line: RouteLine, startDistM: number, endDistM: number): RouteEvent[] {
  const innerDistancesM = line.distancesM.subarray(
    findSegmentIndex(line, startDistM) + 1,
    findSegmentIndex(line, endDistM) + 1
  );
  const points = [startDistM, ...innerDistancesM, endDistM].map((distM) => {
    const { x, y } = getPlanePoint(line, distM);
    return { x, y, distM: Math.floor(distM) };
  });
  const keptPoints = new Set(simplify(points, MAX_DEVIATION_M, true));
  const vertices = points.filter((point) => keptPoints.has(point));
  return vertices.slice(1, -1).map(({ distM }, previousIndex) => {
    const entryHeadingDeg = measureHeadingDeg(line, vertices[previousIndex].distM, distM);
    const exitHeadingDeg = measureHeadingDeg(line, distM, vertices[previousIndex + 2].distM);
    const { type, angleDeg } = classifyTurn(exitHeadingDeg - entryHeadingDeg);
    const turn = { type: type === 'straight' && angleDeg !== 0 ? 'bear' : type, angleDeg } as const;
    return { kind: 'corner', distM, turn, shape: createVertexShape(distM, exitHeadingDeg, turn) };
  });
}

/**
 * Off-piste, the CAP is all that a rider can follow. Returns the extra corners that keep a straight
 * ride between the sorted `turns` close to a route that curves too gently for the corner rule.
 */
export function findHeadingCorrections(
  line: RouteLine,
  turns: readonly RouteEvent[]
): RouteEvent[] {
  return listSpanRuns(line, (span) => span.surface)
    .filter((run) => run.value === 'off_piste')
    .flatMap(({ startDistM, endDistM }) => {
      const turnDistancesM = sliceByDistance(turns, startDistM, endDistM).map(({ distM }) => distM);
      const legStartsM = [startDistM, ...turnDistancesM];
      return legStartsM.flatMap((legStartM, index) =>
        listCorrections(line, legStartM, legStartsM[index + 1] ?? endDistM)
      );
    });
}

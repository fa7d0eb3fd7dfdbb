import { strokePath, type ColorRole, type Shape } from '../drawing';
import type { Tulip } from '../roadbook';
import { formatArcPath, transformArcs } from './tulipGeometry';

type TulipLandmark = Tulip['landmarks'][number];

/** A line of a mark, for a route that runs upward through the origin. */
interface MarkLine {
  arcs: number[];
  strokeWidth: number;
  color?: ColorRole;
  dash?: number[];
}

function createCrossLine(y: number, halfLength: number, strokeWidth: number): MarkLine {
  return { arcs: [-halfLength, y, 0, halfLength, y, 0], strokeWidth };
}

function createTicks(xs: number[], halfLength: number, strokeWidth: number): MarkLine[] {
  return xs.map((x) => ({ arcs: [x, -halfLength, 0, x, halfLength, 0], strokeWidth }));
}

const MARK_LINES: Record<TulipLandmark['kind'], MarkLine[]> = {
  finish: [
    { arcs: [-28, -4, 0, 28, -4, 0], strokeWidth: 8, dash: [8, 8] },
    { arcs: [-20, 4, 0, 20, 4, 0], strokeWidth: 8, dash: [8, 8] },
    { arcs: [-28, -8, 0, 28, -8, 0, 28, 8, 0, -28, 8, 0, -28, -8, 0], strokeWidth: 1.5 },
  ],
  ford: [
    {
      arcs: [-40, 0, 0, -24, 0, 100, -8, 0, -100, 8, 0, 100, 24, 0, -100, 40, 0, 100],
      strokeWidth: 5,
      color: 'water',
    },
  ],
  gate: [createCrossLine(-4, 24, 3), createCrossLine(4, 24, 3), ...createTicks([-24, 24], 8, 6)],
  cattle_grid: [
    ...[-9, -3, 3, 9].map((y) => createCrossLine(y, 20, 2.5)),
    ...createTicks([-20, 20], 9, 2.5),
  ],
  level_crossing: [
    createCrossLine(-4, 44, 2.5),
    createCrossLine(4, 44, 2.5),
    ...createTicks([-38, -27, -16, 16, 27, 38], 9, 2.5),
  ],
  tunnel: [
    {
      arcs: [-28, 2, 0, -20, 2, 0, -20, -4, 0, 20, -4, 180, 20, 2, 0, 28, 2, 0],
      strokeWidth: 4.5,
    },
  ],
};

export function drawLandmarkMark(landmark: TulipLandmark, scale: number): Shape[] {
  return MARK_LINES[landmark.kind].map(({ arcs, strokeWidth, color, dash }) => {
    const path = formatArcPath(transformArcs(arcs, landmark, scale));
    const line = strokePath(path, scale * strokeWidth, color);
    return dash ? { ...line, dash: dash.map((length) => scale * length), lineCap: 'butt' } : line;
  });
}

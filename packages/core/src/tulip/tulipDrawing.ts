import { fillPath, formatCirclePath, strokePath, type Drawing, type Shape } from '../drawing';
import type { RoadbookNote, Tulip, TulipPose, TulipStroke } from '../roadbook';
import type { Surface } from '../route';
import { drawDangerMarks } from '../symbols';
import { fitDashPattern } from './dashPattern';
import { drawLandmarkMark } from './landmarkMarks';
import { createPlainTulip } from './plainTulip';
import {
  ARROWHEAD_LENGTH,
  TULIP_HEIGHT,
  TULIP_WIDTH,
  advancePose,
  formatArcPath,
  transformArcs,
} from './tulipGeometry';

export const PIN_LENGTH = 30;
const PIN_WIDTH = 2.2;
const PIN_HEAD_RADIUS = 4.2;
const DOT_RADIUS = 9.5;
const PAVED_INNER_WIDTH = 5;
const ARROWHEAD_ARCS = [-15, 1, 0, 0, -ARROWHEAD_LENGTH, 0, 15, 1, 0];
const DANGER_MARK_INSET = 28;

const LINE_STYLES: Record<Surface, { strokeWidth: number; dash: number[] }> = {
  paved: { strokeWidth: 13, dash: [] },
  track: { strokeWidth: 8, dash: [] },
  trail: { strokeWidth: 7, dash: [17, 4.5, 6, 4.5] },
  off_piste: { strokeWidth: 8, dash: [7.5, 7] },
  unknown: { strokeWidth: 8, dash: [] },
};
/** Ways not taken are thinner, so that the route stands out in monochrome print too. */
const BRANCH_WIDTH_REDUCTION = 1.5;

function drawStrokes(strokes: TulipStroke[], color: 'ink' | 'route', widthFactor: number): Shape[] {
  const widthReduction = color === 'ink' ? BRANCH_WIDTH_REDUCTION : 0;
  function drawLine({ surface, arcs }: TulipStroke): Shape {
    const { strokeWidth, dash } = LINE_STYLES[surface];
    const pattern = dash.map((length) => widthFactor * length);
    return {
      ...strokePath(formatArcPath(arcs), widthFactor * (strokeWidth - widthReduction), color),
      dash: fitDashPattern(pattern, arcs),
      lineCap: 'butt',
    };
  }
  const pavedStrokes = strokes.filter(({ surface }) => surface === 'paved');
  return [
    ...pavedStrokes.map(drawLine),
    ...pavedStrokes.map(({ arcs }) =>
      strokePath(formatArcPath(arcs), widthFactor * PAVED_INNER_WIDTH, 'background')
    ),
    ...strokes.filter(({ surface }) => surface !== 'paved').map(drawLine),
  ];
}

function drawPin(pin: TulipPose): Shape[] {
  const head = advancePose(pin, PIN_LENGTH);
  return [
    strokePath(formatArcPath([pin.x, pin.y, 0, head.x, head.y, 0]), PIN_WIDTH),
    fillPath(formatCirclePath(Math.round(head.x), Math.round(head.y), PIN_HEAD_RADIUS)),
  ];
}

/** Returns the corner of the view box that is furthest from the points of `tulip`. */
function findEmptiestCorner(tulip: Tulip): { x: number; y: number } {
  const points: { x: number; y: number }[] = [
    advancePose(tulip.arrow, ARROWHEAD_LENGTH),
    advancePose(tulip.pin, PIN_LENGTH),
    ...tulip.landmarks,
  ];
  for (const { arcs } of [...tulip.route, ...tulip.branches]) {
    for (let index = 0; index < arcs.length; index += 3) {
      points.push({ x: arcs[index], y: arcs[index + 1] });
    }
  }
  const corners = [DANGER_MARK_INSET, TULIP_HEIGHT - DANGER_MARK_INSET].flatMap((y) =>
    [DANGER_MARK_INSET, TULIP_WIDTH - DANGER_MARK_INSET].map((x) => ({
      x,
      y,
      clearance: Math.min(...points.map((point) => Math.hypot(point.x - x, point.y - y))),
    }))
  );
  return corners.reduce((best, corner) => (corner.clearance > best.clearance ? corner : best));
}

/** Returns the shapes of a note's tulip cell. Without `tulip` it is an arrow from `turnAngleDeg`. */
export function drawTulip(
  note: Pick<RoadbookNote, 'tulip' | 'turnAngleDeg' | 'dangerLevel'>
): Drawing {
  const tulip = note.tulip ?? createPlainTulip(note.turnAngleDeg);
  const [dotX, dotY] = tulip.route[0].arcs;
  const widthFactor = (tulip.lineWidthPct ?? 100) / 100;
  const shapes = [
    ...tulip.landmarks.flatMap((landmark) => drawLandmarkMark(landmark, widthFactor)),
    ...drawStrokes(tulip.branches, 'ink', widthFactor),
    ...drawPin(tulip.pin),
    ...drawStrokes(tulip.route, 'route', widthFactor),
    fillPath(formatCirclePath(dotX, dotY, DOT_RADIUS), 'route'),
    fillPath(`${formatArcPath(transformArcs(ARROWHEAD_ARCS, tulip.arrow))}Z`, 'route'),
  ];
  if (note.dangerLevel > 0) {
    const { x, y } = findEmptiestCorner(tulip);
    shapes.push(...drawDangerMarks(note.dangerLevel, x, y));
  }
  return { width: TULIP_WIDTH, height: TULIP_HEIGHT, shapes };
}

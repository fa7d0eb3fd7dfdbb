import fc from 'fast-check';
import type { Tulip } from '../roadbook';
import type { Surface } from '../route';
import { createPlainTulip } from './plainTulip';
import { drawTulip } from './tulipDrawing';
import {
  ARROWHEAD_LENGTH,
  TULIP_HEIGHT,
  TULIP_WIDTH,
  advancePose,
  formatArcPath,
} from './tulipGeometry';

const STRAIGHT_ARCS = [110, 180, 0, 110, 50, 0];
const STRAIGHT_PATH = 'M110 180L110 50';
const turnAngleArbitrary = fc.integer({ min: -180, max: 180 });

function drawShapes(overrides: Partial<Tulip>, dangerLevel = 0) {
  const tulip = { ...createPlainTulip(0), ...overrides };
  return drawTulip({ tulip, turnAngleDeg: 0, dangerLevel }).shapes;
}

function drawRouteLines(surface: Surface) {
  const shapes = drawShapes({ route: [{ surface, arcs: STRAIGHT_ARCS }] });
  return shapes.filter(({ path }) => path === STRAIGHT_PATH);
}

describe('drawTulip', () => {
  it('draws tarmac as a double line', () => {
    expect(drawRouteLines('paved')).toMatchObject([{ color: 'route' }, { color: 'background' }]);
  });

  it.each([
    ['track', false],
    ['off_piste', true],
    ['trail', true],
  ] as const)('draws %s as one line with isDashed=%s', (surface, isDashed) => {
    const dash = isDashed ? expect.arrayContaining([expect.any(Number)]) : [];

    expect(drawRouteLines(surface)).toMatchObject([{ color: 'route', dash }]);
  });

  it('scales the width of the lines by lineWidthPct', () => {
    const shapes = drawShapes({
      route: [{ surface: 'track', arcs: STRAIGHT_ARCS }],
      lineWidthPct: 75,
    });

    expect(shapes.find(({ path }) => path === STRAIGHT_PATH)).toMatchObject({ strokeWidth: 6 });
  });

  it('draws a way not taken in ink', () => {
    const shapes = drawShapes({ branches: [{ surface: 'track', arcs: STRAIGHT_ARCS }] });

    expect(shapes.find(({ path }) => path === STRAIGHT_PATH)?.color).toBe('ink');
  });

  it('draws a ford as water under the route', () => {
    const shapes = drawShapes({ landmarks: [{ kind: 'ford', x: 110, y: 120, headingDeg: 0 }] });

    expect(shapes[0].color).toBe('water');
  });

  it.each([0, 1, 2, 3])('draws %i marks for that danger level', (dangerLevel) => {
    const marks = drawShapes({}, dangerLevel).filter(({ color }) => color === 'danger');

    expect(marks).toHaveLength(dangerLevel);
  });

  it('draws a note without a tulip from its angle', () => {
    const { shapes } = drawTulip({ tulip: null, turnAngleDeg: 90, dangerLevel: 0 });

    expect(shapes.map(({ path }) => path)).toContain('M110 182L110 96L164 96');
  });
});

describe('createPlainTulip', () => {
  it('points the arrow along the turn angle', () => {
    fc.assert(
      fc.property(turnAngleArbitrary, (angleDeg) => {
        expect(createPlainTulip(angleDeg).arrow.headingDeg).toBe(angleDeg);
      })
    );
  });

  it('keeps the tip of the arrow inside the view box', () => {
    fc.assert(
      fc.property(turnAngleArbitrary, (angleDeg) => {
        const { x, y } = advancePose(createPlainTulip(angleDeg).arrow, ARROWHEAD_LENGTH);

        expect(Math.min(x, y, TULIP_WIDTH - x, TULIP_HEIGHT - y)).toBeGreaterThan(0);
      })
    );
  });
});

describe('formatArcPath', () => {
  it.each([
    [[0, 10, 0, 10, 0, 90], 'M0 10A10 10 0 0 1 10 0'],
    [[10, 10, 0, 0, 0, -90], 'M10 10A10 10 0 0 0 0 0'],
  ])('derives the radius and the side of the arc %j', (arcs, expectedPath) => {
    expect(formatArcPath(arcs)).toBe(expectedPath);
  });
});

import type { TulipStroke } from '@dustbook/core/roadbook';
import { TULIP_HEIGHT, TULIP_WIDTH, advancePose } from '@dustbook/core/tulip';
import { describe, expect, it } from 'vitest';
import { generateNotes } from '../../../../test/matchedPathFactory';
import type { RouteEvent } from '../maneuvers/routeEvent';

const FIRST_LEG = { turnDeg: 0, lengthM: 500 };
const FORD_HALF_WIDTH = 40;

function buildBend(turnDeg: number, lengthM: number) {
  return { turnDeg, lengthM, isJunction: false };
}

function buildJunction(turnDeg: number, lengthM: number) {
  return { turnDeg, lengthM, isJunction: true };
}

/** Returns the note after the start, on a road whose first turn is at 500 m. */
function generateRoadNote(legs: ReturnType<typeof buildBend>[], extraEvents?: RouteEvent[]) {
  return generateNotes({ surface: 'paved', legs: [FIRST_LEG, ...legs] }, extraEvents)[1];
}

function measureChordLength({ arcs: [startX, startY, , endX, endY] }: TulipStroke) {
  return Math.hypot(endX - startX, endY - startY);
}

describe('layOutTulip', () => {
  it('points a right turn to the right after a left bend', () => {
    const { tulip } = generateRoadNote([buildBend(-90, 70), buildJunction(60, 500)]);

    expect(tulip.arrow.headingDeg).toBe(60);
  });

  it('ignores a waypoint after the turn', () => {
    const legs = [buildJunction(90, 500)];

    const { tulip } = generateRoadNote(legs, [{ kind: 'waypoint', distM: 560 }]);

    expect(tulip).toEqual(generateRoadNote(legs).tulip);
  });

  it('draws an off-piste hairpin as a narrow U', () => {
    const legs = [FIRST_LEG, buildBend(172, 500)];

    const [, { tulip }] = generateNotes({ surface: 'off_piste', legs });

    expect(tulip.route[0].arcs).toContain(172);
  });

  it('keeps the arrowhead of a hairpin junction clear of the entry', () => {
    const { tulip } = generateRoadNote([buildJunction(174, 500)]);

    expect(tulip.arrow.x - tulip.pin.x).toBeGreaterThan(28);
  });

  it('keeps the mark of a ford at the top of a hairpin inside the view box', () => {
    const ford: RouteEvent = { kind: 'landmark', landmark: 'ford', distM: 540 };
    const legs = [buildJunction(90, 80), buildJunction(90, 500)];

    const { tulip } = generateRoadNote(legs, [{ kind: 'waypoint', distM: 485 }, ford]);

    const [mark] = tulip.landmarks;
    const { x, y } = advancePose({ ...mark, headingDeg: mark.headingDeg - 90 }, FORD_HALF_WIDTH);
    expect(Math.min(x, y, TULIP_WIDTH - x, TULIP_HEIGHT - y)).toBeGreaterThan(0);
  });

  describe('with four junctions', () => {
    const legs = [50, -50, 50, -50].map((turnDeg) => buildJunction(turnDeg, 30));
    const { tulip } = generateRoadNote([...legs, buildBend(0, 500)]);

    it('draws thinner lines', () => {
      expect(tulip.lineWidthPct).toBeLessThan(100);
    });

    it('keeps every way not taken long enough to read', () => {
      expect(tulip.branches.filter((branch) => measureChordLength(branch) > 30)).toHaveLength(4);
    });
  });
});

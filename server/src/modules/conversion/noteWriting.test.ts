import { measureTurnDeg, toDegrees } from '@dustbook/core/geometry';
import type { RoadbookNote, Tulip } from '@dustbook/core/roadbook';
import { SURFACES } from '@dustbook/core/route';
import { ARROWHEAD_LENGTH, TULIP_HEIGHT, TULIP_WIDTH, advancePose } from '@dustbook/core/tulip';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateNotes } from '../../../test/matchedPathFactory';
import { noteSchema } from '../notes/schemas';

const ANGLE_TOLERANCE_DEG = 8;
const MIN_DRAWN_TURN_DEG = 15;

function createRouteArbitrary(turnDeg: fc.Arbitrary<number>, lengthM: fc.Arbitrary<number>) {
  return fc.record({
    surface: fc.constantFrom(...SURFACES),
    legs: fc.array(fc.record({ turnDeg, lengthM, isJunction: fc.boolean() }), {
      minLength: 1,
      maxLength: 12,
    }),
  });
}

/** Its turns are far enough apart to be separate maneuvers, and often near enough to merge. */
const distinctTurnsArbitrary = createRouteArbitrary(
  fc.oneof(fc.integer({ min: -130, max: -40 }), fc.integer({ min: 40, max: 130 })),
  fc.integer({ min: 65, max: 160 })
);

const anyTurnsArbitrary = createRouteArbitrary(
  fc.integer({ min: -180, max: 180 }),
  fc.integer({ min: 3, max: 900 }).map((lengthDm) => lengthDm / 10)
);

interface NoteCase {
  note: RoadbookNote & { tulip: Tulip };
  /** The route's true turns in the approach and in the rest of the note. */
  approachTurnsDeg: number[];
  turnsDeg: number[];
  exitBearingDeg: number;
}

function assertForEachNote(assertNote: (noteCase: NoteCase) => void) {
  fc.assert(
    fc.property(distinctTurnsArbitrary, (route) => {
      const [initialBearingDeg, ...remainingTurnsDeg] = route.legs.map(({ turnDeg }) => turnDeg);
      let exitBearingDeg = initialBearingDeg;
      for (const note of generateNotes(route)) {
        const turns = note.maneuvers.filter(({ turn }) => turn);
        const approachCount = turns.filter(({ distM }) => distM < note.totalDistM).length;
        const approachTurnsDeg = remainingTurnsDeg.splice(0, approachCount);
        const turnsDeg = remainingTurnsDeg.splice(0, turns.length - approachCount);
        for (const turnDeg of [...approachTurnsDeg, ...turnsDeg]) exitBearingDeg += turnDeg;
        assertNote({ note, approachTurnsDeg, turnsDeg, exitBearingDeg });
      }
      expect(remainingTurnsDeg).toEqual([]);
    })
  );
}

function expectAngle(actualDeg: number | null, expectedDeg: number) {
  expect(Math.abs(measureTurnDeg(expectedDeg, actualDeg ?? NaN))).toBeLessThan(ANGLE_TOLERANCE_DEG);
}

function listWordedSides(text: string) {
  return [...text.matchAll(/\b(left|right|L|R)\b/gi)].map(([word]) => (/^l/i.test(word) ? -1 : 1));
}

/** Reads the turns of the route from the stored coordinates. */
function listDrawnTurnsDeg({ route: [{ arcs }] }: Tulip) {
  const turnsDeg = [];
  let headingDeg: number | undefined;
  for (let index = 3; index < arcs.length; index += 3) {
    const [startX, startY, , endX, endY, arcTurnDeg] = arcs.slice(index - 3, index + 3);
    const chordHeadingDeg = toDegrees(Math.atan2(endX - startX, startY - endY));
    const startHeadingDeg = chordHeadingDeg - arcTurnDeg / 2;
    turnsDeg.push(measureTurnDeg(headingDeg ?? startHeadingDeg, startHeadingDeg), arcTurnDeg);
    headingDeg = chordHeadingDeg + arcTurnDeg / 2;
  }
  return turnsDeg.filter((turnDeg) => Math.abs(turnDeg) >= MIN_DRAWN_TURN_DEG);
}

describe('agreement with the route', () => {
  it('names the side of every turn in the text', () => {
    assertForEachNote(({ note, turnsDeg, approachTurnsDeg }) => {
      expect(listWordedSides(note.text)).toEqual([...turnsDeg, ...approachTurnsDeg].map(Math.sign));
    });
  });

  it('draws every turn in the tulip', () => {
    assertForEachNote(({ note, turnsDeg, approachTurnsDeg }) => {
      const expectedTurnsDeg = [...approachTurnsDeg, ...turnsDeg];
      const drawnTurnsDeg = listDrawnTurnsDeg(note.tulip);

      expect(drawnTurnsDeg).toHaveLength(expectedTurnsDeg.length);
      drawnTurnsDeg.forEach((turnDeg, index) => expectAngle(turnDeg, expectedTurnsDeg[index]));
    });
  });

  it('sets turnAngleDeg to the first turn that the text names', () => {
    assertForEachNote(({ note, turnsDeg }) => expectAngle(note.turnAngleDeg, turnsDeg[0] ?? 0));
  });

  it('sets capDeg to the bearing after the last turn', () => {
    assertForEachNote(({ note, exitBearingDeg }) => expectAngle(note.capDeg, exitBearingDeg));
  });
});

describe('any geometry', () => {
  const notesArbitrary = anyTurnsArbitrary.map(generateNotes);

  it('gives notes that the API schema accepts', () => {
    fc.assert(
      fc.property(notesArbitrary, (notes) => {
        expect(noteSchema.array().safeParse(notes).error).toBeUndefined();
      })
    );
  });

  it('gives turnAngleDeg the side of the first step of the text', () => {
    fc.assert(
      fc.property(notesArbitrary, (notes) => {
        const contradictions = notes.filter(({ text, turnAngleDeg }) => {
          const [side = 0] = listWordedSides(text.split(/,| · /)[0]);
          return side * turnAngleDeg < 0;
        });

        expect(contradictions).toEqual([]);
      })
    );
  });

  it('keeps the arrowhead inside the view box', () => {
    fc.assert(
      fc.property(notesArbitrary, (notes) => {
        for (const { tulip } of notes) {
          const { x, y } = advancePose(tulip.arrow, ARROWHEAD_LENGTH);
          expect(Math.min(x, y, TULIP_WIDTH - x, TULIP_HEIGHT - y)).toBeGreaterThan(0);
        }
      })
    );
  });
});

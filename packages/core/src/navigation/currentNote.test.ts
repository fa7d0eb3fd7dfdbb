import type { NavigationNote } from './currentNote';
import type { RideEvent } from './rideEvent';
import { createPosition, createRoute, parsePath, STRAIGHT } from './test/routeFactory';
import {
  createFixes,
  readInstruments,
  simulateFixes,
  simulateStop,
  START_T,
  traceInstruments,
} from './test/rideSimulation';

const stepForward: RideEvent = { type: 'step_note', t: START_T, offset: 1 };
const stepBack: RideEvent = { type: 'step_note', t: START_T, offset: -1 };
const disableAdvance: RideEvent = { type: 'set_automatic_advance', t: START_T, isEnabled: false };
const enableAdvance: RideEvent = { type: 'set_automatic_advance', t: START_T, isEnabled: true };

function createNote(...maneuverDistancesM: number[]): NavigationNote {
  const maneuvers = maneuverDistancesM.map((distM) => ({ distM }));
  return { totalDistM: maneuverDistancesM[0], maneuvers };
}

function createImportedNote(totalDistM: number, printedTotalM: number): NavigationNote {
  return { totalDistM, maneuvers: [], imported: { printedTotalM } };
}

function simulateRideTo(endDistM: number): RideEvent[] {
  return simulateFixes(STRAIGHT, { endDistM });
}

describe('current note on a route with geometry', () => {
  const notes = [createNote(0), createNote(505, 565), createNote(1205), createNote(1995)];
  const route = createRoute({ geometry: STRAIGHT, notes });

  it('is the start note while the rider waits at the start', () => {
    const fixes = createFixes(simulateStop(createPosition(0, 0), 120), { noiseM: 5 });

    expect(readInstruments(route, fixes).currentNoteIndex).toBe(0);
  });

  it('is the next note ahead', () => {
    expect(readInstruments(route, simulateRideTo(300))).toMatchObject({
      currentNoteIndex: 1,
      distanceToNoteM: expect.closeTo(205),
    });
  });

  it('stays until its last maneuver', () => {
    expect(readInstruments(route, simulateRideTo(560)).currentNoteIndex).toBe(1);
  });

  it('advances after its last maneuver', () => {
    expect(readInstruments(route, simulateRideTo(570)).currentNoteIndex).toBe(2);
  });

  it('restarts the partial from the distance of the passed note', () => {
    expect(readInstruments(route, simulateRideTo(700)).partialM).toBeCloseTo(195);
  });

  it('stays at the last note after the finish', () => {
    expect(readInstruments(route, simulateRideTo(2000)).currentNoteIndex).toBe(3);
  });

  it('skips the notes before a start partway', () => {
    const [firstFix] = simulateFixes(STRAIGHT, { startDistM: 1500 });

    expect(readInstruments(route, [firstFix]).currentNoteIndex).toBe(3);
  });

  it('does not return to a passed note when progress falls back 15 m', () => {
    const fixes = simulateFixes(parsePath('0,0 1210,0 1190,0'));

    expect(readInstruments(route, fixes).currentNoteIndex).toBe(3);
  });

  it('returns to a passed note when the rider rides back before it', () => {
    const fixes = simulateFixes(parsePath('0,0 1300,0 1100,0'));

    expect(readInstruments(route, fixes).currentNoteIndex).toBe(2);
  });

  it('keeps a step by hand until the next note is passed', () => {
    const events = simulateRideTo(1100).toSpliced(70, 0, stepBack);

    expect(readInstruments(route, events).currentNoteIndex).toBe(1);
  });

  it('does not step before the first note', () => {
    expect(readInstruments(route, [stepBack]).currentNoteIndex).toBe(0);
  });

  it('changes only by hand while automatic advance is off', () => {
    const events = [disableAdvance, stepForward, ...simulateRideTo(1500)];

    expect(readInstruments(route, events).currentNoteIndex).toBe(1);
  });

  it('does not restart the partial while automatic advance is off', () => {
    const events = [disableAdvance, ...simulateRideTo(1500)];

    expect(readInstruments(route, events).partialM).toBeCloseTo(1500);
  });

  it('returns to the next note ahead when automatic advance is switched on', () => {
    const events = [disableAdvance, ...simulateRideTo(1500), enableAdvance];

    expect(readInstruments(route, events).currentNoteIndex).toBe(3);
  });
});

describe('current note on a roadbook-only route', () => {
  const route = createRoute({
    notes: [
      createImportedNote(0, 0),
      createImportedNote(1005, 1005),
      createImportedNote(1305, 300),
      createImportedNote(1805, 800),
    ],
  });

  it('advances when a correction moves the total past a note', () => {
    const correction: RideEvent = { type: 'correct_counter', t: START_T, deltaM: 10 };

    expect(readInstruments(route, [...simulateRideTo(1000), correction]).currentNoteIndex).toBe(2);
  });

  it('skips no note at a reset', () => {
    const trace = traceInstruments(route, simulateRideTo(2000));

    const noteIndexes = new Set(trace.map(({ currentNoteIndex }) => currentNoteIndex));

    expect([...noteIndexes]).toEqual([0, 1, 2, 3]);
  });

  it('shows the printed total after a reset', () => {
    expect(readInstruments(route, simulateRideTo(1100)).totalM).toBeCloseTo(95);
  });

  it('moves to the note that the total is set to', () => {
    const event: RideEvent = { type: 'set_total_to_note', t: START_T, noteIndex: 2 };

    expect(readInstruments(route, [event])).toMatchObject({ currentNoteIndex: 2, totalM: 300 });
  });
});

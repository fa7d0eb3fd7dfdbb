import type { RideEvent } from './rideEvent';
import { createRoute, STRAIGHT } from './test/routeFactory';
import { readInstruments, simulateFixes, START_T } from './test/rideSimulation';
import { CORRECTION_STEP_M } from './tripmaster';

const route = createRoute({ geometry: STRAIGHT, notes: [{ totalDistM: 1500, maneuvers: [] }] });
const t = START_T + 120_000;
const increase: RideEvent = { type: 'correct_counter', t, deltaM: CORRECTION_STEP_M };
const decrease: RideEvent = { type: 'correct_counter', t, deltaM: -CORRECTION_STEP_M };
const resetPartial: RideEvent = { type: 'reset_partial', t };
const selectTotal: RideEvent = { type: 'select_counter', t, counter: 'total' };

function readCountersAt1200M(events: RideEvent[]) {
  const fixes = simulateFixes(STRAIGHT, { endDistM: 1200 });
  const { totalM, partialM, distanceM } = readInstruments(route, [...fixes, ...events]);
  return {
    totalM: Math.round(totalM),
    partialM: Math.round(partialM),
    distanceM: Math.round(distanceM),
  };
}

describe('tripmaster', () => {
  it('corrects only the partial at first', () => {
    expect(readCountersAt1200M([increase, increase])).toMatchObject({
      totalM: 1200,
      partialM: 1220,
    });
  });

  it('resets the partial and keeps the total', () => {
    expect(readCountersAt1200M([increase, resetPartial])).toMatchObject({
      totalM: 1200,
      partialM: 0,
    });
  });

  it('corrects only the total once it is selected', () => {
    expect(readCountersAt1200M([selectTotal, decrease])).toMatchObject({
      totalM: 1190,
      partialM: 1200,
    });
  });

  it('stops a counter at 0', () => {
    expect(readCountersAt1200M([resetPartial, decrease]).partialM).toBe(0);
  });

  it('sets the total to the distance of a note', () => {
    expect(readCountersAt1200M([{ type: 'set_total_to_note', t, noteIndex: 0 }]).totalM).toBe(1500);
  });

  it('keeps the total when noteIndex is out of range', () => {
    expect(readCountersAt1200M([{ type: 'set_total_to_note', t, noteIndex: 7 }]).totalM).toBe(1200);
  });

  it('does not change the distance ridden', () => {
    expect(readCountersAt1200M([selectTotal, increase]).distanceM).toBe(1200);
  });
});

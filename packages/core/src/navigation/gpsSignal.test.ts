import { selectGpsSignal } from './gpsSignal';
import { prepareRoute } from './preparedRoute';
import type { RideEvent } from './rideEvent';
import { replayRide } from './rideReducer';
import { STRAIGHT } from './test/routeFactory';
import { readInstruments, simulateFixes, START_T } from './test/rideSimulation';

const recording = prepareRoute(null);
const fixes = simulateFixes(STRAIGHT);

function createTick(elapsedS: number): RideEvent {
  return { type: 'tick', t: START_T + elapsedS * 1000 };
}

function readSignal(events: RideEvent[]) {
  return selectGpsSignal(replayRide(recording, events));
}

describe('GPS signal', () => {
  it('is searched for until a fix is accepted', () => {
    expect(readSignal([createTick(0), { ...fixes[1], accuracyM: 90 }]).status).toBe('searching');
  });

  it('has the accuracy of the last fix', () => {
    expect(readSignal([fixes[0], createTick(5)])).toEqual({ status: 'available', accuracyM: 5 });
  });

  it('is lost after more than 5 s without a fix', () => {
    expect(readSignal([fixes[0], createTick(6)]).status).toBe('lost');
  });

  it('returns with the next fix', () => {
    expect(readSignal([fixes[0], createTick(20), fixes[21]]).status).toBe('available');
  });

  it('allows three intervals in a recording with a fix every 5 s', () => {
    const start: RideEvent = { type: 'start', t: START_T, fixIntervalS: 5 };

    expect(readSignal([start, fixes[0], createTick(15)]).status).toBe('available');
  });

  it('is available when the phone clock runs ahead of the fix times', () => {
    expect(readSignal([createTick(60), fixes[0], createTick(61)]).status).toBe('available');
  });

  it('leaves the speed unknown while it is lost', () => {
    expect(readInstruments(recording, [fixes[0], createTick(30)]).speedMps).toBeNull();
  });

  it('does not stop the elapsed time while it is lost', () => {
    expect(readInstruments(recording, [fixes[0], createTick(30)]).elapsedS).toBe(30);
  });
});

import type { PreparedRoute } from './preparedRoute';
import { replayRide } from './rideReducer';
import { selectSpeedZoneAlert } from './rideSelectors';
import { summarizeRide } from './rideSummary';
import { createRoute, OUT_AND_BACK, parsePath } from './test/routeFactory';
import { simulateFixes, type FixEvent } from './test/rideSimulation';

const zone = { startDistM: 400, endDistM: 800, limitKmh: 30 };
const route = createRoute({ geometry: OUT_AND_BACK, speedZones: [zone] });

function simulateRideTo(endDistM: number, speedKmh: number): FixEvent[] {
  return simulateFixes(OUT_AND_BACK, { endDistM, speedMps: speedKmh / 3.6 });
}

function readAlert(zoneRoute: PreparedRoute, fixes: FixEvent[]) {
  return selectSpeedZoneAlert(zoneRoute, replayRide(zoneRoute, fixes));
}

describe('speed zones', () => {
  it('alerts above the limit', () => {
    expect(readAlert(route, simulateRideTo(600, 45))).toEqual({
      status: 'over_limit',
      limitKmh: 30,
    });
  });

  it('only shows the zone at exactly the limit', () => {
    expect(readAlert(route, simulateRideTo(600, 30))).toEqual({ status: 'inside', limitKmh: 30 });
  });

  it.each([
    ['before the zone', 375],
    ['after the zone', 825],
    ['on the return leg over the same way', 1400],
  ])('has no alert %s', (_name, endDistM) => {
    expect(readAlert(route, simulateRideTo(endDistM, 45))).toBeNull();
  });

  it('has no alert after the rider leaves the route inside the zone', () => {
    expect(readAlert(route, simulateFixes(parsePath('0,0 600,0 600,200')))).toBeNull();
  });

  it('applies the lowest limit where zones overlap', () => {
    const speedZones = [zone, { startDistM: 100, endDistM: 900, limitKmh: 50 }];
    const overlapRoute = createRoute({ geometry: OUT_AND_BACK, speedZones });

    expect(readAlert(overlapRoute, simulateRideTo(600, 20))?.limitKmh).toBe(30);
  });

  it('follows the total on a roadbook-only route', () => {
    const roadbookRoute = createRoute({ speedZones: [zone] });

    expect(readAlert(roadbookRoute, simulateRideTo(600, 45))?.status).toBe('over_limit');
  });

  it('lists an exceeded zone in the summary with the highest speed', () => {
    const fixes = simulateRideTo(1000, 36);

    const summary = summarizeRide(route, fixes.with(60, { ...fixes[60], speedMps: 15 }));

    expect(summary.exceededSpeedZones).toEqual([{ ...zone, maxSpeedKmh: 54 }]);
  });

  it('omits a respected zone from the summary', () => {
    expect(summarizeRide(route, simulateRideTo(1000, 28)).exceededSpeedZones).toEqual([]);
  });
});

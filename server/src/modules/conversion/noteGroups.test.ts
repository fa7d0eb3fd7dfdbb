import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { RouteEvent } from './maneuvers/routeEvent';
import { groupEvents } from './noteGroups';

function buildJunction(distM: number): RouteEvent {
  return { kind: 'junction', distM };
}

function buildBend(distM: number): RouteEvent {
  return { kind: 'corner', distM, isMappedBend: true };
}

/** Maps the distance of each note to the distances of its events. */
function groupDistances(...events: RouteEvent[]) {
  return Object.fromEntries(
    groupEvents(events).map((group) => [group.distM, group.events.map(({ distM }) => distM)])
  );
}

const eventsArbitrary = fc.array(
  fc.oneof(fc.nat(1500).map(buildJunction), fc.nat(1500).map(buildBend)),
  {
    size: 'medium',
    maxLength: 40,
  }
);

describe('groupEvents', () => {
  it('merges the 100 m after the first event of a note', () => {
    expect(groupDistances(...[0, 60, 99, 100].map(buildJunction))).toEqual({
      0: [0, 60, 99],
      100: [100],
    });
  });

  it('makes a bend before a junction its approach', () => {
    expect(groupDistances(buildBend(450), buildJunction(500))).toEqual({ 500: [450, 500] });
  });

  it('gives a bend between two notes to the nearer one', () => {
    const events = [buildJunction(0), buildBend(30), buildBend(95), buildJunction(150)];

    expect(groupDistances(...events)).toEqual({ 0: [0, 30], 150: [95, 150] });
  });

  it('keeps notes at least 100 m apart', () => {
    fc.assert(
      fc.property(eventsArbitrary, (events) => {
        const groups = groupEvents(events);

        const gapsM = groups.slice(1).map(({ distM }, index) => distM - groups[index].distM);
        expect(Math.min(...gapsM)).toBeGreaterThanOrEqual(100);
      })
    );
  });

  it('keeps every event, in route order', () => {
    fc.assert(
      fc.property(eventsArbitrary, (events) => {
        const expectedDistancesM = events
          .map(({ distM }) => distM)
          .sort((first, second) => first - second);

        expect(Object.values(groupDistances(...events)).flat()).toEqual(expectedDistancesM);
      })
    );
  });
});

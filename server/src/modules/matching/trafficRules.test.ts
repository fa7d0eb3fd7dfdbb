import { describe, expect, it } from 'vitest';
import { buildWay, parseLine } from '../../../test/roadFactory';
import { buildRecording, listSpanLabels, setUpMatching } from '../../../test/roadMatching';
import type { WayAttributes } from './matchedPath';

const matchOnRoads = setUpMatching();

const carriageways = [
  buildWay(parseLine('0,0 50,-6 950,-6 1000,0'), { name: 'Eastbound', oneway: 1 }),
  buildWay(parseLine('0,0 50,6 950,6 1000,0'), { name: 'Westbound', oneway: -1 }),
];
/** Runs east, 1 m from the westbound carriageway and 11 m from the eastbound one. */
const points = buildRecording(parseLine('-1000,5 2000,5'));

/** Returns ten ways before the carriageways and ten after them. */
function buildApproaches(attributes: Partial<WayAttributes> = {}, northM = 0) {
  const offsetsM = Array.from({ length: 10 }, (_, index) => 100 * index);
  const startsM = offsetsM.flatMap((offsetM) => [offsetM - 1000, offsetM + 1000]);
  return startsM.map((startM) =>
    buildWay(parseLine(`${startM},${northM} ${startM + 100},${northM}`), attributes)
  );
}

describe('matchTrack on a dual carriageway', () => {
  it('takes the legal side when the track obeys other one-way tags', async () => {
    const ways = [...carriageways, ...buildApproaches({ oneway: 1 })];

    const path = await matchOnRoads({ ways, points });

    expect(listSpanLabels(path)).toContain('Eastbound');
  });

  it('takes the legal side when the track is mostly nearer to the legal side', async () => {
    const approaches = [...buildApproaches({ oneway: 1 }), ...buildApproaches({ oneway: -1 }, 11)];

    const path = await matchOnRoads({ ways: [...carriageways, ...approaches], points });

    expect(listSpanLabels(path)).toContain('Eastbound');
  });

  it('takes the nearer side when the track violates other one-way tags', async () => {
    const ways = [...carriageways, ...buildApproaches({ oneway: -1 })];

    const path = await matchOnRoads({ ways, points });

    expect(listSpanLabels(path)).toContain('Westbound');
  });
});

it('takes the legal side of a roundabout when the track passes no other one-way road', async () => {
  const ring = carriageways.map((way) => ({ ...way, isRoundabout: true }));

  const path = await matchOnRoads({ ways: [...ring, ...buildApproaches()], points });

  expect(listSpanLabels(path)).toContain('Eastbound');
});

it('takes the nearer side of a roundabout when the track uses cycleways', async () => {
  const ring = carriageways.map((way) => ({ ...way, isRoundabout: true }));
  const ways = [...ring, ...buildApproaches({ highway: 'cycleway' })];

  const path = await matchOnRoads({ ways, points });

  expect(listSpanLabels(path)).toContain('Westbound');
});

it('prefers the road to a nearer cycleway when the track obeys one-way tags', async () => {
  const road = buildWay(parseLine('0,0 50,-2 950,-2 1000,0'), { name: 'Road' });
  const cycleway = buildWay(parseLine('0,0 50,2 950,2 1000,0'), { highway: 'cycleway' });
  const ways = [road, cycleway, ...buildApproaches({ oneway: 1 })];

  const path = await matchOnRoads({ ways, points });

  expect(listSpanLabels(path)).toContain('Road');
});

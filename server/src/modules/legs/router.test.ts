import { describe, expect, it } from 'vitest';
import {
  buildWay,
  parseLine,
  replaceRoads,
  toPlaneLine,
  toPositions,
  type TestWay,
} from '../../../test/roadFactory';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

const directLine = parseLine('0,0 2000,0');
const detourLine = parseLine('0,0 0,600 2000,600 2000,0');
const directRoad = buildWay(directLine);
const dirtDetour = buildWay(detourLine, { surface: 'track' });

async function requestLeg(ways: TestWay[], controlPoints = directLine, mode = 'shortest') {
  await replaceRoads(server.getContext().database, ways);
  const rider = await server.createUser();
  const [from, to] = toPositions(controlPoints);
  return rider.api.post('/legs/route').send({ from, to, mode });
}

describe('POST /legs/route', () => {
  it('takes the shortest roads in mode shortest', async () => {
    const { body } = await requestLeg([directRoad, dirtDetour]);

    expect(body).toEqual({ points: toPositions(directLine), fallbackReason: null });
  });

  it('takes a longer track in mode dirt', async () => {
    const { body } = await requestLeg([directRoad, dirtDetour], directLine, 'dirt');

    expect(toPlaneLine(body.points)).toEqual(detourLine);
  });

  it('starts and ends at the road positions nearest to the control points', async () => {
    const { body } = await requestLeg([directRoad], parseLine('1500,80 300,-40'));

    expect(toPlaneLine(body.points)).toEqual(parseLine('1500,0 300,0'));
  });

  it('goes around instead of against a one-way road', async () => {
    const ways = [buildWay(directLine, { oneway: 1 }), dirtDetour];

    const { body } = await requestLeg(ways, parseLine('1500,0 500,0'));

    expect(toPlaneLine(body.points)).toEqual(parseLine('1500,0 2000,0 2000,600 0,600 0,0 500,0'));
  });

  it.each(['private', 'no_motor_vehicles'] as const)(
    'avoids a way marked %s',
    async (motorAccess) => {
      const { body } = await requestLeg([buildWay(directLine, { motorAccess }), dirtDetour]);

      expect(toPlaneLine(body.points)).toEqual(detourLine);
    }
  );

  it('skips an isolated road that is nearest to a control point', async () => {
    const ways = [directRoad, buildWay(parseLine('0,50 200,50'))];

    const { body } = await requestLeg(ways, parseLine('100,45 2000,0'));

    expect(toPlaneLine(body.points)).toEqual(parseLine('100,0 2000,0'));
  });

  it('finds a detour that leads 10 km away from both control points', async () => {
    const ways = ['0,0 0,10000', '0,10000 2000,10000', '2000,10000 2000,0'].map((text) =>
      buildWay(parseLine(text))
    );

    const { body } = await requestLeg(ways);

    expect(toPlaneLine(body.points)).toEqual(parseLine('0,0 0,10000 2000,10000 2000,0'));
  });

  it('returns a straight line with no_path between unconnected roads', async () => {
    const ways = [buildWay(parseLine('0,0 500,0')), buildWay(parseLine('1500,0 2000,0'))];

    const { body } = await requestLeg(ways);

    expect(body).toEqual({ points: toPositions(directLine), fallbackReason: 'no_path' });
  });

  it('returns no_path for a control point far from every road', async () => {
    const { body } = await requestLeg([directRoad], parseLine('0,0 2000,900'));

    expect(body.fallbackReason).toBe('no_path');
  });

  it('returns a straight line with no_road_data for a control point outside the region', async () => {
    const controlPoints = parseLine('0,0 30000,0');

    const { body } = await requestLeg([directRoad], controlPoints);

    expect(body).toEqual({ points: toPositions(controlPoints), fallbackReason: 'no_road_data' });
  });

  it('refuses a leg longer than 50 km and names the limit', async () => {
    const { status, body } = await requestLeg([], parseLine('0,0 0,50100'));

    expect(status).toBe(400);
    expect(body.error).toMatchObject({ code: 'leg_too_long', details: { maxLengthM: 50_000 } });
  });
});

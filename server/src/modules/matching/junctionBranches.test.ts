import { describe, expect, it } from 'vitest';
import { buildWay, parseLine, toPlaneLine } from '../../../test/roadFactory';
import { buildRecording, setUpMatching } from '../../../test/roadMatching';
import type { MatchedPath } from './matchedPath';

const matchOnRoads = setUpMatching();

const mainRoad = buildWay(parseLine('0,0 600,0 1200,0'), { name: 'Main' });
const straightRide = buildRecording(parseLine('0,0 1200,0'));

function listBranchLines({ junctions }: MatchedPath) {
  return junctions.flatMap(({ branches }) => branches.map(({ geometry }) => toPlaneLine(geometry)));
}

describe('junction branches', () => {
  it('reports the first 55 m of a way not taken', async () => {
    const ways = [mainRoad, buildWay(parseLine('600,500 600,0'), { name: 'Side' })];

    const path = await matchOnRoads({ ways, points: straightRide });

    expect(path.junctions).toMatchObject([
      { pointIndex: 1, branches: [{ way: { name: 'Side' }, isOutbound: true }] },
    ]);
    expect(listBranchLines(path)).toEqual([parseLine('600,0 600,55')]);
  });

  it('reports no junction where a footway crosses the road', async () => {
    const crossing = buildWay(parseLine('600,-8 600,0 600,8'), { highway: 'footway' });

    const path = await matchOnRoads({ ways: [mainRoad, crossing], points: straightRide });

    expect(path.junctions).toEqual([]);
  });

  it('reports a footway that leaves a pedestrian street', async () => {
    const footway = buildWay(parseLine('600,500 600,0'), { highway: 'footway' });
    const ways = [{ ...mainRoad, highway: 'pedestrian' }, footway];

    const path = await matchOnRoads({ ways, points: straightRide });

    expect(listBranchLines(path)).toEqual([parseLine('600,0 600,55')]);
  });

  it('marks a way that is one-way toward the junction', async () => {
    const ways = [mainRoad, buildWay(parseLine('600,500 600,0'), { oneway: 1 })];

    const path = await matchOnRoads({ ways, points: straightRide });

    expect(path.junctions[0].branches[0].isOutbound).toBe(false);
  });

  it('continues a short branch onto the next way', async () => {
    const ways = [
      mainRoad,
      buildWay(parseLine('600,0 600,30')),
      buildWay(parseLine('600,30 600,500')),
    ];

    const path = await matchOnRoads({ ways, points: straightRide });

    expect(listBranchLines(path)).toEqual([parseLine('600,0 600,30 600,55')]);
  });

  it('reports no junction with a bridge that shares no node', async () => {
    const ways = [mainRoad, buildWay(parseLine('300,-200 300,200'), { isBridge: true })];

    const path = await matchOnRoads({ ways, points: straightRide });

    expect(path.junctions).toEqual([]);
  });

  it('reports the rest of the road where the path leaves it for off-piste', async () => {
    const points = buildRecording(parseLine('0,0 450,0 450,600'));

    const path = await matchOnRoads({ ways: [mainRoad], points });

    expect(listBranchLines(path)).toEqual([parseLine('450,0 505,0')]);
  });

  it('reports the road behind where the path joins it from off-piste', async () => {
    const points = buildRecording(parseLine('450,600 450,0 1200,0'));

    const path = await matchOnRoads({ ways: [mainRoad], points });

    expect(listBranchLines(path)).toEqual([parseLine('450,0 395,0')]);
  });
});

import { describe, expect, it } from 'vitest';
import { listInnerTexts, parseLine, setUpConversion } from '../../../../test/conversionFactory';
import { buildWay } from '../../../../test/roadFactory';

const convertRide = setUpConversion();

const TRACK = { highway: 'track', surface: 'track' } as const;
const northLine = parseLine('0,0 0,500 0,1000');
const mainRoad = buildWay(northLine, { highway: 'secondary', ref: 'R 7' });
const sideTrack = buildWay(parseLine('0,500 500,500'), TRACK);
const rightTurnRide = parseLine('0,0 0,500 500,500');

describe('junctions', () => {
  it('describes a turn off the main road', async () => {
    const { notes } = await convertRide(rightTurnRide, { ways: [mainRoad, sideTrack] });

    expect(notes[1]).toMatchObject({
      text: 'Right onto track · Leave R 7',
      turnAngleDeg: 90,
      capDeg: 90,
    });
  });

  it('draws each way of a junction with its surface', async () => {
    const { notes } = await convertRide(rightTurnRide, { ways: [mainRoad, sideTrack] });

    expect(notes[1].tulip).toMatchObject({
      route: [{ surface: 'paved' }, { surface: 'track' }],
      branches: [{ surface: 'paved' }],
    });
  });

  it('goes straight on across a road that crosses at 50 degrees', async () => {
    const crossingRoad = buildWay(parseLine('-380,180 0,500 380,820'));

    const result = await convertRide(northLine, {
      ways: [buildWay(northLine, TRACK), crossingRoad],
    });

    expect(listInnerTexts(result)).toEqual(['Straight on']);
  });

  it('marks a crossroads whose arms are staggered by a few metres', async () => {
    const ways = ['0,0 0,500', '-500,500 0,500 6,500 500,500', '6,500 6,1000'].map((line) =>
      buildWay(parseLine(line))
    );

    const result = await convertRide(parseLine('0,0 0,500 6,500 6,1000'), { ways });

    expect(listInnerTexts(result)).toEqual(['Straight on']);
  });

  it('makes no note for a side road that the route passes', async () => {
    const result = await convertRide(northLine, { ways: [mainRoad, sideTrack] });

    expect(listInnerTexts(result)).toEqual([]);
  });

  it.each([
    ['Keep left', '0,0 0,500 0,1000'],
    ['Keep right', '0,0 0,500 130,1000'],
  ])('says "%s" at a fork of 15 degrees', async (expectedText, ride) => {
    const ways = [buildWay(northLine, TRACK), buildWay(parseLine('0,500 130,1000'), TRACK)];

    expect(listInnerTexts(await convertRide(parseLine(ride), { ways }))).toEqual([expectedText]);
  });

  it('does not give "Keep left" the angle of a right turn', async () => {
    const ride = parseLine('0,0 0,500 200,1000');
    const ways = [buildWay(ride), buildWay(parseLine('0,500 500,1000'))];

    const { notes } = await convertRide(ride, { ways });

    expect(notes[1]).toMatchObject({ text: 'Keep left', turnAngleDeg: 0 });
  });

  it('does not say "Bear right" for the left of two ways that both lead right', async () => {
    const ride = parseLine('0,0 0,500 230,1000');
    const ways = [buildWay(ride), buildWay(parseLine('0,500 500,800'))];

    expect(listInnerTexts(await convertRide(ride, { ways }))).toEqual(['Keep left']);
  });

  it('does not say "Keep left" when another way leads further left', async () => {
    const ways = ['0,0 0,500 0,1000', '0,500 300,1000', '0,500 -500,650'].map((line) =>
      buildWay(parseLine(line))
    );

    expect(listInnerTexts(await convertRide(northLine, { ways }))).toEqual(['Keep middle']);
  });

  it('makes a note where the route crosses a larger road', async () => {
    const ride = parseLine('-500,500 0,500 500,500');

    const result = await convertRide(ride, { ways: [mainRoad, buildWay(ride, TRACK)] });

    expect(listInnerTexts(result)).toEqual(['Straight on']);
  });

  it('merges a staggered junction without adding its angles', async () => {
    const ways = ['0,0 0,500', '-300,500 0,500 60,500 300,500', '60,500 60,1000'].map((line) =>
      buildWay(parseLine(line))
    );

    const { notes } = await convertRide(parseLine('0,0 0,500 60,500 60,1000'), { ways });

    expect(notes[1]).toMatchObject({
      text: 'Right, then left after 60 m',
      turnAngleDeg: 90,
      capDeg: 0,
    });
  });

  it('describes a turnaround once', async () => {
    const result = await convertRide(parseLine('0,0 0,700 0,100'), { ways: [mainRoad] });

    expect(listInnerTexts(result)).toEqual(['Turn around']);
  });

  it('tells the rider to follow the CAP on leaving the road', async () => {
    const result = await convertRide(rightTurnRide, { ways: [mainRoad] });

    expect(listInnerTexts(result)).toEqual(['Right off-piste · Follow CAP · Leave R 7']);
  });

  it('names the surface where an off-piste route joins the end of a track', async () => {
    const result = await convertRide(rightTurnRide, { ways: [sideTrack] });

    expect(listInnerTexts(result)).toEqual(['Right onto track']);
  });

  it('makes no note where a road divides into its carriageways', async () => {
    const ways = [
      buildWay(parseLine('0,0 0,500')),
      buildWay(parseLine('0,500 20,600 20,1000'), { oneway: 1 }),
      buildWay(parseLine('-20,1000 -20,600 0,500'), { oneway: 1 }),
    ];

    const result = await convertRide(parseLine('0,0 0,500 20,600 20,1000'), { ways });

    expect(listInnerTexts(result)).toEqual([]);
  });

  it('makes a note where the oncoming carriageway continues straight ahead', async () => {
    const ways = [
      buildWay(parseLine('0,0 0,500')),
      buildWay(parseLine('0,500 30,600 30,1000'), { oneway: 1 }),
      buildWay(parseLine('0,1000 0,500'), { oneway: 1 }),
    ];

    const result = await convertRide(parseLine('0,0 0,500 30,600 30,1000'), { ways });

    expect(listInnerTexts(result)).toEqual(['Keep right']);
  });

  it('does not count the angle of a junction again in the bend after it', async () => {
    const loop = parseLine('0,500 10,514 24,522 40,522 54,514 62,500 100,0');

    const { notes } = await convertRide([[0, 0], ...loop], { ways: [mainRoad, buildWay(loop)] });

    const totalDeg = notes[1].maneuvers.reduce((sum, { turn }) => sum + (turn?.angleDeg ?? 0), 0);
    expect(totalDeg).toBeCloseTo(175, -1);
  });
});

import { createHash } from 'node:crypto';
import { measureBearingDeg, measureTurnDeg, toRadians } from '@dustbook/core/geometry';
import { describe, expect, it } from 'vitest';
import { listInnerTexts, parseLine, setUpConversion } from '../../../../test/conversionFactory';
import { buildWay, toPositions, type PlaneCoordinates } from '../../../../test/roadFactory';

const convertRide = setUpConversion();

const OUTSIDE_ROAD_DATA = { lat: 20, lon: 10 };

async function listRoadTexts(line: string, junctionsOnly = false) {
  const ride = parseLine(line);
  return listInnerTexts(await convertRide(ride, { ways: [buildWay(ride)], junctionsOnly }));
}

/** Returns a repeatable, nearly normal value with a standard deviation of 1. */
function sampleNoise(seed: string) {
  const bytes = createHash('sha256').update(seed).digest().subarray(0, 12);
  return bytes.reduce((sum, byte) => sum + byte / 255, -6);
}

/** Returns fixes at 1 Hz on a straight line, with an error of 5 m. */
function buildNoisyPoints(correlation: number, speedMps: number) {
  const innovationM = 5 * Math.sqrt(1 - correlation ** 2);
  let [eastErrorM, northErrorM] = [0, 0];
  const line = Array.from({ length: 1000 }, (_, index): PlaneCoordinates => {
    eastErrorM = correlation * eastErrorM + innovationM * sampleNoise(`east ${index}`);
    northErrorM = correlation * northErrorM + innovationM * sampleNoise(`north ${index}`);
    return [eastErrorM, index * speedMps + northErrorM];
  });
  return toPositions(line).map((position, index) => ({ ...position, ele: null, t: index * 1000 }));
}

describe('corners on a mapped way', () => {
  it('ignores a heading change of 25 degrees', async () => {
    expect(await listRoadTexts('0,0 0,500 211,953')).toEqual([]);
  });

  it('makes a note for a heading change of 35 degrees', async () => {
    expect(await listRoadTexts('0,0 0,500 287,910')).toEqual(['Right bend']);
  });

  it('makes a note for 31 degrees midway between two samples', async () => {
    expect(await listRoadTexts('0,0 0,502.5 258,931')).toEqual(['Right bend']);
  });

  it('makes one note for a hairpin', async () => {
    expect(await listRoadTexts('0,0 0,500 -6,514 -20,520 -34,514 -40,500 -90,0')).toEqual([
      'Hairpin left',
    ]);
  });

  it('names both halves of an S-bend', async () => {
    expect(await listRoadTexts('0,0 0,500 52,530 52,1000')).toEqual([
      'Right bend, then left bend after 60 m',
    ]);
  });

  it('leaves out only corners under 100 degrees with junctionsOnly', async () => {
    expect(await listRoadTexts('0,0 0,500 500,500 250,933', true)).toEqual(['Left bend']);
  });
});

describe('corners without a mapped way', () => {
  it('keeps them with junctionsOnly', async () => {
    const result = await convertRide(parseLine('0,0 0,500 -500,500'), { junctionsOnly: true });

    expect(listInnerTexts(result)).toEqual(['Left']);
  });

  it('does not call a wide half circle a hairpin', async () => {
    const ride = parseLine('0,0 0,500 6,522 22,539 45,545 68,539 84,522 90,500 90,0');

    const result = await convertRide(ride, { origin: OUTSIDE_ROAD_DATA });

    expect(listInnerTexts(result)).toEqual(['Long right bend']);
  });

  it.each([
    ['outside the road data', OUTSIDE_ROAD_DATA],
    ['at a high latitude', { lat: 78, lon: 15 }],
    ['across the antimeridian', { lat: -16, lon: 179.999 }],
  ])('measures angle and CAP %s', async (_, origin) => {
    const { notes } = await convertRide(parseLine('0,0 0,500 500,500'), { origin });

    expect(notes.slice(1, -1)).toMatchObject([{ text: 'Right', turnAngleDeg: 90, capDeg: 90 }]);
  });

  it.each([
    { correlation: 0, speedMps: 12 },
    { correlation: 0, speedMps: 3 },
    { correlation: 0.7, speedMps: 19 },
    { correlation: 0.9, speedMps: 12 },
    { correlation: 0.9, speedMps: 5 },
    { correlation: 0.98, speedMps: 3 },
  ])('makes no corner from GPS noise on a straight line: %j', async ({ correlation, speedMps }) => {
    const points = buildNoisyPoints(correlation, speedMps);

    const { notes } = await convertRide(parseLine('0,0 0,500'), { points });

    expect(notes.flatMap((note) => note.maneuvers).filter(({ turn }) => turn)).toEqual([]);
  });

  it('leads from note to note by CAP through a gentle off-piste curve', async () => {
    const quarterCircle = Array.from({ length: 91 }, (_, angleDeg): PlaneCoordinates => [
      1000 * (1 - Math.cos(toRadians(angleDeg))),
      1000 * Math.sin(toRadians(angleDeg)),
    ]);

    const { notes } = await convertRide(quarterCircle);

    const capErrorsDeg = notes.slice(1).map(({ maneuvers: [target] }, previousIndex) => {
      const { maneuvers, capDeg } = notes[previousIndex];
      return Math.abs(measureTurnDeg(capDeg ?? NaN, measureBearingDeg(maneuvers[0], target)));
    });
    expect(capErrorsDeg.map(Math.floor)).toEqual([0, 0, 0, 0]);
  });
});

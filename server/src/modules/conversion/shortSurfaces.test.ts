import { describe, expect, it } from 'vitest';
import { listInnerTexts, parseLine, setUpConversion } from '../../../test/conversionFactory';
import { buildWay } from '../../../test/roadFactory';

const convertRide = setUpConversion();

function convertRoadWithTrack(trackLengthM: number) {
  const endM = 500 + trackLengthM;
  const ways = [
    buildWay(parseLine('0,0 0,500')),
    buildWay(parseLine(`0,500 0,${endM}`), { highway: 'track', surface: 'track' }),
    buildWay(parseLine(`0,${endM} 0,1000`)),
  ];
  return convertRide(parseLine('0,0 0,1000'), { ways });
}

describe('short surfaces', () => {
  it('makes no segment for 3 m of track', async () => {
    expect((await convertRoadWithTrack(3)).segments).toMatchObject([{ surface: 'paved' }]);
  });

  it('makes no note for 3 m of track', async () => {
    expect(listInnerTexts(await convertRoadWithTrack(3))).toEqual([]);
  });

  it('keeps 30 m of track', async () => {
    expect(listInnerTexts(await convertRoadWithTrack(30))).toEqual([
      'Onto track · Onto tarmac in 30 m',
    ]);
  });
});

import { describe, expect, it } from 'vitest';
import { listInnerTexts, parseLine, setUpConversion } from '../../../../test/conversionFactory';
import { buildWay } from '../../../../test/roadFactory';

const convertRide = setUpConversion();

const CROSSING_TEXT = 'Straight off-piste · Follow CAP';
const offPisteRide = parseLine('0,0 0,1000');
const crossingLine = parseLine('-500,500 500,500');

describe('road crossings off-piste', () => {
  it('draws both arms of the road', async () => {
    const { notes } = await convertRide(offPisteRide, { ways: [buildWay(crossingLine)] });

    expect(notes.slice(1, -1)).toMatchObject([
      { text: CROSSING_TEXT, tulip: { branches: [{ surface: 'paved' }, { surface: 'paved' }] } },
    ]);
  });

  it('makes one maneuver for two carriageways', async () => {
    const ways = [buildWay(crossingLine), buildWay(parseLine('500,515 -500,515'))];

    expect(listInnerTexts(await convertRide(offPisteRide, { ways }))).toEqual([CROSSING_TEXT]);
  });

  it.each([{ isTunnel: true }, { isBridge: true }, { highway: 'path', surface: 'trail' }] as const)(
    'ignores a way with %j',
    async (attributes) => {
      const ways = [buildWay(crossingLine, attributes)];

      expect(listInnerTexts(await convertRide(offPisteRide, { ways }))).toEqual([]);
    }
  );
});

import { describe, expect, it } from 'vitest';
import { listInnerTexts, parseLine, setUpConversion } from '../../../../test/conversionFactory';
import { buildWay } from '../../../../test/roadFactory';

const convertRide = setUpConversion();

const ride = parseLine('0,0 0,500 0,1000');
const ways = [buildWay(ride)];

describe('landmarks', () => {
  it.each([
    ['ford', 'Ford', 'ford'],
    ['gate', 'Gate', 'gate'],
    ['cattle_grid', 'Cattle grid', 'cattle_grid'],
    ['level_crossing', 'Level crossing', 'railway'],
  ] as const)('makes a note for a %s', async (kind, text, icon) => {
    const { notes } = await convertRide(ride, { ways, landmarks: [[kind, [0, 500]]] });

    expect(notes.slice(1, -1)).toMatchObject([
      { text, icons: [icon], tulip: { landmarks: [{ kind }] } },
    ]);
  });

  it('ignores a gate beside the road', async () => {
    const result = await convertRide(ride, { ways, landmarks: [['gate', [4, 500]]] });

    expect(listInnerTexts(result)).toEqual([]);
  });

  it('announces a gate on both passes', async () => {
    const result = await convertRide(parseLine('0,0 0,800 0,0'), {
      ways,
      landmarks: [['gate', [0, 500]]],
    });

    expect(listInnerTexts(result)).toEqual(['Gate', 'Turn around', 'Gate']);
  });

  it('announces a tunnel of several ways once', async () => {
    const result = await convertRide(ride, {
      ways: [
        buildWay(parseLine('0,0 0,300')),
        buildWay(parseLine('0,300 0,500'), { isTunnel: true }),
        buildWay(parseLine('0,500 0,700'), { isTunnel: true }),
        buildWay(parseLine('0,700 0,1000')),
      ],
    });

    expect(listInnerTexts(result)).toEqual(['Tunnel']);
  });

  it('adds only an icon to the nearest note for a fuel station', async () => {
    const { notes } = await convertRide(ride, { ways, landmarks: [['fuel', [20, 850]]] });

    expect(notes.map(({ icons }) => icons)).toEqual([['start'], ['finish', 'fuel']]);
  });
});

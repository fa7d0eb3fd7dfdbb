import fc from 'fast-check';
import { fitDashPattern } from './dashPattern';

const PATTERN = [8, 7];
const lengthArbitrary = fc.integer({ min: 10, max: 160 });

function isPainted(dash: number[], offset: number) {
  let endOffset = 0;
  return dash.findIndex((length) => (endOffset += length) > offset) % 2 === 0;
}

describe('fitDashPattern', () => {
  it('keeps a pattern that already ends with a dash', () => {
    expect(fitDashPattern(PATTERN, [0, 38, 0, 0, 0, 0])).toEqual([8, 7, 8, 7, 8, 7]);
  });

  it('paints both sides of a corner and the end of the stroke', () => {
    fc.assert(
      fc.property(lengthArbitrary, lengthArbitrary, (entryLength, exitLength) => {
        const dash = fitDashPattern(PATTERN, [0, entryLength, 0, 0, 0, 0, exitLength, 0, 0]);

        const offsets = [entryLength - 3, entryLength + 3, entryLength + exitLength - 1];
        expect(offsets.filter((offset) => !isPainted(dash, offset))).toEqual([]);
      })
    );
  });
});

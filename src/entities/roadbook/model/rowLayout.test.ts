import { fitTotalFontSize, layOutRow } from './rowLayout';

const SHORT_WORDING = { title: 'Keep left', detail: '' };
const LONG_WORDING = {
  title: 'Sharp right onto trail, then hairpin left off-piste',
  detail: 'after 20 m, then keep left after 30 m · Cattle grid in 80 m · Follow CAP · Leave CS-340',
};

function layOutPhoneRow(wording: typeof SHORT_WORDING, height?: number) {
  return layOutRow({ width: 390, height, wording, markCount: 0 });
}

it('gives 29% to the distance and 36% to the tulip', () => {
  expect(layOutPhoneRow(SHORT_WORDING)).toMatchObject({ distanceWidth: 113, tulipWidth: 140 });
});

it('never cuts the text of a row that can grow', () => {
  expect(layOutPhoneRow(LONG_WORDING).text.maxDetailLineCount).toBeUndefined();
});

it('keeps a short text at full size in a low row', () => {
  expect(layOutPhoneRow(SHORT_WORDING, 96).text.titleFontSize).toBe(17);
});

it("gives the tulip's side margins to a long text in a low row", () => {
  expect(layOutPhoneRow(LONG_WORDING, 96).tulipWidth).toBe(106);
});

it('does not shrink the merged turns further to make room for remarks', () => {
  const withoutRemarks = { ...LONG_WORDING, detail: 'after 20 m, then keep left after 30 m' };

  expect(layOutPhoneRow(LONG_WORDING, 84).text).toEqual(layOutPhoneRow(withoutRemarks, 84).text);
});

it.each([
  ['12.48', 34],
  ['9999.99', 24],
])('sets the total %s at size %d', (total, expectedSize) => {
  expect(fitTotalFontSize(total, layOutPhoneRow(SHORT_WORDING))).toBeCloseTo(expectedSize, 0);
});

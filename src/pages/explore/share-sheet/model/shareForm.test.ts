import {
  buildShareSettings,
  createShareSchema,
  getInitialValues,
  listTrimRadiiM,
} from './shareForm';

const values = getInitialValues({ share: null, hasLine: true, metersPerUnit: 1000 });

it.each([
  ['1', true],
  ['500', true],
  ['0', false],
  ['501', false],
  ['2.5', false],
  ['1e2', false],
  ['', false],
])('validates capacity "%s" as %s', (capacity, isValid) => {
  expect(createShareSchema(1).safeParse({ ...values, capacity }).success).toBe(isValid);
});

it('rejects a capacity below the rider count', () => {
  expect(createShareSchema(7).safeParse({ ...values, capacity: '6' }).success).toBe(false);
});

it('requires a group for group visibility', () => {
  const { error } = createShareSchema(1).safeParse({ ...values, visibility: 'group' });

  expect(error?.issues).toMatchObject([{ path: ['groupId'] }]);
});

it('trims both ends of a new track share by 500 m', () => {
  expect(buildShareSettings(values, 'track').trim).toEqual({ startM: 500, endM: 500 });
});

it('sends a trim of 0 when the trim is switched off', () => {
  expect(buildShareSettings({ ...values, isTrimmed: false }, 'track').trim).toEqual({
    startM: 0,
    endM: 0,
  });
});

it('omits a previously selected group from a public share', () => {
  expect(buildShareSettings({ ...values, groupId: 'group-id' }, 'place').groupId).toBeNull();
});

it('offers round radii in miles, and the radius of the existing share', () => {
  expect(listTrimRadiiM(1609.344, 500)).toEqual([322, 500, 805, 1609, 3219]);
});

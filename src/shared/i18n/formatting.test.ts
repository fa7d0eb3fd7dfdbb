import { createUnitFormatter, formatDuration, getErrorMessage } from '.';

const miles = createUnitFormatter('mi');

it('formats a distance in miles', () => {
  expect(miles.formatDistance(16_093.44, 2).text).toBe('10.00 mi');
});

it('formats a short distance in yards', () => {
  expect(miles.formatShortDistance(91.44).text).toBe('100 yd');
});

it('formats a speed limit in mph', () => {
  expect(miles.formatSpeed(48).text).toBe('30 mph');
});

it('switches to kilometres when the metres round to 1,000', () => {
  expect(createUnitFormatter('km').formatShortDistance(999.6).text).toBe('1.0 km');
});

it('counts the hours of a duration past 24', () => {
  expect(formatDuration(25 * 3600 + 4 * 60 + 9, 'seconds')).toBe('25:04:09');
});

it("hides the developer's message of an unknown error", () => {
  expect(getErrorMessage(new Error('ENOENT'))).toBe('Something went wrong. Please try again.');
});

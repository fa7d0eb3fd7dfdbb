import { convertSpeedLimit, formatCap, formatRowDistance } from './rowFigures';

it.each([
  ['km', '12.48'],
  ['mi', '7.75'],
] as const)('formats a distance in %s with two decimals', (units, expectedText) => {
  expect(formatRowDistance(12_480, units)).toBe(expectedText);
});

it.each([
  [74, '074°'],
  [359.7, '000°'],
])('formats the CAP %d as three digits', (capDeg, expectedText) => {
  expect(formatCap(capDeg)).toBe(expectedText);
});

it('converts a speed limit to whole miles per hour', () => {
  expect(convertSpeedLimit(48, 'mi')).toBe(30);
});

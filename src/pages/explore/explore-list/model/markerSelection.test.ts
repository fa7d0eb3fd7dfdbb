import { getNextSelectedId } from './markerSelection';

const shares = [
  { id: 'lower', position: { lat: 31, lon: -4 } },
  { id: 'distant', position: { lat: 32, lon: -4 } },
  { id: 'upper', position: { lat: 31, lon: -4 } },
];

it('selects the pressed share first', () => {
  expect(getNextSelectedId(shares, 'upper', 'distant')).toBe('upper');
});

it('selects the covered share on a second press', () => {
  expect(getNextSelectedId(shares, 'upper', 'upper')).toBe('lower');
});

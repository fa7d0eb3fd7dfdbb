import { sampleResults } from '@dev/fixtures/sampleGroups';
import { listComparedRiders } from './comparedRiders';

const riders = Array.from({ length: 200 }, (_item, index) => ({
  ...sampleResults.riders[0],
  userId: `rider-${index}`,
}));

it('compares the first ten riders, the viewer and the selected rider', () => {
  const comparedRiders = listComparedRiders(riders, 'rider-150', riders[40]);

  expect(comparedRiders).toEqual([...riders.slice(0, 10), riders[40], riders[150]]);
});

it('omits a rider without a ride', () => {
  expect(listComparedRiders([{ ...riders[0], ride: null }], 'rider-0')).toEqual([]);
});

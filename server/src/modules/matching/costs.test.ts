import { describe, expect, it } from 'vitest';
import { computeDriftCost, createStepModel } from './costs';

const model = createStepModel(
  { noiseM: 5, spacingM: 40, onewayScope: 'none', avoidsCycleways: false },
  40
);

function buildOffset(offsetEastM: number, offsetNorthM: number) {
  return { offsetM: Math.hypot(offsetEastM, offsetNorthM), offsetEastM, offsetNorthM };
}

describe('computeDriftCost', () => {
  it('is lower for an offset that stays on its side than for one that changes side', () => {
    const steadyCost = computeDriftCost(model, buildOffset(0, 8), buildOffset(0, 8));
    const changedCost = computeDriftCost(model, buildOffset(0, 8), buildOffset(0, -2));

    expect(steadyCost).toBeLessThan(changedCost);
  });

  it('does not depend on the previous offset after a right angle', () => {
    const costAfterLargeOffset = computeDriftCost(model, buildOffset(0, 12), buildOffset(3, 0));
    const costAfterSmallOffset = computeDriftCost(model, buildOffset(0, 1), buildOffset(3, 0));

    expect(costAfterLargeOffset).toBeCloseTo(costAfterSmallOffset);
  });
});

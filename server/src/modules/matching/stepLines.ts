import type { Position } from '@dustbook/core/geometry';
import type { Observation } from './trackCleaning';

/** Joins consecutive selected steps into lines. A step has the index of the observation at its end. */
export function listStepLines(
  observations: readonly Observation[],
  isSelected: (index: number) => boolean
): Position[][] {
  const lines: Position[][] = [];
  for (let index = 1; index < observations.length; index++) {
    if (!isSelected(index)) continue;
    if (index === 1 || !isSelected(index - 1)) lines.push([observations[index - 1].point]);
    lines[lines.length - 1].push(observations[index].point);
  }
  return lines;
}

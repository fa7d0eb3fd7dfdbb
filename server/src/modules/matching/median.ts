/** Returns the lower median, or 0 for no values. */
export function computeMedian(values: ArrayLike<number>): number {
  return values.length === 0
    ? 0
    : new Float64Array(values).sort()[Math.floor((values.length - 1) / 2)];
}

export interface ElevationSample {
  distM: number;
  ele: number;
}

/**
 * Returns a function that interpolates between the samples, or gives null when there are none.
 * It must be called with distances that do not decrease.
 */
export function createElevationReader(
  samples: readonly ElevationSample[]
): (distM: number) => number | null {
  let nextIndex = 0;
  return (distM) => {
    if (samples.length === 0) return null;
    while (nextIndex < samples.length && samples[nextIndex].distM <= distM) nextIndex++;
    if (nextIndex === 0) return samples[0].ele;
    const before = samples[nextIndex - 1];
    if (nextIndex === samples.length) return before.ele;
    const after = samples[nextIndex];
    const fraction = (distM - before.distM) / (after.distM - before.distM);
    return interpolateElevation(before.ele, after.ele, fraction);
  };
}

/** The result is rounded to 0.1 m. */
export function interpolateElevation(
  from: number | null,
  to: number | null,
  fraction: number
): number | null {
  if (from === null || to === null) return null;
  return Math.round(10 * (from + fraction * (to - from))) / 10;
}

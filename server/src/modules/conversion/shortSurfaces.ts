import type { PathSpan } from '../matching/matchedPath';

/** A rider does not notice a shorter surface, such as the width of a road that a track crosses. */
const MIN_SURFACE_LENGTH_M = 10;

function groupBySurface(spans: readonly PathSpan[]): PathSpan[][] {
  const runs: PathSpan[][] = [];
  for (const span of spans) {
    const run = runs.at(-1);
    if (run?.[0].surface === span.surface) run.push(span);
    else runs.push([span]);
  }
  return runs;
}

/** Gives each surface under `MIN_SURFACE_LENGTH_M` the next longer one, or the last at the finish. */
export function replaceShortSurfaces(
  spans: readonly PathSpan[],
  distancesM: ArrayLike<number>
): PathSpan[] {
  const runs = groupBySurface(spans);
  const longRuns = runs.filter(
    (run) =>
      distancesM[run[run.length - 1].toIdx] - distancesM[run[0].fromIdx] >= MIN_SURFACE_LENGTH_M
  );
  let longRunIndex = 0;
  return runs.flatMap((run) => {
    if (run === longRuns[longRunIndex]) {
      longRunIndex++;
      return run;
    }
    const [{ surface }] = longRuns[longRunIndex] ?? longRuns.at(-1) ?? run;
    return run.map((span) => ({ ...span, surface }));
  });
}

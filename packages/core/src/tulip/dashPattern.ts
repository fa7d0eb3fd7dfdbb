import { measureTurnDeg, toDegrees, toRadians } from '../geometry';

/** A smaller heading change between two arcs results from rounding. */
const MIN_CORNER_DEG = 15;
const MAX_END_DASH_LENGTH = 12;
/** A section that needs more compression is one dash, since its gaps would not be visible. */
const MIN_STRETCH_FACTOR = 0.6;

/** Returns the lengths between the corners of the triples described at `TulipStroke.arcs`. */
function listSectionLengths(arcs: readonly number[]): number[] {
  const sectionLengths: number[] = [];
  let headingDeg = 0;
  for (let index = 3; index < arcs.length; index += 3) {
    const [startX, startY, , endX, endY, turnDeg] = arcs.slice(index - 3, index + 3);
    const chordLength = Math.hypot(endX - startX, endY - startY);
    const chordHeadingDeg = toDegrees(Math.atan2(endX - startX, startY - endY));
    const halfTurnRad = toRadians(turnDeg) / 2;
    const length =
      turnDeg === 0 ? chordLength : (chordLength * halfTurnRad) / Math.sin(halfTurnRad);
    const cornerDeg = Math.abs(measureTurnDeg(headingDeg, chordHeadingDeg - turnDeg / 2));
    if (index === 3 || cornerDeg >= MIN_CORNER_DEG) sectionLengths.push(length);
    else sectionLengths[sectionLengths.length - 1] += length;
    headingDeg = chordHeadingDeg + turnDeg / 2;
  }
  return sectionLengths;
}

/** Returns dashes and gaps that add up to `length`, with a dash at each end. */
function fitSection([firstDash, ...rest]: readonly number[], length: number): number[] {
  const endDash = Math.min(firstDash, MAX_END_DASH_LENGTH);
  const period = rest.reduce((sum, part) => sum + part, firstDash);
  const extraLength = 2 * endDash - firstDash;
  const periodCount = Math.max(1, Math.round((length - extraLength) / period));
  const stretchFactor = length / (periodCount * period + extraLength);
  if (stretchFactor < MIN_STRETCH_FACTOR) return [length];

  const periods = Array.from({ length: periodCount }, (_, index) => [
    index === 0 ? endDash : firstDash,
    ...rest,
  ]);
  return [...periods.flat(), endDash].map((part) => part * stretchFactor);
}

/** Stretches `pattern` along `arcs`, so that no gap falls on a corner or an end of the stroke. */
export function fitDashPattern(pattern: readonly number[], arcs: readonly number[]): number[] {
  if (pattern.length === 0) return [];
  const parts = [0];
  for (const sectionLength of listSectionLengths(arcs)) {
    const [firstDash, ...rest] = fitSection(pattern, sectionLength);
    parts[parts.length - 1] += firstDash;
    parts.push(...rest);
  }
  const finalGap = pattern[1];
  return [...parts, finalGap].map((part) => Math.round(part * 100) / 100);
}

import type { Maneuver } from '../roadbook';

/** A rider sees maneuvers that are at most this far apart as one. */
export const SAME_POINT_TOLERANCE_M = 15;

/** One maneuver, or a series of plain bends. */
type Step = Maneuver[];

/** The maneuvers of a note, by their role in its wording. */
export interface NoteOutline {
  /** The maneuver at the note's distance, then each later turn and the finish. Never empty. */
  steps: Step[];
  /** Landmarks, zones, named waypoints and the surface changes that no turn names. */
  remarks: Maneuver[];
  /** The bends before the note's distance. */
  approach: Step[];
}

function isSamePoint(first: Maneuver, second: Maneuver): boolean {
  return Math.abs(first.distM - second.distM) <= SAME_POINT_TOLERANCE_M;
}

/** Returns whether the waypoint disc or the wording of another maneuver already covers `maneuver`. */
function isRedundant(maneuver: Maneuver, maneuvers: readonly Maneuver[]): boolean {
  if (maneuver.kind === 'waypoint') return maneuver.name === undefined;
  if (maneuver.turn?.type === 'roundabout_exit') {
    return maneuvers.some(({ kind, distM }) => kind === 'roundabout' && distM < maneuver.distM);
  }
  return (
    maneuver.kind === 'surface_change' &&
    maneuvers.some(
      (other) =>
        other.turn &&
        other.surface === maneuver.surface &&
        isSamePoint(other, maneuver) &&
        !isRedundant(other, maneuvers)
    )
  );
}

/** Gives a turn the surface that changes at it, so that it reads "left bend onto track". */
function addSurfaceChange(maneuver: Maneuver, maneuvers: readonly Maneuver[]): Maneuver {
  if (!maneuver.turn || maneuver.surface || maneuver.kind === 'roundabout') return maneuver;
  const change = maneuvers.find(
    (other) =>
      other.kind === 'surface_change' &&
      other.surface !== 'unknown' &&
      !isRedundant(other, maneuvers) &&
      maneuvers.find((candidate) => candidate.turn && isSamePoint(candidate, other)) === maneuver
  );
  return change ? { ...maneuver, surface: change.surface } : maneuver;
}

function isStep({ kind, turn }: Maneuver): boolean {
  return turn !== undefined || kind === 'start' || kind === 'finish';
}

function isPlainBend({ turn, surface }: Maneuver): boolean {
  return turn?.type === 'bend' && surface === undefined;
}

/** Of the maneuvers at the pin, an obstacle matters more than a bend and less than any other turn. */
function selectTitleManeuver(maneuvers: readonly Maneuver[]): Maneuver | undefined {
  const step = maneuvers.find(isStep);
  if (step && !isPlainBend(step)) return step;
  return maneuvers.find(({ kind }) => kind === 'landmark') ?? step ?? maneuvers.at(0);
}

function groupBends(maneuvers: readonly Maneuver[]): Step[] {
  const steps: Step[] = [];
  for (const maneuver of maneuvers) {
    const lastStep = steps.at(-1);
    if (lastStep && isPlainBend(lastStep[0]) && isPlainBend(maneuver)) lastStep.push(maneuver);
    else steps.push([maneuver]);
  }
  return steps;
}

/** Returns null when no maneuver is at or after `totalDistM`. */
export function outlineNote(
  maneuvers: readonly Maneuver[],
  totalDistM: number
): NoteOutline | null {
  const ahead = maneuvers
    .filter(({ distM }) => distM >= totalDistM)
    .map((maneuver, _, allAhead) => addSurfaceChange(maneuver, allAhead));
  if (ahead.length === 0) return null;

  const worded = ahead.filter((maneuver) => !isRedundant(maneuver, ahead));
  const atNote = worded.filter(({ distM }) => distM - totalDistM <= SAME_POINT_TOLERANCE_M);
  const first = selectTitleManeuver(atNote) ?? ahead[0];
  const others = worded.filter((maneuver) => maneuver !== first);
  return {
    steps: [[first], ...groupBends(others.filter(isStep))],
    remarks: others.filter((maneuver) => !isStep(maneuver)),
    approach: groupBends(maneuvers.filter(({ distM }) => distM < totalDistM)),
  };
}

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
        Math.abs(other.distM - maneuver.distM) <= SAME_POINT_TOLERANCE_M &&
        !isRedundant(other, maneuvers)
    )
  );
}

function isStep({ kind, turn }: Maneuver): boolean {
  return turn !== undefined || kind === 'start' || kind === 'finish';
}

function groupBends(maneuvers: readonly Maneuver[]): Step[] {
  const steps: Step[] = [];
  for (const maneuver of maneuvers) {
    const lastStep = steps.at(-1);
    if (lastStep?.[0].turn?.type === 'bend' && maneuver.turn?.type === 'bend')
      lastStep.push(maneuver);
    else steps.push([maneuver]);
  }
  return steps;
}

/** Returns null when no maneuver is at or after `totalDistM`. */
export function outlineNote(
  maneuvers: readonly Maneuver[],
  totalDistM: number
): NoteOutline | null {
  const ahead = maneuvers.filter(({ distM }) => distM >= totalDistM);
  if (ahead.length === 0) return null;

  const worded = ahead.filter((maneuver) => !isRedundant(maneuver, ahead));
  const atNote = worded.filter(({ distM }) => distM - totalDistM <= SAME_POINT_TOLERANCE_M);
  const first = atNote.find(isStep) ?? atNote.at(0) ?? ahead[0];
  const others = worded.filter((maneuver) => maneuver !== first);
  return {
    steps: [[first], ...groupBends(others.filter(isStep))],
    remarks: others.filter((maneuver) => !isStep(maneuver)),
    approach: groupBends(maneuvers.filter(({ distM }) => distM < totalDistM)),
  };
}

import type { Maneuver } from '../roadbook';

/** A rider sees maneuvers that are at most this far apart as one. */
export const SAME_POINT_TOLERANCE_M = 15;

/** The maneuvers of a note, by their role in its wording. */
export interface NoteOutline {
  /** The maneuver at the note's distance, then each later turn and the finish. Never empty. */
  steps: Maneuver[];
  /** Landmarks, zones, named waypoints and the surface changes that no turn names. */
  remarks: Maneuver[];
  /** The bends before the note's distance. */
  approach: Maneuver[];
}

/** The row's disc already shows a waypoint without a name. */
function isRedundant(maneuver: Maneuver, maneuvers: readonly Maneuver[]): boolean {
  if (maneuver.kind === 'waypoint') return maneuver.name === undefined;
  return (
    maneuver.kind === 'surface_change' &&
    maneuvers.some(
      ({ turn, surface, distM }) => turn && surface === maneuver.surface && distM === maneuver.distM
    )
  );
}

/** Returns null when no maneuver is at or after `totalDistM`. */
export function outlineNote(
  maneuvers: readonly Maneuver[],
  totalDistM: number
): NoteOutline | null {
  const ahead = maneuvers.filter(({ distM }) => distM >= totalDistM);
  if (ahead.length === 0) return null;

  const worded = ahead.filter((maneuver) => !isRedundant(maneuver, ahead));
  const isStep = ({ kind, turn }: Maneuver): boolean =>
    turn !== undefined || kind === 'start' || kind === 'finish';
  const atNote = worded.filter(({ distM }) => distM - totalDistM <= SAME_POINT_TOLERANCE_M);
  const firstStep = atNote.find(isStep) ?? atNote.at(0) ?? ahead[0];
  const others = worded.filter((maneuver) => maneuver !== firstStep);
  return {
    steps: [firstStep, ...others.filter(isStep)],
    remarks: others.filter((maneuver) => !isStep(maneuver)),
    approach: maneuvers.filter(({ distM }) => distM < totalDistM),
  };
}

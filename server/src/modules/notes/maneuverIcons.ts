import type { Maneuver } from '@dustbook/core/roadbook';
import { assignIcons } from '../conversion/noteIcons';

/** Returns the icons that a conversion derives from `maneuvers` alone, without nearby landmarks. */
export function listManeuverIcons(maneuvers: Maneuver[]): string[] {
  return assignIcons([{ distM: 0, events: maneuvers }], [])[0];
}

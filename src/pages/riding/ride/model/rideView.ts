import type { RiddenRoute } from '@/entities/ride';
import type { RidePreferences } from './ridePreferences';

type NavigationMode = RidePreferences['mode'];
export type RideMode = NavigationMode | 'recording';

/** The state of the riding screen that is not stored. */
export interface RideView {
  isLocked: boolean;
  isWarningShown: boolean;
  areNoteControlsShown: boolean;
  overlay: 'menu' | 'endConfirmation' | null;
}

export const INITIAL_RIDE_VIEW: RideView = {
  isLocked: false,
  isWarningShown: true,
  areNoteControlsShown: false,
  overlay: null,
};

/** `otherMode` is null when the route allows only one mode. */
export function resolveModes(
  route: Pick<RiddenRoute, 'geometry' | 'notes'> | null,
  preferredMode: NavigationMode
): { mode: RideMode; otherMode: NavigationMode | null } {
  if (route === null) return { mode: 'recording', otherMode: null };
  if (route.geometry.length < 2) return { mode: 'roadbook', otherMode: null };
  if (route.notes.length === 0) return { mode: 'offRoad', otherMode: null };
  return { mode: preferredMode, otherMode: preferredMode === 'roadbook' ? 'offRoad' : 'roadbook' };
}

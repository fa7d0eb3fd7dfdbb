import type { ReadingsStore, RiddenRoute, RideCommand } from '@/entities/ride';
import type { TilePack } from '@/shared/map';
import type { RidePreferences } from '../model/ridePreferences';
import type { RideView } from '../model/rideView';

export interface RideScreenProps {
  /** Null for a recording without a route. */
  route: RiddenRoute | null;
  readings: ReadingsStore;
  tilePack: TilePack | null;
  view: RideView;
  preferences: RidePreferences;
  /** Must be stable, so that the note rows stay memoised. */
  onViewChange: (changes: Partial<RideView>) => void;
  onPreferencesChange: (changes: Partial<RidePreferences>) => void;
  onCommand: (command: RideCommand) => void;
  onOpenRemoteKeys: () => void;
  onEnd: () => void;
}

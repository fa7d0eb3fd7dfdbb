import { useBackgroundTripSync } from '@/entities/trip';

export const groupsScreens = <></>;

export function GroupsEffects(): null {
  useBackgroundTripSync();
  return null;
}

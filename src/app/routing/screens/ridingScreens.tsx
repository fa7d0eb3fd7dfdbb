import { RemoteKeysPage } from '@/pages/navigation/remote-keys';
import { RidePage } from '@/pages/navigation/ride';
import { RideDetailPage } from '@/pages/navigation/ride-detail';
import { RideSummaryPage } from '@/pages/navigation/ride-summary';
import { UnsavedRidePage, useRideRecovery } from '@/pages/navigation/unsaved-ride';
import { Stack } from '../stack';

export const ridingScreens = (
  <>
    <Stack.Screen
      name="Ride"
      component={RidePage}
      options={{ gestureEnabled: false, animation: 'none' }}
    />
    <Stack.Screen name="UnsavedRide" component={UnsavedRidePage} />
    <Stack.Screen name="RideSummary" component={RideSummaryPage} />
    <Stack.Screen name="RideDetail" component={RideDetailPage} />
    <Stack.Screen name="RemoteKeys" component={RemoteKeysPage} />
  </>
);

export function RidingEffects(): null {
  useRideRecovery();
  return null;
}

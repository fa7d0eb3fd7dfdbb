import { RemoteKeysPage } from '@/pages/riding/remote-keys';
import { RidePage } from '@/pages/riding/ride';
import { RideDetailPage } from '@/pages/riding/ride-detail';
import { RideSummaryPage } from '@/pages/riding/ride-summary';
import { UnsavedRidePage, useRideRecovery } from '@/pages/riding/unsaved-ride';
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

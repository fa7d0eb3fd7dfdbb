import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useOfflineStorageBytes } from '@/entities/offline-pack';
import { hasUnsavedRide } from '@/entities/ride';
import { useSyncBannerProps } from '@/entities/sync-queue';
import { useOpenServerPage } from '@/features/open-server-page';
import { useIsPremium } from '@/features/require-premium';
import { useGetAccount, useGetSubscription } from '@/shared/api';
import { getServices } from '@/shared/platform';
import { useCurrentUser, useSummaries } from '@/shared/session';
import { computeRideTotals } from '../model/rideTotals';
import { useLogout } from '../model/useLogout';
import { usePreferences } from '../model/usePreferences';
import { LogoutDialog } from './LogoutDialog';
import { ProfileScreen } from './ProfileScreen';

export function ProfilePage(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isPremium = useIsPremium();
  const preferences = usePreferences();
  const rides = useSummaries('ride');
  const offlineStorageBytes = useOfflineStorageBytes();
  const sync = useSyncBannerProps();
  // A tab stays mounted, so `enabled` makes these load again at each visit.
  const query = { enabled: useIsFocused() };
  const account = useGetAccount({ query });
  const subscriptionState = useGetSubscription({ query });
  const openServerPage = useOpenServerPage();
  const settingsLink = useMutation({ mutationFn: getServices().billing.openSubscriptionSettings });
  const unsavedRideCheck = useMutation({ mutationFn: () => hasUnsavedRide(user.id) });
  const logout = useLogout();

  return (
    <>
      <ProfileScreen
        createdAt={user.createdAt}
        userName={account.data?.userName ?? null}
        preferences={preferences}
        totals={computeRideTotals(rides)}
        premium={{
          isPremium,
          premiumUntil: user.premiumUntil,
          subscription: subscriptionState.data?.subscription ?? null,
          onOpenPaywall: () => navigation.navigate('Paywall'),
          onManageSubscription: () => settingsLink.mutate(),
        }}
        sync={sync}
        offlineStorageBytes={offlineStorageBytes}
        onOpenPage={(pageName) => navigation.navigate(pageName)}
        onOpenServerPage={openServerPage}
        onLogOut={() => unsavedRideCheck.mutate()}
      />
      {unsavedRideCheck.isSuccess && (
        <LogoutDialog
          unsyncedCount={sync.waitingCount + sync.refusedCount}
          hasUnsavedRide={unsavedRideCheck.data}
          isBusy={logout.isPending}
          onConfirm={() => logout.mutate()}
          onCancel={unsavedRideCheck.reset}
        />
      )}
    </>
  );
}

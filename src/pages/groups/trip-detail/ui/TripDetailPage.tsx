import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberLoadState } from '@/entities/group';
import { getPackStatus, useRoutePacks } from '@/entities/offline-pack';
import { useGroupMutation, useStoredTrips, useTripSync } from '@/entities/trip';
import { usePremiumGate } from '@/features/require-premium';
import { deleteTrip, joinTrip, leaveTrip, useGetTrip } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { useSession } from '@/shared/session';
import { ConfirmDialog, PendingScreen, useToast } from '@/shared/ui';
import { getRouteAvailability } from '../model/routeAvailability';
import { TripDetailScreen } from './TripDetailScreen';

export function TripDetailPage({ route, navigation }: PageProps<'TripDetail'>): ReactElement {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const { userId } = useSession();
  const queryClient = useQueryClient();
  const toast = useToast();
  const [dialog, setDialog] = useState<'leave' | 'delete' | null>(null);
  const { data: serverTrip, error, refetch, queryKey } = useGetTrip(tripId);
  const storedTrips = useStoredTrips();
  const sync = useTripSync();
  const packs = useRoutePacks().data;
  const { isLocked, runWithPremium } = usePremiumGate();
  const joining = useGroupMutation(async () =>
    queryClient.setQueryData(queryKey, await joinTrip(tripId))
  );
  const leaving = useGroupMutation(async () =>
    queryClient.setQueryData(queryKey, await leaveTrip(tripId))
  );
  const deletion = useGroupMutation(async () => {
    await deleteTrip(tripId);
    toast.showMessage(t('groups.trip.deleted'));
  });

  function confirmDialog(): void {
    if (dialog === 'leave') leaving.mutate(undefined, { onSuccess: () => setDialog(null) });
    else deletion.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  const storedTrip = storedTrips.data?.find(({ trip }) => trip.id === tripId);
  const state = getMemberLoadState({ data: serverTrip ?? storedTrip?.trip, error, refetch });
  if (state.status !== 'ready')
    return (
      <PendingScreen title={t('groups.trip.title')} state={state} onBack={navigation.goBack} />
    );

  const trip = state.data;
  // A successful sync stores every joined route, so only a failed one ends the wait without it.
  const isSyncing = sync.isFetching || !sync.isError;
  const downloadError = storedTrip && storedTrip.routeStatus !== 'current' ? sync.error : null;
  const pack = packs?.find(({ route }) => route.id === trip.routeId);

  function showOfflinePack(): void {
    if (trip.routeId) navigation.navigate('OfflinePack', { routeId: trip.routeId });
  }

  return (
    <>
      <TripDetailScreen
        trip={trip}
        viewerId={userId}
        routeAvailability={getRouteAvailability(
          trip,
          storedTrip?.routeStatus ?? 'missing',
          isSyncing
        )}
        refreshError={error ?? downloadError}
        isJoining={joining.isPending}
        packStatus={pack ? getPackStatus(pack) : null}
        isPremiumLocked={isLocked}
        onOpenOfflinePack={pack ? showOfflinePack : () => runWithPremium(showOfflinePack)}
        onJoin={() => joining.mutate()}
        onLeave={() => setDialog('leave')}
        onDelete={() => setDialog('delete')}
        onRetryDownload={() => void sync.refetch()}
        onEdit={() => navigation.navigate('EditTrip', { tripId })}
        onNavigate={() => navigation.navigate('Ride', { tripId })}
        onOpenResults={() => navigation.navigate('TripResults', { tripId })}
        onBack={navigation.goBack}
      />
      {dialog && (
        <ConfirmDialog
          isDestructive
          title={t(`groups.trip.${dialog}.title`, { name: trip.name })}
          message={t(`groups.trip.${dialog}.message`)}
          confirmLabel={t(`groups.trip.${dialog}.confirm`)}
          isBusy={leaving.isPending || deletion.isPending}
          onConfirm={confirmDialog}
          onCancel={() => setDialog(null)}
        />
      )}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTilePack } from '@/entities/offline-pack';
import { useRecordActions } from '@/features/manage-record';
import { usePremiumGate } from '@/features/require-premium';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { useIsOffline, useRecord, useSaveChanges } from '@/shared/session';
import { PendingScreen, useToast } from '@/shared/ui';
import { RouteDetailScreen } from './RouteDetailScreen';

export function RouteDetailPage({
  navigation,
  route: { params },
}: PageProps<'RouteDetail'>): ReactElement {
  const { t } = useTranslation();
  const { routeId } = params;
  const toast = useToast();
  const routeQuery = useRecord('route', routeId);
  const tilePack = useTilePack(routeId);
  const isOffline = useIsOffline();
  const recordActions = useRecordActions('route', routeId);
  const { isLocked, runWithPremium } = usePremiumGate();
  const { mutate: saveChanges } = useMutation({ mutationFn: useSaveChanges() });

  const showConversion = (): void => navigation.navigate('Conversion', { routeId });
  const showOfflinePack = (): void => navigation.navigate('OfflinePack', { routeId });

  function convertRoute(junctionsOnly: boolean): void {
    saveChanges([{ kind: 'convert', recordType: 'route', recordId: routeId, junctionsOnly }], {
      onSuccess: showConversion,
    });
  }

  function restorePreviousVersion(): void {
    saveChanges([{ kind: 'restorePreviousVersion', recordType: 'route', recordId: routeId }]);
    if (isOffline) toast.showMessage(t('routes.detail.restoreQueued'));
  }

  if (!routeQuery.data)
    return (
      <PendingScreen
        title={t('routes.detail.title')}
        state={getLoadState(routeQuery)}
        onBack={navigation.goBack}
      />
    );
  return (
    <RouteDetailScreen
      {...recordActions}
      route={routeQuery.data}
      tilePack={tilePack}
      isOffline={isOffline}
      isPremiumLocked={isLocked}
      onBack={navigation.goBack}
      onConvert={convertRoute}
      onShowConversion={showConversion}
      onRestorePreviousVersion={restorePreviousVersion}
      onEdit={() => navigation.navigate('RouteEditor', { routeId })}
      onShare={() => navigation.navigate('ShareSheet', { routeId })}
      onOpenRoadbook={() => navigation.navigate('Roadbook', { routeId })}
      onNavigate={() => navigation.navigate('Ride', { routeId })}
      // A downloaded pack stays reachable after premium has ended.
      onOpenOfflinePack={tilePack ? showOfflinePack : () => runWithPremium(showOfflinePack)}
      onExport={() => runWithPremium(() => navigation.navigate('Export', { routeId }))}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePackManager, useRoutePacks, useTilePack } from '@/entities/offline-pack';
import { usePremiumGate } from '@/features/require-premium';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { PendingScreen, useToast } from '@/shared/ui';
import { usePackEstimate } from '../model/usePackEstimate';
import { usePackRoute } from '../model/usePackRoute';
import { OfflinePackScreen } from './OfflinePackScreen';

export function OfflinePackPage({
  navigation,
  route: { params },
}: PageProps<'OfflinePack'>): ReactElement {
  const { t } = useTranslation();
  const { routeId } = params;
  const toast = useToast();
  const manager = usePackManager();
  const routeQuery = usePackRoute(routeId);
  const packsQuery = useRoutePacks();
  const tilePack = useTilePack(routeId);
  const { isLocked } = usePremiumGate();
  const pack = packsQuery.data?.find(({ route }) => route.id === routeId) ?? null;
  const estimate = usePackEstimate(routeId, {
    isLocked,
    isNeeded: packsQuery.isSuccess && (pack === null || pack.isOutdated),
  });
  const download = useMutation({ mutationFn: () => manager.queueDownload(routeId) });
  const cancellation = useMutation({ mutationFn: () => manager.cancelDownload(routeId) });
  const deletion = useMutation({
    mutationFn: () => manager.deletePack(routeId),
    onSuccess: () => toast.showMessage(t('offline.pack.deleted')),
  });

  if (!routeQuery.data || !packsQuery.data)
    return (
      <PendingScreen
        title={t('offline.pack.title')}
        state={routeQuery.data ? getLoadState(packsQuery) : getLoadState(routeQuery)}
        onBack={navigation.goBack}
      />
    );
  return (
    <OfflinePackScreen
      route={routeQuery.data}
      pack={pack}
      tilePack={tilePack}
      estimate={estimate}
      onBack={navigation.goBack}
      onUnlock={() => navigation.navigate('Paywall')}
      onDownload={download.mutate}
      onCancel={cancellation.mutate}
      onDelete={deletion.mutate}
    />
  );
}

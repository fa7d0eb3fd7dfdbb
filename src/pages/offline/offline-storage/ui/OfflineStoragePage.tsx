import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePackManager, useRoutePacks } from '@/entities/offline-pack';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { useToast } from '@/shared/ui';
import { OfflineStorageScreen } from './OfflineStorageScreen';

export function OfflineStoragePage({ navigation }: PageProps<'OfflineStorage'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const manager = usePackManager();
  const packsQuery = useRoutePacks();
  const deletion = useMutation({
    mutationFn: () => manager.deletePacksExcept([]),
    onSuccess: () => toast.showMessage(t('offline.storage.deletedAll')),
  });
  return (
    <OfflineStorageScreen
      state={getLoadState(packsQuery)}
      onBack={navigation.goBack}
      onOpenPack={(routeId) => navigation.navigate('OfflinePack', { routeId })}
      onChooseRoute={() => navigation.popTo('Home', { screen: 'Routes' })}
      onDeleteAll={deletion.mutate}
    />
  );
}

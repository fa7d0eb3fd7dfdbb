import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoutePack } from '@/entities/offline-pack';
import { ActionBar, type Button } from '@/shared/ui';
import type { EstimateState } from '../model/usePackEstimate';

export interface PackActions {
  onBack: () => void;
  onUnlock: () => void;
  onDownload: () => void;
  onCancel: () => void;
  onDelete: () => void;
}

export function PackActionBar({
  pack,
  estimate,
  onBack,
  onUnlock,
  onDownload,
  onCancel,
  onDelete,
}: PackActions & { pack: RoutePack | null; estimate: EstimateState }): ReactElement {
  const { t } = useTranslation();

  function getPrimaryButton(): ComponentProps<typeof Button> {
    if (pack && !pack.isOutdated) return { label: t('common.done'), onPress: onBack };
    if (estimate.status === 'locked')
      return { label: t('offline.pack.unlock'), icon: Lock, onPress: onUnlock };
    if (estimate.status === 'error') return { label: t('common.retry'), onPress: estimate.onRetry };
    return {
      label: t(pack ? 'offline.pack.update' : 'offline.pack.download'),
      icon: Download,
      isBusy: estimate.status === 'loading',
      isDisabled: estimate.status === 'ready' && estimate.data.coverage === 'none',
      onPress: onDownload,
    };
  }

  if (!pack?.download)
    return (
      <ActionBar
        primary={getPrimaryButton()}
        secondary={pack ? { label: t('common.delete'), onPress: onDelete } : undefined}
      />
    );
  if (pack.download.status === 'error' || pack.download.status === 'interrupted')
    return (
      <ActionBar
        primary={{ label: t('common.retry'), onPress: onDownload }}
        secondary={{ label: t('common.cancel'), onPress: onCancel }}
      />
    );
  return (
    <ActionBar
      primary={{ variant: 'outlined', label: t('offline.pack.cancelDownload'), onPress: onCancel }}
    />
  );
}

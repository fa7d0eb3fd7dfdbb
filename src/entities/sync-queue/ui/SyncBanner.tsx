import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncStatus } from '@/shared/sync';
import { Banner } from '@/shared/ui';

export interface SyncBannerProps {
  status: SyncStatus;
  waitingCount: number;
  refusedCount: number;
  onPress: () => void;
}

/** Renders nothing while sync works. */
export function SyncBanner({
  status,
  waitingCount,
  refusedCount,
  onPress,
}: SyncBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'starting' || status === 'synced') {
    if (refusedCount === 0) return null;
    return (
      <Banner
        tone="warning"
        icon={CircleAlert}
        message={t('offline.banner.refused', { count: refusedCount })}
        onPress={onPress}
      />
    );
  }
  const isOffline = status === 'offline';
  return (
    <Banner
      tone={isOffline ? 'neutral' : 'warning'}
      icon={isOffline ? CloudOff : CircleAlert}
      title={t(`offline.banner.${status}`)}
      message={
        isOffline || waitingCount > 0
          ? t('offline.banner.waiting', { count: waitingCount })
          : t('offline.banner.incomplete')
      }
      onPress={onPress}
    />
  );
}

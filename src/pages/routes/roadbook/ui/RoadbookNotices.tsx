import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncBanner, type SyncBannerProps } from '@/entities/sync-queue';
import { Banner } from '@/shared/ui';

interface RoadbookNoticesProps {
  sync: SyncBannerProps;
  isPremiumLocked: boolean;
  onUpgrade: () => void;
}

/** Reading needs no connection, so the sync banner appears only when a change cannot be sent. */
export function RoadbookNotices({
  sync,
  isPremiumLocked,
  onUpgrade,
}: RoadbookNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const isSyncWorking = sync.status === 'starting' || sync.status === 'synced';
  const hasUnsentChanges = sync.refusedCount > 0 || (sync.waitingCount > 0 && !isSyncWorking);
  if (!hasUnsentChanges && !isPremiumLocked) return null;
  return (
    <View className="gap-sm px-lg pb-sm">
      {hasUnsentChanges && <SyncBanner {...sync} />}
      {isPremiumLocked && (
        <Banner tone="accent" icon={Lock} message={t('roadbook.locked')} onPress={onUpgrade} />
      )}
    </View>
  );
}

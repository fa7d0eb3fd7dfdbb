import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackStatus } from '@/entities/offline-pack';
import { Icon, ListRow } from '@/shared/ui';

export interface TripMapRowProps {
  /** Null without an offline map. */
  packStatus: PackStatus | null;
  isPremiumLocked: boolean;
  onOpenOfflinePack: () => void;
}

export function TripMapRow({
  packStatus,
  isPremiumLocked,
  onOpenOfflinePack,
}: TripMapRowProps): ReactElement {
  const { t } = useTranslation();
  const isLocked = isPremiumLocked && packStatus === null;
  const hint = t(isLocked ? 'offline.pack.lockedMessage' : 'offline.pack.introduction');
  return (
    <ListRow
      icon={packStatus === 'ready' ? CircleCheck : Download}
      title={t('offline.pack.title')}
      description={packStatus ? t(`offline.packStatuses.${packStatus}`) : hint}
      trailing={isLocked ? <Icon icon={Lock} color="secondary" /> : undefined}
      onPress={onOpenOfflinePack}
    />
  );
}

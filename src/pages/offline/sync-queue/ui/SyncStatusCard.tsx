import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '@/shared/config';
import { formatDateTime } from '@/shared/i18n';
import type { SyncStatus } from '@/shared/sync';
import { AppText, Button, Icon } from '@/shared/ui';

const STATUS_ICONS: Record<SyncStatus, { icon: LucideIcon; color: ColorName }> = {
  starting: { icon: RefreshCw, color: 'text' },
  synced: { icon: CloudCheck, color: 'success' },
  slow: { icon: RefreshCw, color: 'text' },
  offline: { icon: CloudOff, color: 'text' },
  signedOut: { icon: LogIn, color: 'accent' },
  storageFull: { icon: HardDrive, color: 'danger' },
  failing: { icon: CloudAlert, color: 'warning' },
};

export interface SyncStatusCardProps {
  status: SyncStatus;
  lastSyncTimeMs: number | null;
  onManageMaps: () => void;
}

export function SyncStatusCard({
  status,
  lastSyncTimeMs,
  onManageMaps,
}: SyncStatusCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-md rounded-card bg-muted p-lg">
      <View className="flex-row items-center gap-md">
        <View className="h-touch w-touch items-center justify-center rounded-pill bg-surface">
          <Icon size="lg" {...STATUS_ICONS[status]} />
        </View>
        <View aria-live="polite" className="flex-1">
          <AppText variant="cardTitle">{t(`offline.queue.statusTitles.${status}`)}</AppText>
          <AppText variant="metadata" color="secondary">
            {lastSyncTimeMs === null
              ? t('offline.queue.neverSynced')
              : t('offline.queue.lastSync', { time: formatDateTime(lastSyncTimeMs) })}
          </AppText>
        </View>
      </View>
      <AppText>{t(`offline.queue.statusMessages.${status}`)}</AppText>
      {status === 'storageFull' && (
        <Button variant="outlined" label={t('offline.queue.manageMaps')} onPress={onManageMaps} />
      )}
    </View>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import Spline from 'lucide-react-native/icons/spline';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime, getErrorMessage, i18n } from '@/shared/i18n';
import type { QueueEntry } from '@/shared/sync';
import { Banner, Button, Card, ListRow } from '@/shared/ui';

const RECORD_ICONS = {
  track: Spline,
  route: RouteIcon,
  ride: Flag,
  place: MapPin,
  user: UserRound,
  file: FileUp,
};

function describeChange({ change }: QueueEntry): string {
  if (change.kind === 'rename')
    return i18n.t(`offline.queue.recordChanges.rename.${change.recordType}`);
  if (change.kind === 'put' || change.kind === 'delete')
    return i18n.t(`offline.queue.recordChanges.${change.kind}.${change.recordType}`);
  return i18n.t(`offline.queue.changes.${change.kind}`);
}

function describeRefusal({ change, refusalCode }: QueueEntry): string {
  const isTrackMissing =
    refusalCode === 'not_found' && change.kind === 'put' && change.recordType === 'route';
  return isTrackMissing
    ? i18n.t('offline.queue.trackMissing')
    : getErrorMessage({ code: refusalCode });
}

interface QueueEntryCardProps {
  entry: QueueEntry;
  onRetry: () => void;
  onDiscard: () => void;
}

export function QueueEntryCard({ entry, onRetry, onDiscard }: QueueEntryCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="mb-sm">
      <ListRow
        icon={RECORD_ICONS[entry.change.recordType]}
        title={entry.recordName || t('offline.queue.unnamed')}
        description={`${describeChange(entry)} · ${formatDateTime(entry.editedAtMs)}`}
      />
      {entry.state === 'refused' && (
        <View className="gap-sm px-md pb-md">
          <Banner tone="warning" icon={CircleAlert} message={describeRefusal(entry)} />
          <View className="flex-row gap-sm">
            <Button
              variant="outlined"
              label={t('common.discard')}
              onPress={onDiscard}
              className="flex-1"
            />
            <Button
              variant="outlined"
              label={t('common.retry')}
              onPress={onRetry}
              className="flex-1"
            />
          </View>
        </View>
      )}
    </Card>
  );
}

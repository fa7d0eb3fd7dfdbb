import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Trip } from '@/shared/api';
import { formatDateTime, useUnitFormatter } from '@/shared/i18n';
import { OutlineRow } from '@/shared/map';
import { Icon } from '@/shared/ui';

interface TripCardProps {
  trip: Trip;
  hasJoinedMark?: boolean;
  onPress: () => void;
}

export function TripCard({ trip, hasJoinedMark = false, onPress }: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const joinedMark = (
    <View role="img" aria-label={t('groups.trip.joined')}>
      <Icon icon={CircleCheck} color="success" />
    </View>
  );
  return (
    <OutlineRow
      outline={trip.outline}
      title={trip.name}
      facts={[
        `${formatDateTime(trip.date)}\n${formatDistance(trip.distanceM).text}`,
        t('groups.riderCount', { count: trip.participants.length }),
      ]}
      trailing={hasJoinedMark ? joinedMark : undefined}
      onPress={onPress}
    />
  );
}

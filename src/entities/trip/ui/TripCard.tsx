import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@/shared/api';
import { formatDateTime, useUnitFormatter } from '@/shared/i18n';
import { OutlineRow } from '@/shared/map';
import { Pill } from '@/shared/ui';

interface TripCardProps {
  trip: Trip;
  hasJoinedPill?: boolean;
  onPress: () => void;
}

export function TripCard({ trip, hasJoinedPill = false, onPress }: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  return (
    <OutlineRow
      outline={trip.outline}
      title={trip.name}
      facts={[
        `${formatDateTime(trip.date)}\n${formatDistance(trip.distanceM).text}`,
        t('groups.riderCount', { count: trip.participants.length }),
      ]}
      trailing={hasJoinedPill ? <Pill tone="success" label={t('groups.trip.joined')} /> : undefined}
      onPress={onPress}
    />
  );
}

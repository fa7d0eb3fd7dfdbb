import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScoreCard } from '@/entities/group';
import type { RiderResult, TripResults } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { getLineColor } from '../model/resultOverlays';
import { formatRideFacts } from '../model/resultText';

export interface RiderResultListProps {
  results: TripResults;
  viewerId: string;
  selectedRider?: RiderResult;
  onSelectRider: (userId: string) => void;
}

export function RiderResultList({
  results: { trip, riders },
  viewerId,
  selectedRider,
  onSelectRider,
}: RiderResultListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  return (
    <View role="radiogroup" aria-label={t('groups.trip.riders')} className="gap-sm">
      {riders.map((rider, index) => (
        <ScoreCard
          key={rider.userId}
          name={rider.displayName}
          isViewer={rider.userId === viewerId}
          colorIndex={index}
          lineColor={rider.ride ? getLineColor(index) : undefined}
          rank={trip.competition.enabled ? rider.rank : undefined}
          score={rider.score}
          description={formatRideFacts(rider, trip.competition, formatter)}
          isHighlighted={rider === selectedRider}
          isBusy={rider.isScoring}
          onSelect={rider.ride ? () => onSelectRider(rider.userId) : undefined}
        />
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { ScoreCard } from '@/entities/group';
import type { RiderResult } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { getLineColor } from '../model/resultOverlays';
import { formatRideFacts } from '../model/resultText';
import type { ResultViewProps } from './resultViewProps';

export function RiderResultCard({
  rider,
  results: { trip, riders },
  viewerId,
  selectedRider,
  onSelectRider,
}: ResultViewProps & { rider: RiderResult }): ReactElement {
  const formatter = useUnitFormatter();
  const riderIndex = riders.indexOf(rider);
  return (
    <ScoreCard
      name={rider.displayName}
      isViewer={rider.userId === viewerId}
      colorIndex={riderIndex}
      lineColor={rider.ride ? getLineColor(riderIndex) : undefined}
      rank={trip.competition.enabled ? rider.rank : undefined}
      score={rider.score}
      description={formatRideFacts(rider, trip.competition, formatter)}
      isHighlighted={rider === selectedRider}
      isBusy={rider.isScoring}
      onSelect={rider.ride ? () => onSelectRider(rider.userId) : undefined}
    />
  );
}

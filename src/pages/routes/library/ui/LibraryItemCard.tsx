import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreRing } from '@/entities/ride';
import { RouteCard } from '@/entities/route';
import { TrackRow } from '@/entities/track';
import type { RideSummary } from '@/shared/api';
import { formatDate, formatDuration, useUnitFormatter } from '@/shared/i18n';
import { OutlineRow } from '@/shared/map';
import type { LibraryItem } from '../model/libraryItems';

function RideRow({ ride, onPress }: { ride: RideSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const facts = [
    formatDate(ride.startedAt),
    formatDistance(ride.distanceM).text,
    t('routes.library.duration', { duration: formatDuration(ride.durationS) }),
  ];

  return (
    <OutlineRow
      outline={ride.outline}
      title={ride.name}
      facts={facts}
      trailing={ride.routeVersion === null ? null : <ScoreRing size="small" score={ride.score} />}
      onPress={onPress}
    />
  );
}

/** The item is spread into the props, so that a sync renders only the cards whose summary has changed. */
export const LibraryItemCard = memo(function LibraryItemCard({
  onOpen,
  ...item
}: LibraryItem & { onOpen: (item: LibraryItem) => void }): ReactElement {
  const { recordType, summary } = item;
  const onPress = (): void => onOpen(item);
  switch (recordType) {
    case 'route':
      return <RouteCard route={summary} onPress={onPress} />;
    case 'track':
      return <TrackRow track={summary} onPress={onPress} />;
    case 'ride':
      return <RideRow ride={summary} onPress={onPress} />;
    case 'place':
      return (
        <OutlineRow
          title={summary.name}
          facts={[summary.note || formatDate(summary.createdAt)]}
          onPress={onPress}
        />
      );
  }
});

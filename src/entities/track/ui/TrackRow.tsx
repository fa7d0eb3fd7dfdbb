import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrackSummary } from '@/shared/api';
import { formatDate, useUnitFormatter } from '@/shared/i18n';
import { OutlineRow } from '@/shared/map';

export function TrackRow({
  track,
  onPress,
}: {
  track: TrackSummary;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const facts = [
    formatDistance(track.distanceM).text,
    t(`routes.track.sources.${track.source}`),
    formatDate(track.createdAt),
  ];
  return <OutlineRow outline={track.outline} title={track.name} facts={facts} onPress={onPress} />;
}

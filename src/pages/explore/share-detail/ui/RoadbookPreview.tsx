import { buildRoadbookRows } from '@dustbook/core/roadbook';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoadbookRowView } from '@/entities/roadbook';
import { RoadbookWarning } from '@/entities/route';
import type { ShareDetail } from '@/shared/api';
import { AppText } from '@/shared/ui';

export function RoadbookPreview({ share }: { share: ShareDetail }): ReactElement {
  const { t } = useTranslation();
  const { previewNotes, waypoints, speedZones, noteCount } = share;
  const rows = useMemo(
    () => buildRoadbookRows({ notes: previewNotes, waypoints, speedZones }),
    [previewNotes, waypoints, speedZones]
  );

  return (
    <>
      <RoadbookWarning />
      <View className="flex-row flex-wrap items-baseline justify-between pt-sm">
        <AppText role="heading" variant="cardTitle">
          {t('explore.detail.roadbookIncluded')}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {t('explore.detail.previewedNotes', { previewCount: rows.length, noteCount })}
        </AppText>
      </View>
      <View className="border-x-2 border-t-2 border-rule">
        {rows.map((row) => (
          <RoadbookRowView key={row.note.id} row={row} />
        ))}
      </View>
    </>
  );
}

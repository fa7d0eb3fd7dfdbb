import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoadbookExcerpt } from '@/entities/roadbook';
import type { ShareDetail } from '@/shared/api';
import { AppText } from '@/shared/ui';

export function RoadbookPreview({ share }: { share: ShareDetail }): ReactElement {
  const { t } = useTranslation();
  const { previewNotes, waypoints, speedZones, noteCount } = share;

  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between">
        <AppText role="heading" variant="cardTitle">
          {t('explore.detail.roadbookIncluded')}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {t('explore.detail.previewedNotes', { previewCount: previewNotes.length, noteCount })}
        </AppText>
      </View>
      <RoadbookExcerpt
        notes={previewNotes}
        waypoints={waypoints}
        speedZones={speedZones}
        rowCount={previewNotes.length}
      />
    </>
  );
}

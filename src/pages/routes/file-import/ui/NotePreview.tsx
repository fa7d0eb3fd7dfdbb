import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoadbookExcerpt } from '@/entities/roadbook';
import type { FileRoadbook } from '@/shared/gpx';
import { AppText } from '@/shared/ui';

export function NotePreview({ roadbook }: { roadbook: FileRoadbook }): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="gap-sm px-lg">
      <AppText role="heading" variant="cardTitle">
        {t('files.import.firstNotes')}
      </AppText>
      <RoadbookExcerpt {...roadbook} />
    </View>
  );
}

import { buildRoadbookRows } from '@dustbook/core/roadbook';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoadbookRowView } from '@/entities/roadbook';
import type { FileRoadbook } from '@/shared/gpx';
import { AppText } from '@/shared/ui';

const PREVIEW_ROW_COUNT = 3;

export function NotePreview({ roadbook }: { roadbook: FileRoadbook }): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => buildRoadbookRows(roadbook).slice(0, PREVIEW_ROW_COUNT), [roadbook]);
  return (
    <View className="gap-sm">
      <AppText role="heading" variant="cardTitle" className="px-lg">
        {t('files.import.firstNotes')}
      </AppText>
      <View className="border-t-2 border-rule">
        {rows.map((row) => (
          <RoadbookRowView key={row.note.id} row={row} />
        ))}
      </View>
    </View>
  );
}

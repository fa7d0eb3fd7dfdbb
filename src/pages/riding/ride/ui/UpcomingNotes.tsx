import { buildRoadbookRows } from '@dustbook/core/roadbook';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReadingsStore, RiddenRoute } from '@/entities/ride';
import { RoadbookRowView } from '@/entities/roadbook';
import { useViewSize } from '@/shared/map';
import { useReadings } from '../model/useReadings';
import { RoadbookEnd } from './RoadbookEnd';

const VISIBLE_ROW_COUNT = 3;
/** Applies until the first layout. Without a height, a row would grow with the system font scale. */
const ESTIMATED_ROW_HEIGHT = 130;

interface UpcomingNotesProps {
  route: RiddenRoute;
  readings: ReadingsStore;
  onPress: () => void;
}

/** The current note and the next two. */
export function UpcomingNotes({ route, readings, onPress }: UpcomingNotesProps): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useViewSize();
  const rows = useMemo(() => buildRoadbookRows(route), [route]);
  const currentIndex = useReadings(readings, ({ currentNoteIndex }) => currentNoteIndex ?? 0);
  return (
    <View className="absolute inset-0" onLayout={onLayout}>
      {rows.slice(currentIndex, currentIndex + VISIBLE_ROW_COUNT).map((row, index) => (
        <RoadbookRowView
          key={row.note.id}
          row={row}
          height={size ? size.height / VISIBLE_ROW_COUNT : ESTIMATED_ROW_HEIGHT}
          isCurrent={index === 0}
          pressHint={t('riding.menu.stepNotes')}
          onPress={onPress}
        />
      ))}
      {rows.length - currentIndex < VISIBLE_ROW_COUNT && <RoadbookEnd />}
    </View>
  );
}

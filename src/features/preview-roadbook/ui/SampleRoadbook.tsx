import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RoadbookRowView } from '@/entities/roadbook';
import { shadows } from '@/shared/config';
import { ThemeScope } from '@/shared/ui';
import { sampleRows } from '../model/sampleRows';

const ROW_HEIGHT = 116;

/** A decorative sheet of roadbook paper, white in both themes. */
export function SampleRoadbook({
  rowCount,
  rotationDeg,
}: {
  rowCount: number;
  rotationDeg: number;
}): ReactElement {
  return (
    <ThemeScope scheme="light" className="">
      <View
        aria-hidden
        className="overflow-hidden rounded-control bg-background"
        style={{ boxShadow: shadows.floating, transform: [{ rotate: `${rotationDeg}deg` }] }}
      >
        {/* The negative margin hides the rule below the last row. */}
        <View className="-mb-2xs">
          {sampleRows.slice(0, rowCount).map((row) => (
            <RoadbookRowView key={row.note.id} row={row} height={ROW_HEIGHT} />
          ))}
        </View>
      </View>
    </ThemeScope>
  );
}

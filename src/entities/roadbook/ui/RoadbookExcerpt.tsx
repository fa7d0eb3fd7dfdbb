import { buildRoadbookRows } from '@dustbook/core/roadbook';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RoadbookRowView } from './RoadbookRowView';

type RoadbookExcerptProps = Parameters<typeof buildRoadbookRows>[0] & { rowCount?: number };

/** The first rows of a roadbook, in a frame. */
export function RoadbookExcerpt({
  notes,
  waypoints,
  speedZones,
  rowCount = 3,
}: RoadbookExcerptProps): ReactElement {
  const rows = useMemo(
    () => buildRoadbookRows({ notes, waypoints, speedZones }).slice(0, rowCount),
    [notes, waypoints, speedZones, rowCount]
  );
  return (
    <View className="border-x-2 border-t-2 border-rule">
      {rows.map((row) => (
        <RoadbookRowView key={row.note.id} row={row} />
      ))}
    </View>
  );
}

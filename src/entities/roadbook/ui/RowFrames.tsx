import type { RoadbookRow } from '@dustbook/core/roadbook';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useColors } from '@/shared/ui';

const FRAME_WIDTH = 3;

/** Draws each frame inside the previous one, so that none hides another. */
export function RowFrames({
  row,
  isCurrent,
}: {
  row: RoadbookRow;
  isCurrent: boolean;
}): ReactElement[] {
  const colors = useColors();
  const frames: ViewStyle[] = [];
  if (row.isInsideZone) {
    frames.push({
      borderColor: colors.speedZone,
      borderTopWidth: row.isZoneStart ? FRAME_WIDTH : 0,
      borderBottomWidth: row.isZoneEnd ? FRAME_WIDTH : 0,
    });
  }
  if (isCurrent) frames.push({ borderColor: colors.tulipRoute });
  if (row.hasDangerFrame) frames.push({ borderColor: colors.danger });

  // The zone frame is open between its rows, so it takes no height from the others.
  const openFrameCount = row.isInsideZone ? 1 : 0;
  return frames.map((frame, index) => (
    <View
      key={index}
      className="absolute inset-0"
      style={{
        marginHorizontal: index * FRAME_WIDTH,
        marginVertical: Math.max(0, index - openFrameCount) * FRAME_WIDTH,
        borderWidth: FRAME_WIDTH,
        ...frame,
      }}
    />
  ));
}

import type { RoadbookRow } from '@dustbook/core/roadbook';
import { insertNoBreakSpaces } from '@dustbook/core/wording';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { useUnitFormatter } from '@/shared/i18n';
import { formatRowLabel, getNoteWording } from '../model/noteWording';
import { RULE_WIDTH, layOutRow } from '../model/rowLayout';
import { listRowMarks } from '../model/rowMarks';
import { DescriptionCell } from './DescriptionCell';
import { DistanceCell } from './DistanceCell';
import { RowFrames } from './RowFrames';
import { TulipCell } from './TulipCell';

interface RoadbookRowViewProps {
  row: RoadbookRow;
  /** Includes the bottom rule, and the text shrinks to fit. Without it the row grows with its text. */
  height?: number;
  /** Draws the blue frame. */
  isCurrent?: boolean;
  /** Tells a screen reader what `onPress` does. */
  pressHint?: string;
  onPress?: (row: RoadbookRow) => void;
}

/** One row in the FIA layout, with a rule below it. It is one element for a screen reader. */
export const RoadbookRowView = memo(function RoadbookRowView({
  row,
  height,
  isCurrent = false,
  pressHint,
  onPress,
}: RoadbookRowViewProps): ReactElement {
  const formatter = useUnitFormatter();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth);

  const { note } = row;
  const plainWording = getNoteWording(note, formatter.units);
  const wording = {
    title: insertNoBreakSpaces(plainWording.title),
    detail: insertNoBreakSpaces(plainWording.detail),
  };
  const marks = listRowMarks(row, formatter.units);
  const layout = layOutRow({ width, height, wording, markCount: marks.length });
  const label = formatRowLabel(row, plainWording, formatter);

  const cells = (
    <View
      className="flex-row overflow-hidden border-rule bg-background"
      style={{ height, minHeight: layout.minHeight, borderBottomWidth: RULE_WIDTH }}
      // A row on a hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <DistanceCell
        row={row}
        layout={layout}
        units={formatter.units}
        hasEditedMark={note.edited && height === undefined}
      />
      <TulipCell note={note} layout={layout} />
      <DescriptionCell note={note} wording={wording} marks={marks} layout={layout} />
      <RowFrames row={row} isCurrent={isCurrent} />
    </View>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label}>
        {cells}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={pressHint}
      onPress={() => onPress(row)}
      className="active:opacity-60"
    >
      {cells}
    </Pressable>
  );
});

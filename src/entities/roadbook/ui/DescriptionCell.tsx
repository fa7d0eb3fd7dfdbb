import type { RoadbookNote } from '@dustbook/core/roadbook';
import { formatCap, type NoteWording } from '@dustbook/core/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fixedColors, typeScale } from '@/shared/config';
import { AppText } from '@/shared/ui';
import { RULE_WIDTH, type RowLayout } from '../model/rowLayout';
import type { RowMark } from '../model/rowMarks';
import { LINE_HEIGHT_EM, type TextLayout } from '../model/textLayout';
import { ImportedImage } from './ImportedImage';
import { RowFigure } from './RowFigure';
import { RowMarkView } from './RowMarkView';

/** Beyond these font scales a word such as "Roundabout" is wider than the column. */
const MAX_TITLE_FONT_SCALE = 1.15;
const MAX_DETAIL_FONT_SCALE = 1.4;

interface DescriptionCellProps {
  note: RoadbookNote;
  wording: NoteWording;
  marks: RowMark[];
  layout: RowLayout;
}

function NoteText({ wording, layout }: { wording: NoteWording; layout: TextLayout }): ReactElement {
  const { titleFontSize, detailFontSize, maxDetailLineCount } = layout;
  const canGrow = maxDetailLineCount === undefined;
  // In a list, the next row would cover part of the rule of a row with a fractional height.
  const getLineHeight = (fontSize: number): number =>
    canGrow ? Math.round(fontSize * LINE_HEIGHT_EM) : fontSize * LINE_HEIGHT_EM;
  return (
    <View className={canGrow ? 'gap-xs px-sm pb-xs pt-sm' : 'shrink px-bar pt-xs'}>
      <AppText
        variant="cardTitle"
        color="rule"
        maxFontSizeMultiplier={canGrow ? MAX_TITLE_FONT_SCALE : 1}
        style={{ fontSize: titleFontSize, lineHeight: getLineHeight(titleFontSize) }}
      >
        {wording.title}
      </AppText>
      {wording.detail !== '' && (
        <AppText
          variant="tabLabel"
          color="rule"
          numberOfLines={maxDetailLineCount}
          maxFontSizeMultiplier={canGrow ? MAX_DETAIL_FONT_SCALE : 1}
          style={{ fontSize: detailFontSize, lineHeight: getLineHeight(detailFontSize) }}
        >
          {wording.detail}
        </AppText>
      )}
    </View>
  );
}

function MarkList({ marks, size }: { marks: RowMark[]; size: number }): ReactElement[] {
  return marks.map((mark, index) => <RowMarkView key={index} mark={mark} size={size} />);
}

export function DescriptionCell({
  note,
  wording,
  marks,
  layout,
}: DescriptionCellProps): ReactElement {
  const descriptionImage = note.imported?.descriptionImage ?? null;
  const footerStartIndex = marks.length - layout.footerMarkCount;
  const hasText = descriptionImage === null || (note.edited && note.text !== '');
  return (
    <View className="flex-1 overflow-hidden">
      {/* In a row of fixed height, this margin takes only the space that the text leaves. */}
      {hasText && layout.text.maxDetailLineCount !== undefined && (
        <View className="max-h-xs grow" />
      )}
      {hasText && <NoteText wording={wording} layout={layout.text} />}
      {descriptionImage === null ? (
        <View className="grow" />
      ) : (
        <ImportedImage dataUrl={descriptionImage} noteId={note.id} />
      )}
      {footerStartIndex > 0 && (
        <View className="flex-row flex-wrap justify-end gap-2xs pb-2xs pr-xs">
          <MarkList marks={marks.slice(0, footerStartIndex)} size={layout.markSize} />
        </View>
      )}
      <View className="flex-row items-end">
        {note.capDeg !== null && (
          <View
            className="items-center justify-center border-rule bg-capBox"
            style={{
              width: layout.capBoxWidth,
              height: layout.boxHeight,
              borderTopWidth: RULE_WIDTH,
              borderRightWidth: RULE_WIDTH,
            }}
          >
            <RowFigure fontSize={typeScale.cardTitle[0] * layout.scale} color={fixedColors.black}>
              {formatCap(note.capDeg)}
            </RowFigure>
          </View>
        )}
        {marks.length > 0 && (
          <View className="ml-auto flex-row gap-2xs pb-xs pr-xs">
            <MarkList marks={marks.slice(footerStartIndex)} size={layout.markSize} />
          </View>
        )}
      </View>
    </View>
  );
}

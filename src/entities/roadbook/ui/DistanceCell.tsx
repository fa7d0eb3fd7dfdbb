import type { RoadbookRow } from '@dustbook/core/roadbook';
import { formatRowDistance, type Units } from '@dustbook/core/wording';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { typeScale } from '@/shared/config';
import { AppText, Icon, useColors } from '@/shared/ui';
import { RULE_WIDTH, fitTotalFontSize, type RowLayout } from '../model/rowLayout';
import { RowFigure } from './RowFigure';

/** The partial and the note number fit side by side up to this many characters in all. */
const FOOTER_CHARACTER_COUNT = 7;
const BOX_PADDING = 7;

interface DistanceCellProps {
  row: RoadbookRow;
  layout: RowLayout;
  units: Units;
  hasEditedMark: boolean;
}

function EditedMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mt-2xs flex-row items-center gap-xs rounded-pill bg-accentTint px-sm py-2xs">
      <Icon icon={Pencil} size="xs" color="onAccentTint" />
      <AppText variant="badge" color="onAccentTint">
        {t('roadbook.row.edited')}
      </AppText>
    </View>
  );
}

export function DistanceCell({
  row,
  layout,
  units,
  hasEditedMark,
}: DistanceCellProps): ReactElement {
  const colors = useColors();
  const total = formatRowDistance(row.printedTotalM, units);
  const partial = formatRowDistance(row.note.partialDistM, units);
  const characterCount = partial.length + String(row.noteNumber).length;
  const footerScale = layout.scale * Math.min(1, FOOTER_CHARACTER_COUNT / characterCount);
  const paddingHorizontal = BOX_PADDING * footerScale;
  return (
    <View
      className={`justify-between ${row.isClose ? 'bg-closeNote' : 'bg-background'}`}
      style={{ width: layout.distanceWidth }}
    >
      <View className="items-center pt-sm">
        <RowFigure fontSize={fitTotalFontSize(total, layout)} color={colors.rule}>
          {total}
        </RowFigure>
        {hasEditedMark && <EditedMark />}
      </View>
      <View className="flex-row items-end justify-between">
        <View
          className="justify-center border-rule bg-background"
          style={{
            height: layout.boxHeight,
            paddingLeft: BOX_PADDING,
            paddingRight: paddingHorizontal,
            borderTopWidth: RULE_WIDTH,
            borderRightWidth: RULE_WIDTH,
          }}
        >
          <RowFigure fontSize={typeScale.cardTitle[0] * footerScale} color={colors.rule}>
            {partial}
          </RowFigure>
        </View>
        <View className="bg-rule py-xs" style={{ paddingHorizontal }}>
          <RowFigure fontSize={typeScale.body[0] * footerScale} color={colors.background}>
            {row.noteNumber}
          </RowFigure>
        </View>
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { AppText, useColors } from '@/shared/ui';

const SQUARE_SIZE = 12;
const SQUARE_ROW_INDEXES = [0, 1, 2];

/** Fills the space below the last note. Each row of the chequered band is one dashed line. */
export function RoadbookEnd(): ReactElement {
  const { t } = useTranslation();
  const { rule } = useColors();
  return (
    <View className="flex-1">
      <Svg width="100%" height={SQUARE_ROW_INDEXES.length * SQUARE_SIZE}>
        <G stroke={rule} strokeWidth={SQUARE_SIZE} strokeDasharray={[SQUARE_SIZE, SQUARE_SIZE]}>
          {SQUARE_ROW_INDEXES.map((rowIndex) => {
            const y = (rowIndex + 0.5) * SQUARE_SIZE;
            return <Line key={y} x1={-rowIndex * SQUARE_SIZE} x2="100%" y1={y} y2={y} />;
          })}
        </G>
      </Svg>
      <View className="flex-1 items-center justify-center border-t-2 border-rule px-md">
        <AppText variant="headline" color="rule" allowFontScaling={false}>
          {t('riding.roadbookEnd')}
        </AppText>
      </View>
    </View>
  );
}

import { drawSymbol } from '@dustbook/core/symbols';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fixedColors } from '@/shared/config';
import { useColors } from '@/shared/ui';
import { RULE_WIDTH } from '../model/rowLayout';
import type { RowMark } from '../model/rowMarks';
import { DrawingView } from './DrawingView';
import { RowFigure } from './RowFigure';

/** Fractions of the diameter. */
const SIGN_RING_RATIO = 0.11;
const SHORT_LABEL_RATIO = 0.44;
const LONG_LABEL_RATIO = 0.34;

export function RowMarkView({ mark, size }: { mark: RowMark; size: number }): ReactElement {
  const colors = useColors();
  if (mark.kind === 'symbol') return <DrawingView drawing={drawSymbol(mark.name)} size={size} />;

  const discStyle =
    mark.kind === 'speedSign'
      ? {
          backgroundColor: fixedColors.white,
          borderColor: fixedColors.signRed,
          borderWidth: size * SIGN_RING_RATIO,
        }
      : { backgroundColor: colors[mark.kind], borderColor: colors.rule, borderWidth: RULE_WIDTH };
  const labelRatio = mark.label.length > 2 ? LONG_LABEL_RATIO : SHORT_LABEL_RATIO;
  return (
    <View
      className="items-center justify-center rounded-pill"
      style={{ width: size, height: size, ...discStyle }}
    >
      <RowFigure fontSize={size * labelRatio} color={fixedColors.black}>
        {mark.label}
      </RowFigure>
    </View>
  );
}

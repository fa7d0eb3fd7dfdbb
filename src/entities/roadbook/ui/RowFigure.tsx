import type { ReactElement } from 'react';
import { AppText } from '@/shared/ui';
import { LINE_HEIGHT_EM } from '../model/textLayout';

interface RowFigureProps {
  fontSize: number;
  color: string;
  children: string | number;
}

/** A number in a box of fixed size, so it does not follow the system font scale. */
export function RowFigure({ fontSize, color, children }: RowFigureProps): ReactElement {
  return (
    <AppText
      variant="noteTotal"
      isTabular
      maxFontSizeMultiplier={1}
      style={{ color, fontSize, lineHeight: fontSize * LINE_HEIGHT_EM, letterSpacing: -0.3 }}
    >
      {children}
    </AppText>
  );
}

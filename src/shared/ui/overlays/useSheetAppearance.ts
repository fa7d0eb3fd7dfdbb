import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { radii, shadows, sizes } from '../../config';
import { useColors } from '../theme/ThemeScope';

type SheetAppearance = Pick<
  BottomSheetProps,
  | 'backgroundStyle'
  | 'handleIndicatorStyle'
  | 'accessible'
  | 'accessibilityRole'
  | 'accessibilityLabel'
>;

export function useSheetAppearance(): SheetAppearance {
  const colors = useColors();
  return {
    // By default the sheet is one accessibility element, which hides its content from screen readers.
    accessible: false,
    accessibilityRole: 'none',
    accessibilityLabel: '',
    backgroundStyle: {
      backgroundColor: colors.surface,
      borderRadius: 0,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      boxShadow: shadows.floating,
    },
    handleIndicatorStyle: { backgroundColor: colors.border, width: sizes.avatar },
  };
}

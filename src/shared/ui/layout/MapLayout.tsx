import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../config';
import { IconButton } from '../controls/IconButton';
import { IsInsideSheetContext } from '../overlays/sheetContext';
import { useSheetAppearance } from '../overlays/useSheetAppearance';
import { useThemeScheme } from '../theme/ThemeScope';

const MAX_INITIAL_SHEET_FRACTION = 0.48;

interface MapLayoutProps {
  /** Receives the heights that the buttons and the sheet cover. */
  renderMap: (coveredInsets: { top: number; bottom: number }) => ReactNode;
  /** The height of the sheet in its middle position, in which it opens. */
  sheetHeight: number;
  onBack: () => void;
  /** Floating icon buttons. */
  actions?: ReactNode;
  /** An `ActionBar`. */
  footer: ReactNode;
  children: ReactNode;
}

export function MapLayout({
  renderMap,
  sheetHeight,
  onBack,
  actions,
  footer,
  children,
}: MapLayoutProps): ReactElement {
  const { t } = useTranslation();
  const appearance = useSheetAppearance();
  const isDark = useThemeScheme() === 'dark';
  const statusBarHeight = useSafeAreaInsets().top;
  const buttonsTop = Math.max(statusBarHeight + spacing.xs, spacing.lg);
  const top = buttonsTop + sizes.touch;
  const bottom = Math.min(
    sheetHeight,
    Math.round(useWindowDimensions().height * MAX_INITIAL_SHEET_FRACTION)
  );
  const snapPoints = useMemo(() => [sizes.preview, bottom, '100%'], [bottom]);
  return (
    <View className="flex-1 bg-sand">
      <View className="flex-1 overflow-hidden">
        <View className="absolute inset-0">{renderMap({ top, bottom })}</View>
        {/* The base map is light in both themes, so light status bar icons need this background. */}
        {isDark && (
          <View
            pointerEvents="none"
            className="absolute inset-x-0 top-0 bg-glass"
            style={{ height: statusBarHeight }}
          />
        )}
        <View className="absolute left-lg" style={{ top: buttonsTop }}>
          <IconButton isFloating icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
        </View>
        <View className="absolute right-lg flex-row gap-sm" style={{ top: buttonsTop }}>
          {actions}
        </View>
        <BottomSheet
          {...appearance}
          index={1}
          snapPoints={snapPoints}
          topInset={top + spacing.sm}
          enableDynamicSizing={false}
          animateOnMount={false}
          keyboardBehavior="extend"
          keyboardBlurBehavior="restore"
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-md px-lg pb-lg">
              <IsInsideSheetContext value>{children}</IsInsideSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footer}
    </View>
  );
}

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../config';
import { IconButton } from '../controls/IconButton';
import { IsInsideSheetContext } from '../overlays/sheetContext';
import { useSheetAppearance } from '../overlays/useSheetAppearance';
import { StatusBarBackdrop } from './StatusBarBackdrop';

/** The height of the default handle of `BottomSheet`. */
const HANDLE_HEIGHT = 24;
const DEFAULT_MAX_SHEET_FRACTION = 0.52;

interface MapLayoutProps {
  /** Receives the heights that the buttons and the sheet cover. */
  renderMap: (coveredInsets: { top: number; bottom: number }) => ReactNode;
  /** Keeps the first height of `children`, since a new height moves the camera. */
  isSheetHeightFixed?: boolean;
  /** Limits the middle position, as a fraction of the window height. */
  maxSheetFraction?: number;
  onBack: () => void;
  /** Floats beside the back button. */
  status?: ReactNode;
  /** Floating icon buttons. */
  actions?: ReactNode;
  /** An `ActionBar`. */
  footer: ReactNode;
  /** The sheet opens in its middle position, which is as high as this content. */
  children: ReactNode;
  /** Follows `children`, so it is visible when the sheet is expanded. */
  details?: ReactNode;
}

export function MapLayout({
  renderMap,
  isSheetHeightFixed = false,
  maxSheetFraction = DEFAULT_MAX_SHEET_FRACTION,
  onBack,
  status,
  actions,
  footer,
  children,
  details,
}: MapLayoutProps): ReactElement {
  const { t } = useTranslation();
  const appearance = useSheetAppearance();
  const [contentHeight, setContentHeight] = useState<number | null>(null);
  const maxSheetHeight = useWindowDimensions().height * maxSheetFraction;
  const buttonsTop = Math.max(useSafeAreaInsets().top + spacing.xs, spacing.lg);
  const top = buttonsTop + sizes.touch;
  const bottom = Math.round(Math.min(HANDLE_HEIGHT + (contentHeight ?? Infinity), maxSheetHeight));
  const snapPoints = useMemo(() => [sizes.preview, bottom, '100%'], [bottom]);

  function handleContentLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view on a hidden screen reports a height of 0.
    if (layout.height === 0) return;
    if (contentHeight === null || !isSheetHeightFixed) setContentHeight(layout.height);
  }

  return (
    <View className="flex-1 bg-sand">
      <View className="flex-1 overflow-hidden">
        <View className="absolute inset-0">{renderMap({ top, bottom })}</View>
        <StatusBarBackdrop />
        <View className="absolute left-lg flex-row gap-sm" style={{ top: buttonsTop }}>
          <IconButton isFloating icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
          {status}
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
            <IsInsideSheetContext value>
              <View className="gap-md px-lg pb-md" onLayout={handleContentLayout}>
                {children}
              </View>
              {details ? <View className="gap-md px-lg pb-lg pt-xs">{details}</View> : null}
            </IsInsideSheetContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footer}
    </View>
  );
}

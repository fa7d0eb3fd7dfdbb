import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config';
import { AppText } from '../content/AppText';
import { IconButton } from '../controls/IconButton';
import { IsInsideSheetContext } from './sheetContext';
import { useSheetAppearance } from './useSheetAppearance';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pass false when `onClose` can ask first, because a swipe has already moved the sheet away. */
  isSwipeEnabled?: boolean;
  /** Stays visible while the content scrolls. It adds the bottom inset itself, as `ActionBar` does. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet as high as its content. It is open while mounted, and covers its parent. */
export function Sheet({
  title,
  onClose,
  isSwipeEnabled = true,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const appearance = useSheetAppearance();
  const navigation = use(NavigationContext);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      // Another page, such as the paywall, can be open above this sheet.
      if (navigation?.isFocused() === false) return false;
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [navigation, onClose]);

  return (
    <View role="dialog" aria-modal aria-label={title} className="absolute inset-0 overflow-hidden">
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        className="absolute inset-0 bg-scrim"
      />
      <BottomSheet
        {...appearance}
        topInset={insets.top + spacing.lg}
        enablePanDownToClose={isSwipeEnabled}
        enableContentPanningGesture={isSwipeEnabled}
        keyboardBlurBehavior="restore"
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className="gap-lg"
            style={{
              // The sheet takes its height from the scroll content, so the footer overlaps this padding.
              paddingBottom: (footer ? footerHeight : insets.bottom) + spacing.lg,
              paddingLeft: insets.left + spacing.lg,
              paddingRight: insets.right + spacing.lg,
            }}
          >
            <View className="-mb-sm -mr-md flex-row items-center">
              <AppText role="heading" variant="headline" numberOfLines={2} className="flex-1 py-xs">
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            <IsInsideSheetContext value>{children}</IsInsideSheetContext>
          </View>
        </BottomSheetScrollView>
        {footer && (
          <View
            className="bg-surface"
            style={{
              marginTop: -footerHeight,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        )}
      </BottomSheet>
    </View>
  );
}

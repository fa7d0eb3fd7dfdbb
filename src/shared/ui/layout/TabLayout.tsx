import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../config';
import { AppText } from '../content/AppText';

export function useTabBarBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

/** Returns the `contentContainerStyle` of a tab's list: the gutter, and room for the tab bar. */
export function useTabContentStyle(): ViewStyle {
  return {
    paddingHorizontal: spacing.lg,
    paddingBottom: useTabBarBottomOffset() + sizes.tabBar + spacing.lg,
  };
}

export function TabLayout({
  title,
  actions,
  children,
}: {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: Math.max(insets.top, spacing.md),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="min-h-appBar flex-row items-center pl-lg pr-xs">
        <AppText role="heading" variant="tabTitle" className="flex-1">
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </View>
  );
}

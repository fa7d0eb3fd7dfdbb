import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar, type AppBarProps } from './AppBar';

interface StackLayoutProps extends AppBarProps {
  /** An `ActionBar`. */
  footer?: ReactNode;
  /** Pass false for content that scrolls by itself. It then gets no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A screen with an app bar, whose content and footer stay above the keyboard. */
export function StackLayout({
  footer,
  isScrollable = true,
  children,
  ...appBarProps
}: StackLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: footer ? 0 : insets.bottom,
      }}
    >
      <AppBar {...appBarProps} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-lg px-lg pb-2xl pt-xs"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

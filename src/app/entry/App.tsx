import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme, View } from 'react-native';
import { useIncomingUrlListener } from '@/shared/linking';
import { SessionProvider, useSessionControl } from '@/shared/session';
import { themeSetting, useSetting } from '@/shared/settings';
import { ErrorState, UiProvider } from '@/shared/ui';
import { RootNavigator, type RootNavigatorProps } from '../routing/RootNavigator';
import { CrashScreen } from './CrashScreen';
import { QueryProvider } from './QueryProvider';
import { useAppFonts } from './useAppFonts';
import { useMutationErrorToast } from './useMutationErrorToast';

function ThemedUi({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [theme] = useSetting(themeSetting);
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <UiProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background">{children}</View>
    </UiProvider>
  );
}

function AppContent(navigatorProps: RootNavigatorProps): ReactElement | null {
  const { state, restoreSession } = useSessionControl();
  const isReady = useAppFonts() && state.status !== 'loading';
  useMutationErrorToast();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (state.status === 'error') return <ErrorState error={state.error} onRetry={restoreSession} />;
  // A ride is recorded outside React, so it continues while the boundary shows its fallback.
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <RootNavigator {...navigatorProps} />
    </ErrorBoundary>
  );
}

export function App({ initialState }: RootNavigatorProps): ReactElement {
  useIncomingUrlListener();
  return (
    <QueryProvider>
      <SessionProvider>
        <ThemedUi>
          <AppContent initialState={initialState} />
        </ThemedUi>
      </SessionProvider>
    </QueryProvider>
  );
}

import type { NavigationState } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { fixedColors } from '@/shared/config';
import type { ScreenParams } from '@/shared/navigation';

export const Stack = createNativeStackNavigator<ScreenParams>();

/** For a page that renders a `Sheet` over the page below it. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  // A contained modal stays below the app's dialogs and toasts on iOS.
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: fixedColors.transparent },
};

const MODAL_SCREEN_NAMES: string[] = [
  'Export',
  'Paywall',
  'ShareSheet',
] satisfies (keyof ScreenParams)[];

/**
 * A link or a file can open a screen above a modal. By default iOS presents it as a system modal,
 * which would cover the app's dialogs and toasts.
 */
export function getDefaultScreenOptions(
  routes: NavigationState['routes'],
  routeKey: string
): NativeStackNavigationOptions {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  const modalIndex = routes.findIndex(({ name }) => MODAL_SCREEN_NAMES.includes(name));
  const isAboveModal = modalIndex !== -1 && routeIndex > modalIndex;
  return {
    headerShown: false,
    orientation: 'portrait_up',
    presentation: isAboveModal ? 'containedModal' : undefined,
  };
}

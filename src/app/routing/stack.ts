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

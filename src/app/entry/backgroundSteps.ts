import { AppState } from 'react-native';
import { setTimeSlicing } from '@/shared/lib/steps';

/**
 * Android stops timers in the background. Steps that waited for one there would block the ride log
 * or the local store until the app returns.
 */
export function disableTimeSlicingInBackground(): void {
  setTimeSlicing(AppState.currentState !== 'background');
  AppState.addEventListener('change', (appState) => setTimeSlicing(appState !== 'background'));
}

import '../styles/global.css';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { AppServices } from '@/shared/platform';
import { App } from './App';
import { disableTimeSlicingInBackground } from './backgroundSteps';
import { installServices } from './installServices';

export function registerApp(services: AppServices): void {
  installServices(services);
  disableTimeSlicingInBackground();
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}

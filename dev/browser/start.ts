import './browser.css';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { installServices } from '@/app/entry/installServices';
import { registerApp } from '@/app/entry/registerApp';
import type { AppServices } from '@/shared/platform';
import { fakeBilling } from '../billing';
import { Gallery } from '../gallery/Gallery';
import { simulatedLocation } from '../location';
import { createMemoryServer } from '../memory-server';
import { requestSessionInBrowser } from '../sign-in/browserSignIn';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocuments } from './browserDocuments';
import { browserRideDevice } from './browserRideDevice';
import { browserFileStore, browserTokenStore } from './browserStorage';
import { LeafletMap } from './map/LeafletMap';
import { isPhoneFrameNeeded, mountControlPanels, mountPhoneFrame } from './phoneFrame';
import { addMissingShareApi } from './shareApi';
import { addMissingTextInputApi } from './textInputApi';

const services: AppServices = {
  // The end-to-end tests set the stored address, because their server has its own port.
  apiUrl:
    localStorage.getItem('dev/apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://localhost:3000',
  httpAdapter:
    process.env.EXPO_PUBLIC_SERVER === 'memory' ? createMemoryServer().adapter : undefined,
  requestSession: requestSessionInBrowser,
  fileStore: browserFileStore,
  tokenStore: browserTokenStore,
  documents: browserDocuments,
  location: simulatedLocation,
  rideDevice: browserRideDevice,
  billing: fakeBilling,
  MapComponent: LeafletMap,
  DatePickerComponent: BrowserDatePicker,
};

addMissingShareApi();
addMissingTextInputApi();

if (window.opener && window.location.pathname === '/sign-in') {
  // This is the sign-in popup. It passes its address to the app's window, which then closes it.
  maybeCompleteAuthSession();
} else if (isPhoneFrameNeeded()) {
  mountPhoneFrame();
} else if (new URLSearchParams(window.location.search).has('gallery')) {
  installServices(services);
  registerRootComponent(Gallery);
} else {
  registerApp(services);
  mountControlPanels();
}

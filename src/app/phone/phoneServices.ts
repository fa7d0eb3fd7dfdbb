import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { BlankMap } from '@/shared/map';
import type { AppServices } from '@/shared/platform';
import { requestSessionFromServer } from '../sign-in';
import { storeBilling } from './billing';
import { phoneDocuments } from './documents';
import { expoFileStore } from './expoFileStore';
import { phoneLocation } from './location';
import { GoogleMap } from './map/GoogleMap';
import { PhoneDatePicker } from './PhoneDatePicker';
import { phoneRideDevice } from './ride-device';
import { secureTokenStore } from './secureTokenStore';

const buildSettingsSchema = z.object({
  apiUrl: z.url().optional(),
  hasGoogleMapsKey: z.record(z.string(), z.boolean()),
});

export function createPhoneServices(apiUrlOverride?: string): AppServices {
  const buildSettings = buildSettingsSchema.parse(Constants.expoConfig?.extra);
  const apiUrl = apiUrlOverride ?? buildSettings.apiUrl;
  if (!apiUrl)
    throw new Error('The build has no server address. Set DUSTBOOK_API_URL and build again.');
  return {
    apiUrl,
    requestSession: requestSessionFromServer,
    fileStore: expoFileStore,
    tokenStore: secureTokenStore,
    documents: phoneDocuments,
    location: phoneLocation,
    rideDevice: phoneRideDevice,
    billing: storeBilling,
    // The Google Maps SDK crashes when it is mounted without a key.
    MapComponent: buildSettings.hasGoogleMapsKey[Platform.OS] ? GoogleMap : BlankMap,
    DatePickerComponent: PhoneDatePicker,
  };
}

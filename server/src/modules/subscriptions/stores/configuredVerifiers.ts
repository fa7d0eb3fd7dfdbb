import type { Config } from '../../../common/config';
import { createAppStoreVerifier } from './appStoreVerifier';
import { createGooglePlayVerifier } from './googlePlayVerifier';
import type { StoreVerifiers } from './storeVerifier';

/** Reads the key files at once, so that a wrong path stops the process at its start. */
export function createStoreVerifiers(config: Config, sendRequest: typeof fetch): StoreVerifiers {
  const { appStore, googlePlay, APP_STORE_ONLINE_CHECKS } = config;
  return {
    app_store:
      appStore && createAppStoreVerifier({ ...appStore, APP_STORE_ONLINE_CHECKS }, sendRequest),
    google_play: googlePlay && createGooglePlayVerifier(googlePlay, sendRequest),
  };
}

import { ENGLISH_WORDING, WORDING_NAMESPACE } from '@dustbook/core/wording';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account, accountErrors } from './en/account';
import { common, commonErrors } from './en/common';
import { editor, editorErrors } from './en/editor';
import { explore, exploreErrors } from './en/explore';
import { files, filesErrors } from './en/files';
import { groups, groupsErrors } from './en/groups';
import { offline, offlineErrors } from './en/offline';
import { riding } from './en/riding';
import { roadbook } from './en/roadbook';
import { routes } from './en/routes';

/** The rider's text for each error code. */
export const errors = {
  ...commonErrors,
  ...accountErrors,
  ...editorErrors,
  ...exploreErrors,
  ...filesErrors,
  ...groupsErrors,
  ...offlineErrors,
};

const translation = {
  account,
  common,
  editor,
  errors,
  explore,
  files,
  groups,
  offline,
  riding,
  roadbook,
  routes,
};

const englishResources = { translation, [WORDING_NAMESPACE]: ENGLISH_WORDING };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

import { ENGLISH_WORDING, type TranslateWording } from '@dustbook/core/wording';
import { createInstance } from 'i18next';

export const translateToEnglish: TranslateWording = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: ENGLISH_WORDING } },
  interpolation: { escapeValue: false },
});

import { ENGLISH_WORDING, type TranslateWording } from '@dustbook/core/wording';
import { createInstance } from 'i18next';

const translate = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: ENGLISH_WORDING } },
  // The keys are flat, so i18next need not parse them.
  keySeparator: false,
  nsSeparator: false,
  fallbackLng: false,
  // Notes are plain text. Whatever writes them into HTML or XML escapes them.
  interpolation: { escapeValue: false },
});

/** Returns a translator with its own cache: a roadbook repeats a few phrases thousands of times. */
export function createEnglishTranslator(): TranslateWording {
  const phrases = new Map<string, string>();
  return (key, values) => {
    const cacheKey = values ? `${key} ${Object.values(values).join()}` : key;
    const cachedPhrase = phrases.get(cacheKey);
    if (cachedPhrase !== undefined) return cachedPhrase;
    const phrase = translate(key, { replace: values });
    phrases.set(cacheKey, phrase);
    return phrase;
  };
}

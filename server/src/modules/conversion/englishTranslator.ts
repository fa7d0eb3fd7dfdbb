import { ENGLISH_WORDING, type TranslateWording } from '@dustbook/core/wording';
import { createInstance } from 'i18next';

const i18n = createInstance();
// Notes are plain text. Whatever writes them into HTML or XML escapes them.
await i18n.init({ lng: 'en', interpolation: { escapeValue: false } });

/** Returns a caching translator for one roadbook, which repeats a few phrases thousands of times. */
export function createEnglishTranslator(): TranslateWording {
  const phrases = new Map<string, string>();
  return (key, values) => {
    // The wording has one language and no plurals, so it needs only the interpolation of `i18n.t`.
    const template = ENGLISH_WORDING[key];
    if (!values) return template;
    const cacheKey = `${key} ${Object.values(values).join()}`;
    const phrase =
      phrases.get(cacheKey) ?? i18n.services.interpolator.interpolate(template, values, 'en', {});
    phrases.set(cacheKey, phrase);
    return phrase;
  };
}

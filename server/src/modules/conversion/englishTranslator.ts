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

/** These phrases hold a road's or a waypoint's name, so their number is unbounded. */
const KEYS_WITH_NAMES: ReadonlySet<string> = new Set(['leaveRoad', 'eventAhead']);
const sharedPhrases = new Map<string, string>();

/** Returns a caching translator for one roadbook, which repeats a few phrases thousands of times. */
export function createEnglishTranslator(): TranslateWording {
  const namedPhrases = new Map<string, string>();
  return (key, values) => {
    const phrases = KEYS_WITH_NAMES.has(key) ? namedPhrases : sharedPhrases;
    const cacheKey = values ? `${key} ${Object.values(values).join()}` : key;
    const cachedPhrase = phrases.get(cacheKey);
    if (cachedPhrase !== undefined) return cachedPhrase;
    const phrase = translate(key, { replace: values });
    phrases.set(cacheKey, phrase);
    return phrase;
  };
}

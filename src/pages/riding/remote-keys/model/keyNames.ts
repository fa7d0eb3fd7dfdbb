import { i18n } from '@/shared/i18n';

const NAMED_KEYS = [
  'ArrowUp',
  'ArrowDown',
  'ArrowLeft',
  'ArrowRight',
  '24',
  '25',
  '85',
  '87',
  '88',
] as const;

/** Returns the rider's name for a key, such as "Volume up" for `24` and "A" for `KeyA`. */
export function formatKeyName(key: string): string {
  const namedKey = NAMED_KEYS.find((candidate) => candidate === key);
  if (namedKey) return i18n.t(`riding.remote.keys.${namedKey}`);
  if (/^\d+$/.test(key)) return i18n.t('riding.remote.numberedKey', { code: key });
  return key.replace(/^(Key|Digit)/, '');
}

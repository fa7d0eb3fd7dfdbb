import dayjs from 'dayjs';
import { i18n } from './i18n';

/** Returns "Today", "Sat 17 April", or "17 April 2024" for another year. */
export function formatDate(timestamp: string | number): string {
  const date = dayjs(timestamp);
  if (date.isSame(dayjs(), 'day')) return i18n.t('common.today');
  return date.format(date.isSame(dayjs(), 'year') ? 'ddd D MMMM' : 'D MMMM YYYY');
}

export function formatDateTime(timestamp: string | number): string {
  return `${formatDate(timestamp)}, ${dayjs(timestamp).format('HH:mm')}`;
}

/** Returns "1:04" for `minutes` and "1:04:09" for `seconds`. Hours continue past 24. */
export function formatDuration(
  durationS: number,
  precision: 'minutes' | 'seconds' = 'minutes'
): string {
  const padPart = (value: number): string => String(Math.floor(value) % 60).padStart(2, '0');
  const hoursAndMinutes = `${Math.floor(durationS / 3600)}:${padPart(durationS / 60)}`;
  return precision === 'minutes' ? hoursAndMinutes : `${hoursAndMinutes}:${padPart(durationS)}`;
}

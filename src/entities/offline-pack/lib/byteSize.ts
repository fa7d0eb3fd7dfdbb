import { i18n } from '@/shared/i18n';

const BYTES_PER_MEGABYTE = 1_000_000;
const MEGABYTES_PER_GIGABYTE = 1000;
const MIN_SHOWN_MEGABYTES = 0.1;

/** Uses decimal units, as the phone's settings do. */
export function getByteQuantity(sizeBytes: number): { value: string; unit: string } {
  const megabytes =
    sizeBytes === 0 ? 0 : Math.max(MIN_SHOWN_MEGABYTES, sizeBytes / BYTES_PER_MEGABYTE);
  const isGigabytes = Math.round(megabytes) >= MEGABYTES_PER_GIGABYTE;
  const amount = isGigabytes ? megabytes / MEGABYTES_PER_GIGABYTE : megabytes;
  return {
    value: amount.toFixed(amount > 0 && amount < 100 ? 1 : 0),
    unit: i18n.t(isGigabytes ? 'offline.gigabytes' : 'offline.megabytes'),
  };
}

/** Returns "0 MB", "8.4 MB", "126 MB" or "1.3 GB". */
export function formatByteSize(sizeBytes: number): string {
  return i18n.t('common.quantity', getByteQuantity(sizeBytes));
}

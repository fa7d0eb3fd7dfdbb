import { i18n } from '@/shared/i18n';

const BYTES_PER_MEGABYTE = 1_000_000;
const MEGABYTES_PER_GIGABYTE = 1000;
const MIN_SHOWN_MEGABYTES = 0.1;

/** Returns "0 MB", "8.4 MB", "126 MB" or "1.3 GB", in the decimal units of the phone's settings. */
export function formatByteSize(sizeBytes: number): string {
  const megabytes =
    sizeBytes === 0 ? 0 : Math.max(MIN_SHOWN_MEGABYTES, sizeBytes / BYTES_PER_MEGABYTE);
  const isGigabytes = Math.round(megabytes) >= MEGABYTES_PER_GIGABYTE;
  const amount = isGigabytes ? megabytes / MEGABYTES_PER_GIGABYTE : megabytes;
  return i18n.t(isGigabytes ? 'offline.gigabytes' : 'offline.megabytes', {
    value: Number(amount.toFixed(amount < 100 ? 1 : 0)),
  });
}

import type { Page } from '@playwright/test';
import { StoredFilePage } from '@/shared/api/generated/schemas';
import { getButton, type Rider } from './fixtures';

/** A 1,000-point ride through the demo region. */
export const SAMPLE_FILE_PATH = 'dev/samples/tamrout-valley-ride.gpx';

/** Taps Import on the Routes tab, and chooses `filePath` in the picker. */
export async function pickImportFile(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').click();
  await (await fileChooser).setFiles(filePath);
}

export async function listStoredFiles({ api }: Rider) {
  return StoredFilePage.parse(await (await api.get('/files')).json()).items;
}

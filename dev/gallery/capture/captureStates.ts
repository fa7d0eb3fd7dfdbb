import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test, type Page, type ViewportSize } from '@playwright/test';
import { emulateLargeText } from './largeText';

const SETTLE_FRAME_COUNT = 15;

async function emulatePhone(
  page: Page,
  { width, height }: ViewportSize,
  isLandscape: boolean
): Promise<void> {
  const [statusBar, homeBar] = height > 700 ? [47, 34] : [24, 0];
  const insets = isLandscape
    ? { top: 0, left: statusBar, right: statusBar, bottom: homeBar / 2 }
    : { top: statusBar, left: 0, right: 0, bottom: homeBar };
  await page.setViewportSize(isLandscape ? { width: height, height: width } : { width, height });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Lists and sheets measure themselves over several frames, and maps then load their tiles. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
}

for (const fileName of readdirSync(path.join(__dirname, '../states'))) {
  const screenName = path.parse(fileName).name;

  test(screenName, async ({ page, viewport }, { project }) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.goto('/?gallery');
    if (project.name === 'large-text') await emulateLargeText(page);
    const stateLinks = page.locator(`a[href^="#${screenName}/"]`);
    await stateLinks.first().waitFor();

    for (const stateId of await stateLinks.allTextContents()) {
      if (viewport) await emulatePhone(page, viewport, stateId.endsWith('landscape'));
      await page.evaluate((hash) => (window.location.hash = hash), stateId);
      await waitUntilSettled(page);
      expect(uncaughtErrors, stateId).toEqual([]);
      await page.screenshot({
        path: `build/screenshots/${project.name}/${stateId.replace('/', '--')}.png`,
      });
    }
  });
}

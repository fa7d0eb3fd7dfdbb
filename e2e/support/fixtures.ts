import { test as base, expect, type APIRequestContext, type Page } from '@playwright/test';
import { Session } from '@/shared/api/generated/schemas';
import { API_URL } from './addresses';

export interface Rider extends Session {
  /** Calls the API as this rider. A response with an error status throws. */
  api: APIRequestContext;
}

interface Fixtures {
  createRider: (profile?: { displayName?: string; isPremium?: boolean }) => Promise<Rider>;
}

export const test = base.extend<Fixtures>({
  async createRider({ playwright }, provideFixture) {
    const requestOptions = { baseURL: API_URL, failOnStatusCode: true };
    const anonymousApi = await playwright.request.newContext(requestOptions);
    await provideFixture(async (profile) => {
      const response = await anonymousApi.post('/dev/sessions', {
        data: { displayName: 'Test rider', isPremium: false, ...profile },
      });
      const session = Session.parse(await response.json());
      const extraHTTPHeaders = { Authorization: `Bearer ${session.token}` };
      return {
        ...session,
        api: await playwright.request.newContext({ ...requestOptions, extraHTTPHeaders }),
      };
    });
  },
  async page({ page }, provideFixture) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

/** Opens the app with the rider signed in. A reload then behaves like a restart of the app. */
export async function openApp(page: Page, { token, user }: Session) {
  await page.addInitScript((session) => {
    if (localStorage.getItem('e2e/hasSignedIn')) return;
    localStorage.setItem('e2e/hasSignedIn', 'true');
    localStorage.setItem('dev/session', session);
  }, JSON.stringify({ token, user }));
  await page.goto('/');
}

export function getButton(scope: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Pages below the open one stay in the document, so a plain text locator can match them too. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

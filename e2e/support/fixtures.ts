import {
  test as baseTest,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';
import {
  PREVIEW_KEYS,
  SECURE_STORAGE_PREFIX,
} from '../../dev/preview/previewSettings';
import { TOKENS_KEY, USER_KEY } from '../../src/services/session/storageKeys';
import { createClientAddress } from './devServer';
import { PREVIEW_ORIGIN } from './environment';
import { publicApi, type TestUser } from './testData';

export { expect } from '@playwright/test';

interface OpenAppOptions {
  /** Omit it to start signed out. */
  user?: TestUser;
  permission?: 'granted' | 'silent' | 'denied' | 'undetermined';
  /** True shows pushes as tappable banners, which cover the header. */
  showsPushes?: boolean;
  hasMap?: boolean;
  /** The `kinbell://` link that launches the app. */
  link?: string;
  timezoneId?: string;
  /** Runs before the app loads, for `page.route` or `page.addInitScript`. */
  prepare?: (page: Page) => Promise<unknown>;
}

async function createStorageEntries({
  user,
  permission = 'granted',
  showsPushes = false,
  hasMap = true,
}: OpenAppOptions) {
  const values: Record<string, string> = {
    [PREVIEW_KEYS.arePushesHidden]: String(!showsPushes),
    [PREVIEW_KEYS.isMapMissing]: String(!hasMap),
  };
  if (permission !== 'undetermined') {
    values[PREVIEW_KEYS.notificationPermission] = permission;
  }
  if (user) {
    const { user: profile, ...tokens } = await publicApi.post('/auth/login', {
      body: { email: user.email, password: user.password },
    });
    values[USER_KEY] = JSON.stringify(profile);
    values[SECURE_STORAGE_PREFIX + TOKENS_KEY] = JSON.stringify(tokens);
    values[PREVIEW_KEYS.pushToken] = user.pushToken;
  }
  return Object.entries(values).map(([name, value]) => ({ name, value }));
}

export const test = baseTest.extend<{
  /** Opens the app on a new phone. With a user, waits until its device is registered. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
}>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async (options = {}) => {
      const { user, link, timezoneId, prepare } = options;
      const context = await browser.newContext({
        ...(timezoneId && { timezoneId }),
        extraHTTPHeaders: { 'X-Forwarded-For': createClientAddress() },
        storageState: {
          cookies: [],
          origins: [
            {
              origin: PREVIEW_ORIGIN,
              localStorage: await createStorageEntries(options),
            },
          ],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await prepare?.(page);
      await Promise.all([
        user &&
          page.waitForResponse(
            response => response.url().endsWith('/me/device') && response.ok(),
            { timeout: 90_000 },
          ),
        page.goto(
          link
            ? `/preview.html?link=${encodeURIComponent(link)}`
            : '/preview.html',
        ),
      ]);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    baseTest.expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

/** Screens under the top one stay in the page, hidden; this ignores them. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Presses a button of the preview's stand-in for a native dialog. */
export async function pressDialogButton(
  page: Page,
  name: string,
): Promise<void> {
  await getButton(page.getByRole('alertdialog'), name).click();
}

export async function openTab(
  page: Page,
  name: 'Home' | 'Messages' | 'Location' | 'Alerts' | 'Planner',
): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

/** From Home. */
export async function openVitals(page: Page) {
  await getButton(page, /^Battery and signal/).click();
}

export async function openLocation(page: Page) {
  await page.getByRole('tab', { name: 'Location' }).click();
}

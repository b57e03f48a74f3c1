import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types';
import { getButton, getField } from './fixtures';

export async function submitWatch(
  page: Page,
  { imei, code }: Schemas['PairingCredentials'],
  buttonName = 'Continue',
) {
  await getField(page, 'Watch IMEI').fill(imei);
  await getField(page, 'Pairing code').fill(code);
  await getButton(page, buttonName).click();
}

export async function fillWearer(page: Page) {
  await getField(page, 'Name').fill('Rose Whitfield');
  await getField(page, 'Birth year').fill('1941');
  await getField(page, 'Phone number').fill('(312) 555-0188');
}

/** From Home. */
export async function openCirclesList(page: Page) {
  await getButton(page, /switch circle$/).click();
}

/** From Home. */
export async function openCircleMembers(page: Page) {
  await getButton(page, /^Circle members/).click();
}

/** From Home. */
export async function openWearerDetails(page: Page) {
  await openCirclesList(page);
  await getButton(page, /watch and details$/)
    .first()
    .click();
}

/** From Home. */
export async function openVitals(page: Page) {
  await getButton(page, /^Battery and signal/).click();
}

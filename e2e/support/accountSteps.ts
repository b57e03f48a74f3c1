import type { Page } from '@playwright/test';
import { sendRequest } from './devServer';
import { API_URL } from './environment';
import { expect, getButton, getField } from './fixtures';

const RESET_PATH_PATTERN = /\/reset-password\?token=\w+/;

interface Credentials {
  email: string;
  password: string;
}

/** From Sign in. */
export async function submitSignIn(
  page: Page,
  { email, password }: Credentials,
) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** From Sign in. */
export async function submitSignUp(
  page: Page,
  { email, password }: Credentials,
) {
  await getButton(page, 'Create an account').click();
  await getField(page, 'Name').fill('Anna Whitfield');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Phone number').fill('(312) 555-0142');
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
}

/** From Home or the circles list. */
export async function openProfileRow(page: Page, name: string | RegExp) {
  await getButton(page, 'Profile').click();
  await page.getByRole('button', { name }).click();
}

export async function waitForResetLink(email: string): Promise<string> {
  const findPath = async () => {
    const mails = await sendRequest<{ to: string; text: string }[]>({
      method: 'get',
      url: '/dev/mail',
    });
    return mails
      .filter(mail => mail.to === email)
      .map(mail => RESET_PATH_PATTERN.exec(mail.text)?.[0])
      .find(Boolean);
  };
  await expect.poll(findPath).toBeDefined();
  return `${API_URL}${await findPath()}`;
}

/** On the server's reset page. */
export async function submitNewPassword(
  page: Page,
  password: string,
  confirmation = password,
) {
  await getField(page, 'New password').fill(password);
  await getField(page, 'Type it again').fill(confirmation);
  await getButton(page, 'Change password').click();
}

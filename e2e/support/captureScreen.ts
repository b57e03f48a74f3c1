import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import {
  FONT_SCALE_EVENT,
  PREVIEW_KEYS,
} from '../../dev/preview/previewSettings';
import { getVisibleText, getButton } from './fixtures';

const LAYOUT_DELAY_MS = 300;
const HIDE_RELOAD_BADGE_STYLE =
  '.__expo_fast_refresh { display: none !important; }';
const BLOCKING_IMPACTS = ['serious', 'critical'];

const BASE_VARIANT = {
  colorScheme: 'light' as 'light' | 'dark',
  width: 390,
  height: 844,
  fontScale: 1,
  isScanned: false,
};

const VARIANTS = {
  light: { ...BASE_VARIANT, isScanned: true },
  dark: { ...BASE_VARIANT, colorScheme: 'dark', isScanned: true },
  narrow: { ...BASE_VARIANT, width: 320, height: 568 },
  'large-text': { ...BASE_VARIANT, fontScale: 2 },
} satisfies Record<string, typeof BASE_VARIANT>;

const variantFilter = process.env.SCREENSHOT_VARIANTS?.split(',');
const nameFilter = new RegExp(process.env.SCREENSHOT_NAMES ?? '');

async function applyVariant(
  page: Page,
  { colorScheme, width, height, fontScale }: typeof BASE_VARIANT,
) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(
    ({ key, value, eventName }) => {
      localStorage.setItem(key, value);
      window.dispatchEvent(new Event(eventName));
      return document.fonts.ready;
    },
    {
      key: PREVIEW_KEYS.fontScale,
      value: String(fontScale),
      eventName: FONT_SCALE_EVENT,
    },
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}

/**
 * Writes `screenshots/<name>.<variant>.png` for each variant, and fails the
 * test at its end if the accessibility scan finds a serious violation.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (!nameFilter.test(name)) {
    return;
  }
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    if (variantFilter && !variantFilter.includes(variantName)) {
      continue;
    }
    await applyVariant(page, variant);
    await page.screenshot({
      path: `screenshots/${name}.${variantName}.png`,
      style: HIDE_RELOAD_BADGE_STYLE,
    });
    if (variant.isScanned) {
      expect
        .soft(
          await findSeriousViolations(page),
          `accessibility of ${name}.${variantName}`,
        )
        .toEqual([]);
    }
  }
  await applyVariant(page, BASE_VARIANT);
}

/** Captures the screen once it shows `text`. */
export async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Holds the requests that match `url`. The returned function fails them, and all later ones, with a 500. */
export async function holdRequests(
  page: Page,
  url: string | RegExp,
): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(url, async route => {
    await failure;
    await route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'injected failure' },
    });
  });
  return failRequests;
}

/** Captures `<name>-loading`, then calls the `failRequests` of `holdRequests` and captures `<name>-error`. */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  failRequests: () => void,
): Promise<void> {
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  failRequests();
  await expect(getButton(page, 'Retry').last()).toBeVisible();
  await captureScreen(page, `${name}-error`);
}

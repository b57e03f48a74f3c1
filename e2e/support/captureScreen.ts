import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import {
  FONT_SCALE_EVENT,
  PREVIEW_KEYS,
} from '../../dev/preview/previewSettings';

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

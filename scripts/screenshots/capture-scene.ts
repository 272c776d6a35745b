import type { Browser } from 'playwright-core';
import { createI18n } from '@/src/lib/i18n';
import type { Scene } from './scene';

/** Longer than an animation, and than the typing pause that starts a translation. */
const SETTLE_DELAY_MS = 1200;
const LOAD_TIMEOUT_MS = 300_000;

const SIZES = [
  { name: '390', viewport: { width: 390, height: 844 }, textSize: 18 },
  { name: '320', viewport: { width: 320, height: 640 }, textSize: 28 },
];

export const VARIANTS = SIZES.flatMap((size) =>
  (['en', 'gu'] as const).flatMap((language) =>
    ['light', 'dark'].map((theme) => ({
      ...size,
      name: `${size.name}-${language}-${theme}`,
      language,
      theme,
    })),
  ),
);
export type Variant = (typeof VARIANTS)[number];

interface Capture {
  image: Buffer;
  errors: string[];
}

export async function captureScene(
  browser: Browser,
  appUrl: string,
  scene: Scene,
  { viewport, theme, language, textSize }: Variant,
  deviceScaleFactor: number,
): Promise<Capture> {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor,
    permissions: ['camera', 'microphone'],
  });
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  const query = new URLSearchParams({
    api: 'success',
    data: 'sample',
    voices: 'english',
    settings: JSON.stringify({ theme, language, textSize, ...scene.settings }),
    ...scene.switches,
  });
  try {
    await page.goto(`${appUrl}${scene.path}?${query}`, { timeout: LOAD_TIMEOUT_MS });
    await page.getByTestId('screen').last().waitFor({ timeout: LOAD_TIMEOUT_MS });
    // A focus ring is the browser's own; a phone draws none.
    await page.addStyleTag({ content: '* { outline: none !important; }' });
    await scene.prepare?.({
      page,
      t: createI18n(language).t,
      getControl: (label) =>
        page.getByLabel(label, { exact: true }).filter({ visible: true }).last(),
    });
  } catch (error) {
    errors.push(String(error));
  }
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const image = await page.screenshot();
  await context.close();
  return { image, errors };
}

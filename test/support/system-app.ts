import type { Browser, Page } from 'playwright-core';
import { launchBrowser } from '@/scripts/support/browser';
import { startDevProcesses, type DevProcesses } from '@/scripts/support/dev-processes';

const LOAD_TIMEOUT_MS = 300_000;

/**
 * Runs the real server and the browser preview for the tests of the calling file. Set
 * SYSTEM_TEST_APP_URL to use a running `npm run dev`. A console error fails the test.
 */
export function setUpSystemApp() {
  let processes: DevProcesses | undefined;
  let browser: Browser;
  let consoleErrors: string[] = [];

  beforeAll(async () => {
    if (!process.env.SYSTEM_TEST_APP_URL) processes = await startDevProcesses();
    browser = await launchBrowser();
  });

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    const errors = consoleErrors;
    consoleErrors = [];
    expect(errors).toEqual([]);
  });

  afterAll(() => Promise.all([browser?.close(), processes?.stop()]));

  /** Opens `path` in a phone-sized page with empty storage. */
  return async function openApp(path = '/'): Promise<Page> {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      permissions: ['camera', 'microphone'],
    });
    const page = await context.newPage();
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && consoleErrors.push(message.text()),
    );
    const appUrl = processes?.appUrl ?? process.env.SYSTEM_TEST_APP_URL;
    await page.goto(appUrl + path, { timeout: LOAD_TIMEOUT_MS });
    await page.getByTestId('screen').last().waitFor({ timeout: LOAD_TIMEOUT_MS });
    return page;
  };
}

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

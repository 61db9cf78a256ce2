import type {Browser, Page} from 'playwright-core';
import type {PreviewSettings} from '../preview/shell/previewSettings';
import {PreviewPhone} from './PreviewPhone';

const ACTION_TIMEOUT_MS = 45_000;

/** react-native-web prints this for an animation that is correct on a phone. */
const EXPECTED_WARNING = /useNativeDriver/;

export interface Preview {
  page: Page;
  phone: PreviewPhone;
  /** Present when `phoneCount` is '2'. */
  secondPhone: PreviewPhone;
  /** Uncaught exceptions, console errors and console warnings. */
  consoleErrors: string[];
}

export type PreviewOpener = (
  settings: Partial<PreviewSettings>,
) => Promise<Preview>;

function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    // The browser logs every 4xx response, including those that the app handles.
    const isApiResponse = message.location().url.includes('/api/');
    const isError = ['error', 'warning'].includes(message.type());
    if (isError && !isApiResponse && !EXPECTED_WARNING.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

/**
 * Opens the preview at `url` on new phones, whose clocks run from `startTimeMs`
 * if it is given. Rejects with Metro's message if the build fails.
 */
export async function openPreview(
  browser: Browser,
  url: string,
  settings: Partial<PreviewSettings> = {},
  startTimeMs?: number,
): Promise<Preview> {
  const page = await browser.newPage({
    viewport: {width: 1500, height: 1020},
    deviceScaleFactor: 2,
    // Playwright's emulation would override each iframe's colour scheme.
    colorScheme: null,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  if (startTimeMs !== undefined) {
    await page.clock.install({time: startTimeMs});
  }
  const consoleErrors = collectConsoleErrors(page);
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/phoneEntry\.bundle/),
    page.goto(`${url}/?${new URLSearchParams(settings)}`),
  ]);
  if (!bundleResponse.ok()) {
    const response = await page.request.get(bundleResponse.url());
    throw new Error(`Metro build failed: ${(await response.json()).message}`);
  }
  return {
    page,
    phone: new PreviewPhone(page, 1),
    secondPhone: new PreviewPhone(page, 2),
    consoleErrors,
  };
}

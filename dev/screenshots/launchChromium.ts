import {chromium, type Browser} from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(
  configuredPath = process.env.CHROMIUM_PATH,
): string {
  const names = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  const executablePath = names
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found (tried ${names.join(
        ', ',
      )}). Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

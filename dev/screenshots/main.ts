import path from 'node:path';
import {parseArgs} from 'node:util';
import {LANGUAGES} from '@chartwren/domain';
import type {Browser} from 'playwright-core';
import {runCommand} from '../../server/src/commands/runCommand';
import {createI18n} from '../../src/shared/i18n/createI18n';
import type {PreviewSettings} from '../preview/shell/previewSettings';
import {DevelopmentProcess} from '../server/DevelopmentProcess';
import {DATA_DIRECTORY} from '../server/paths';
import {launchChromium} from './launchChromium';
import {openPreview} from './openPreview';
import {SCENARIOS, type Scenario} from './scenarios';

const WIDTHS = ['320', '412'] as const;

type Variant = Omit<PreviewSettings, 'phoneCount'>;

function selectScenarios(names: string[]): Scenario[] {
  const knownNames = Object.keys(SCENARIOS);
  const unknownName = names.find(name => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(
      `scenario "${unknownName}" is not one of ${knownNames.join(', ')}`,
    );
  }
  return (names.length > 0 ? names : knownNames).map(name => SCENARIOS[name]);
}

async function runScenario(
  browser: Browser,
  url: string,
  scenario: Scenario,
  variant: Variant,
): Promise<void> {
  const {language, width, colorScheme} = variant;
  const {page, phone, consoleErrors} = await openPreview(browser, url, variant);
  await scenario({
    phone,
    t: createI18n(language).t,
    async captureScreen(name) {
      const outputPath = path.join(
        DATA_DIRECTORY,
        'screenshots',
        colorScheme,
        `${name}-${language}-${width}.png`,
      );
      await phone.saveScreenshot(outputPath);
      console.log(path.relative('.', outputPath));
    },
  });
  for (const message of consoleErrors) {
    console.error(message);
    process.exitCode = 1;
  }
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {dark: {type: 'boolean'}},
    allowPositionals: true,
  });
  const scenarios = selectScenarios(positionals);
  const colorScheme = values.dark ? 'dark' : 'light';
  const variants = LANGUAGES.flatMap(language =>
    WIDTHS.map((width): Variant => ({language, width, colorScheme})),
  );

  const browser = await launchChromium();
  const development = new DevelopmentProcess();
  try {
    const {metroUrl} = await development.waitForUrls();
    for (const scenario of scenarios) {
      await Promise.all(
        variants.map(variant =>
          runScenario(browser, metroUrl, scenario, variant),
        ),
      );
    }
  } finally {
    await browser.close();
    await development.dispose();
  }
}

runCommand(captureScreenshots);

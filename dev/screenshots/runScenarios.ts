import path from 'node:path';
import {LANGUAGES} from '@chartwren/domain';
import {createI18n} from '../../src/shared/i18n/createI18n';
import type {PreviewSettings} from '../preview/shell/previewSettings';
import {DATA_DIRECTORY} from '../server/paths';
import type {PreviewOpener} from './openPreview';
import type {Scenario} from './scenarios/steps';

/** A scenario's steps run at the last width. */
const WIDTHS = ['412', '320'] as const;

async function runScenario(
  openPhone: PreviewOpener,
  scenario: Scenario,
  settings: Pick<PreviewSettings, 'language' | 'colorScheme'>,
): Promise<void> {
  const {language, colorScheme} = settings;
  const outputDirectory = path.join(DATA_DIRECTORY, 'screenshots', colorScheme);
  const preview = await openPhone({...settings, width: WIDTHS.at(-1)});
  await scenario({
    ...preview,
    t: createI18n(language).t,
    async captureScreen(name) {
      for (const width of WIDTHS) {
        const outputPath = path.join(
          outputDirectory,
          `${name}-${language}-${width}.png`,
        );
        await preview.page.getByLabel('Phone width').selectOption(width);
        await preview.phone.saveScreenshot(outputPath, 'css');
        console.log(path.relative('.', outputPath));
      }
    },
  });
  for (const message of preview.consoleErrors) {
    console.error(message);
    process.exitCode = 1;
  }
  await preview.page.close();
}

/** Runs each of `scenarios` in every language. */
export async function runScenarios(
  openPhone: PreviewOpener,
  scenarios: Scenario[],
  colorScheme: PreviewSettings['colorScheme'],
): Promise<void> {
  for (const scenario of scenarios) {
    await Promise.all(
      LANGUAGES.map(language =>
        runScenario(openPhone, scenario, {language, colorScheme}),
      ),
    );
  }
}

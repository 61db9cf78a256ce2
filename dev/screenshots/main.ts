import {parseArgs} from 'node:util';
import {MINUTE_MS} from '@chartwren/domain';
import {runCommand} from '../../server/src/commands/runCommand';
import {DevelopmentProcess} from '../server/DevelopmentProcess';
import {captureDocsImages} from './captureDocsImages';
import {launchChromium} from './launchChromium';
import {openPreview, type PreviewOpener} from './openPreview';
import {runScenarios} from './runScenarios';
import {selectScenarios} from './scenarios';

/** The clinic's hour is 10, so the main patient's appointment has just begun. */
const START_MINUTE = 52;

async function captureScreenshots(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {
      dark: {type: 'boolean'},
      docs: {type: 'boolean'},
    },
    allowPositionals: true,
  });
  const scenarios = selectScenarios(positionals);
  const clockOffsetMs = (START_MINUTE - new Date().getUTCMinutes()) * MINUTE_MS;

  const browser = await launchChromium();
  const development = new DevelopmentProcess({
    DEV_CLOCK_OFFSET_MS: String(clockOffsetMs),
  });
  try {
    const {metroUrl} = await development.waitForUrls();
    const openPhone: PreviewOpener = settings =>
      openPreview(browser, metroUrl, settings, Date.now() + clockOffsetMs);
    if (values.docs) {
      await captureDocsImages(openPhone);
    } else {
      await runScenarios(openPhone, scenarios, values.dark ? 'dark' : 'light');
    }
  } finally {
    await browser.close();
    await development.dispose();
  }
}

runCommand(captureScreenshots);

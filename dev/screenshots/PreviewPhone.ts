import type {FrameLocator, Locator, Page} from 'playwright-core';
import {
  TEST_LOGINS,
  TEST_PASSWORD,
  type TestLoginName,
} from '../seed/testLogins';

type TextMatch = string | RegExp;

const MAX_SCREENSHOT_ATTEMPTS = 10;

const TAPPABLE_ROLES = [
  'button',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'link',
] as const;

/** Drives one phone of the preview. A string matches a whole text or label. */
export class PreviewPhone {
  /** The app, inside the frame. */
  readonly screen: FrameLocator;
  /** The controls beside the frame. */
  readonly controls: Locator;
  private readonly section: Locator;

  constructor(page: Page, phoneId: number) {
    this.section = page.getByRole('region', {name: `Phone ${phoneId}`});
    this.screen = this.section.frameLocator('iframe');
    this.controls = this.section.locator('.controls');
  }

  getText(text: TextMatch): Locator {
    return this.getFirstExposed(this.screen.getByText(text, {exact: true}));
  }

  /** Returns the first control that is labelled `name` or contains the text `name`. */
  getControl(name: TextMatch): Locator {
    const has = this.screen.getByText(name, {exact: true});
    const candidates = TAPPABLE_ROLES.flatMap(role => [
      this.screen.getByRole(role, {name, exact: true}),
      this.screen.getByRole(role).filter({has}),
    ]);
    return this.getFirstExposed(
      candidates.reduce((union, next) => union.or(next)),
    );
  }

  tap(name: TextMatch): Promise<void> {
    return this.getControl(name).click();
  }

  /** Replaces the content of the field or date picker labelled `label`. */
  typeText(label: TextMatch, text: string): Promise<void> {
    const field = this.screen
      .getByLabel(label, {exact: true})
      .and(this.screen.locator('input, textarea'));
    return this.getFirstExposed(field).fill(text);
  }

  /** Taps the control `name`, and answers the file dialog that it opens with `file`. */
  async chooseFile(
    name: TextMatch,
    file: {name: string; mimeType: string; buffer: Buffer},
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.section.page().waitForEvent('filechooser'),
      this.tap(name),
    ]);
    await fileChooser.setFiles(file);
  }

  /** Drags from the centre of the screen towards the start of the line. */
  async swipeForward(): Promise<void> {
    const body = this.screen.locator('body');
    const targetPosition = await body.evaluate(element => ({
      x: document.dir === 'rtl' ? element.clientWidth - 1 : 1,
      y: element.clientHeight / 2,
    }));
    await body.dragTo(body, {targetPosition, steps: 10});
  }

  waitForText(text: TextMatch): Promise<void> {
    return this.getText(text).waitFor();
  }

  /** Submits the sign-in form, in any language, and waits until it closes. */
  async signIn(loginName: TestLoginName = 'head'): Promise<void> {
    const passwordField = this.screen.locator('input[type=password]');
    await passwordField.fill(TEST_PASSWORD);
    await this.screen
      .getByRole('textbox')
      .first()
      .fill(TEST_LOGINS[loginName].email);
    await passwordField.press('Enter');
    await passwordField.waitFor({state: 'detached'});
  }

  setAirplaneMode(isOn: boolean): Promise<void> {
    return this.controls.getByLabel('Airplane mode').setChecked(isOn);
  }

  /** Chooses `option` in the control labelled `label`, beside the frame. */
  async selectOption(label: string, option: string): Promise<void> {
    await this.controls.getByLabel(label).selectOption(option);
  }

  /** Presses the button `name` of the controls titled `group`, beside the frame. */
  pressButton(group: TextMatch, name: string): Promise<void> {
    return this.controls
      .getByRole('group', {name: group})
      .getByRole('button', {name, exact: true})
      .click();
  }

  restartApp(): Promise<void> {
    return this.pressButton(/^Phone/, 'Restart app');
  }

  /** Saves the first of two equal consecutive frames, so that no animation shows. */
  async saveScreenshot(
    path: string,
    scale: 'css' | 'device' = 'device',
  ): Promise<void> {
    let previousImage: Buffer | undefined;
    for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
      const image = await this.section.locator('.screen').screenshot({
        path,
        scale,
        animations: 'disabled',
        style: '.bezel { border-radius: 0 }',
      });
      if (previousImage?.equals(image)) {
        return;
      }
      previousImage = image;
    }
  }

  /** Earlier screens of the stack, and screens beneath a sheet, stay in the DOM. */
  private getFirstExposed(locator: Locator): Locator {
    return locator
      .and(this.screen.locator(':not([aria-hidden=true] *)'))
      .filter({visible: true})
      .first();
  }
}

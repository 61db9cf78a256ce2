import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DOUBLE_TAP_MS} from '../../../src/shared/hooks/useAction';
import {advanceTime, waitForIdle} from './environment';

type TextMatch = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

const TAPPABLE_ROLE = /^(button|tab|radio|checkbox|switch|link|menuitem)$/;

let tapCount = 0;

/** Finds the one enabled control that is labelled `name` or contains the text `name`. */
export function findControl(name: TextMatch) {
  return screen.findByRole(TAPPABLE_ROLE, {name, disabled: false});
}

/** Lets enough time pass that the app does not take the tap for half of a double tap. */
async function prepareTap(target: TextMatch | Element) {
  await advanceTime(DOUBLE_TAP_MS);
  tapCount += 1;
  return typeof target === 'string' || target instanceof RegExp
    ? findControl(target)
    : target;
}

export async function tap(target: TextMatch | Element) {
  fireEvent.press(await prepareTap(target));
  await waitForIdle();
}

/** Presses twice before the app can render the result of the first press. */
export async function doubleTap(target: TextMatch | Element) {
  const element = await prepareTap(target);
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await waitForIdle();
}

/** Finds the text field or date picker labelled `label`. */
export function findField(label: TextMatch) {
  return waitFor(() => {
    const fields = screen
      .getAllByLabelText(label)
      .filter(element => String(element.type) === 'TextInput');
    if (fields.length !== 1) {
      throw new Error(
        `expected 1 field labelled ${label}, found ${fields.length}`,
      );
    }
    return fields[0];
  });
}

/** Replaces a field's text. No time passes. It costs a tap unless the field has `autoFocus`. */
export async function typeText(label: TextMatch, text: string) {
  const field = await findField(label);
  if (!field.props.autoFocus) {
    tapCount += 1;
  }
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  await waitForIdle();
}

/** Sets the open picker sheet to `value` (`YYYY-MM-DD` or `HH:mm`) and confirms it. */
export async function pickValue(value: string) {
  fireEvent.changeText(await screen.findByTestId('date-picker'), value);
  await tap('Done');
}

export async function signIn(credentials: {email: string; password: string}) {
  await typeText('E-mail', credentials.email);
  await typeText('Password', credentials.password);
  await tap('Sign in');
}

/** Returns the number of taps that `performJob` makes. */
export async function countTaps(performJob: () => Promise<unknown>) {
  const initialCount = tapCount;
  await performJob();
  return tapCount - initialCount;
}

import {act, renderHook} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {FakeClock} from '../../../dev/fakes/FakeClock';
import {createI18n} from '../i18n/createI18n';
import {DOUBLE_TAP_MS, useAction} from './useAction';
import {ServicesProvider} from './useServices';
import {ToastContext} from './useToast';

const i18n = createI18n('en');

function renderAction(performAction) {
  const services = {clock: new FakeClock()};
  const showToast = jest.fn();
  const wrapper = ({children}) => (
    <I18nextProvider i18n={i18n}>
      <ServicesProvider value={services}>
        <ToastContext.Provider value={{showToast}}>
          {children}
        </ToastContext.Provider>
      </ServicesProvider>
    </I18nextProvider>
  );
  const {result} = renderHook(() => useAction(performAction), {wrapper});

  async function runActionAfter(delayMs: number) {
    await services.clock.advance(delayMs);
    await act(async () => {
      result.current.run();
    });
  }

  return {runActionAfter, showToast};
}

it.each([
  [80, 1],
  [DOUBLE_TAP_MS, 2],
])(
  'for two calls %i ms apart, has a run count of %i',
  async (delayMs, expected) => {
    const performAction = jest.fn().mockResolvedValue(undefined);
    const {runActionAfter} = renderAction(performAction);

    await runActionAfter(0);
    await runActionAfter(delayMs);

    expect(performAction).toHaveBeenCalledTimes(expected);
  },
);

it('ignores a call while an earlier one is running', async () => {
  const performAction = jest.fn(() => new Promise(() => {}));
  const {runActionAfter} = renderAction(performAction);

  await runActionAfter(0);
  await runActionAfter(DOUBLE_TAP_MS);

  expect(performAction).toHaveBeenCalledTimes(1);
});

it('shows a failure in a toast', async () => {
  const {runActionAfter, showToast} = renderAction(() =>
    Promise.reject(new Error()),
  );

  await runActionAfter(0);

  expect(showToast).toHaveBeenCalledWith(
    i18n.t('common.errors.actionFailed'),
    'danger',
  );
});

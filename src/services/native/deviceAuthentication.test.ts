import {NativeModules} from 'react-native';
import {deviceAuthentication} from './deviceAuthentication';

jest.mock('react-native', () => ({
  NativeModules: {
    ReactNativeBiometrics: {
      isSensorAvailable: jest.fn(),
      simplePrompt: jest.fn(),
    },
  },
}));

const {isSensorAvailable, simplePrompt} = NativeModules.ReactNativeBiometrics;

const PROMPT = {
  message: 'فتح القفل',
  cancelLabel: 'إلغاء',
  passcodeLabel: 'رمز القفل',
};

it('is unavailable on a phone without a screen lock', async () => {
  isSensorAvailable.mockResolvedValue({
    available: false,
    error: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  });

  expect(await deviceAuthentication.isAvailable()).toBe(false);
});

it('shows a translated prompt that accepts the passcode', async () => {
  simplePrompt.mockResolvedValue({success: true});

  await deviceAuthentication.authenticate(PROMPT);

  expect(simplePrompt).toHaveBeenCalledWith({
    allowDeviceCredentials: true,
    promptMessage: PROMPT.message,
    cancelButtonText: PROMPT.cancelLabel,
    fallbackPromptMessage: PROMPT.passcodeLabel,
  });
});

it.each([
  [true, {success: true}],
  [false, {success: false, error: 'User cancellation'}],
])('resolves %p for the result %j', async (expected, result) => {
  simplePrompt.mockResolvedValue(result);

  expect(await deviceAuthentication.authenticate(PROMPT)).toBe(expected);
});

import ReactNativeBiometrics from 'react-native-biometrics';
import type {DeviceAuthenticationAdapter} from '../interfaces';

const biometrics = new ReactNativeBiometrics({allowDeviceCredentials: true});

export const deviceAuthentication: DeviceAuthenticationAdapter = {
  async isAvailable() {
    const {available} = await biometrics.isSensorAvailable();
    return available;
  },

  async authenticate({message, cancelLabel, passcodeLabel}) {
    const {success} = await biometrics.simplePrompt({
      promptMessage: message,
      cancelButtonText: cancelLabel,
      fallbackPromptMessage: passcodeLabel,
    });
    return success;
  },
};

import {
  BleAndroidErrorCode,
  BleATTErrorCode,
  type BleError,
} from 'react-native-ble-plx';
import {BluetoothAuthenticationError} from '../../bluetooth/BluetoothAuthenticationError';

const NOT_BONDED_ATT_CODES: BleError['attErrorCode'][] = [
  BleATTErrorCode.InsufficientAuthentication,
  BleATTErrorCode.InsufficientEncryption,
  BleATTErrorCode.InsufficientEncryptionKeySize,
];

const NOT_BONDED_ANDROID_CODES: BleError['androidErrorCode'][] = [
  BleAndroidErrorCode.AuthFail,
  BleAndroidErrorCode.NotEncrypted,
];

/** For a refused subscription, Android drops the GATT status and keeps only this text. */
const REFUSED_SUBSCRIPTION_REASON =
  'Cannot write client characteristic config descriptor';

/** Returns a `BluetoothAuthenticationError` if `error` means "not bonded", or else `error`. */
export function toConnectionError(error: BleError): Error {
  const isNotBonded =
    NOT_BONDED_ATT_CODES.includes(error.attErrorCode) ||
    NOT_BONDED_ANDROID_CODES.includes(error.androidErrorCode) ||
    error.reason?.includes(REFUSED_SUBSCRIPTION_REASON);
  return isNotBonded ? new BluetoothAuthenticationError(error.message) : error;
}

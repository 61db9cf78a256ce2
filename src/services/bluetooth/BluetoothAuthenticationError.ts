/** A GATT access failed because the phone and the device are not bonded. */
export class BluetoothAuthenticationError extends Error {
  name = 'BluetoothAuthenticationError';
}

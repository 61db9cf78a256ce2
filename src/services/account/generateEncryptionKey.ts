const KEY_BYTE_COUNT = 32;

// On a phone, react-native-get-random-values installs this global.
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

/** Returns a random 256-bit key as 64 hexadecimal digits. */
export function generateEncryptionKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';

export interface ScryptParameters {
  N: number;
  r: number;
  p: number;
}

/** The 16 MiB setting in OWASP's Password Storage Cheat Sheet. */
const SCRYPT_PARAMETERS: ScryptParameters = {N: 2 ** 14, r: 8, p: 5};
const SALT_BYTES = 16;
const KEY_BYTES = 32;

function deriveKey(
  password: string,
  salt: Buffer,
  parameters: ScryptParameters,
): Promise<Buffer> {
  // Keyboards differ in how they encode an accented letter.
  const normalizedPassword = password.normalize('NFKC');
  return new Promise((resolve, reject) => {
    scrypt(normalizedPassword, salt, KEY_BYTES, parameters, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

/** Returns `scrypt$N$r$p$salt$key`, so that a hash outlives a parameter change. */
export async function hashPassword(
  password: string,
  parameters: ScryptParameters = SCRYPT_PARAMETERS,
): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  const key = await deriveKey(password, salt, parameters);
  const {N, r, p} = parameters;
  return ['scrypt', N, r, p, salt.toString('hex'), key.toString('hex')].join(
    '$',
  );
}

/** Takes as long without a `passwordHash`, so that timing reveals no account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt, expectedKey] = passwordHash.split('$');
  const parameters = {N: Number(N), r: Number(r), p: Number(p)};
  const key = await deriveKey(password, Buffer.from(salt, 'hex'), parameters);
  return timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}

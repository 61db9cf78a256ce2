import {randomUUID} from 'node:crypto';
import {hashPassword, verifyPassword} from './passwords';

const LOW_COST_SCRYPT = {N: 16, r: 1, p: 1};

it('hashes with scrypt at N = 2^14, r = 8, p = 5', async () => {
  expect(await hashPassword(randomUUID())).toMatch(/^scrypt\$16384\$8\$5\$/);
});

it('salts each hash', async () => {
  const password = randomUUID();

  expect(await hashPassword(password, LOW_COST_SCRYPT)).not.toBe(
    await hashPassword(password, LOW_COST_SCRYPT),
  );
});

it('accepts an accented letter in either Unicode form', async () => {
  const password = `é${randomUUID()}`;
  const passwordHash = await hashPassword(
    password.normalize('NFC'),
    LOW_COST_SCRYPT,
  );

  expect(await verifyPassword(password.normalize('NFD'), passwordHash)).toBe(
    true,
  );
});

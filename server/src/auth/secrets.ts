import {createHash, randomBytes, randomInt} from 'node:crypto';
import {formatCode, VERIFICATION_CODE_LENGTH} from '@chartwren/domain';

/** Leaves out 0, O, 1, I and L, which people confuse. */
const READABLE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const ACCOUNT_ID_LENGTH = 8;
const INVITATION_CODE_LENGTH = 12;
const TOKEN_BYTES = 32;

function generateString(alphabet: string, length: number): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join(
    '',
  );
}

export function generateAccountId(): string {
  return formatCode(generateString(READABLE_ALPHABET, ACCOUNT_ID_LENGTH));
}

export function generateInvitationCode(): string {
  return formatCode(generateString(READABLE_ALPHABET, INVITATION_CODE_LENGTH));
}

export function generateVerificationCode(): string {
  return generateString('0123456789', VERIFICATION_CODE_LENGTH);
}

export function generateToken(sessionId: string): string {
  return `${sessionId}.${randomBytes(TOKEN_BYTES).toString('base64url')}`;
}

/** Returns the digest under which a token or code is stored. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

import type {
  LoginRequest,
  RegisterRequest,
  ResetPasswordRequest,
  TokenPair,
} from '@chartwren/domain';
import type {Pool} from 'pg';
import {withTransaction} from '../database/transaction';
import {ApiError} from '../errors';
import {hashPassword, verifyPassword} from './passwords';
import {createSession, endSessions} from './sessions';
import {
  createUser,
  findUserByEmail,
  lockPasswordHash,
  updatePasswordHash,
} from './users';
import {
  checkVerificationCode,
  consumeVerificationCode,
} from './verificationCodes';

// Each function hashes before its transaction, so that scrypt holds no connection.

export async function registerAccount(
  pool: Pool,
  request: RegisterRequest,
  nowMs: number,
): Promise<TokenPair> {
  await checkVerificationCode(pool, request, nowMs);
  const newUser = {
    email: request.email,
    displayName: request.display_name,
    passwordHash: await hashPassword(request.password),
  };
  return withTransaction(pool, async client => {
    await consumeVerificationCode(client, request);
    const user = await createUser(client, newUser, nowMs);
    return createSession(client, user.id, nowMs);
  });
}

export async function resetPassword(
  pool: Pool,
  request: ResetPasswordRequest,
  nowMs: number,
): Promise<void> {
  await checkVerificationCode(pool, request, nowMs);
  const passwordHash = await hashPassword(request.password);
  await withTransaction(pool, async client => {
    await consumeVerificationCode(client, request);
    const userId = await updatePasswordHash(
      client,
      request.email,
      passwordHash,
    );
    await endSessions(client, userId);
  });
}

function createCredentialsError(): ApiError {
  return new ApiError(
    401,
    'invalid_credentials',
    'email or password is incorrect',
  );
}

export async function logIn(
  pool: Pool,
  {email, password}: LoginRequest,
  nowMs: number,
): Promise<TokenPair> {
  const user = await findUserByEmail(pool, email);
  const isCorrect = await verifyPassword(password, user?.password_hash);
  if (!user || !isCorrect) {
    throw createCredentialsError();
  }
  return withTransaction(pool, async client => {
    // A reset that committed during verification must not leave this session active.
    if (!(await lockPasswordHash(client, user))) {
      throw createCredentialsError();
    }
    return createSession(client, user.id, nowMs);
  });
}

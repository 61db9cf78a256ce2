import {toTimestamp} from '@chartwren/domain';
import type {Queryable} from '../database/pool';
import {ApiError} from '../errors';
import {generateAccountId} from './secrets';

export interface User {
  id: string;
  account_id: string;
  email: string;
  display_name: string;
}

export interface UserWithPassword extends User {
  password_hash: string;
}

export interface NewUser {
  email: string;
  displayName: string;
  passwordHash: string;
}

const USER_COLUMNS = 'id, account_id, email, display_name';

export async function getUser(
  database: Queryable,
  userId: string,
): Promise<User> {
  const {rows} = await database.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
    [userId],
  );
  return rows[0];
}

export async function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<UserWithPassword | undefined> {
  const {rows} = await database.query<UserWithPassword>(
    `SELECT ${USER_COLUMNS}, password_hash FROM users WHERE email = $1`,
    [email],
  );
  return rows[0];
}

export async function findUserByAccountId(
  database: Queryable,
  accountId: string,
): Promise<User | undefined> {
  const {rows} = await database.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE account_id = $1`,
    [accountId],
  );
  return rows[0];
}

export async function createUser(
  database: Queryable,
  newUser: NewUser,
  nowMs: number,
): Promise<User> {
  const {email, displayName, passwordHash} = newUser;
  const {rows} = await database.query<User>(
    `INSERT INTO users (account_id, email, display_name, password_hash, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [generateAccountId(), email, displayName, passwordHash, toTimestamp(nowMs)],
  );
  if (rows.length > 0) {
    return rows[0];
  }
  if (await findUserByEmail(database, email)) {
    throw new ApiError(409, 'email_taken', 'email already has an account');
  }
  // The conflict was on the random account_id.
  return createUser(database, newUser, nowMs);
}

/** Returns the id of the user whose password was replaced. */
export async function updatePasswordHash(
  database: Queryable,
  email: string,
  passwordHash: string,
): Promise<string> {
  const {rows} = await database.query<{id: string}>(
    'UPDATE users SET password_hash = $2 WHERE email = $1 RETURNING id',
    [email, passwordHash],
  );
  if (rows.length === 0) {
    throw new ApiError(404, 'account_not_found', 'email has no account');
  }
  return rows[0].id;
}

/** Returns whether `user.password_hash` is current, and holds off a reset until commit. */
export async function lockPasswordHash(
  database: Queryable,
  user: UserWithPassword,
): Promise<boolean> {
  const {rowCount} = await database.query(
    'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
    [user.id, user.password_hash],
  );
  return rowCount === 1;
}

import {randomUUID} from 'node:crypto';
import {toTimestamp, type StaffMember, type StaffRole} from '@chartwren/domain';
import type {PoolClient} from 'pg';
import type {User} from '../auth/users';
import type {Queryable} from '../database/pool';
import {ApiError} from '../errors';
import {allocateSyncTimestamp, lockClinic} from '../sync/syncTimestamps';

type MemberValues = Omit<
  StaffMember,
  'created_at' | 'updated_at' | 'synced_at'
>;

export async function getMember(
  database: Queryable,
  staffId: string,
): Promise<StaffMember> {
  const {rows} = await database.query<StaffMember>(
    'SELECT * FROM staff_members WHERE id = $1',
    [staffId],
  );
  return rows[0];
}

export async function listMembers(
  database: Queryable,
  clinicId: string,
): Promise<StaffMember[]> {
  const {rows} = await database.query<StaffMember>(
    'SELECT * FROM staff_members WHERE clinic_id = $1 ORDER BY created_at, id',
    [clinicId],
  );
  return rows;
}

/** Returns the clinic's row for `email`, whether it began as an invitation or an account. */
export async function findMemberByEmail(
  database: Queryable,
  clinicId: string,
  email: string,
): Promise<StaffMember | undefined> {
  const {rows} = await database.query<StaffMember>(
    `SELECT * FROM staff_members
     WHERE clinic_id = $1
       AND (invited_email = $2 OR user_id = (SELECT id FROM users WHERE email = $2))`,
    [clinicId, email],
  );
  return rows[0];
}

/** Throws a 409 if the account of `email` is an active member of any clinic. */
export async function assertNotActiveMember(
  client: PoolClient,
  email: string,
): Promise<void> {
  // The row lock serializes two clinics that add the same account.
  await client.query('SELECT FROM users WHERE email = $1 FOR NO KEY UPDATE', [
    email,
  ]);
  const {rowCount} = await client.query(
    `SELECT FROM staff_members JOIN users ON users.id = user_id
     WHERE email = $1 AND status = 'active'`,
    [email],
  );
  if (rowCount !== 0) {
    throw new ApiError(
      409,
      'already_member',
      'account already has an active membership',
    );
  }
}

/** Inserts or updates `member`, and deletes its invitation unless it is still invited. */
export async function saveMember(
  client: PoolClient,
  member: MemberValues,
  nowMs: number,
): Promise<StaffMember> {
  const syncedAt = await allocateSyncTimestamp(client, member.clinic_id, nowMs);
  const {rows} = await client.query<StaffMember>(
    `INSERT INTO staff_members (id, clinic_id, user_id, display_name, role, status,
                                invited_email, created_at, updated_at, synced_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9)
     ON CONFLICT (id) DO UPDATE
     SET user_id = $3, display_name = $4, role = $5, status = $6,
         invited_email = $7, updated_at = $8, synced_at = $9
     RETURNING *`,
    [
      member.id,
      member.clinic_id,
      member.user_id,
      member.display_name,
      member.role,
      member.status,
      member.invited_email,
      toTimestamp(nowMs),
      syncedAt,
    ],
  );
  if (member.status !== 'invited') {
    await client.query('DELETE FROM invitations WHERE staff_id = $1', [
      member.id,
    ]);
  }
  return rows[0];
}

/** Makes `user` an active member, in the row of an earlier invitation or membership if any. */
export async function activateMember(
  client: PoolClient,
  {clinicId, user, role}: {clinicId: string; user: User; role: StaffRole},
  nowMs: number,
): Promise<StaffMember> {
  await lockClinic(client, clinicId);
  await assertNotActiveMember(client, user.email);
  const existingMember = await findMemberByEmail(client, clinicId, user.email);
  return saveMember(
    client,
    {
      id: existingMember?.id ?? randomUUID(),
      clinic_id: clinicId,
      user_id: user.id,
      display_name: user.display_name,
      role,
      status: 'active',
      invited_email: existingMember?.invited_email ?? null,
    },
    nowMs,
  );
}

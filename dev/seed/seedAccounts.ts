import {toClinicDate, toTimestamp} from '@chartwren/domain';
import type {Pool} from 'pg';
import {hashPassword} from '../../server/src/auth/passwords';
import {createUser} from '../../server/src/auth/users';
import type {Queryable} from '../../server/src/database/pool';
import {withTransaction} from '../../server/src/database/transaction';
import {getClinic} from '../../server/src/staff/clinics';
import {writeRows} from '../../server/src/sync/writeRows';
import {CLINIC_ID, getStaffId} from './seedIds';
import {TEST_LOGINS, TEST_PASSWORD} from './testLogins';
import type {SeedClinic} from './types';

const CLINIC_NAME = 'Willow Lane Family Practice';

async function createTestLogins(
  client: Queryable,
  nowMs: number,
): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const {email, displayName, role} of Object.values(TEST_LOGINS)) {
    const user = await createUser(
      client,
      {email, displayName, passwordHash},
      nowMs,
    );
    if (role) {
      const member = {
        id: getStaffId(role),
        user_id: user.id,
        display_name: displayName,
        role,
        status: 'active',
        created_at: toTimestamp(nowMs),
        updated_at: toTimestamp(nowMs),
      };
      await writeRows(client, CLINIC_ID, {staff_members: [member]}, nowMs);
    }
  }
}

/** Creates the clinic and its test logins, unless the clinic exists. */
export function seedAccounts(
  pool: Pool,
  timezone: string,
  nowMs: number,
): Promise<SeedClinic> {
  return withTransaction(pool, async client => {
    const {rowCount} = await client.query(
      `INSERT INTO clinics (id, name, timezone, created_at, updated_at, synced_at, last_synced_at)
       VALUES ($1, $2, $3, $4, $4, $4, $4)
       ON CONFLICT DO NOTHING`,
      [CLINIC_ID, CLINIC_NAME, timezone, toTimestamp(nowMs)],
    );
    if (rowCount === 1) {
      await createTestLogins(client, nowMs);
    }
    const clinic = await getClinic(client, CLINIC_ID);
    return {
      timezone: clinic.timezone,
      anchorDate: toClinicDate(clinic.created_at, clinic.timezone),
    };
  });
}

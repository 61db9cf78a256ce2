import {writeRows} from '../../../server/src/sync/writeRows';
import {buildPatient} from '../../factories';
import type {TestServer} from './TestServer';
import {waitUntil} from './waitUntil';

export const BLOCKED_SESSIONS_SQL = `
  SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Writes a patient in a transaction that holds the clinic's lock until `commit`. */
export async function openWrite(server: TestServer, clinicId: string) {
  const patient = buildPatient();
  const client = await server.pool.connect();
  await client.query('BEGIN');
  await writeRows(client, clinicId, {patients: [patient]}, server.clock.now());
  return {
    patient,
    waitForBlockedWriter: () =>
      waitUntil(
        async () =>
          (await server.pool.query(BLOCKED_SESSIONS_SQL)).rows.length > 0,
      ),
    commit: () => client.query('COMMIT').finally(() => client.release()),
  };
}

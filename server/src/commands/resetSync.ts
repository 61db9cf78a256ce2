import {endAllSessions} from '../auth/sessions';
import {configurationSchema, readConfiguration} from '../configuration';
import {createPool} from '../database/pool';
import {renewSyncGenerations} from '../sync/syncGeneration';
import {runCommand} from './runCommand';

async function resetSync(): Promise<void> {
  const {DATABASE_URL} = readConfiguration(
    configurationSchema.pick({DATABASE_URL: true}),
  );
  const pool = createPool(DATABASE_URL);
  try {
    const clinicCount = await renewSyncGenerations(pool);
    console.log(`clinics_reset: ${clinicCount}`);
    // A backup holds sessions that have since ended, such as a lost phone's.
    const sessionCount = await endAllSessions(pool);
    console.log(`sessions_ended: ${sessionCount}`);
  } finally {
    await pool.end();
  }
}

runCommand(resetSync);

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
  } finally {
    await pool.end();
  }
}

runCommand(resetSync);

import {toTimestamp} from '@chartwren/domain';
import {readCheckpoint} from '../../src/services/database/syncCheckpoint';
import type {SyncPhone} from '../support/phone/SyncPhone';
import {EDITS} from './edits';
import {addTrace, type Simulation} from './simulationState';

/** Makes one edit on `phone`, and logs the changes that it queued. */
export async function runRandomEdit(simulation: Simulation, phone: SyncPhone) {
  const {random, server, writeLog, violations} = simulation;
  const [name, edit] = random.pickWeighted(EDITS);
  addTrace(simulation, phone, name);
  try {
    const hasPulled = (await readCheckpoint(phone.database)).cursor !== null;
    const earlierIds = (await phone.listChanges()).map(change => change.id);
    await edit.run(simulation, phone);
    for (const change of await phone.listChanges()) {
      writeLog.recordChange(phone, change);
      simulation.rowIds.add(change.row_id);
      const isBackdated =
        !earlierIds.includes(change.id) &&
        String(change.payload.updated_at) < toTimestamp(server.clock.now());
      // A pull tells the phone the server's time.
      if (hasPulled && isBackdated) {
        violations.push(`edit ${name} backdated: ${JSON.stringify(change)}`);
      }
    }
  } catch (error) {
    if (phone.isRunning && !phone.services.database.isDiskFull) {
      violations.push(`edit ${name} failed: ${error}`);
    }
  }
}

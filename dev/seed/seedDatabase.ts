import {Readable} from 'node:stream';
import {toTimestamp, type Change} from '@chartwren/domain';
import type {Pool} from 'pg';
import {
  getAttachment,
  storeAttachmentFile,
} from '../../server/src/attachments/attachments';
import type {ServerDependencies} from '../../server/src/dependencies';
import {pushChanges} from '../../server/src/sync/push';
import {BOOKING_LEAD_MINUTES, buildSeedChanges} from './buildSeedChanges';
import {readSeedFile} from './buildVisitChanges';
import {seedAccounts} from './seedAccounts';
import {CLINIC_ID, getStaffId} from './seedIds';

async function listChangedAppointmentIds(pool: Pool): Promise<Set<string>> {
  const {rows} = await pool.query<{id: string}>(
    `SELECT id FROM appointments
     WHERE clinic_id = $1 AND updated_at <> starts_at - make_interval(mins => $2)`,
    [CLINIC_ID, BOOKING_LEAD_MINUTES],
  );
  return new Set(rows.map(row => row.id));
}

async function applyChanges(
  dependencies: ServerDependencies,
  changes: Change[],
): Promise<void> {
  const author = {clinicId: CLINIC_ID, staffId: getStaffId('head')};
  const results = await pushChanges(dependencies, author, changes);
  const failure = results.find(result => result.status === 'error');
  if (failure) {
    throw new Error(`seed change was rejected: ${JSON.stringify(failure)}`);
  }
}

async function storeFile(
  dependencies: ServerDependencies,
  attachmentId: string,
): Promise<void> {
  const attachment = await getAttachment(
    dependencies.pool,
    CLINIC_ID,
    attachmentId,
  );
  const file = await dependencies.fileStore.createTemporaryFile(
    Readable.from(readSeedFile(attachment.file_name)),
  );
  await storeAttachmentFile(dependencies, attachment, file);
  await file.discard();
}

/**
 * Brings the fictional clinic up to the current time without duplicating a row
 * or undoing an edit. `timezone` applies only when the clinic is created.
 */
export async function seedDatabase(
  dependencies: ServerDependencies,
  timezone: string,
): Promise<void> {
  const {pool, clock} = dependencies;
  const changes = buildSeedChanges({
    ...(await seedAccounts(pool, timezone, clock.now())),
    now: toTimestamp(clock.now()),
    changedAppointmentIds: await listChangedAppointmentIds(pool),
  });
  await applyChanges(dependencies, changes);
  for (const change of changes.filter(({table}) => table === 'attachments')) {
    await storeFile(dependencies, change.row_id);
  }
}

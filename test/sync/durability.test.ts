import {buildPatient} from '../factories';
import {setUpSyncTests} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const {createPhone, seedChart} = setUpSyncTests();

let phone: SyncPhone;
let statements: {sql: string; level: string}[];

/** Returns the value of `PRAGMA synchronous` at each statement that contains `text`. */
function listLevels(text: string) {
  return statements
    .filter(({sql}) => sql.includes(text))
    .map(({level}) => level);
}

beforeEach(async () => {
  phone = await createPhone();
  statements = [];
  let level = '';
  phone.services.database.beforeExecute = sql => {
    level = /^PRAGMA synchronous = (\w+)/.exec(sql)?.[1] ?? level;
    statements.push({sql, level});
  };
  await phone.start();
});

it('flushes only the first page of a new phone', () => {
  const [firstLevel, ...laterLevels] = listLevels('UPDATE sync_checkpoint');

  expect(firstLevel).toBe('FULL');
  expect(new Set(laterLevels)).toEqual(new Set(['NORMAL']));
});

it("flushes a user's write that follows a sync", async () => {
  await phone.insertRow('patients', buildPatient());

  expect(listLevels('INTO pending_changes')).toEqual(['FULL']);
});

it('flushes a single statement that follows a sync', async () => {
  await phone.repositories.settings.setValue('timeline_filter', phone.staffId);

  expect(listLevels('INTO settings')).toEqual(['FULL']);
});

it('flushes the commit that completes an attached file', async () => {
  const {visits: visit} = await seedChart();
  await phone.sync.syncNow();

  await phone.attachFile(visit.id, Uint8Array.of(1));

  expect(listLevels('INTO local_files')).toEqual(['FULL']);
});

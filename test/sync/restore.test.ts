import {MINUTE_MS, WRITABLE_TABLES} from '@chartwren/domain';
import {buildMeasurement, buildPatient, type RelatedRows} from '../factories';
import {setUpSyncTests} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const BACKUP_TABLES = [...WRITABLE_TABLES, 'change_log'];

const {server, startPhone, seedChart, listServerRows, advanceClocks} =
  setUpSyncTests();

let chart: RelatedRows;
let phoneA: SyncPhone;
let phoneB: SyncPhone;

async function createBackup() {
  await server.pool.query(
    'DROP SCHEMA IF EXISTS backup CASCADE; CREATE SCHEMA backup',
  );
  for (const table of ['clinics', ...BACKUP_TABLES]) {
    await server.pool.query(`CREATE TABLE backup.${table} AS TABLE ${table}`);
  }
  advanceClocks(MINUTE_MS);
}

async function restoreBackup() {
  for (const table of [...BACKUP_TABLES].reverse()) {
    await server.pool.query(`DELETE FROM ${table}`);
  }
  for (const table of BACKUP_TABLES) {
    await server.pool.query(
      `INSERT INTO ${table} OVERRIDING SYSTEM VALUE TABLE backup.${table}`,
    );
  }
  await server.pool.query(
    `UPDATE clinics SET last_synced_at = saved.last_synced_at
     FROM backup.clinics AS saved WHERE saved.id = clinics.id`,
  );
  await server.resetSync();
  advanceClocks(MINUTE_MS);
}

beforeEach(async () => {
  chart = await seedChart();
  phoneA = await startPhone();
  phoneB = await startPhone();
  await createBackup();
});

describe('after the server is restored from a backup', () => {
  it('uploads a pending change together with the lost row that it needs', async () => {
    const patient = await phoneA.insertRow('patients', buildPatient());
    await phoneA.sync.syncNow();
    const {id} = await phoneA.insertRow(
      'measurements',
      buildMeasurement({patient_id: patient.id}),
    );
    await restoreBackup();

    await phoneA.sync.syncNow();

    expect(await listServerRows('measurements')).toContainEqual(
      expect.objectContaining({id}),
    );
    expect(await phoneA.listChanges()).toEqual([]);
  });

  it.each([
    ['a pull had confirmed', () => phoneA.sync.syncNow()],
    ['no pull had confirmed', () => undefined],
  ])('uploads a lost file again that %s', async (_name, pullRows) => {
    const {id} = await phoneA.attachFile(chart.visits.id, Uint8Array.of(1));
    await phoneA.sync.syncNow();
    await createBackup();
    await phoneA.files.transferFiles();
    await pullRows();
    await restoreBackup();

    await phoneA.syncWithFiles();

    expect(await listServerRows('attachments')).toContainEqual(
      expect.objectContaining({id, upload_state: 'uploaded'}),
    );
  });

  it('uploads a waiting file whose row was lost', async () => {
    const {id} = await phoneA.attachFile(chart.visits.id, Uint8Array.of(1));
    await phoneA.sync.syncNow();
    await restoreBackup();
    await phoneA.files.transferFiles();

    await phoneA.syncWithFiles();

    expect(await listServerRows('attachments')).toContainEqual(
      expect.objectContaining({id, upload_state: 'uploaded'}),
    );
  });

  it('passes a lost edit on to a phone that never had it', async () => {
    await phoneA.updateRow('visits', chart.visits.id, {notes: 'Dry cough'});
    await phoneA.sync.syncNow();
    await restoreBackup();
    await phoneB.sync.syncNow();

    await phoneA.sync.syncNow();
    await phoneB.sync.syncNow();

    expect(await phoneB.listRows('visits')).toMatchObject([
      {notes: 'Dry cough'},
    ]);
  });

  it("keeps an offline edit that arrives before another phone's later copy", async () => {
    await phoneB.updateRow('visits', chart.visits.id, {diagnosis: 'Asthma'});
    advanceClocks(MINUTE_MS);
    await phoneA.updateRow('visits', chart.visits.id, {notes: 'Dry cough'});
    await phoneA.sync.syncNow();
    await restoreBackup();

    await phoneB.sync.syncNow();
    await phoneA.sync.syncNow();

    expect(await listServerRows('visits')).toContainEqual(
      expect.objectContaining({diagnosis: 'Asthma', notes: 'Dry cough'}),
    );
  });

  it('keeps the newer of two copies of a lost edit', async () => {
    await phoneB.updateRow('patients', chart.patients.id, {phone: '111'});
    await phoneB.sync.syncNow();
    advanceClocks(MINUTE_MS);
    await phoneA.updateRow('patients', chart.patients.id, {phone: '222'});
    await phoneA.sync.syncNow();
    await restoreBackup();

    await phoneA.sync.syncNow();
    await phoneB.sync.syncNow();

    expect(await phoneB.listRows('patients')).toMatchObject([{phone: '222'}]);
  });
});

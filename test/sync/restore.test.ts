import {DAY_MS, MINUTE_MS, WRITABLE_TABLES} from '@chartwren/domain';
import {isChartDownloaded} from '../../src/services/database/downloadMarks';
import {buildMeasurement, buildPatient, type RelatedRows} from '../factories';
import {
  failRequests,
  interceptNextRequest,
} from '../support/phone/networkFaults';
import {setUpSyncTests, TWO_YEARS_AGO} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const BACKUP_TABLES = [...WRITABLE_TABLES, 'change_log'];

const {server, startPhone, seedRows, seedChart, listServerRows, advanceClocks} =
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

  it('keeps a lost edit when the restore falls between a pull and a chart', async () => {
    const {visits: visit} = await seedChart(TWO_YEARS_AGO);
    await createBackup();
    await phoneB.sync.openChart(visit.patient_id);
    await phoneB.updateRow('visits', visit.id, {notes: 'Dry cough'});
    await phoneB.sync.syncNow();
    interceptNextRequest(phoneA, '/charts', async (_request, send) => {
      await restoreBackup();
      await seedRows({visits: [visit]});
      return send();
    });

    await phoneA.sync.openChart(visit.patient_id);

    expect(await listServerRows('visits')).toContainEqual(
      expect.objectContaining({id: visit.id, notes: 'Dry cough'}),
    );
  });

  it('downloads again the chart of a booking that cannot be pushed', async () => {
    const {patients: patient} = await seedChart(TWO_YEARS_AGO);
    advanceClocks(20 * DAY_MS);
    await phoneA.sync.syncNow();
    await createBackup();
    failRequests(phoneA, '/sync/push');
    await phoneA.repositories.visits.startWalkIn(patient.id, '');
    await phoneA.sync.syncNow();
    await restoreBackup();

    await phoneA.sync.syncNow();

    expect(await isChartDownloaded(phoneA.database, patient.id)).toBe(true);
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

import {CHART_TABLES, DAY_MS} from '@chartwren/domain';
import {
  isChartDownloaded,
  isDayDownloaded,
} from '../../src/services/database/downloadMarks';
import {
  buildAppointment,
  buildAttachment,
  type RelatedRows,
} from '../factories';
import {setUpSyncTests} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const {startPhone, seedRows, seedChart, advanceClocks} = setUpSyncTests();

let chart: RelatedRows;
let phone: SyncPhone;

async function syncAfterDays(dayCount: number) {
  advanceClocks(dayCount * DAY_MS);
  await phone.sync.syncNow();
}

function restartOffline() {
  phone.goOffline();
  return phone.restart();
}

beforeEach(async () => {
  chart = await seedChart();
  phone = await startPhone();
  await syncAfterDays(29);
});

describe('eviction', () => {
  it('deletes the rows and the mark of a chart unopened for 30 days', async () => {
    await syncAfterDays(1);

    await restartOffline();

    const rows = await Promise.all(
      CHART_TABLES.map(table => phone.listRows(table)),
    );
    expect(rows.flat()).toEqual([]);
    expect(await isChartDownloaded(phone.database, chart.patients.id)).toBe(
      false,
    );
  });

  it('unmarks the day of an evicted appointment', async () => {
    await syncAfterDays(1);

    await restartOffline();

    expect(await isDayDownloaded(phone.database, '2027-02-10')).toBe(false);
  });

  it('evicts nothing because the phone shows a date years ahead', async () => {
    phone.clock.setTime('2050-01-01T00:00:00.000Z');

    await restartOffline();

    expect(await phone.listRows('prescriptions')).toHaveLength(1);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['was opened recently', () => phone.sync.openChart(chart.patients.id)],
    [
      'has a pending change',
      () => phone.updateRow('visits', chart.visits.id, {notes: 'Cough'}),
    ],
    [
      'has a pending upload',
      async () => {
        await phone.insertRow(
          'attachments',
          buildAttachment({
            visit_id: chart.visits.id,
            patient_id: chart.patients.id,
          }),
        );
        await phone.sync.syncNow();
      },
    ],
    [
      "has the member's unfinished visit",
      async () => {
        await phone.repositories.visits.startUnscheduled(chart.patients.id);
        await phone.sync.syncNow();
      },
    ],
    [
      'has an appointment in the window',
      async () => {
        const {patient_id, staff_id} = chart.appointments;
        await seedRows({
          appointments: [
            buildAppointment({
              patient_id,
              staff_id,
              starts_at: '2027-03-15T09:00:00.000Z',
            }),
          ],
        });
        await phone.sync.syncNow();
      },
    ],
  ])('keeps a chart that %s', async (_case, prepareChart) => {
    await syncAfterDays(1);
    await prepareChart();

    await restartOffline();

    expect(await phone.listRows('prescriptions')).toHaveLength(1);
  });
});

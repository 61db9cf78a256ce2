import {EventEmitter, once} from 'node:events';
import {addMinutes, CHART_TABLES, createRange, DAY_MS} from '@chartwren/domain';
import {respondWithStatus} from '../../dev/fakes';
import {isChartDownloaded} from '../../src/services/database/downloadMarks';
import {MAX_BATCH_CHART_COUNT} from '../../src/services/sync/ChartDownloader';
import {buildAppointment, buildPatient} from '../factories';
import {
  exceedTimeout,
  failRequests,
  interceptNextRequest,
  interceptRequests,
  limitPageSize,
  respondWithApiError,
} from '../support/phone/networkFaults';
import {
  setUpSyncTests,
  START_TIME,
  TWO_YEARS_AGO,
} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const {createPhone, startPhone, seedRows, seedChart, advanceClocks} =
  setUpSyncTests();

function seedBookedPatients(
  phone: SyncPhone,
  patientCount: number,
  startsAt: string,
) {
  const patients = Array.from({length: patientCount}, () => buildPatient());
  const appointments = patients.map(({id}) =>
    buildAppointment({
      patient_id: id,
      staff_id: phone.staffId,
      starts_at: startsAt,
    }),
  );
  return seedRows({patients, appointments});
}

describe('chart download', () => {
  it("requests today's charts first", async () => {
    await seedChart('2027-02-09T09:00:00.000Z');
    const {patients: patient} = await seedChart();
    const phone = await createPhone();
    const recordRequest = jest.fn((_request, send) => send());
    interceptNextRequest(phone, '/charts', recordRequest);

    await phone.start();

    expect(
      recordRequest.mock.calls[0][0].params.patient_ids.split(',')[0],
    ).toBe(patient.id);
  });

  it("requests today's charts first in a later sync too", async () => {
    const phone = await startPhone();
    await seedBookedPatients(phone, 20, '2027-02-09T09:00:00.000Z');
    const {patients: patient} = await seedChart();
    const recordRequest = jest.fn((_request, send) => send());
    interceptNextRequest(phone, '/charts', recordRequest);

    await phone.sync.syncNow();

    const [[{params}]] = recordRequest.mock.calls;
    expect(params.patient_ids.split(',')[0]).toBe(patient.id);
  });

  it('reports the progress of the charts', async () => {
    const phone = await startPhone();
    await seedBookedPatients(phone, MAX_BATCH_CHART_COUNT + 1, START_TIME);
    let progress;
    interceptRequests(phone, '/charts', async (_request, send) => {
      const response = await send();
      progress = phone.sync.getState().progress;
      return response;
    });

    await phone.sync.syncNow();

    expect(progress).toEqual({
      phase: 'charts',
      completedCount: 300,
      totalCount: 301,
    });
  });

  it('brings the whole old chart of a patient booked for tomorrow', async () => {
    const chart = await seedChart(TWO_YEARS_AGO);
    const [phoneA, phoneB] = [await startPhone(), await startPhone()];
    await phoneA.repositories.appointments.book(chart.patients.id, {
      ...createRange(addMinutes(START_TIME, 24 * 60), 30),
      staff_id: phoneA.staffId,
      reason: '',
    });
    await phoneA.sync.syncNow();

    await phoneB.sync.syncNow();

    for (const table of CHART_TABLES) {
      expect(await phoneB.findRow(table, chart[table].id)).not.toBeNull();
    }
  });

  it('brings the chart of a booking that cannot be pushed', async () => {
    const {patients: patient} = await seedChart(TWO_YEARS_AGO);
    const phone = await startPhone();
    failRequests(phone, '/sync/push');
    await phone.repositories.appointments.book(patient.id, {
      ...createRange(START_TIME, 30),
      staff_id: phone.staffId,
      reason: '',
    });

    await phone.sync.syncNow();

    expect(await isChartDownloaded(phone.database, patient.id)).toBe(true);
  });

  it('waits for the page that may update the patient', async () => {
    const phone = await startPhone();
    const {patients: patient} = await seedChart();
    let pageCount = 0;
    interceptRequests(phone, '/sync', (request, send) =>
      ++pageCount > 1
        ? respondWithApiError(request, 503)
        : limitPageSize(request, send),
    );

    await phone.sync.syncNow();

    expect(await phone.listRows('appointments')).toHaveLength(1);
    expect(await isChartDownloaded(phone.database, patient.id)).toBe(false);
  });

  it("stores today's charts although the selected date fails", async () => {
    const phone = await startPhone();
    advanceClocks(DAY_MS);
    const {patients: patient} = await seedChart();
    interceptRequests(phone, '/sync', (request, send) =>
      request.params.from < '2026' ? respondWithApiError(request, 503) : send(),
    );

    await phone.sync.selectDate('2025-02-17');

    expect(await isChartDownloaded(phone.database, patient.id)).toBe(true);
  });

  it('downloads on reconnect a chart that was opened offline', async () => {
    const {patients: patient} = await seedChart(TWO_YEARS_AGO);
    const phone = await startPhone();
    phone.goOffline();
    await phone.sync.openChart(patient.id);

    await phone.goOnline();

    expect(await isChartDownloaded(phone.database, patient.id)).toBe(true);
  });

  it('requests fewer charts at a time after a timeout', async () => {
    const phone = await startPhone();
    await seedBookedPatients(phone, 90, START_TIME);
    interceptRequests(phone, '/charts', (request, send) =>
      request.params.patient_ids.split(',').length > 80
        ? exceedTimeout(phone, request)
        : send(),
    );
    await phone.sync.syncNow();

    await phone.sync.syncNow();

    expect(
      await phone.database.query('SELECT 1 FROM downloaded_charts'),
    ).toHaveLength(90);
  });

  it.each(['<html></html>', '', '{"patient_ids":[]}'])(
    "reports a captive portal's reply '%s'",
    async body => {
      await seedChart();
      const phone = await createPhone();
      interceptRequests(phone, '/charts', request =>
        respondWithStatus(request, 200, body),
      );

      await phone.start();

      expect(phone.sync.getState().failure).toBe('invalid_reply');
    },
  );
});

describe('charts in a first sync', () => {
  it("stores today's charts although the second page fails", async () => {
    const {patients: patient} = await seedChart();
    const phone = await createPhone();
    interceptRequests(phone, '/sync', (request, send) =>
      request.params.since ? respondWithApiError(request, 503) : send(),
    );

    await phone.start();

    expect(await isChartDownloaded(phone.database, patient.id)).toBe(true);
  });

  it('pulls every page although the charts fail', async () => {
    await seedChart();
    await seedRows({patients: Array.from({length: 20}, () => buildPatient())});
    const phone = await createPhone();
    failRequests(phone, '/charts');
    interceptRequests(phone, '/sync', limitPageSize);

    await phone.start();

    expect(await phone.listRows('patients')).toHaveLength(21);
  });

  it("keeps a page's row that is newer than a delayed chart's", async () => {
    const {visits: visit} = await seedChart();
    const phone = await createPhone();
    const events = new EventEmitter();
    const editStored = once(events, 'editStored');
    interceptRequests(phone, '/sync', (request, send) =>
      request.params.since ? editStored.then(send) : send(),
    );
    interceptNextRequest(phone, '/charts', async (_request, send) => {
      const response = await send();
      await seedRows({visits: [{...visit, notes: 'Edited'}]});
      events.emit('editStored');
      await new Promise(resolve => phone.database.subscribe(resolve));
      return response;
    });

    await phone.start();

    expect(await phone.listRows('visits')).toMatchObject([{notes: 'Edited'}]);
  });
});

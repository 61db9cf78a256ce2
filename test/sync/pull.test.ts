import {
  addMinutes,
  CHART_TABLES,
  createRange,
  MINUTE_MS,
} from '@chartwren/domain';
import {createNetworkError, type RequestInterceptor} from '../../dev/fakes';
import {
  isChartDownloaded,
  isDayDownloaded,
} from '../../src/services/database/downloadMarks';
import {MAX_BATCH_CHART_COUNT} from '../../src/services/sync/ChartDownloader';
import {buildAppointment, buildMeasurement, buildPatient} from '../factories';
import {
  exceedTimeout,
  interceptNextRequest,
  interceptRequests,
} from '../support/phone/networkFaults';
import {setUpSyncTests, START_TIME} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const TWO_YEARS_AGO = '2025-02-10T09:00:00.000Z';

const {createPhone, startPhone, seedRows, seedChart, advanceClocks} =
  setUpSyncTests();

const limitPageSize: RequestInterceptor = (request, send) => {
  request.params.limit = 2;
  return send();
};

const dropRequest: RequestInterceptor = request =>
  Promise.reject(createNetworkError(request));

const dropLaterPages: RequestInterceptor = (request, send) =>
  request.params.since
    ? dropRequest(request, send)
    : limitPageSize(request, send);

async function measureEveryPatient(phone: SyncPhone) {
  await phone.sync.syncNow();
  for (const {id} of await phone.listRows('patients')) {
    await phone.insertRow('measurements', buildMeasurement({patient_id: id}));
  }
  await phone.sync.syncNow();
}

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

describe('first sync', () => {
  it('brings a patient without their old history', async () => {
    await seedChart(TWO_YEARS_AGO);

    const phone = await startPhone();

    expect(
      await phone.repositories.patients.search('lindqvist', 10),
    ).toHaveLength(1);
    expect(await phone.listRows('visits')).toEqual([]);
  });

  it.each([
    ['2027-02-02', false],
    ['2027-02-03', true],
    ['2027-02-17', true],
    ['2027-02-18', false],
  ])('marks %s downloaded: %s', async (date, expected) => {
    const phone = await startPhone();

    expect(await isDayDownloaded(phone.database, date)).toBe(expected);
  });

  it('stores today and its patients with the first page', async () => {
    await seedChart();
    const phone = await createPhone();
    interceptRequests(phone, '/sync', dropLaterPages);

    await phone.start();

    expect(await phone.listRows('appointments')).toHaveLength(1);
    expect(await phone.listRows('patients')).toHaveLength(1);
    expect(await isDayDownloaded(phone.database, '2027-02-10')).toBe(true);
  });

  it('misses nothing of a chart that the phone created before it', async () => {
    const phone = await createPhone();
    const otherPhone = await startPhone();
    const allowPulls = interceptRequests(phone, '/sync', dropRequest);
    await phone.start();
    await phone.insertRow('patients', buildPatient());
    await phone.sync.syncNow();
    await measureEveryPatient(otherPhone);
    allowPulls();
    await phone.sync.syncNow();
    await measureEveryPatient(otherPhone);

    await phone.sync.syncNow();

    expect(await phone.listRows('measurements')).toEqual(
      await otherPhone.listRows('measurements'),
    );
  });

  it('follows every page', async () => {
    await seedRows({patients: Array.from({length: 5}, () => buildPatient())});
    const phone = await createPhone();
    interceptRequests(phone, '/sync', limitPageSize);

    await phone.start();

    expect(await phone.listRows('patients')).toHaveLength(5);
  });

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

  it('reports the progress of the charts', async () => {
    const phone = await createPhone();
    await seedBookedPatients(phone, MAX_BATCH_CHART_COUNT + 1, START_TIME);
    let progress;
    interceptRequests(phone, '/charts', async (_request, send) => {
      const response = await send();
      progress = phone.sync.getState().progress;
      return response;
    });

    await phone.start();

    expect(progress).toEqual({
      phase: 'charts',
      completedCount: 300,
      totalCount: 301,
    });
  });
});

describe('sync without changes', () => {
  it('is one request', async () => {
    await seedChart();
    const phone = await startPhone();

    await phone.sync.syncNow();

    expect(phone.requestLog).toEqual(['GET /sync']);
  });

  it('changes no table but the checkpoint', async () => {
    await seedChart();
    const phone = await startPhone();
    const listener = jest.fn();
    phone.database.subscribe(listener);

    await phone.sync.syncNow();

    expect(listener.mock.calls).toEqual([[new Set(['sync_checkpoint'])]]);
  });
});

describe('pull', () => {
  it('brings an edit that was made before the last pull and pushed after it', async () => {
    const {patients: patient} = await seedChart();
    const [phoneA, phoneB] = [await startPhone(), await startPhone()];
    await phoneA.updateRow('patients', patient.id, {allergies: ['Latex']});
    advanceClocks(30 * MINUTE_MS);
    await phoneB.sync.syncNow();
    advanceClocks(30 * MINUTE_MS);
    await phoneA.sync.syncNow();

    await phoneB.sync.syncNow();

    expect(await phoneB.listRows('patients')).toMatchObject([
      {allergies: ['Latex']},
    ]);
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

  it('downloads the days and charts around a selected date', async () => {
    await seedChart(TWO_YEARS_AGO);
    const phone = await startPhone();

    await phone.sync.selectDate('2025-02-17');

    expect(await isDayDownloaded(phone.database, '2025-02-10')).toBe(true);
    expect(await phone.listRows('prescriptions')).toHaveLength(1);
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

  it('ignores a column that the phone does not know', async () => {
    const phone = await startPhone();
    const {patients} = await seedRows({patients: [buildPatient()]});
    interceptNextRequest(phone, '/sync', async (_request, send) => {
      const response = await send();
      return {
        ...response,
        data: response.data.replace('"sex":', '"blood_type":"O+","sex":'),
      };
    });

    await phone.sync.syncNow();

    expect(await phone.listRows('patients')).toMatchObject([
      {id: patients![0].id},
    ]);
  });

  it('reports a full disk', async () => {
    const phone = await startPhone();
    phone.services.database.isDiskFull = true;

    await phone.sync.syncNow();

    expect(phone.sync.getState().failure).toBe('storage_full');
  });
});

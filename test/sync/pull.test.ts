import {randomUUID} from 'node:crypto';
import {
  countDaysBetween,
  MAX_SYNC_PAGE_ROW_COUNT,
  MINUTE_MS,
} from '@chartwren/domain';
import {createNetworkError, type RequestInterceptor} from '../../dev/fakes';
import {isDayDownloaded} from '../../src/services/database/downloadMarks';
import {TARGET_APPOINTMENT_COUNT} from '../../src/services/sync/DateRangeQueue';
import {buildMeasurement, buildPatient} from '../factories';
import {
  exceedTimeout,
  interceptNextRequest,
  interceptRequests,
  limitPageSize,
} from '../support/phone/networkFaults';
import {setUpSyncTests, TWO_YEARS_AGO} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const {createPhone, startPhone, seedRows, seedChart, advanceClocks} =
  setUpSyncTests();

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

  it('stores the coming week and its patients with the second page', async () => {
    await seedRows({patients: Array.from({length: 5}, () => buildPatient())});
    const {patients: patient} = await seedChart('2027-02-17T09:00:00.000Z');
    const phone = await createPhone();
    let pageCount = 0;
    interceptRequests(phone, '/sync', (request, send) =>
      (++pageCount > 2 ? dropRequest : limitPageSize)(request, send),
    );

    await phone.start();

    expect(await isDayDownloaded(phone.database, '2027-02-17')).toBe(true);
    expect(await phone.findRow('patients', patient.id)).not.toBeNull();
  });

  it("requests a busy clinic's days one at a time", async () => {
    const {appointments: appointment} = await seedChart();
    await seedRows({
      appointments: Array.from({length: TARGET_APPOINTMENT_COUNT}, () => ({
        ...appointment,
        id: randomUUID(),
      })),
    });
    const phone = await createPhone();
    const recordRequest = jest.fn((_request, send) => send());
    interceptRequests(phone, '/sync', recordRequest);

    await phone.start();

    expect(recordRequest.mock.calls[1][0].params).toMatchObject({
      from: '2027-02-11',
      to: '2027-02-11',
    });
  });

  it('reports progress while only days are missing', async () => {
    const phone = await createPhone();
    const phases: unknown[] = [];
    interceptRequests(phone, '/sync', async (_request, send) => {
      const response = await send();
      phases.push(phone.sync.getState().progress?.phase);
      return response;
    });

    await phone.start();

    expect(phases[1]).toBe('rows');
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

  it('brings one more row of a table than fits a page', async () => {
    const phone = await startPhone();
    const length = MAX_SYNC_PAGE_ROW_COUNT + 1;
    await seedRows({patients: Array.from({length}, () => buildPatient())});

    await phone.sync.syncNow();

    expect((await phone.listRows('patients')).length).toBe(length);
  });

  it('downloads the days and charts around a selected date', async () => {
    await seedChart(TWO_YEARS_AGO);
    const phone = await startPhone();

    await phone.sync.selectDate('2025-02-17');

    expect(await isDayDownloaded(phone.database, '2025-02-10')).toBe(true);
    expect(await phone.listRows('prescriptions')).toHaveLength(1);
  });

  it('requests fewer days at a time after a timeout', async () => {
    const phone = await startPhone();
    interceptRequests(phone, '/sync', (request, send) =>
      countDaysBetween(request.params.from, request.params.to) > 4
        ? exceedTimeout(phone, request)
        : send(),
    );
    await phone.sync.selectDate('2025-02-17');

    await phone.sync.syncNow();

    expect(await isDayDownloaded(phone.database, '2025-02-24')).toBe(true);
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

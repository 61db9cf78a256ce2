import {SECOND_MS} from '@chartwren/domain';
import {respondWithStatus} from '../../dev/fakes';
import {REQUEST_TIMEOUT_MS} from '../../src/services/api/HttpClient';
import {MAX_ATTEMPT_COUNT} from '../../src/services/database/queue/pendingChange';
import {
  buildPatient,
  buildPrescription,
  buildRelatedRows,
  buildVisit,
} from '../factories';
import {
  exceedTimeout,
  failRequests,
  interceptNextRequest,
  interceptRequests,
  respondWithApiError,
} from '../support/phone/networkFaults';
import {setUpSyncTests} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const {startPhone, seedRows, seedChart, listServerRows} = setUpSyncTests();

async function repeatSync(phone: SyncPhone, syncCount: number) {
  for (let index = 0; index < syncCount; index++) {
    await phone.sync.syncNow();
  }
}

describe('push', () => {
  it('uploads four dependent rows after a 503 without marking one failed', async () => {
    const phone = await startPhone();
    const rows = buildRelatedRows(phone);
    for (const table of [
      'patients',
      'appointments',
      'visits',
      'prescriptions',
    ] as const) {
      await phone.insertRow(table, rows[table]);
    }
    interceptNextRequest(phone, '/sync/push', request =>
      respondWithApiError(request, 503),
    );

    await phone.sync.syncNow();
    expect(phone.sync.getState()).toMatchObject({
      pendingCount: 4,
      failedCount: 0,
    });
    await phone.sync.syncNow();

    expect(await listServerRows('prescriptions')).toHaveLength(1);
    expect(phone.sync.getState()).toMatchObject({
      pendingCount: 0,
      failure: null,
    });
  });

  it('stores one prescription when its reply comes after the timeout', async () => {
    const {visits: visit} = await seedChart();
    const phone = await startPhone();
    await phone.insertRow(
      'prescriptions',
      buildPrescription({
        visit_id: visit.id,
        patient_id: visit.patient_id,
        drug: 'Ramipril',
      }),
    );
    interceptNextRequest(phone, '/sync/push', async (request, send) => {
      await send();
      return exceedTimeout(phone, request);
    });

    await repeatSync(phone, 2);

    expect(await listServerRows('prescriptions')).toMatchObject([
      {drug: 'Amoxicillin'},
      {drug: 'Ramipril'},
    ]);
    expect(await phone.listChanges()).toEqual([]);
  });

  it('keeps text that is typed while the previous autosave is in flight', async () => {
    const {visits: visit} = await seedChart();
    const phone = await startPhone();
    await phone.updateRow('visits', visit.id, {notes: 'Dry'});
    interceptRequests(phone, '/sync/push', async (request, send) => {
      await phone.updateRow('visits', visit.id, {notes: 'Dry cough'});
      return request.data.includes('cough')
        ? respondWithApiError(request, 503)
        : send();
    });

    await phone.sync.syncNow();

    expect(await phone.listRows('visits')).toMatchObject([
      {notes: 'Dry cough'},
    ]);
  });

  it('uploads 600 edits of 8 kB on a connection of 10 kB per second', async () => {
    const {
      visits: {patient_id, staff_id},
    } = await seedChart();
    const visits = Array.from({length: 600}, () =>
      buildVisit({patient_id, staff_id}),
    );
    await seedRows({visits});
    const phone = await startPhone();
    for (const {id} of visits) {
      await phone.updateRow('visits', id, {notes: 'n'.repeat(8_000)});
    }
    interceptRequests(phone, '/sync/push', async (request, send) => {
      const durationMs = (request.data.length / 10_000) * SECOND_MS;
      await phone.clock.advance(Math.min(durationMs, REQUEST_TIMEOUT_MS));
      return send();
    });

    await repeatSync(phone, 2);

    const serverVisits = await listServerRows('visits');
    expect(serverVisits.filter(({notes}) => notes !== '').length).toBe(600);
  });

  it('pulls although the push fails', async () => {
    const phone = await startPhone();
    await phone.insertRow('patients', buildPatient());
    await seedChart();
    interceptRequests(phone, '/sync/push', request =>
      exceedTimeout(phone, request),
    );

    await phone.sync.syncNow();

    expect(await phone.listRows('appointments')).toHaveLength(1);
  });
});

describe('an inserted row before the next pull', () => {
  let phone: SyncPhone;

  beforeEach(async () => {
    phone = await startPhone();
    failRequests(phone, '/sync');
  });

  it("has the server's synced_at", async () => {
    const patient = await phone.insertRow('patients', buildPatient());

    await phone.sync.syncNow();

    const [{synced_at}] = await listServerRows('patients');
    expect(await phone.listRows('patients')).toEqual([{...patient, synced_at}]);
  });

  it('has the values that the server corrected', async () => {
    await phone.insertRow(
      'patients',
      buildPatient({allergies: ['Latex'], no_known_allergies: true}),
    );

    await phone.sync.syncNow();

    expect(await phone.listRows('patients')).toMatchObject([
      {no_known_allergies: false},
    ]);
  });

  it('reverts an edit that is no longer queued', async () => {
    const {id} = await phone.insertRow('patients', buildPatient({phone: null}));
    await phone.updateRow('patients', id, {phone: '555 0100'});
    await phone.database.execute(
      'pending_changes',
      "DELETE FROM pending_changes WHERE op = 'update'",
    );

    await phone.sync.syncNow();

    expect(await phone.listRows('patients')).toMatchObject([{phone: null}]);
  });
});

describe('attempts', () => {
  it('counts none while offline', async () => {
    const phone = await startPhone();
    phone.goOffline();
    await phone.insertRow('patients', buildPatient());

    await phone.sync.syncNow();

    expect(await phone.listChanges()).toMatchObject([{attempts: 0}]);
  });

  it.each([
    [200, '<html></html>'],
    [400, '<html></html>'],
    [403, '<html></html>'],
    [413, '<html></html>'],
    [200, '{"captive":true}'],
  ])("counts a captive portal's reply %i %s as one", async (status, body) => {
    const phone = await startPhone();
    await phone.insertRow('patients', buildPatient());
    phone.services.network.addInterceptor(request =>
      respondWithStatus(request, status, body),
    );

    await phone.sync.syncNow();

    expect(await phone.listChanges()).toMatchObject([
      {status: 'pending', attempts: 1, last_error: 'invalid_reply'},
    ]);
  });
});

describe('a note that timed out 5 times before a restart', () => {
  let phone: SyncPhone;
  let stopTimeouts: () => void;

  beforeEach(async () => {
    const {visits: visit} = await seedChart();
    phone = await startPhone();
    await phone.updateRow('visits', visit.id, {notes: 'Dry cough'});
    stopTimeouts = interceptRequests(phone, '/sync/push', request =>
      exceedTimeout(phone, request),
    );
    await repeatSync(phone, MAX_ATTEMPT_COUNT);
    phone.goOffline();
    await phone.restart();
  });

  it('is still in the chart', async () => {
    expect(await phone.listRows('visits')).toMatchObject([
      {notes: 'Dry cough'},
    ]);
  });

  it('is listed as failed with its reason', async () => {
    expect(await phone.repositories.pendingChanges.listItems()).toMatchObject([
      {status: 'failed', last_error: 'timeout'},
    ]);
  });

  it('cannot be discarded, because the server may have it', async () => {
    const [change] = await phone.listChanges();

    await phone.repositories.pendingChanges.discardChange(change.id);

    expect(await phone.listChanges()).toEqual([change]);
  });

  it('uploads without Retry once the server answers', async () => {
    stopTimeouts();

    await phone.goOnline();

    expect(await listServerRows('visits')).toMatchObject([
      {notes: 'Dry cough'},
    ]);
  });
});

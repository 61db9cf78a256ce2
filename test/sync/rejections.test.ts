import {buildPatient, buildRelatedRows, buildVisit} from '../factories';
import {
  interceptNextRequest,
  interceptRequests,
  respondWithApiError,
} from '../support/phone/networkFaults';
import {setUpSyncTests} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const {startPhone, seedChart, listServerRows} = setUpSyncTests();

function refuseNextPush(phone: SyncPhone) {
  interceptNextRequest(phone, '/sync/push', request =>
    respondWithApiError(request, 400),
  );
  return phone.sync.syncNow();
}

async function discardFirstChange(phone: SyncPhone) {
  const [change] = await phone.listChanges();
  await phone.repositories.pendingChanges.discardChange(change.id);
}

describe('rejected changes', () => {
  it('fails the invalid one of three changes and continues the sync', async () => {
    const phone = await startPhone();
    await phone.insertRow('visits', buildVisit({staff_id: phone.staffId}));
    await phone.insertRow('patients', buildPatient());
    await phone.insertRow('patients', buildPatient());

    await phone.sync.syncNow();

    expect(await phone.listChanges()).toMatchObject([
      {status: 'rejected', last_error: 'reference_not_found'},
    ]);
    expect(await listServerRows('patients')).toHaveLength(2);
    expect(phone.requestLog).toEqual(['POST /sync/push', 'GET /sync']);
  });

  it.each([400, 413])('sends a batch singly after status %i', async status => {
    const phone = await startPhone();
    const refusedPatient = await phone.insertRow('patients', buildPatient());
    await phone.insertRow('patients', buildPatient());
    interceptRequests(phone, '/sync/push', (request, send) =>
      request.data.includes(refusedPatient.id)
        ? respondWithApiError(request, status)
        : send(),
    );

    await phone.sync.syncNow();

    expect(await phone.listChanges()).toMatchObject([
      {
        row_id: refusedPatient.id,
        status: 'rejected',
        last_error: 'request_refused',
      },
    ]);
  });

  it("shows the server's value after an update is rejected", async () => {
    const {patients: patient} = await seedChart();
    const phone = await startPhone();
    await phone.updateRow('patients', patient.id, {sex: 'other'});
    interceptNextRequest(phone, '/sync/push', (request, send) => {
      request.data = request.data.replace('other', 'invalid');
      return send();
    });

    await phone.sync.syncNow();

    expect(await phone.listRows('patients')).toMatchObject([
      {sex: patient.sex},
    ]);
  });

  it('resends a change and its dependent in order on Retry', async () => {
    const phone = await startPhone();
    const rows = buildRelatedRows(phone);
    await phone.insertRow('patients', rows.patients);
    await refuseNextPush(phone);
    await phone.insertRow('appointments', rows.appointments);
    await phone.sync.syncNow();

    await phone.repositories.pendingChanges.retryFailedChanges();
    await phone.sync.syncNow();

    expect(await listServerRows('appointments')).toHaveLength(1);
  });

  it('deletes the row of a discarded insert', async () => {
    const phone = await startPhone();
    await phone.insertRow('patients', buildPatient());
    await refuseNextPush(phone);

    await discardFirstChange(phone);

    expect(await phone.listRows('patients')).toEqual([]);
  });

  it("returns to the server's value after a refused update is discarded", async () => {
    const {patients: patient} = await seedChart();
    const phone = await startPhone();
    await phone.updateRow('patients', patient.id, {phone: '555'});
    await refuseNextPush(phone);

    await discardFirstChange(phone);
    await phone.sync.syncNow();

    expect(await phone.listRows('patients')).toMatchObject([{phone: null}]);
  });
});

import {
  flushPromises,
  respondWithStatus,
  type FakeServices,
} from '../../../dev/fakes';
import {buildPatient} from '../../../test/factories';
import {
  listStoredItems,
  setUpAccountTests,
} from '../../../test/support/phone/setUpAccountTests';
import {createAppStore} from '../../shared/redux/store';

const {server, startPhone, startDoctorPhone} = setUpAccountTests();

/** Lets `writeCount` storage writes through, and never settles the next. Resolves at that one. */
function crashAfterWrites(
  {secureStorage, database, files}: FakeServices,
  writeCount: number,
) {
  let remainingCount = writeCount;
  return new Promise<void>(onCrash => {
    function limitWrite<Args extends unknown[]>(
      write: (...args: Args) => Promise<void>,
    ) {
      return (...args: Args) =>
        remainingCount-- === 0
          ? new Promise<void>(() => onCrash())
          : write(...args);
    }
    secureStorage.setItem = limitWrite(
      secureStorage.setItem.bind(secureStorage),
    );
    secureStorage.removeItem = limitWrite(
      secureStorage.removeItem.bind(secureStorage),
    );
    database.delete = limitWrite(database.delete.bind(database));
    files.system.clearTemporaryFiles = limitWrite(
      files.system.clearTemporaryFiles.bind(files.system),
    );
  });
}

describe('signing out', () => {
  it('erases the key, the tokens, the database and temporary files, even offline', async () => {
    const {phone, services} = await startDoctorPhone();
    await services.files.system.createFile('scan.pdf', new Uint8Array(8));
    services.network.setAirplaneMode(true);

    await phone.runtime.auth.signOut();

    expect(listStoredItems(services)).toEqual([]);
  });

  it("resets the account's state in memory", async () => {
    const {phone} = await startDoctorPhone();
    const {clinic, sync, timeline} = createAppStore().getState();
    await phone.createPatient();

    await phone.runtime.auth.signOut();
    await flushPromises();

    expect(phone.state).toMatchObject({clinic, sync, timeline});
  });

  it('ends the session on the server', async () => {
    const {phone} = await startDoctorPhone();
    const {auth, sessions} = phone.runtime;
    const {tokens} = sessions.getSession()!;
    const logOut = jest.spyOn(auth.api, 'logOut');

    await auth.signOut();
    await logOut.mock.results[0].value;

    await expect(auth.api.refreshTokens(tokens)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('ignores the late reply to a pull', async () => {
    const {phone, services, doctor} = await startDoctorPhone();
    await server.insertRows(doctor.clinicId, {patients: [buildPatient()]});
    const removeInterceptor = services.network.addInterceptor(
      async (_request, send) => {
        removeInterceptor();
        const response = await send();
        await phone.runtime.auth.signOut();
        return response;
      },
    );

    await phone.syncUntil('signed_out');
    await flushPromises();

    expect(listStoredItems(services)).toEqual([]);
    expect(phone.state.sync).toEqual(createAppStore().getState().sync);
  });

  it.each([1, 2, 3, 4, 5, 6])(
    'finishes at the next start after a crash following write %i',
    async writeCount => {
      const {phone, services} = await startDoctorPhone();
      const crash = crashAfterWrites(services, writeCount);
      phone.runtime.auth.signOut();
      await crash;

      await phone.startApp();

      expect(phone.state.session.status).toBe('signed_out');
      expect(listStoredItems(services)).toEqual([]);
    },
  );

  it('deletes the database even if the secure storage fails', async () => {
    const {phone, services} = await startDoctorPhone();
    services.secureStorage.writeError = new Error('keychain is locked');

    await phone.runtime.auth.signOut();

    expect(services.database.files.size).toBe(0);
  });

  it('leaves nothing of the first clinic for a doctor of another', async () => {
    const other = await server.createClinic();
    await server.insertRows(other.clinic.id, {
      patients: [buildPatient({full_name: 'Tomas van Reek'})],
    });
    const {phone} = await startDoctorPhone();
    await phone.createPatient('Inés Ibáñez');

    await phone.runtime.auth.signOut();
    await phone.signIn(other.head);

    expect(await phone.listPatientNames()).toEqual(['Tomas van Reek']);
    expect(phone.state).toMatchObject({
      clinic: {
        clinic: {id: other.clinic.id},
        staffMembers: [{id: other.head.staffId}],
      },
      sync: {pendingCount: 0},
    });
  });
});

describe('revocation', () => {
  it('erases the phone at its next sync, pending changes included', async () => {
    const {phone, services, revokeDoctor} = await startDoctorPhone();
    await phone.createPatient();
    await revokeDoctor();

    await phone.syncUntil('signed_out');

    expect(listStoredItems(services)).toEqual([]);
  });

  it('of other phones erases the lost one and keeps this one', async () => {
    const {phone: lostPhone, doctor} = await startDoctorPhone();
    const phone = await startPhone(doctor);

    await phone.account.api.account.revokeOtherDevices();
    await lostPhone.syncUntil('signed_out');

    expect(listStoredItems(lostPhone.services)).toEqual([]);
    expect(await phone.runtime.auth.checkMembership()).toBe(true);
  });

  it('is not inferred from 403 no_membership, which only hides the data', async () => {
    const {phone, services} = await startDoctorPhone();
    const body = JSON.stringify({code: 'no_membership', message: ''});
    services.network.addInterceptor(request =>
      respondWithStatus(request, 403, body),
    );

    await phone.syncUntil('no_access');
    await phone.runtime.auth.signOut();

    expect(services.database.files.size).toBe(1);
  });
});

import type {FakeServices} from '../../../dev/fakes';
import {
  listStoredItems,
  setUpAccountTests,
} from '../../../test/support/phone/setUpAccountTests';

const {startPhone, startDoctorPhone} = setUpAccountTests();

function failReads({secureStorage}: FakeServices, keyPrefix: string) {
  return jest.spyOn(secureStorage, 'getItem').mockImplementation(async key => {
    const value = secureStorage.items.get(key) ?? null;
    if (value !== null && key.startsWith(keyPrefix)) {
      throw new Error('keychain entry cannot be decrypted');
    }
    return value;
  });
}

function listEncryptionKeys({database}: FakeServices) {
  return [...database.files.values()].map(file => file.encryptionKey);
}

it('generates another key on each phone', async () => {
  const {doctor, services} = await startDoctorPhone();

  const secondPhone = await startPhone(doctor);

  expect(listEncryptionKeys(secondPhone.services)).not.toEqual(
    listEncryptionKeys(services),
  );
});

describe.each([
  ['every entry', '', 'storage_unavailable'],
  ['the key', 'database-key', 'key_unavailable'],
])('a keychain read error on %s', (_name, keyPrefix, failure) => {
  it('changes nothing in the keychain', async () => {
    const {phone, services} = await startDoctorPhone();
    const expectedItems = new Map(services.secureStorage.items);
    failReads(services, keyPrefix);

    await phone.restartApp();

    expect(phone.state.session).toEqual({status: 'failed', failure});
    expect(services.secureStorage.items).toEqual(expectedItems);
  });

  it('keeps the pending changes for a retry', async () => {
    const {phone, services} = await startDoctorPhone();
    await phone.createPatient('Inés Ibáñez');
    const getItem = failReads(services, keyPrefix);
    await phone.restartApp();
    getItem.mockRestore();

    await phone.runtime.sessions.restoreSession();

    expect(await phone.listPatientNames()).toEqual(['Inés Ibáñez']);
  });
});

it('keeps the pending changes when an unreadable session is discarded', async () => {
  const {phone, services, doctor} = await startDoctorPhone();
  await phone.createPatient('Inés Ibáñez');
  const getItem = failReads(services, 'session');
  await phone.restartApp();

  await phone.runtime.auth.discardUnreadableSession();
  expect(phone.state.session.status).toBe('signed_out');
  getItem.mockRestore();
  await phone.signIn(doctor);

  expect(await phone.listPatientNames()).toEqual(['Inés Ibáñez']);
});

it('does not replace the missing key of an existing database', async () => {
  const {phone, services, doctor} = await startDoctorPhone();
  services.secureStorage.items.delete(`database-key.${doctor.userId}`);
  const expectedItems = listStoredItems(services);

  await phone.restartApp();

  expect(phone.state.session).toMatchObject({failure: 'key_missing'});
  expect(listStoredItems(services)).toEqual(expectedItems);
});

it('asks for an update and deletes nothing if the database is newer', async () => {
  const {phone, services} = await startDoctorPhone();
  await phone.account.database.query('PRAGMA user_version = 999');
  const expectedItems = listStoredItems(services);

  await phone.restartApp();

  expect(phone.state.session).toMatchObject({failure: 'database_too_new'});
  expect(listStoredItems(services)).toEqual(expectedItems);
});

it('discards the tokens and the key that outlive an uninstall', async () => {
  const {phone, services} = await startDoctorPhone();
  services.database.files.clear();

  await phone.restartApp();

  expect(listStoredItems(services)).toEqual([]);
});

it('opens the account while the disk is full', async () => {
  const {phone, services} = await startDoctorPhone();
  services.database.isDiskFull = true;
  services.secureStorage.writeError = new Error('no space left on device');

  await phone.restartApp();

  expect(phone.state.session.status).toBe('ready');
});

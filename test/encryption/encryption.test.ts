import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import {createFakeServices} from '../../dev/fakes';
import {generateEncryptionKey} from '../../src/services/account/generateEncryptionKey';
import type {AppServices} from '../../src/services/interfaces';
import {RuntimePhone} from '../account/RuntimePhone';
import {buildInsert, buildPatient} from '../factories';
import {FakeServer} from '../fakeServer';
import {setUpServer} from '../server';
import {CipherDatabaseAdapter} from './CipherDatabaseAdapter';

const PULLED_NAME = 'Maryam Okonkwo';
const PULLED_ALLERGY = 'Penicillin';
const PENDING_NAME = 'أحمد الخطيب';
const PATIENT_TEXTS = [PULLED_NAME, PULLED_ALLERGY, PENDING_NAME];

const server = setUpServer(new FakeServer());
let directory: string;
let databaseName: string;
let phone: RuntimePhone<AppServices>;

/** Returns the files in `directory` that contain patient text in UTF-8 or UTF-16. */
function findPlaintextFiles() {
  return readdirSync(directory).filter(fileName => {
    const bytes = readFileSync(path.join(directory, fileName));
    return PATIENT_TEXTS.some(
      text => bytes.includes(text) || bytes.includes(text, 0, 'utf16le'),
    );
  });
}

beforeEach(async () => {
  const {clinic, head} = await server.createClinic();
  const patient = buildPatient({
    clinic_id: clinic.id,
    full_name: PULLED_NAME,
    allergies: [PULLED_ALLERGY],
  });
  await head.client.pushChange(buildInsert('patients', patient));
  directory = mkdtempSync(path.join(tmpdir(), 'chartwren-encryption-'));
  phone = new RuntimePhone<AppServices>({
    ...createFakeServices({apiUrl: server.url}),
    database: new CipherDatabaseAdapter(directory),
  });
  await phone.startApp();
  await phone.signIn(head);
  await phone.createPatient(PENDING_NAME);
  databaseName = readdirSync(directory).find(name => name.endsWith('.db'))!;
});

afterEach(async () => {
  await phone.runtime.stop();
  rmSync(directory, {recursive: true});
});

it('finds patient text in an unencrypted control database', () => {
  const control = new Sqlite(path.join(directory, 'control.db'));
  control
    .prepare('CREATE TABLE patients AS SELECT ? AS full_name')
    .run(PULLED_NAME);
  control.close();

  expect(findPlaintextFiles()).toEqual(['control.db']);
});

it('writes no patient text to the write-ahead log', () => {
  expect(readdirSync(directory)).toContain(`${databaseName}-wal`);
  expect(findPlaintextFiles()).toEqual([]);
});

it('leaves no patient text in the closed database', async () => {
  await phone.runtime.stop();

  expect(findPlaintextFiles()).toEqual([]);
});

it('cannot be read without a key', async () => {
  await phone.runtime.stop();
  const database = new Sqlite(path.join(directory, databaseName));

  expect(() => database.exec('SELECT * FROM patients')).toThrow(
    'file is not a database',
  );
  database.close();
});

it('cannot be opened with another key', async () => {
  await phone.runtime.stop();

  await expect(
    phone.services.database.open(databaseName, generateEncryptionKey()),
  ).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });
});

it('opens with the stored key after a restart', async () => {
  await phone.restartApp();

  expect((await phone.listPatientNames()).sort()).toEqual([
    PULLED_NAME,
    PENDING_NAME,
  ]);
});

it('leaves no file after sign-out', async () => {
  await phone.runtime.auth.signOut();

  expect(readdirSync(directory)).toEqual([]);
});

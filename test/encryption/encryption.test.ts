import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {Attachment} from '@chartwren/domain';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import {createFakeServices} from '../../dev/fakes';
import {generateEncryptionKey} from '../../src/services/account/generateEncryptionKey';
import {CHUNK_BYTES} from '../../src/services/files/ChunkStore';
import type {AppServices} from '../../src/services/interfaces';
import {buildInsert, buildPatient} from '../factories';
import {FakeServer} from '../fakeServer';
import {RuntimePhone} from '../support/phone/RuntimePhone';
import {setUpServer} from '../support/server';
import {CipherDatabaseAdapter} from './CipherDatabaseAdapter';

const PULLED_NAME = 'Maryam Okonkwo';
const PULLED_ALLERGY = 'Penicillin';
const PENDING_NAME = 'أحمد الخطيب';
const FILE_TEXT = 'Biopsy: no malignancy. ';
const PATIENT_TEXTS = [PULLED_NAME, PULLED_ALLERGY, PENDING_NAME, FILE_TEXT];
const FILE_BYTES = Buffer.alloc(CHUNK_BYTES + 1, FILE_TEXT);

const server = setUpServer(new FakeServer());
let directory: string;
let databaseName: string;
let attachment: Attachment;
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

async function attachFile(patientId: string) {
  const {system} = phone.services.files;
  const {repositories, files} = phone.account;
  const visit = await repositories.visits.startUnscheduled(patientId);
  const file = {
    path: await system.createTemporaryPath('picked'),
    name: 'biopsy.txt',
    mime: 'text/plain',
  };
  await system.appendChunk(file.path, FILE_BYTES);
  return files.attachFile(visit.id, file, 'Document');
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
  const pendingPatient = await phone.createPatient(PENDING_NAME);
  attachment = await attachFile(pendingPatient.id);
  databaseName = readdirSync(directory).find(name => name.endsWith('.db'))!;
});

afterEach(async () => {
  await phone.runtime.stop();
  rmSync(directory, {recursive: true});
});

it.each([
  ['a name', PULLED_NAME],
  ['file bytes', FILE_BYTES],
])('finds %s in an unencrypted control database', (_name, value) => {
  const control = new Sqlite(path.join(directory, 'control.db'));
  control.prepare('CREATE TABLE control AS SELECT ? AS value').run(value);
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

it("keeps an attachment's bytes across a restart", async () => {
  await phone.restartApp();

  expect(await phone.account.files.readDataUri(attachment)).toBe(
    `data:text/plain;base64,${FILE_BYTES.toString('base64')}`,
  );
});

it('leaves no file after sign-out', async () => {
  await phone.runtime.auth.signOut();

  expect(readdirSync(directory)).toEqual([]);
});

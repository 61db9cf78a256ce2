import {buildDelete, buildPatient, buildUpdate} from '../../../test/factories';
import {setUpTestServer, type TestMember} from '../../../test/support/server';
import {parsePatientList} from './patientList';
import {storePatients, type StoreOptions} from './storePatients';

const {patients} = parsePatientList(
  'Name,DOB,Allergies\nZoë Núñez,1979-05-04,Codeine',
  {today: '2027-01-08'},
);

const server = setUpTestServer();
let head: TestMember;

beforeEach(async () => {
  ({head} = await server.createClinic());
});

function runImport(options?: Partial<StoreOptions>) {
  return storePatients(server.pool, patients, {
    clinicId: head.clinicId,
    nowMs: server.clock.now(),
    ...options,
  });
}

async function pullPatients() {
  return (await head.client.pullRows()).patients;
}

it('reaches a phone in its next pull', async () => {
  const {cursor} = await head.client.pullRows();

  await runImport();

  const reply = await head.client.pullRows({since: cursor});
  expect(reply.patients).toMatchObject([
    {...patients[0].details, created_by: null, deleted: false},
  ]);
});

it('appears in the history without an author', async () => {
  await runImport();

  const [{id}] = await pullPatients();
  expect((await head.client.getHistory(id)).entries).toMatchObject([
    {op: 'insert', staff_name: null, new_values: patients[0].details},
  ]);
});

it("adds nothing to an existing patient's history", async () => {
  const patient = buildPatient();
  await server.insertRows(head.clinicId, {patients: [patient]});

  await runImport();

  expect((await head.client.getHistory(patient.id)).entries).toEqual([]);
});

it('leaves a patient who was renamed in the app unchanged', async () => {
  await runImport();
  const [patient] = await pullPatients();
  const edit = {
    full_name: 'Zoë de Wit',
    birth_date: '1979-04-05',
    updated_at: patient.updated_at,
  };
  await head.client.pushChange(buildUpdate('patients', patient, edit));

  await runImport();

  expect(await pullPatients()).toMatchObject([edit]);
});

it('does not bring back a deleted patient', async () => {
  await runImport();
  await head.client.pushChange(buildDelete((await pullPatients())[0]));

  await runImport();

  expect(await pullPatients()).toMatchObject([{deleted: true}]);
});

it('adds nobody twice when two runs overlap', async () => {
  await Promise.all([runImport(), runImport()]);

  expect(await pullPatients()).toHaveLength(1);
});

it("ignores another clinic's patients", async () => {
  await runImport({clinicId: (await server.createClinic()).clinic.id});

  await runImport();

  expect(await pullPatients()).toHaveLength(1);
});

it('stores nothing if it fails after a batch', async () => {
  const onProgress = () => {
    throw new Error('output closed');
  };

  await expect(runImport({onProgress})).rejects.toThrow('output closed');

  expect(await pullPatients()).toEqual([]);
});

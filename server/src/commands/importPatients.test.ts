import path from 'node:path';
import {executeCommand, setUpTestServer} from '../../../test/support/server';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures');

const server = setUpTestServer();

async function importFixture(...options: string[]) {
  const {head} = await server.createClinic();
  const result = await executeCommand(
    'importPatients',
    [
      '--clinic-id',
      head.clinicId,
      '--encoding',
      'windows-1252',
      ...options,
      'patients-windows-1252.csv',
    ],
    {DATABASE_URL: server.database.url, INIT_CWD: FIXTURE_DIRECTORY},
  );
  return {...result, patients: (await head.client.pullRows()).patients};
}

it('imports a file in the given encoding and date order', async () => {
  expect(await importFixture('--date-order', 'dmy')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Ignored columns: Postcode\nImported: 2'),
    stderr: expect.stringContaining('Writing: 2 of 2'),
    patients: [
      {full_name: 'Zoë Núñez', birth_date: '1979-05-04'},
      {full_name: 'Orla O’Shea', birth_date: '2020-12-06'},
    ],
  });
});

it('writes nothing in a dry run', async () => {
  expect(await importFixture('--date-order', 'dmy', '--dry-run')).toMatchObject(
    {
      exitCode: 0,
      stdout: expect.stringContaining('Would import: 2'),
      patients: [],
    },
  );
});

it('exits with code 1 and the cause when it refuses a file', async () => {
  expect(await importFixture()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/line 2: .*--date-order/),
    patients: [],
  });
});

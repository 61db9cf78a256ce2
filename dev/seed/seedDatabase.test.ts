import {SYNCED_TABLES} from '@chartwren/domain';
import {startTestServer, type TestServer} from '../../test/support/server';
import {seedDatabase} from './seedDatabase';

const MORNING = '2027-02-10T10:53:00.000Z';
const EVENING = '2027-02-10T19:00:00.000Z';
const CURRENT_APPOINTMENT_START = '2027-02-10T10:50:00.000Z';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  await seedDatabaseAt(MORNING);
});

afterEach(() => server.stop());

function seedDatabaseAt(time: string) {
  server.clock.setTime(time);
  return seedDatabase(server.dependencies, 'UTC');
}

async function countRows() {
  const counts = [...SYNCED_TABLES, 'users'].map(
    table => `(SELECT count(*) FROM ${table}) AS ${table}`,
  );
  return (await server.pool.query(`SELECT ${counts.join(', ')}`)).rows[0];
}

async function getStatus(startsAt: string) {
  const {rows} = await server.pool.query(
    'SELECT status FROM appointments WHERE starts_at = $1',
    [startsAt],
  );
  return rows[0].status;
}

describe('seedDatabase', () => {
  it('duplicates nothing when it runs again', async () => {
    const expected = await countRows();

    await seedDatabaseAt(MORNING);

    expect(await countRows()).toEqual(expected);
  });

  it('completes an appointment only once it has ended', async () => {
    expect(await getStatus(CURRENT_APPOINTMENT_START)).toBe('scheduled');

    await seedDatabaseAt(EVENING);

    expect(await getStatus(CURRENT_APPOINTMENT_START)).toBe('done');
  });

  it('keeps a status that a developer has changed', async () => {
    await server.pool.query(
      "UPDATE appointments SET status = 'in_progress', updated_at = $2 WHERE starts_at = $1",
      [CURRENT_APPOINTMENT_START, MORNING],
    );

    await seedDatabaseAt(EVENING);

    expect(await getStatus(CURRENT_APPOINTMENT_START)).toBe('in_progress');
  });

  it('fills the current day a month later', async () => {
    await seedDatabaseAt('2027-03-10T08:00:00.000Z');

    expect(await getStatus('2027-03-10T09:00:00.000Z')).toBe('scheduled');
  });
});

import {type RowByTable, type WritableTable} from '@chartwren/domain';
import {createFakeServices, FakeClock} from '../../../dev/fakes';
import {
  buildFinishedChart,
  mergeCharts,
  type RelatedRows,
} from '../../factories';
import {setUpTestServer, type TestClinic} from '../server';
import {SyncPhone} from './SyncPhone';

export const START_TIME = '2027-02-10T09:00:00.000Z';
export const TWO_YEARS_AGO = '2025-02-10T09:00:00.000Z';

/** Gives each test a new clinic on the real server, at START_TIME. */
export function setUpSyncTests() {
  const server = setUpTestServer();
  const phones: SyncPhone[] = [];
  let testClinic: TestClinic;

  beforeEach(async () => {
    server.clock.setTime(START_TIME);
    testClinic = await server.createClinic();
  });
  afterEach(() => phones.splice(0).forEach(phone => phone.kill()));

  /** Returns a new member's phone, not started. */
  async function createPhone(clockErrorMs = 0) {
    const {clinic} = testClinic;
    const clock = new FakeClock(server.clock.now() + clockErrorMs);
    const services = createFakeServices({apiUrl: server.url, clock});
    const phone = new SyncPhone(
      services,
      clinic,
      await server.addMember(clinic.id),
    );
    phones.push(phone);
    return phone;
  }

  /** Returns a synced phone with an empty request log. */
  async function startPhone(clockErrorMs = 0) {
    const phone = await createPhone(clockErrorMs);
    await phone.start();
    phone.requestLog.length = 0;
    return phone;
  }

  function seedRows(rows: {[Table in WritableTable]?: RowByTable[Table][]}) {
    return server.insertRows(testClinic.clinic.id, rows);
  }

  /** Stores a patient with one row in each chart table and nothing unfinished. */
  async function seedChart(startsAt = START_TIME): Promise<RelatedRows> {
    const rows = buildFinishedChart(testClinic.head, startsAt);
    await seedRows(mergeCharts([rows]));
    return rows;
  }

  async function listServerRows(table: WritableTable) {
    const {rows} = await server.pool.query(
      `SELECT * FROM ${table} WHERE clinic_id = $1 ORDER BY synced_at`,
      [testClinic.clinic.id],
    );
    return rows;
  }

  /** Moves every wall clock and runs no timer. */
  function advanceClocks(durationMs: number) {
    for (const {clock} of [server, ...phones]) {
      clock.setTime(clock.now() + durationMs);
    }
  }

  return {
    server,
    createPhone,
    startPhone,
    seedRows,
    seedChart,
    listServerRows,
    advanceClocks,
  };
}

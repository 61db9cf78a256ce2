import {randomBytes} from 'node:crypto';
import {addMinutes, HOUR_MS} from '@chartwren/domain';
import {getAdapter, type AxiosAdapter} from 'axios';
import {createFakeServices, FakeClock} from '../../dev/fakes';
import {buildFinishedChart, buildPatient, mergeCharts} from '../factories';
import {SyncPhone} from '../support/phone/SyncPhone';
import type {TestMember, TestServer} from '../support/server';
import {SeededRandom} from './SeededRandom';
import type {Simulation} from './simulationState';
import {WriteLog} from './WriteLog';

/** A week before the daylight-saving change in New York. */
const START_TIME = '2027-03-07T15:00:00.000Z';
const TIMEZONES = ['UTC', 'America/New_York', 'Asia/Kathmandu'];
const SEEDED_DAY_OFFSETS = [-400, -9, 0, 12];

/** Node's HTTP client and uncompressed replies take the least CPU time. */
const sendOverHttp: AxiosAdapter = request =>
  getAdapter('http')({
    ...request,
    headers: request.headers.concat({'Accept-Encoding': 'identity'}),
    proxy: false,
    maxRedirects: 0,
  });

/** Returns the ids of the stored rows, and the bytes of the stored files. */
async function seedClinic(server: TestServer, author: TestMember) {
  const charts = SEEDED_DAY_OFFSETS.map(dayOffset =>
    buildFinishedChart(author, addMinutes(START_TIME, dayOffset * 24 * 60)),
  );
  const rows = mergeCharts(charts);
  rows.patients.push(buildPatient());
  await server.insertRows(author.clinicId, rows);
  const attachedFiles = new Map(
    charts.map(({attachments}) => [
      attachments.id,
      randomBytes(attachments.size_bytes),
    ]),
  );
  for (const [id, bytes] of attachedFiles) {
    await author.client.uploadFile(id, bytes);
  }
  const rowIds = new Set(
    Object.values(rows).flatMap(tableRows => tableRows.map(row => row.id)),
  );
  return {rowIds, attachedFiles};
}

/** Creates a clinic and three or four stopped phones with wrong clocks. */
export async function createSimulation(
  server: TestServer,
  seed: number,
): Promise<Simulation> {
  const random = new SeededRandom(seed);
  server.clock.setTime(START_TIME);
  const {clinic, head} = await server.createClinic({
    timezone: random.pickItem(TIMEZONES),
  });
  const members = [head];
  const phoneCount = random.pickInteger(3, 4);
  while (members.length < phoneCount) {
    members.push(await server.addMember(clinic.id));
  }
  const phones = members.map(member => {
    const clockErrorMs = random.pickInteger(-9, 9) * HOUR_MS;
    const clock = new FakeClock(server.clock.now() + clockErrorMs);
    return new SyncPhone(
      createFakeServices({apiUrl: server.url, clock, transport: sendOverHttp}),
      clinic,
      member,
    );
  });
  return {
    server,
    clinic,
    phones,
    random,
    writeLog: new WriteLog(),
    ...(await seedClinic(server, head)),
    trace: [],
    violations: [],
    areFaultsEnabled: true,
    refusedPhones: new Set(),
    activeRequests: new Map(),
    delayedPushes: [],
  };
}

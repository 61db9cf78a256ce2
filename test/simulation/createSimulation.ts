import {addMinutes, HOUR_MS, WRITABLE_TABLES} from '@chartwren/domain';
import {createFakeServices, FakeClock} from '../../dev/fakes';
import {buildPatient, buildRelatedRows, type RelatedRows} from '../factories';
import {TestPhone} from '../phone/TestPhone';
import type {TestMember, TestServer} from '../server';
import {SeededRandom} from './SeededRandom';
import type {Simulation} from './simulationState';
import {WriteLog} from './WriteLog';

/** A week before the daylight-saving change in New York. */
const START_TIME = '2027-03-07T15:00:00.000Z';
const TIMEZONES = ['UTC', 'America/New_York', 'Asia/Kathmandu'];
const SEEDED_DAY_OFFSETS = [-400, -9, 0, 12];

function buildSeededChart(author: TestMember, dayOffset: number): RelatedRows {
  const rows = buildRelatedRows(author);
  const startsAt = addMinutes(START_TIME, dayOffset * 24 * 60);
  const endsAt = addMinutes(startsAt, 30);
  return {
    ...rows,
    appointments: {...rows.appointments, starts_at: startsAt, ends_at: endsAt},
    visits: {...rows.visits, started_at: startsAt, ended_at: endsAt},
    attachments: {
      ...rows.attachments,
      upload_state: 'uploaded',
      storage_path: rows.attachments.id,
    },
  };
}

/** Returns the ids of the stored rows. */
async function seedClinic(server: TestServer, author: TestMember) {
  const charts = SEEDED_DAY_OFFSETS.map(dayOffset =>
    buildSeededChart(author, dayOffset),
  );
  const rows = Object.fromEntries(
    WRITABLE_TABLES.map(table => [table, charts.map(chart => chart[table])]),
  );
  rows.patients.push(buildPatient());
  await server.insertRows(author.clinicId, rows);
  return Object.values(rows).flatMap(tableRows => tableRows.map(row => row.id));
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
    return new TestPhone(
      createFakeServices({apiUrl: server.url, clock}),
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
    rowIds: new Set(await seedClinic(server, head)),
    trace: [],
    violations: [],
    areFaultsEnabled: true,
    activeRequests: new Map(),
    delayedPushes: [],
  };
}

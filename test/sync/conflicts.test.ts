import {HOUR_MS, MINUTE_MS} from '@chartwren/domain';
import {readCheckpoint} from '../../src/services/database/syncCheckpoint';
import {buildPatient, type RelatedRows} from '../factories';
import {
  failRequests,
  interceptNextRequest,
} from '../support/phone/networkFaults';
import {setUpSyncTests} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const {startPhone, seedRows, seedChart, listServerRows, advanceClocks} =
  setUpSyncTests();

let chart: RelatedRows;
let phones: Record<string, SyncPhone>;

beforeEach(async () => {
  chart = await seedChart();
  phones = {A: await startPhone(), B: await startPhone(-20 * MINUTE_MS)};
});

async function syncInOrder(phoneNames: string) {
  for (const name of phoneNames) {
    await phones[name].sync.syncNow();
  }
}

function editPhoneNumber(phone: SyncPhone, phoneNumber: string) {
  return phone.updateRow('patients', chart.patients.id, {phone: phoneNumber});
}

describe('concurrent edits', () => {
  it.each(['ABA', 'BAB'])(
    "keeps A's final status and B's reason in sync order %s",
    async order => {
      const {id} = chart.appointments;
      await phones.A.repositories.visits.startForAppointment(id);
      await phones.A.repositories.visits.completeAppointment(id);
      advanceClocks(MINUTE_MS);
      await phones.B.repositories.appointments.updateReason(id, 'Cough');

      await syncInOrder(order);

      const expected = [{status: 'done', reason: 'Cough'}];
      expect(await phones.A.listRows('appointments')).toMatchObject(expected);
      expect(await phones.B.listRows('appointments')).toMatchObject(expected);
    },
  );

  it('lists the lost and the kept value on the phone that lost', async () => {
    await editPhoneNumber(phones.A, '111');
    advanceClocks(MINUTE_MS);
    await editPhoneNumber(phones.B, '222');

    await syncInOrder('BA');

    expect(await phones.A.repositories.conflicts.listItems()).toMatchObject([
      {lost_values: {phone: '111'}, kept_values: {phone: '222'}},
    ]);
  });

  it('brings back a deleted patient for whom another phone recorded a visit', async () => {
    const patient = buildPatient();
    await seedRows({patients: [patient]});
    await phones.A.sync.openChart(patient.id);
    await phones.B.sync.openChart(patient.id);
    await phones.A.repositories.patients.delete(patient.id);
    await phones.B.repositories.visits.startUnscheduled(patient.id);

    await syncInOrder('BA');

    expect(await phones.A.repositories.conflicts.listItems()).toMatchObject([
      {op: 'delete', patient: {deleted: false}},
    ]);
  });
});

describe('wrong clocks', () => {
  it('keeps a correction from a phone that is 20 minutes slow', async () => {
    await editPhoneNumber(phones.A, '111');
    await syncInOrder('AB');
    await editPhoneNumber(phones.B, '222');

    await syncInOrder('B');

    expect(await listServerRows('patients')).toMatchObject([{phone: '222'}]);
  });

  it('does not take an app suspended during a pull for a wrong clock', async () => {
    interceptNextRequest(phones.A, '/sync', async (_request, send) => {
      const response = await send();
      advanceClocks(3 * HOUR_MS);
      return response;
    });

    await phones.A.sync.syncNow();

    expect(await readCheckpoint(phones.A.database)).toMatchObject({
      clock_offset_ms: 0,
    });
  });

  it('uploads an edit made after an offline restart in the year 2000', async () => {
    phones.A.goOffline();
    phones.A.clock.setTime('2000-01-01T00:00:00.000Z');
    await phones.A.restart();
    await phones.A.updateRow('visits', chart.visits.id, {notes: 'Dry cough'});

    await phones.A.goOnline();

    expect(await listServerRows('visits')).toMatchObject([
      {notes: 'Dry cough'},
    ]);
  });
});

describe('an edit that is still queued', () => {
  beforeEach(() => {
    failRequests(phones.B, '/sync/push');
  });

  it("does not hide another phone's allergy", async () => {
    await phones.A.updateRow('patients', chart.patients.id, {
      allergies: ['Latex'],
    });
    await phones.B.updateRow('patients', chart.patients.id, {
      allergies: ['Egg'],
    });

    await syncInOrder('AB');

    expect(await phones.B.listRows('patients')).toMatchObject([
      {allergies: ['Latex', 'Egg']},
    ]);
  });

  it("does not hide another phone's final status", async () => {
    const {id} = chart.appointments;
    await phones.A.repositories.appointments.changeStatus(id, 'cancelled');
    await phones.B.repositories.appointments.changeStatus(id, 'no_show');

    await syncInOrder('AB');

    expect(await phones.B.listRows('appointments')).toMatchObject([
      {status: 'cancelled'},
    ]);
  });
});

import {buildAppointment, buildInsert, buildPatient} from '../factories';
import type {ContractServer} from './support';

const WINDOW = {from: '2027-02-10', to: '2027-02-11'};

export function defineWindowTests(server: ContractServer) {
  /** In Kathmandu, WINDOW runs from 18:15 UTC on 9 February to 18:15 UTC on 11 February. */
  async function bookInKathmandu(starts_at: string, ends_at: string) {
    const {clinic, head} = await server.createClinic({
      timezone: 'Asia/Kathmandu',
    });
    const patient = buildPatient({clinic_id: clinic.id});
    const appointment = buildAppointment({
      clinic_id: clinic.id,
      patient_id: patient.id,
      staff_id: head.staffId,
      starts_at,
      ends_at,
    });
    const results = await head.client.pushChanges([
      buildInsert('patients', patient),
      buildInsert('appointments', appointment),
    ]);
    expect(results).toMatchObject([{status: 'ok'}, {status: 'ok'}]);
    return head.client;
  }

  it.each([
    ['ends as the window starts', '02-09T17:15', '02-09T18:15', 0],
    ['lasts 8 hours into the first minute', '02-09T10:16', '02-09T18:16', 1],
    ['starts in the last minute', '02-11T18:14', '02-11T19:00', 1],
    ['starts as the window ends', '02-11T18:15', '02-11T19:00', 0],
  ])(
    'places an appointment that %s',
    async (_case, start, end, expectedCount) => {
      const client = await bookInKathmandu(
        `2027-${start}:00.000Z`,
        `2027-${end}:00.000Z`,
      );

      const reply = await client.pullRows(WINDOW);

      expect(reply.appointments).toHaveLength(expectedCount);
    },
  );

  it('returns the appointments of a window when nothing changed', async () => {
    const client = await bookInKathmandu(
      '2027-02-10T03:15:00.000Z',
      '2027-02-10T03:45:00.000Z',
    );
    const {cursor} = await client.pullRows();

    const reply = await client.pullRows({...WINDOW, since: cursor});

    expect(reply).toMatchObject({
      cursor,
      appointments: [{starts_at: '2027-02-10T03:15:00.000Z'}],
    });
  });

  it('adds the patients of a window when the page ends before them', async () => {
    const client = await bookInKathmandu(
      '2027-02-10T03:15:00.000Z',
      '2027-02-10T03:45:00.000Z',
    );

    const reply = await client.pullRows({...WINDOW, limit: 1});

    expect(reply).toMatchObject({
      has_more: true,
      patients: [{id: reply.appointments[0].patient_id}],
    });
  });

  it('returns once an appointment that is both changed and in the window', async () => {
    const client = await bookInKathmandu(
      '2027-02-10T03:15:00.000Z',
      '2027-02-10T03:45:00.000Z',
    );

    const reply = await client.pullRows({
      ...WINDOW,
      since: '1970-01-01T00:00:00Z',
    });

    expect(reply.appointments).toHaveLength(1);
  });
}

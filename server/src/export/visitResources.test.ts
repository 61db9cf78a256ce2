import {buildAppointment, buildVisit} from '../../../test/factories';
import {
  toAppointment,
  toDiagnosisConditions,
  toEncounter,
} from './visitResources';

it.each([
  ['scheduled', 'booked'],
  ['in_progress', 'arrived'],
  ['done', 'fulfilled'],
  ['cancelled', 'cancelled'],
  ['no_show', 'noshow'],
] as const)('writes a %s appointment as %s', (status, expected) => {
  const appointment = {
    ...buildAppointment({status}),
    is_patient_deleted: false,
  };

  expect(toAppointment(appointment)).toMatchObject({
    status: expected,
    reasonCode: [{text: 'Check-up'}],
    start: appointment.starts_at,
    end: appointment.ends_at,
  });
});

it.each([
  [{}, 'in-progress'],
  [{ended_at: '2027-02-10T09:20:00.000Z'}, 'finished'],
  [{entered_in_error: true}, 'entered-in-error'],
])('writes a visit with %j as %s', (values, expected) => {
  expect(toEncounter(buildVisit(values)).status).toBe(expected);
});

it("writes the complaint as the encounter's reason", () => {
  expect(toEncounter(buildVisit({complaint: 'Cough'})).reasonCode).toEqual([
    {text: 'Cough'},
  ]);
});

it('writes the diagnosis as a condition of the encounter', () => {
  const visit = buildVisit({diagnosis: 'Gout'});

  expect(toDiagnosisConditions(visit)).toMatchObject([
    {code: {text: 'Gout'}, encounter: {reference: `Encounter/${visit.id}`}},
  ]);
});

it('marks the diagnosis of a visit that was entered in error', () => {
  const visit = buildVisit({diagnosis: 'Gout', entered_in_error: true});

  expect(toDiagnosisConditions(visit)).toMatchObject([
    {verificationStatus: {coding: [{code: 'entered-in-error'}]}},
  ]);
});

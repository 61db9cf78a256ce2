import {buildPrescription, buildStaffMember} from '../../../test/factories';
import {toMedicationRequest} from './medicationRequest';

const COURSE = {start_date: '2027-02-10', duration_days: 7};

it.each([
  [{}, '2027-02-16', 'active'],
  [{}, '2027-02-17', 'completed'],
  [{duration_days: null}, '2030-01-01', 'active'],
  [{status: 'ended'}, '2027-02-11', 'stopped'],
  [{status: 'ended', entered_in_error: true}, '2027-02-11', 'entered-in-error'],
] as const)(
  'writes a prescription with %j on %s as %s',
  (values, today, expected) => {
    const prescription = buildPrescription({...COURSE, ...values});

    expect(toMedicationRequest(prescription, today).status).toBe(expected);
  },
);

it('keeps the drug, dose, frequency and duration', () => {
  expect(
    toMedicationRequest(buildPrescription(COURSE), '2027-02-10'),
  ).toMatchObject({
    medicationCodeableConcept: {text: 'Amoxicillin'},
    dosageInstruction: [
      {
        text: '500 mg, Three times daily',
        timing: {
          repeat: {boundsPeriod: {start: '2027-02-10', end: '2027-02-16'}},
        },
      },
    ],
    dispenseRequest: {expectedSupplyDuration: {value: 7, code: 'd'}},
  });
});

it('names the prescriber', () => {
  const {id} = buildStaffMember();
  const prescription = buildPrescription({created_by: id});

  expect(toMedicationRequest(prescription, '2027-02-10').requester).toEqual({
    reference: `Practitioner/${id}`,
  });
});

it('references the prescription that a renewal ended', () => {
  const {id} = buildPrescription();
  const renewal = buildPrescription({prior_prescription_id: id});

  expect(toMedicationRequest(renewal, '2027-02-10').priorPrescription).toEqual({
    reference: `MedicationRequest/${id}`,
  });
});

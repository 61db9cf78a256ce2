import {ZodError} from 'zod';
import {buildPrescription} from '../../../../test/factories';
import {
  createVisitStore,
  type VisitStore,
} from '../../../../test/support/phone/createVisitStore';
import type {PrescriptionRepository} from './PrescriptionRepository';

let store: VisitStore;
let prescriptions: PrescriptionRepository;

beforeEach(async () => {
  store = await createVisitStore();
  prescriptions = store.repositories.prescriptions;
});

function renewPrescription(dose: string, visit_id = store.visitId) {
  const {id, drug, frequency, duration_days, start_date} =
    store.rows.prescriptions;
  return prescriptions.create(
    {visit_id, drug, dose, frequency, duration_days, start_date},
    id,
  );
}

it('ends the prescription that a new one renews', async () => {
  await renewPrescription('250 mg');

  expect(await prescriptions.listByVisit(store.visitId)).toMatchObject([
    {dose: '500 mg', status: 'ended'},
    {dose: '250 mg', status: 'active'},
  ]);
});

it('keeps the renewed prescription active if the new one is invalid', async () => {
  await expect(renewPrescription('')).rejects.toThrow(ZodError);

  expect(await prescriptions.listByVisit(store.visitId)).toMatchObject([
    {status: 'active'},
  ]);
});

describe('a renewal entered in error', () => {
  async function getRenewedStatus() {
    const [renewed] = await prescriptions.listByVisit(store.visitId);
    return renewed.status;
  }

  it('reactivates the prescription that it ended', async () => {
    const renewal = await renewPrescription('250 mg');

    await prescriptions.markEnteredInError(renewal.id);

    expect(await getRenewedStatus()).toBe('active');
  });

  it('reactivates it when the whole visit is marked', async () => {
    const {visits} = store.repositories;
    const visit = await visits.startUnscheduled(store.patientId);
    await renewPrescription('250 mg', visit.id);

    await visits.markEnteredInError(visit.id);

    expect(await getRenewedStatus()).toBe('active');
  });

  it('does not reactivate a drug that was stopped since', async () => {
    const renewal = await renewPrescription('250 mg');
    await prescriptions.stop(renewal.id);

    await prescriptions.markEnteredInError(renewal.id);

    expect(await getRenewedStatus()).toBe('ended');
  });

  it('does not reactivate a drug that was stopped before', async () => {
    await prescriptions.stop(store.rows.prescriptions.id);
    const renewal = await renewPrescription('250 mg');

    await prescriptions.markEnteredInError(renewal.id);

    expect(await getRenewedStatus()).toBe('ended');
  });

  it('does not reactivate a drug that was prescribed again', async () => {
    const renewal = await renewPrescription('250 mg');
    await store.storeRows('prescriptions', [
      buildPrescription({patient_id: store.patientId}),
    ]);

    await prescriptions.markEnteredInError(renewal.id);

    expect(await getRenewedStatus()).toBe('ended');
  });
});

it('lists drug names by use, without those entered in error', async () => {
  await store.storeRows('prescriptions', [
    buildPrescription({drug: 'Ramipril'}),
    buildPrescription({drug: 'Ramipril'}),
    buildPrescription({drug: 'Ramprill', entered_in_error: true}),
  ]);

  expect(await prescriptions.listDrugNames()).toEqual([
    'Ramipril',
    'Amoxicillin',
  ]);
});

import {ZodError} from 'zod';
import {buildPrescription} from '../../../../test/factories';
import {
  createVisitStore,
  type VisitStore,
} from '../../../../test/visits/createVisitStore';
import type {PrescriptionRepository} from './PrescriptionRepository';

let store: VisitStore;
let prescriptions: PrescriptionRepository;

beforeEach(async () => {
  store = await createVisitStore();
  prescriptions = store.repositories.prescriptions;
});

function renewPrescription(dose: string) {
  const {id, visit_id, drug, frequency, duration_days, start_date} =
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

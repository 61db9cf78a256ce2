import {setUpSyncTests} from '../support/phone/setUpSyncTests';

const {startPhone, seedChart} = setUpSyncTests();

it('reactivates a prescription when another phone marks its renewal', async () => {
  const {prescriptions: prior} = await seedChart();
  const {visit_id, drug, dose, frequency, duration_days, start_date} = prior;
  const phoneA = await startPhone();
  const phoneB = await startPhone();
  const renewal = await phoneA.repositories.prescriptions.create(
    {visit_id, drug, dose, frequency, duration_days, start_date},
    prior.id,
  );
  await phoneA.sync.syncNow();
  await phoneB.sync.syncNow();

  await phoneB.repositories.prescriptions.markEnteredInError(renewal.id);
  await phoneB.sync.syncNow();
  await phoneA.sync.syncNow();

  expect(
    await phoneA.repositories.prescriptions.listByVisit(visit_id),
  ).toMatchObject([
    {id: prior.id, status: 'active'},
    {id: renewal.id, entered_in_error: true},
  ]);
});

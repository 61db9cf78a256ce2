import {
  DAY_MS,
  measurementValuesSchema,
  type Measurement,
  type Visit,
} from '@chartwren/domain';
import {buildMeasurement, buildVisit} from '../../../../test/factories';
import {createTestStore} from '../../../../test/support/phone/TestStore';
import {updateCheckpoint} from '../syncCheckpoint';

const visit = buildVisit();
const patientId = visit.patient_id;

function buildReading(date: string, overrides: Partial<Measurement> = {}) {
  return buildMeasurement({
    patient_id: patientId,
    measured_at: `${date}T09:00:00.000Z`,
    ...overrides,
  });
}

async function createRepository(...measurements: Measurement[]) {
  const store = await createTestStore();
  await store.storeRows('visits', [visit]);
  await store.storeRows('measurements', measurements);
  return store.repositories.measurements;
}

describe('MeasurementRepository', () => {
  const older = buildReading('2026-10-09');
  const newer = buildReading('2027-01-08');

  it("dates a typed measurement by the server's clock if the phone is a day ahead", async () => {
    const {database, repositories} = await createTestStore();
    await database.transaction(transaction =>
      updateCheckpoint(transaction, {clock_offset_ms: -DAY_MS}),
    );

    const measurement = await repositories.measurements.createManual({
      ...measurementValuesSchema.parse({type: 'weight', weight_kg: 71.4}),
      patient_id: patientId,
      visit_id: null,
    });

    expect(measurement.measured_at).toBe('2027-01-07T09:00:00.000Z');
  });

  it('lists the latest measurement of each type', async () => {
    const weight = buildReading('2025-05-01', {type: 'weight'});
    const measurements = await createRepository(newer, older, weight);

    expect(await measurements.listLatest(patientId, 1)).toMatchObject({
      bp: [{id: newer.id}],
      weight: [{id: weight.id}],
      glucose: [],
    });
  });

  it('leaves a measurement entered in error out of the latest vitals', async () => {
    const measurements = await createRepository(older, newer);

    await measurements.markEnteredInError(newer.id);

    expect(await measurements.listLatest(patientId, 10)).toMatchObject({
      bp: [{id: older.id}],
    });
  });

  it('keeps a measurement entered in error in the history', async () => {
    const measurements = await createRepository(older, newer);

    await measurements.markEnteredInError(newer.id);

    expect(await measurements.listByType(patientId, 'bp', 10)).toMatchObject([
      {id: newer.id, entered_in_error: true},
      {id: older.id},
    ]);
  });

  it('lists only the measurements linked to a visit', async () => {
    const linked = buildReading('2027-01-08', {visit_id: visit.id});
    const measurements = await createRepository(older, linked);

    expect(await measurements.listByVisit(visit.id)).toMatchObject([
      {id: linked.id},
    ]);
  });
});

describe('a measurement without a visit', () => {
  function buildOpenVisit(started_at = '2027-01-08T08:30:00.000Z') {
    return buildVisit({patient_id: patientId, started_at});
  }

  async function createWeightDuringVisits(...visits: Visit[]) {
    const store = await createTestStore();
    await store.storeRows('visits', visits);
    return store.repositories.measurements.createManual({
      ...measurementValuesSchema.parse({type: 'weight', weight_kg: 71.4}),
      patient_id: patientId,
      visit_id: null,
    });
  }

  it("joins the patient's visit in progress", async () => {
    const openVisit = buildOpenVisit();

    expect((await createWeightDuringVisits(openVisit)).visit_id).toBe(
      openVisit.id,
    );
  });

  it('joins neither of two visits in progress', async () => {
    const weight = await createWeightDuringVisits(
      buildOpenVisit(),
      buildOpenVisit(),
    );

    expect(weight.visit_id).toBeNull();
  });

  it('does not join an unfinished visit of an earlier day', async () => {
    const unfinishedVisit = buildOpenVisit('2027-01-07T16:00:00.000Z');

    expect(
      (await createWeightDuringVisits(unfinishedVisit)).visit_id,
    ).toBeNull();
  });
});

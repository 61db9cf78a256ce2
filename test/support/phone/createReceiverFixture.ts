import {createFakeServices, FakeDatabaseAdapter} from '../../../dev/fakes';
import {addResult} from '../../../src/services/bluetooth/batchResult';
import {ReadingReceiver} from '../../../src/services/bluetooth/ReadingReceiver';
import {buildPatient, buildVisit} from '../../factories';
import {createTestStore} from './TestStore';

/** Long enough for a device to be found, to transfer and for its batch to end. */
export const TRANSFER_MS = 2_000;

export function getDeviceIdentity({id, type, name}) {
  return {id, type, name, advertised_name: name};
}

/** A phone with an open visit, and the three simulated devices. */
export async function createReceiverFixture() {
  const database = new FakeDatabaseAdapter();
  const store = await createTestStore(database);
  const services = {...createFakeServices({clock: store.clock}), database};
  const {repositories, clinicId: clinic_id} = store;
  const patient = buildPatient({clinic_id});
  const visit = buildVisit({clinic_id, patient_id: patient.id});
  await store.storeRows('patients', [patient]);
  await store.storeRows('visits', [visit]);
  let results = [];

  /** Pairs the devices and opens Take reading, then lets `elapsedMs` pass. */
  async function startReceiver({elapsedMs = 5_000, ...options} = {}) {
    const pairedDevices = services.bluetooth.devices.map(getDeviceIdentity);
    for (const device of pairedDevices) {
      await repositories.devices.add(device);
    }
    const receiver = new ReadingReceiver({
      services,
      repositories,
      timezone: 'UTC',
      visitId: visit.id,
      getPairedDevices: () => pairedDevices,
      onStatusChange: jest.fn(),
      onConnectionChange: jest.fn(),
      onResult: result => (results = addResult(results, result)),
      ...options,
    });
    receiver.start();
    await services.clock.advance(elapsedMs);
    return receiver;
  }

  return {
    services,
    repositories,
    visit,
    monitor: services.bluetooth.monitor,
    scale: services.bluetooth.scale,
    meter: services.bluetooth.meter,
    store,
    startReceiver,
    advanceTime: (durationMs = TRANSFER_MS) =>
      services.clock.advance(durationMs),
    getResults: () => results,
    listMeasurements: () => repositories.measurements.listByVisit(visit.id),
    listUnassigned: () => repositories.readings.listUnassigned(),
  };
}

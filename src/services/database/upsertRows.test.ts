import {buildPatient} from '../../../test/factories';
import {createTestStore} from '../../../test/support/phone/TestStore';
import {getRow} from './readRows';
import {advanceSyncTimestamps} from './upsertRows';

describe('upsertRows', () => {
  const patient = buildPatient({allergies: ['Penicillin'], phone: null});

  async function createStoreWithListener() {
    const store = await createTestStore();
    const onCommit = jest.fn();
    await store.storeRows('patients', [patient]);
    store.database.subscribe(onCommit);
    return {store, onCommit};
  }

  it('reports no change for a row that equals the stored row', async () => {
    const {store, onCommit} = await createStoreWithListener();

    await store.storeRows('patients', [patient]);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('reports a change for a row that only replaces a null', async () => {
    const {store, onCommit} = await createStoreWithListener();

    await store.storeRows('patients', [{...patient, phone: '555 0100'}]);

    expect(onCommit).toHaveBeenCalledWith(new Set(['patients']));
  });
});

describe('advanceSyncTimestamps', () => {
  const EARLIER = '2027-02-10T09:00:00.000Z';
  const LATER = '2027-02-10T09:05:00.000Z';

  it.each([
    [null, EARLIER, EARLIER],
    [EARLIER, LATER, LATER],
    [LATER, EARLIER, LATER],
  ])(
    'advances synced_at %s by a row of %s to %s',
    async (stored, received, expected) => {
      const store = await createTestStore();
      const patient = buildPatient({synced_at: stored});
      await store.storeRows('patients', [patient]);

      await store.database.transaction(transaction =>
        advanceSyncTimestamps(transaction, 'patients', [
          {...patient, synced_at: received},
        ]),
      );

      expect(await getRow(store.database, 'patients', patient.id)).toEqual({
        ...patient,
        synced_at: expected,
      });
    },
  );
});

import {buildPatient} from '../../../test/factories';
import {createTestStore} from '../../../test/support/phone/TestStore';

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

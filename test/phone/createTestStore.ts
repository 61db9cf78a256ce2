import {FakeClock} from '../../dev/fakes/FakeClock';
import {FakeDatabaseAdapter} from '../../dev/fakes/FakeDatabaseAdapter';
import {buildClinic, buildStaffMember} from '../factories';
import {TestStore} from './TestStore';

export type {TestStore};

/** Returns a store that holds only a clinic and its member, without a server. */
export async function createTestStore(
  adapter = new FakeDatabaseAdapter(),
): Promise<TestStore> {
  const clinic = buildClinic();
  const member = buildStaffMember();
  const store = new TestStore(new FakeClock(), clinic.id, member.id);
  await store.openDatabase(adapter);
  await store.storeRows('clinics', [clinic]);
  await store.storeRows('staff_members', [member]);
  return store;
}

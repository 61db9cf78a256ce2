import {WRITABLE_TABLES, type Visit} from '@chartwren/domain';
import {getRow} from '../../../src/services/database/readRows';
import {buildRelatedRows} from '../../factories';
import {createTestStore} from './TestStore';

/** Returns a store with one open visit, its in-progress appointment and its contents. */
export async function createVisitStore() {
  const store = await createTestStore();
  const rows = buildRelatedRows(store);
  rows.appointments.status = 'in_progress';
  for (const table of WRITABLE_TABLES) {
    await store.storeRows(table, [rows[table]]);
  }

  const getVisit = () => getRow(store.database, 'visits', rows.visits.id);

  return {
    ...store,
    rows,
    visitId: rows.visits.id,
    patientId: rows.patients.id,
    appointmentId: rows.appointments.id,
    getVisit,
    getAppointment: () =>
      getRow(store.database, 'appointments', rows.appointments.id),
    /** Changes the visit as a pull does, without a pending change. */
    async syncVisit(changes: Partial<Visit>) {
      await store.storeRows('visits', [{...(await getVisit()), ...changes}]);
    },
  };
}

export type VisitStore = Awaited<ReturnType<typeof createVisitStore>>;

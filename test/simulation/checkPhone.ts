import {isDeepStrictEqual} from 'node:util';
import {
  addDays,
  doRangesOverlap,
  getDayBounds,
  listDates,
  SYNCED_TABLES,
  type RowByTable,
  type SyncedTable,
} from '@chartwren/domain';
import type {SyncPhone} from '../support/phone/SyncPhone';
import {getToday} from './events';
import type {ServerState} from './serverState';
import type {Simulation} from './simulationState';

type Row = RowByTable[SyncedTable];

/**
 * Returns a predicate for the rows that `phone` must hold: today's window with
 * its charts, and every day and chart that it has marked as downloaded.
 */
async function createScopePredicate(
  simulation: Simulation,
  phone: SyncPhone,
  state: ServerState,
) {
  const getBounds = (date: string) =>
    getDayBounds(date, simulation.clinic.timezone);
  const today = getToday(simulation);
  const windowDays = listDates(addDays(today, -7), addDays(today, 7)).map(
    getBounds,
  );
  const markedDays = await phone.database.query<{date: string}>(
    'SELECT date FROM downloaded_days',
  );
  const markedCharts = await phone.database.query<{patient_id: string}>(
    'SELECT patient_id FROM downloaded_charts',
  );
  const windowAppointments = state.appointments.filter(appointment =>
    windowDays.some(day => doRangesOverlap(day, appointment)),
  );
  const days = [...windowDays, ...markedDays.map(({date}) => getBounds(date))];
  const patientIds = new Set(
    [...markedCharts, ...windowAppointments].map(row => row.patient_id),
  );
  return (row: Row) =>
    !('patient_id' in row) ||
    patientIds.has(row.patient_id) ||
    ('starts_at' in row && days.some(day => doRangesOverlap(day, row)));
}

/** Returns how `phone` differs from the server, and whether its queue is stuck. */
export async function checkPhone(
  simulation: Simulation,
  phone: SyncPhone,
  state: ServerState,
): Promise<string[]> {
  const violations = (await phone.listChanges()).map(
    change => `stuck change ${JSON.stringify(change)}`,
  );
  const isInScope = await createScopePredicate(simulation, phone, state);
  for (const table of SYNCED_TABLES) {
    const serverRows: Row[] = state[table];
    const phoneRows: Row[] = await phone.listRows(table);
    const ids = [...phoneRows, ...serverRows.filter(isInScope)].map(
      row => row.id,
    );
    for (const id of new Set(ids)) {
      const actual = phoneRows.find(row => row.id === id);
      const expected = serverRows.find(row => row.id === id);
      if (!isDeepStrictEqual({...actual}, {...expected})) {
        violations.push(
          `diverged ${table} row ${JSON.stringify({actual, expected})}`,
        );
      }
    }
  }
  const phoneIndex = simulation.phones.indexOf(phone);
  return violations.map(violation => `phone ${phoneIndex}: ${violation}`);
}

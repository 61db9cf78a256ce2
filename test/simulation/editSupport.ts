import {
  createRange,
  HOUR_MS,
  toTimestamp,
  type RowByTable,
  type WritableTable,
} from '@chartwren/domain';
import type {SyncPhone} from '../support/phone/SyncPhone';
import type {Simulation, SimulationAction} from './simulationState';

interface RowActionOptions<Table extends WritableTable> {
  weight: number;
  table: Table;
  isEligible?: (row: RowByTable[Table]) => boolean;
  run: (
    row: RowByTable[Table],
    phone: SyncPhone,
    simulation: Simulation,
  ) => Promise<unknown>;
}

/** Returns an action on a random eligible row of the phone, if it has one. */
export function createRowAction<Table extends WritableTable>({
  weight,
  table,
  isEligible = () => true,
  run,
}: RowActionOptions<Table>): SimulationAction {
  return {
    weight,
    run: async (simulation, phone) => {
      const rowIds = [...simulation.rowIds];
      const rows = (await phone.listRows(table))
        .filter(row => !('deleted' in row && row.deleted) && isEligible(row))
        .sort(
          (first, second) =>
            rowIds.indexOf(first.id) - rowIds.indexOf(second.id),
        );
      if (rows.length > 0) {
        await run(simulation.random.pickItem(rows), phone, simulation);
      }
    },
  };
}

/** Returns a text that no other edit of the run writes or contains. */
export function createUniqueText(simulation: Simulation): string {
  return `[text ${simulation.trace.length}]`;
}

export function pickTimeRange({random, server}: Simulation) {
  const startsAtMs =
    server.clock.now() + random.pickInteger(-240, 480) * HOUR_MS;
  return createRange(toTimestamp(startsAtMs), random.pickItem([5, 30, 480]));
}

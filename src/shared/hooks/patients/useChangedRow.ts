import {
  isRowCreation,
  type HistoryEntry,
  type RowByTable,
  type WritableTable,
} from '@chartwren/domain';
import {findRow} from '../../../services/database/readRows';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

type Row = RowByTable[WritableTable];

/** Returns the row that `entry` inserted, or the phone's copy of the row that it changed. */
export function useChangedRow(entry: HistoryEntry): Row | null {
  const {database} = useAccount();
  const {table, row_id: rowId} = entry;
  const isInsert = isRowCreation(entry);
  const {data: storedRow = null} = useLocalQuery({
    queryKey: ['changedRow', table, rowId],
    tables: [table],
    queryFn: () => findRow(database, table, rowId),
    enabled: !isInsert,
  });
  return isInsert ? (entry.new_values as unknown as Row) : storedRow;
}

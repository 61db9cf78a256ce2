import {randomUUID} from 'node:crypto';
import {
  addCurrentRows,
  applyChanges,
  createPushState,
  toHistoryReply,
  toServerRow,
  toTimestamp,
  WRITABLE_TABLES,
  type ChangeLogEntry,
  type Clinic,
  type HistoryReply,
  type ParsedHistoryQuery,
  type PushResult,
  type ServerRow,
  type StaffMember,
  type StoredRow,
  type SyncedTable,
  type Timestamp,
  type UnvalidatedChange,
  type WritableTable,
} from '@chartwren/domain';
import type {Clock} from '../../server/src/dependencies';
import {ApiError} from '../../server/src/errors';

function hasEffect(entry: ChangeLogEntry): boolean {
  return Object.keys({...entry.new_values, ...entry.lost_values}).length > 0;
}

/** One clinic's rows, change log and files in memory. */
export class FakeClinic {
  readonly row: ServerRow<'clinics'>;
  readonly members = new Map<string, ServerRow<'staff_members'>>();
  readonly files = new Map<string, Buffer>();
  lastSyncedAt: Timestamp = toTimestamp(0);
  syncGeneration = randomUUID();
  restoredThrough: Timestamp | null = null;
  private readonly state = createPushState();
  private readonly changeLog: ChangeLogEntry[] = [];
  private readonly clock: Clock;

  constructor(clinic: Clinic, clock: Clock) {
    this.clock = clock;
    this.row = this.stampRow(clinic);
  }

  writeMember(member: StaffMember): StaffMember {
    const row = this.stampRow(member);
    this.members.set(row.id, row);
    this.state.staffIds.add(row.id);
    return row;
  }

  writeRow(table: WritableTable, row: StoredRow) {
    this.state.rows[table].set(row.id, this.stampRow(row));
  }

  getRow(table: WritableTable, id: string): StoredRow {
    const row = this.state.rows[table].get(id);
    if (!row) {
      throw new ApiError(404, 'not_found', `${table} has no row ${id}`);
    }
    return row;
  }

  listRows(table: SyncedTable): ServerRow[] {
    switch (table) {
      case 'clinics':
        return [this.row];
      case 'staff_members':
        return [...this.members.values()];
      default:
        return [...this.state.rows[table].values()].map(toServerRow);
    }
  }

  pushChanges(staffId: string, changes: UnvalidatedChange[]): PushResult[] {
    const {results, changedRows, logEntries} = applyChanges(
      changes,
      this.state,
      {
        clinicId: this.row.id,
        staffId,
        now: toTimestamp(this.clock.now()),
      },
    );
    for (const table of WRITABLE_TABLES) {
      changedRows[table].forEach(row => this.writeRow(table, row));
    }
    this.changeLog.push(...logEntries);
    return addCurrentRows(results, changes, this.state.rows);
  }

  readHistory(
    patientId: string,
    {before = Infinity, limit}: ParsedHistoryQuery,
  ): HistoryReply {
    const patient = this.getRow('patients', patientId);
    const entries = this.changeLog
      .map((entry, index) => ({
        ...entry,
        sequence: index + 1,
        staff_name: this.members.get(entry.staff_id!)!.display_name,
      }))
      .filter(
        entry => entry.patient_id === patient.id && entry.sequence < before,
      )
      .filter(hasEffect);
    return toHistoryReply(entries.reverse(), limit);
  }

  renewSyncGeneration() {
    this.syncGeneration = randomUUID();
    this.restoredThrough ??= this.lastSyncedAt;
  }

  private stampRow<Row>(row: Row): Row & {synced_at: Timestamp} {
    const nextMs = Math.max(
      this.clock.now(),
      Date.parse(this.lastSyncedAt) + 1,
    );
    this.lastSyncedAt = toTimestamp(nextMs);
    return {...row, synced_at: this.lastSyncedAt};
  }
}

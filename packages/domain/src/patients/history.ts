import {VISIT_TEXT_FIELDS} from '../rows';
import type {HistoryEntry} from '../sync';

/** True for an insert, and for a row that a phone sent again after a server restore. */
export function isRowCreation(entry: HistoryEntry): boolean {
  return (
    Object.keys(entry.new_values).length > 0 &&
    Object.keys(entry.replaced_values).length === 0
  );
}

/** Returns whether `newer` only adds to the text that the same author saved in `older`. */
function continuesText(newer: HistoryEntry, older: HistoryEntry): boolean {
  const entries = [newer, older];
  const field = VISIT_TEXT_FIELDS.find(name =>
    entries.every(entry => name in entry.new_values),
  );
  return (
    field !== undefined &&
    newer.row_id === older.row_id &&
    newer.staff_id === older.staff_id &&
    entries.every(
      entry =>
        entry.status === 'ok' && Object.keys(entry.new_values).length === 1,
    ) &&
    String(newer.new_values[field]).startsWith(String(older.new_values[field]))
  );
}

/**
 * Merges each run of autosaves of one growing text in `entries`, which are
 * newest first. An entry whose text was later changed or removed is kept.
 */
export function mergeAutosaveEntries(entries: HistoryEntry[]): HistoryEntry[] {
  const mergedEntries: HistoryEntry[] = [];
  for (const entry of entries) {
    const newer = mergedEntries.at(-1);
    if (newer && continuesText(newer, entry)) {
      newer.replaced_values = entry.replaced_values;
    } else {
      mergedEntries.push({...entry});
    }
  }
  return mergedEntries;
}

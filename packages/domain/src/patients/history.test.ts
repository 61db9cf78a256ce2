import type {HistoryEntry} from '../sync';
import {mergeAutosaveEntries} from './history';

function buildAutosave(
  replacedNotes: string,
  notes: string,
  staffId = 'doctor',
) {
  return {
    table: 'visits',
    row_id: 'visit',
    staff_id: staffId,
    status: 'ok',
    new_values: {notes},
    replaced_values: {notes: replacedNotes},
  } as Partial<HistoryEntry> as HistoryEntry;
}

describe('mergeAutosaveEntries', () => {
  it('merges the autosaves of a growing note', () => {
    const entries = [
      buildAutosave('Dry cough', 'Dry cough, no fever'),
      buildAutosave('Dry', 'Dry cough'),
      buildAutosave('', 'Dry'),
    ];

    expect(mergeAutosaveEntries(entries)).toEqual([
      buildAutosave('', 'Dry cough, no fever'),
    ]);
  });

  it('keeps text that a later autosave removed', () => {
    const entries = [
      buildAutosave('Chest pain', 'Cough'),
      buildAutosave('', 'Chest pain'),
    ];

    expect(mergeAutosaveEntries(entries)).toEqual(entries);
  });

  it('keeps the entries of two authors apart', () => {
    const entries = [
      buildAutosave('Dry', 'Dry cough', 'nurse'),
      buildAutosave('', 'Dry'),
    ];

    expect(mergeAutosaveEntries(entries)).toEqual(entries);
  });
});

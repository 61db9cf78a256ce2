import {splitSearchWords, type PatientDetails} from '@chartwren/domain';

export interface IndexEntry {
  details: PatientDetails;
  /** The name's words in sorted order, so that `Reek, Tomas` equals `Tomas Reek`. */
  nameKey: string;
}

type EntriesByRecordNumber<Entry> = Map<string | null, Entry[]>;

export function addNameKey<Source extends {details: PatientDetails}>(
  source: Source,
): Source & IndexEntry {
  const nameKey = splitSearchWords(source.details.full_name).sort().join(' ');
  // V8 is several times slower at adding a property after a leading spread.
  return {nameKey, ...source};
}

function getPersonKey({details, nameKey}: IndexEntry): string {
  return `${details.birth_date} ${nameKey}`;
}

/** Leaves out leading zeros, which a spreadsheet drops when it saves a file again. */
function getUnpaddedRecordNumber({details}: IndexEntry): string | null {
  return details.record_number?.replace(/^0+/, '').toLowerCase() ?? null;
}

function appendEntry<Entry>(
  map: EntriesByRecordNumber<Entry>,
  key: string | null,
  entry: Entry,
): void {
  const entries = map.get(key) ?? [];
  entries.push(entry);
  map.set(key, entries);
}

export class PatientIndex<Entry extends IndexEntry> {
  private readonly byRecordNumber: EntriesByRecordNumber<Entry> = new Map();
  private readonly byPerson = new Map<string, EntriesByRecordNumber<Entry>>();

  addEntry(entry: Entry): void {
    const personKey = getPersonKey(entry);
    const namesakes = this.byPerson.get(personKey) ?? new Map();
    appendEntry(namesakes, getUnpaddedRecordNumber(entry), entry);
    this.byPerson.set(personKey, namesakes);
    if (entry.details.record_number !== null) {
      appendEntry(this.byRecordNumber, entry.details.record_number, entry);
    }
  }

  /** Returns the entries with `query`'s record number, or its name and birth date. */
  findMatches(query: IndexEntry): Entry[] {
    return [
      ...(this.byRecordNumber.get(query.details.record_number) ?? []),
      ...this.findNamesakes(query),
    ];
  }

  /** Leaves out namesakes whose record number shows them to be another person. */
  private findNamesakes(query: IndexEntry): Entry[] {
    const namesakes = this.byPerson.get(getPersonKey(query));
    if (!namesakes) {
      return [];
    }
    const recordNumber = getUnpaddedRecordNumber(query);
    const keys =
      recordNumber === null ? [...namesakes.keys()] : [recordNumber, null];
    return keys.flatMap(key => namesakes.get(key) ?? []);
  }
}

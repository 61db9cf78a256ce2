import {isDeepStrictEqual} from 'node:util';
import type {PatientDetails} from '@chartwren/domain';
import {assertNoProblems, type RowProblem} from './ImportError';
import {addNameKey, PatientIndex, type IndexEntry} from './PatientIndex';
import type {ListedPatient} from './patientList';

type ListedEntry = ListedPatient & IndexEntry;

export interface ImportPlan {
  newPatients: PatientDetails[];
  /** Rows that repeat an earlier row of the file. */
  repeatedCount: number;
  /** Rows whose patient the clinic already has. */
  existingCount: number;
  /** Those of them with values that the clinic's `patient` never had. */
  differingRows: {line: number; patient: PatientDetails}[];
}

function hasSameValues(first: IndexEntry, second: IndexEntry): boolean {
  return isDeepStrictEqual(
    {...first.details, full_name: first.details.full_name.toLowerCase()},
    {...second.details, full_name: second.details.full_name.toLowerCase()},
  );
}

/** Without a record number, an ignored column may be all that tells two people apart. */
function isRepeat(earlier: ListedEntry, entry: ListedEntry): boolean {
  return entry.details.record_number === null
    ? isDeepStrictEqual(earlier.cells, entry.cells)
    : hasSameValues(earlier, entry);
}

/** Drops exact repeats, and reports two rows that disagree about one patient. */
function removeRepeats(
  entries: ListedEntry[],
  problems: RowProblem[],
): ListedEntry[] {
  const index = new PatientIndex<ListedEntry>();
  const uniqueEntries: ListedEntry[] = [];
  for (const entry of entries) {
    const earlier = index.findMatches(entry).at(0);
    if (!earlier) {
      index.addEntry(entry);
      uniqueEntries.push(entry);
    } else if (!isRepeat(earlier, entry)) {
      problems.push({
        line: entry.line,
        cause: `same record number, or same name and birth date, as line ${earlier.line}, but other values; merge the rows or give them different record numbers`,
      });
    }
  }
  return uniqueEntries;
}

/** One record number is one person if the name or the birth date agrees too. */
function sharesNameOrBirthDate(first: IndexEntry, second: IndexEntry): boolean {
  return (
    first.nameKey === second.nameKey ||
    first.details.birth_date === second.details.birth_date
  );
}

/** Decides which of `patients` are new to a clinic that has `knownPatients`. */
export function planImport(
  patients: ListedPatient[],
  knownPatients: PatientDetails[],
): ImportPlan {
  const knownIndex = new PatientIndex();
  knownPatients.forEach(details => knownIndex.addEntry(addNameKey({details})));
  const problems: RowProblem[] = [];
  const entries = removeRepeats(patients.map(addNameKey), problems);

  const newPatients: PatientDetails[] = [];
  const differingRows: ImportPlan['differingRows'] = [];
  const lineByMatch = new Map<IndexEntry, number>();
  for (const entry of entries) {
    const {line, details} = entry;
    const matches = knownIndex.findMatches(entry);
    const match = matches.find(other => sharesNameOrBirthDate(other, entry));
    if (matches.length === 0) {
      newPatients.push(details);
    } else if (!match) {
      const cause = 'record number belongs to another patient of the clinic';
      problems.push({line, cause});
    } else if (lineByMatch.has(match)) {
      const otherLine = lineByMatch.get(match);
      const cause = `matches the same patient of the clinic as line ${otherLine}; give that patient a record number in the app`;
      problems.push({line, cause});
    } else {
      lineByMatch.set(match, line);
      if (!matches.some(other => hasSameValues(other, entry))) {
        differingRows.push({line, patient: match.details});
      }
    }
  }

  assertNoProblems(problems);
  return {
    newPatients,
    repeatedCount: patients.length - entries.length,
    existingCount: entries.length - newPatients.length,
    differingRows,
  };
}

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
  /** The lines of existing patients whose values the clinic never had. */
  differingLines: number[];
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
    } else if (!hasSameValues(earlier, entry)) {
      problems.push({
        line: entry.line,
        cause: `same record number, or same name and birth date, as line ${earlier.line}, but other values; merge the rows or give them different record numbers`,
      });
    }
  }
  return uniqueEntries;
}

function hasSameValues(first: IndexEntry, second: IndexEntry): boolean {
  return isDeepStrictEqual(
    {...first.details, full_name: first.nameKey},
    {...second.details, full_name: second.nameKey},
  );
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
  const differingLines: number[] = [];
  for (const entry of entries) {
    const matches = knownIndex.findMatches(entry);
    if (matches.length === 0) {
      newPatients.push(entry.details);
    } else if (!matches.some(match => sharesNameOrBirthDate(match, entry))) {
      problems.push({
        line: entry.line,
        cause: 'record number belongs to another patient of the clinic',
      });
    } else if (!matches.some(match => hasSameValues(match, entry))) {
      differingLines.push(entry.line);
    }
  }

  assertNoProblems(problems);
  return {
    newPatients,
    repeatedCount: patients.length - entries.length,
    existingCount: entries.length - newPatients.length,
    differingLines,
  };
}

import {
  parsePatientQuery,
  toWordStartTerm,
  type Patient,
  type SearchTerm,
} from '@chartwren/domain';
import type {SqlReader} from '../Database';
import {LIMIT_CLAUSE} from '../readRows';
import {buildSearchCondition} from './searchCondition';

/** The fields that a list of patients shows. */
export type PatientListItem = Pick<
  Patient,
  'id' | 'full_name' | 'birth_date' | 'record_number'
>;

type Match = PatientListItem & {search_text: string};

/** Reads the index in name order from `startText`, until it has `limit` matches. */
function selectMatches(
  reader: SqlReader,
  terms: SearchTerm[],
  startText: string,
  limit: number,
): Promise<Match[]> {
  const {sql, parameters} = buildSearchCondition(terms);
  return reader.query(
    `SELECT id, full_name, birth_date, record_number, search_text FROM patients
     WHERE deleted = 0 AND search_text >= +? AND ${sql}
     ORDER BY search_text ${LIMIT_CLAUSE}`,
    [startText, ...parameters, limit],
  );
}

export async function searchPatients(
  reader: SqlReader,
  query: string,
  limit: number,
): Promise<PatientListItem[]> {
  const terms = parsePatientQuery(query);
  if (terms.length === 0 && query.trim() !== '') {
    return [];
  }
  const wordStartTerms = terms.map(toWordStartTerm);
  const isWordStart = ({search_text}: Match): boolean =>
    wordStartTerms.every(term => term.some(text => search_text.includes(text)));

  const matches = await selectMatches(reader, terms, '', limit);
  const wordStartMatches = matches.filter(isWordStart);
  const innerMatches = matches.filter(match => !isWordStart(match));
  const canMissWordStarts = matches.length === limit && innerMatches.length > 0;
  if (canMissWordStarts) {
    const foundIds = new Set(matches.map(match => match.id));
    const lastText = matches[limit - 1].search_text;
    const laterMatches = await selectMatches(
      reader,
      wordStartTerms,
      lastText,
      limit,
    );
    wordStartMatches.push(...laterMatches.filter(({id}) => !foundIds.has(id)));
  }
  return [...wordStartMatches, ...innerMatches]
    .slice(0, limit)
    .map(({id, full_name, birth_date, record_number}) => ({
      id,
      full_name,
      birth_date,
      record_number,
    }));
}

import {
  parsePatientQuery,
  type Patient,
  type SearchTerm,
} from '@chartwren/domain';
import type {SqlReader} from '../Database';
import {LIMIT_CLAUSE} from '../readRows';

/** The fields that a list of patients shows. */
export type PatientListItem = Pick<
  Patient,
  'id' | 'full_name' | 'birth_date' | 'record_number'
>;

type Match = PatientListItem & {is_word_start: 0 | 1};

/** Returns a condition with one pattern placeholder for each substring of `terms`. */
function buildMatchCondition(terms: SearchTerm[]): string {
  const termConditions = terms.map(
    term => `(${term.map(() => 'search_text GLOB +?').join(' OR ')})`,
  );
  return termConditions.join(' AND ') || 'true';
}

/** Reads the index in name order, so the scan ends at the match that reaches `limit`. */
function selectMatches(
  reader: SqlReader,
  terms: SearchTerm[],
  position: 'wordStart' | 'anywhere',
  limit: number,
): Promise<Match[]> {
  const condition = buildMatchCondition(terms);
  const patterns = {
    wordStart: terms.flat().map(text => `* ${text}*`),
    anywhere: terms.flat().map(text => `*${text}*`),
  };
  return reader.query(
    `SELECT id, full_name, birth_date, record_number, ${condition} AS is_word_start
     FROM patients WHERE deleted = 0 AND ${condition}
     ORDER BY search_text ${LIMIT_CLAUSE}`,
    [...patterns.wordStart, ...patterns[position], limit],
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
  const matches = await selectMatches(reader, terms, 'anywhere', limit);
  const innerMatches = matches.filter(match => !match.is_word_start);
  const canMissWordStarts = matches.length === limit && innerMatches.length > 0;
  const wordStartMatches = canMissWordStarts
    ? await selectMatches(reader, terms, 'wordStart', limit)
    : matches.filter(match => match.is_word_start);
  return [...wordStartMatches, ...innerMatches].slice(0, limit);
}

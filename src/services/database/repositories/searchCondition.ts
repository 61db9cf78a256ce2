import {
  findRequiredYear,
  isDateFragment,
  type SearchTerm,
} from '@chartwren/domain';

interface Condition {
  sql: string;
  parameters: string[];
}

/** A `?` in `pattern` matches any character. */
function buildContainsCondition(pattern: string): Condition {
  return {sql: 'search_text GLOB +?', parameters: [`*${pattern}*`]};
}

function joinConditions(
  operator: 'AND' | 'OR',
  conditions: Condition[],
): Condition {
  const emptySql = operator === 'AND' ? 'true' : 'false';
  const joinedSql = conditions.map(({sql}) => sql).join(` ${operator} `);
  return {
    sql: `(${joinedSql || emptySql})`,
    parameters: conditions.flatMap(({parameters}) => parameters),
  };
}

/** Returns a pattern that matches all `texts`, which have the same length. */
function buildCommonPattern(texts: string[]): string {
  return [...texts[0]]
    .map((character, index) =>
      texts.every(text => text[index] === character) ? character : '?',
    )
    .join('');
}

/** One comparison with a common pattern rules out both orders of most dates. */
function buildTermCondition(term: SearchTerm): Condition {
  const dates = term.filter(isDateFragment);
  if (dates.length < 2) {
    return joinConditions('OR', term.map(buildContainsCondition));
  }
  const dateCondition = joinConditions('AND', [
    buildContainsCondition(buildCommonPattern(dates)),
    joinConditions('OR', dates.map(buildContainsCondition)),
  ]);
  const otherTexts = term.filter(text => !dates.includes(text));
  return joinConditions('OR', [
    dateCondition,
    ...otherTexts.map(buildContainsCondition),
  ]);
}

/** Returns the condition that `search_text` matches all `terms`, cheapest term first. */
export function buildSearchCondition(terms: SearchTerm[]): Condition {
  const yearTerms = terms
    .map(findRequiredYear)
    .filter(year => year !== null)
    .map(year => [year]);
  const sortedTerms = [...terms, ...yearTerms].sort(
    (first, second) => first.length - second.length,
  );
  return joinConditions('AND', sortedTerms.map(buildTermCondition));
}

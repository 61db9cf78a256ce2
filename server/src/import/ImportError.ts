export interface RowProblem {
  line: number;
  cause: string;
}

/** A fault of the file or the options. Nothing is imported. */
export class ImportError extends Error {}

/** A fault of one row. The reader adds the line number and continues. */
export class RowError extends Error {}

/** Throws an `ImportError` that lists `problems` by line, if there are any. */
export function assertNoProblems(problems: RowProblem[]): void {
  if (problems.length === 0) {
    return;
  }
  const descriptions = problems
    .toSorted((first, second) => first.line - second.line)
    .map(({line, cause}) => `line ${line}: ${cause}`);
  throw new ImportError([...descriptions, 'Nothing was imported.'].join('\n'));
}

const MAX_QUOTED_LENGTH = 60;

/** Returns `value` shortened and escaped for a one-line message. */
export function quoteValue(value: string): string {
  return JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH));
}

export function createValueError(
  name: string,
  value: string,
  cause: string,
): RowError {
  return new RowError(`${name} ${quoteValue(value)} ${cause}`);
}

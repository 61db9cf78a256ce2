import type {FieldValues} from './push';

/** Compares two column values, each a primitive or a list of strings. */
export function isEqualValue(first: unknown, second: unknown): boolean {
  if (Array.isArray(first) && Array.isArray(second)) {
    return (
      first.length === second.length &&
      first.every((item, index) => item === second[index])
    );
  }
  return first === second;
}

/** Returns false for null, false, an empty text and an empty list. */
export function isFilledValue(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

export function pickFields(
  values: FieldValues,
  fields: readonly string[],
): FieldValues {
  const picked: FieldValues = {};
  for (const field of fields) {
    picked[field] = values[field];
  }
  return picked;
}

export function filterFields(
  values: FieldValues,
  isIncluded: (field: string) => boolean,
): FieldValues {
  return pickFields(values, Object.keys(values).filter(isIncluded));
}

/** Pairs each of `valueArrays` with `columns`. */
export function toRowObjects<Row>(
  columns: string[],
  valueArrays: unknown[][],
): Row[] {
  return valueArrays.map(
    values =>
      Object.fromEntries(
        columns.map((column, index) => [column, values[index]]),
      ) as Row,
  );
}

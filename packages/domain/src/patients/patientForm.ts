import {z} from 'zod';
import {
  dateSchema,
  requiredTextSchema,
  sexSchema,
  shortTextSchema,
  textListSchema,
  type Patient,
  type Sex,
} from '../rows';
import type {EditableField} from '../sync';
import {collapseSpaces, parseInteger} from '../text';
import type {CalendarDate} from '../time';

/** The fields of a patient that staff enter. */
export type PatientDetails = Pick<Patient, EditableField<'patients'>>;

/** Separate fields, so that the order of day and month is never guessed. */
export interface BirthDateInput {
  day: string;
  month: string;
  year: string;
}

/** `draft` is typed text not yet added to `items`. Saving adds it. */
interface ListInput {
  items: string[];
  draft: string;
}

export interface PatientFormValues {
  full_name: string;
  birth_date: BirthDateInput;
  sex: Sex;
  phone: string;
  record_number: string;
  allergies: ListInput;
  no_known_allergies: boolean;
  conditions: ListInput;
}

/** Returns `items` and then `draft`, unless `draft` is blank or already listed. */
export function appendDraft({items, draft}: ListInput): string[] {
  const newItem = collapseSpaces(draft);
  const isListed = items.some(
    item => item.toLowerCase() === newItem.toLowerCase(),
  );
  return newItem === '' || isListed ? items : [...items, newItem];
}

function joinDateParts({day, month, year}: BirthDateInput): string {
  return [year, month, day]
    .map(part => String(parseInteger(part)).padStart(2, '0'))
    .join('-');
}

export function toBirthDateInput(date: CalendarDate): BirthDateInput {
  const [year, month = '', day = ''] = date.split('-');
  return {day, month, year};
}

export function createBirthDateSchema(
  today: CalendarDate,
): z.ZodType<CalendarDate, BirthDateInput> {
  return z
    .object({day: z.string(), month: z.string(), year: z.string()})
    .refine(
      input => Object.values(input).every(part => part.trim() !== ''),
      'incomplete_date',
    )
    .refine(({year}) => year.trim().length >= 4, 'incomplete_year')
    .transform(joinDateParts)
    .pipe(dateSchema.refine(date => date <= today, 'future_birth_date'));
}

const optionalTextSchema = shortTextSchema.transform(
  text => collapseSpaces(text) || null,
);

const listInputSchema = z
  .custom<ListInput>()
  .transform(appendDraft)
  .pipe(textListSchema);

export function createPatientFormSchema(
  today: CalendarDate,
): z.ZodType<PatientDetails, PatientFormValues> {
  return z
    .object({
      full_name: requiredTextSchema.transform(collapseSpaces),
      birth_date: createBirthDateSchema(today),
      sex: sexSchema,
      phone: optionalTextSchema,
      record_number: optionalTextSchema,
      allergies: listInputSchema,
      no_known_allergies: z.boolean(),
      conditions: listInputSchema,
    })
    .transform(details => ({
      ...details,
      no_known_allergies:
        details.no_known_allergies && details.allergies.length === 0,
    }));
}

export function toPatientFormValues(
  details: Partial<PatientDetails>,
): PatientFormValues {
  return {
    full_name: details.full_name ?? '',
    birth_date: toBirthDateInput(details.birth_date ?? ''),
    sex: details.sex ?? 'unknown',
    phone: details.phone ?? '',
    record_number: details.record_number ?? '',
    allergies: {items: details.allergies ?? [], draft: ''},
    no_known_allergies: details.no_known_allergies ?? false,
    conditions: {items: details.conditions ?? [], draft: ''},
  };
}

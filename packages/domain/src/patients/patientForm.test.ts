import {
  createPatientFormSchema,
  toPatientFormValues,
  type PatientFormValues,
} from './patientForm';

const TODAY = '2027-01-08';

function parseForm(overrides: Partial<PatientFormValues>) {
  return createPatientFormSchema(TODAY).safeParse({
    ...toPatientFormValues({full_name: 'Ada Lund', birth_date: '1984-03-01'}),
    ...overrides,
  });
}

describe('patient form', () => {
  it('reads a birth date typed in Arabic-Indic digits', () => {
    const result = parseForm({
      birth_date: {day: '١٤', month: '٧', year: '١٩٥٩'},
    });

    expect(result.data?.birth_date).toBe('1959-07-14');
  });

  it.each([
    ['14', '', '1959', 'incomplete_date'],
    ['14', '7', '59', 'incomplete_year'],
    ['30', '2', '1984', 'invalid_date'],
    ['7', '14', '1959', 'invalid_date'],
    ['9', '1', '2027', 'future_birth_date'],
  ])('refuses the birth date %s/%s/%s with %s', (day, month, year, code) => {
    const result = parseForm({birth_date: {day, month, year}});

    expect(result.error?.issues[0].message).toBe(code);
  });

  it('stores a blank phone number as null', () => {
    expect(parseForm({phone: '  '}).data?.phone).toBeNull();
  });

  it('keeps an allergy that was typed but not added', () => {
    const result = parseForm({allergies: {items: ['Latex'], draft: 'Sulfa '}});

    expect(result.data?.allergies).toEqual(['Latex', 'Sulfa']);
  });

  it('does not list an allergy twice', () => {
    const result = parseForm({allergies: {items: ['Latex'], draft: 'latex'}});

    expect(result.data?.allergies).toEqual(['Latex']);
  });

  it('clears no_known_allergies when an allergy is typed', () => {
    const result = parseForm({
      allergies: {items: [], draft: 'Latex'},
      no_known_allergies: true,
    });

    expect(result.data?.no_known_allergies).toBe(false);
  });
});

import {
  measurementFormSchema,
  type MeasurementFormValues,
} from './measurementForm';

function parseForm(overrides: Partial<MeasurementFormValues>) {
  return measurementFormSchema.safeParse({
    type: 'bp',
    systolic: '',
    diastolic: '',
    pulse: '',
    weight_kg: '',
    glucose_mmol: '',
    glucose_unit: 'mmol/L',
    ...overrides,
  });
}

describe('measurement form', () => {
  it('reads glucose with a decimal comma', () => {
    const result = parseForm({type: 'glucose', glucose_mmol: '2,9'});

    expect(result.data?.glucose_mmol).toBe(2.9);
  });

  it('converts glucose typed in mg/dL', () => {
    const result = parseForm({
      type: 'glucose',
      glucose_mmol: '110',
      glucose_unit: 'mg/dL',
    });

    expect(result.data?.glucose_mmol).toBe(6.11);
  });

  it.each([
    ['4,25', 4.25],
    ['٦٨٫٥', 68.5],
  ])('reads the weight %s as %d', (text, expected) => {
    const result = parseForm({type: 'weight', weight_kg: text});

    expect(result.data?.weight_kg).toBe(expected);
  });

  it('reads blood pressure in Devanagari digits, without a pulse', () => {
    const result = parseForm({systolic: '१३५', diastolic: '८५'});

    expect(result.data).toMatchObject({
      systolic: 135,
      diastolic: 85,
      pulse: null,
    });
  });

  it.each([
    [{type: 'weight', weight_kg: '4,2,5'}, 'weight_kg', 'not_a_number'],
    [{type: 'glucose', glucose_mmol: '50'}, 'glucose_mmol', 'out_of_range'],
    [{systolic: '120'}, 'diastolic', 'required'],
    [{systolic: '120,5', diastolic: '80'}, 'systolic', 'not_an_integer'],
    [
      {systolic: '80', diastolic: '120'},
      'systolic',
      'systolic_not_above_diastolic',
    ],
  ] as const)('refuses %j at %s with %s', (form, field, code) => {
    expect(parseForm(form).error?.issues).toMatchObject([
      {path: [field], message: code},
    ]);
  });
});

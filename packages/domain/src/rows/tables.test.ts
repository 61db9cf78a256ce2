import {
  buildAppointment,
  buildMeasurement,
  buildPatient,
  buildVisit,
} from '../../../../test/factories';
import {addMinutes} from '../time';
import {timestampSchema} from './fields';
import {ROW_SCHEMAS, type WritableTable} from './tables';

/** Returns the issue codes of the fields that a phone writes. */
function listIssueCodes(table: WritableTable, row: object) {
  const schema = ROW_SCHEMAS[table];
  const fields = Object.entries(row).filter(([field]) => field in schema.shape);
  const {error} = schema.safeParse(Object.fromEntries(fields));
  return error?.issues.map(issue => issue.message) ?? [];
}

it.each([
  [4, ['invalid_duration']],
  [5, []],
  [480, []],
  [481, ['invalid_duration']],
])('checks an appointment of %i minutes', (minutes, expected) => {
  const row = buildAppointment();
  const ends_at = addMinutes(row.starts_at, minutes);

  expect(listIssueCodes('appointments', {...row, ends_at})).toEqual(expected);
});

it.each([
  [{systolic: 50, diastolic: 30, pulse: 30}, []],
  [{systolic: 260, diastolic: 160, pulse: 220}, []],
  [{pulse: null}, []],
  [{systolic: 261}, ['out_of_range']],
  [{diastolic: 29}, ['out_of_range']],
  [{diastolic: null}, ['required']],
  [{systolic: 90, diastolic: 90}, ['systolic_not_above_diastolic']],
  [{type: 'weight', weight_kg: 300.1}, ['out_of_range']],
  [{type: 'glucose', glucose_mmol: 50}, ['out_of_range']],
  [{type: 'glucose', pulse: 70}, ['unexpected_value']],
] as const)('checks a measurement of %j', (values, expected) => {
  expect(listIssueCodes('measurements', buildMeasurement(values))).toEqual(
    expected,
  );
});

it.each([
  [50_000, []],
  [50_001, ['too_long']],
])('checks a note of %i characters', (length, expected) => {
  expect(
    listIssueCodes('visits', buildVisit({notes: 'x'.repeat(length)})),
  ).toEqual(expected);
});

it('refuses a blank patient name', () => {
  expect(listIssueCodes('patients', buildPatient({full_name: ' '}))).toEqual([
    'required',
  ]);
});

it('accepts an id of any UUID version', () => {
  const id = '11111111-1111-1111-1111-111111111111';

  expect(listIssueCodes('patients', buildPatient({id}))).toEqual([]);
});

it.each([
  ['2027-02-10T09:00:00Z', '2027-02-10T09:00:00.000Z'],
  ['2027-02-10T09:00:00.123Z', '2027-02-10T09:00:00.123Z'],
  ['2027-02-10T09:00:00.1Z', '2027-02-10T09:00:00.100Z'],
  ['2027-02-10T09:00:00.123456Z', '2027-02-10T09:00:00.123Z'],
  ['2027-02-10T09:00:00.123456+00:00', '2027-02-10T09:00:00.123Z'],
  ['2027-02-10T14:45:00+05:45', '2027-02-10T09:00:00.000Z'],
  ['2027-02-10T09:00:00', undefined],
  ['2027-02-30T09:00:00Z', undefined],
  ['2027-02-30T09:00:00.000Z', undefined],
  ['yesterday', undefined],
])('parses the timestamp %s as %s', (text, expected) => {
  expect(timestampSchema.safeParse(text).data).toBe(expected);
});

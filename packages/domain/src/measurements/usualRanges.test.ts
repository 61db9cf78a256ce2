import {measurementValuesSchema, type MeasurementValues} from '../rows';
import {listRangeFlags} from './usualRanges';

function listFlags(
  values: Partial<MeasurementValues>,
  birthDate = '1959-07-14',
) {
  const measurement = {
    ...measurementValuesSchema.parse({type: 'bp', ...values}),
    measured_at: '2027-01-08T10:00:00.000Z',
  };
  return listRangeFlags(measurement, birthDate, 'UTC');
}

describe('listRangeFlags', () => {
  it.each([
    [{systolic: 140, diastolic: 80}, 'bp', 'high'],
    [{systolic: 130, diastolic: 90}, 'bp', 'high'],
    [{systolic: 165, diastolic: 55}, 'bp', 'high'],
    [{systolic: 89, diastolic: 60}, 'bp', 'low'],
    [{systolic: 120, diastolic: 80, pulse: 101}, 'pulse', 'high'],
    [{type: 'glucose', glucose_mmol: 3.8}, 'glucose', 'low'],
    [{type: 'glucose', glucose_mmol: 7.8}, 'glucose', 'high'],
  ] as const)('flags %j as %s %s', (values, vital, level) => {
    expect(listFlags(values)).toEqual([{vital, level}]);
  });

  it.each([
    {systolic: 139, diastolic: 89, pulse: 100},
    {systolic: 90, diastolic: 60, pulse: 60},
    {type: 'glucose', glucose_mmol: 3.89},
    {type: 'weight', weight_kg: 250},
  ] as const)('does not flag %j', values => {
    expect(listFlags(values)).toEqual([]);
  });

  it('does not flag a reading taken before the 18th birthday', () => {
    expect(listFlags({systolic: 85, diastolic: 50}, '2009-01-09')).toEqual([]);
  });
});

import {buildMeasurement} from '../../../test/factories';
import {toObservations} from './observations';

function buildResult(loinc: string, value: number, ucum: string) {
  return {
    code: {coding: [{system: 'http://loinc.org', code: loinc}]},
    valueQuantity: {value, system: 'http://unitsofmeasure.org', code: ucum},
  };
}

it('writes a blood pressure panel and a heart rate', () => {
  const measurement = buildMeasurement({
    systolic: 128,
    diastolic: 82,
    pulse: 64,
  });

  expect(toObservations(measurement)).toMatchObject([
    {
      component: [
        buildResult('8480-6', 128, 'mm[Hg]'),
        buildResult('8462-4', 82, 'mm[Hg]'),
      ],
    },
    buildResult('8867-4', 64, '/min'),
  ]);
});

it.each([
  [{type: 'weight', weight_kg: 68.55}, buildResult('29463-7', 68.55, 'kg')],
  [
    {type: 'glucose', glucose_mmol: 5.44},
    buildResult('15074-8', 5.44, 'mmol/L'),
  ],
] as const)('codes %j', (values, expected) => {
  expect(toObservations(buildMeasurement(values))).toMatchObject([expected]);
});

it('names the device', () => {
  const measurement = buildMeasurement({
    type: 'weight',
    source: 'device',
    device_name: 'Room 2 scale',
  });

  expect(toObservations(measurement)).toMatchObject([
    {
      method: {text: 'Received from a device'},
      device: {display: 'Room 2 scale'},
    },
  ]);
});

it('marks both observations of a reading that was entered in error', () => {
  const measurement = buildMeasurement({entered_in_error: true});

  expect(toObservations(measurement)).toMatchObject([
    {status: 'entered-in-error'},
    {status: 'entered-in-error'},
  ]);
});

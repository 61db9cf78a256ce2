import {buildMeasurement} from '../../../../test/factories';
import {buildTrend} from './trend';

function buildWeight(date: string, weightKg: number) {
  return buildMeasurement({
    type: 'weight',
    weight_kg: weightKg,
    measured_at: `${date}T09:00:00.000Z`,
  });
}

describe('buildTrend', () => {
  it('spaces points in proportion to time', () => {
    const readings = [
      buildWeight('2027-01-11', 70),
      buildWeight('2027-01-02', 71),
      buildWeight('2027-01-01', 72),
    ];

    expect(buildTrend(readings, 'mmol/L').lines).toEqual([
      [
        {x: 0, y: 1},
        {x: 0.1, y: 0.5},
        {x: 1, y: 0},
      ],
    ]);
  });

  it('gives finite coordinates to equal values at one instant', () => {
    const reading = buildWeight('2027-01-01', 70);

    expect(buildTrend([reading, reading], 'mmol/L').lines).toEqual([
      [
        {x: 1, y: 0},
        {x: 1, y: 0},
      ],
    ]);
  });

  it('puts systolic and diastolic pressure on one axis', () => {
    const reading = buildMeasurement({systolic: 150, diastolic: 90});

    expect(buildTrend([reading], 'mmol/L')).toEqual({
      min: 80,
      max: 160,
      lines: [[{x: 1, y: 0.875}], [{x: 1, y: 0.125}]],
    });
  });

  it('scales glucose in the displayed unit', () => {
    const reading = buildMeasurement({type: 'glucose', glucose_mmol: 6.1});

    expect(buildTrend([reading], 'mg/dL')).toMatchObject({min: 100, max: 120});
  });
});

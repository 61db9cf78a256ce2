import {fromGlucoseMmol, getGlucoseLimits, toGlucoseMmol} from './units';

describe('glucose units', () => {
  it('shows every accepted mg/dL value as it was typed', () => {
    const {min, max} = getGlucoseLimits('mg/dL');
    const typedValues = Array.from(
      {length: max - min + 1},
      (_, index) => min + index,
    );

    const shownValues = typedValues.map(value =>
      fromGlucoseMmol(toGlucoseMmol(value, 'mg/dL'), 'mg/dL'),
    );

    expect(shownValues).toEqual(typedValues);
  });

  it('states the limits in mg/dL', () => {
    expect(getGlucoseLimits('mg/dL')).toEqual({min: 9, max: 630});
  });
});

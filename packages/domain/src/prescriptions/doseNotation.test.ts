import {findNotationHints} from './doseNotation';

describe('findNotationHints', () => {
  it.each([
    ['.5 mg', 'missing_leading_zero'],
    [',5 mg', 'missing_leading_zero'],
    ['1 or .5 tablet', 'missing_leading_zero'],
    ['٫٥ ملغ', 'missing_leading_zero'],
    ['5.0 mg', 'trailing_zero'],
    ['2,50mg', 'trailing_zero'],
    ['0.250 mg', 'trailing_zero'],
    ['٥٫٠ ملغ', 'trailing_zero'],
    ['10U', 'abbreviated_units'],
    ['10 u at night', 'abbreviated_units'],
    ['800 IU', 'abbreviated_units'],
    ['50 µg', 'microgram_symbol'],
    ['50ug', 'microgram_symbol'],
    ['q.d.', 'abbreviated_daily'],
    ['QOD', 'abbreviated_daily'],
  ])('reports %s as %s', (text, expected) => {
    expect(findNotationHints(text)).toEqual([expected]);
  });

  it.each([
    '0.5 mg',
    '0.05 mg',
    '50 mg',
    '10 units',
    '10,000 units',
    '50 mcg',
    'Tab.1 at night',
    'QDS',
  ])('has no hint for %s', text => {
    expect(findNotationHints(text)).toEqual([]);
  });

  it('reports each kind in one text', () => {
    expect(findNotationHints('5.0U')).toEqual([
      'trailing_zero',
      'abbreviated_units',
    ]);
  });
});

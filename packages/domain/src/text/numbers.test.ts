import {parseDecimal, parseInteger} from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['68.5', 68.5],
    ['2,9', 2.9],
    ['٦٨٫٥', 68.5],
    ['१३५', 135],
    ['７２．５', 72.5],
    [' 70. ', 70],
    [',5', 0.5],
    ['\u200f٧٠', 70],
  ])('reads %s as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '4,2,5', '1,234.5', '7 2', '-5', '1e2', '0x10', '70 kg', '.'])(
    'refuses "%s"',
    text => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('parseInteger', () => {
  it('reads Persian digits', () => {
    expect(parseInteger('۱۴')).toBe(14);
  });

  it('refuses a separator', () => {
    expect(parseInteger('1,000')).toBeNull();
  });
});

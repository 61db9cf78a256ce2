import {normalizeSearchText} from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['Inés  IBÁÑEZ ', 'ines ibanez'],
    ['O’Dwyer-Smith', 'odwyer smith'],
    ['Łukasz Søndergaard', 'lukasz sondergaard'],
    ['İlkay Yılmaz', 'ilkay yilmaz'],
    ['Weiß', 'weiss'],
    ['Đặng Thị', 'dang thi'],
    ['مُحَمَّـد', 'محمد'],
    ['إيمان', 'ايمان'],
    ['فاطمة', 'فاطمه'],
    ['ليلى', 'ليلي'],
    ['١٩٨٤', '1984'],
  ])('normalizes %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it('keeps Devanagari vowel signs', () => {
    expect(normalizeSearchText('राम')).not.toBe(normalizeSearchText('रमा'));
  });
});

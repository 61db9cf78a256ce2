import {cleanText, parseIdentifier, parseList, parseSex} from './cellValues';

describe('parseList', () => {
  it.each([
    ['Codeine, Peanuts', ['Codeine', 'Peanuts']],
    ['Codeine\r\nPeanuts', ['Codeine', 'Peanuts']],
    ['كودايين، فول', ['كودايين', 'فول']],
    ['Codeine (rash, nausea), Peanuts', ['Codeine (rash, nausea)', 'Peanuts']],
    ['Diabetes, type 2, Gout', ['Diabetes, type 2', 'Gout']],
    ['Pain, left knee; Gout', ['Pain, left knee', 'Gout']],
    ['NKDA; Peanuts', ['Peanuts']],
  ])('splits %j', (cell, items) => {
    expect(parseList(cell)).toEqual({items, isKnownEmpty: false});
  });

  it.each([
    'nkda',
    'N.K.A.',
    'None',
    'N',
    'No known allergies.',
    'No Known Medication Allergies',
    'Nil known allergies',
    'NKDA (no known drug allergies)',
    'لا يوجد',
  ])('reads %j as known to be empty', cell => {
    expect(parseList(cell)).toEqual({items: [], isKnownEmpty: true});
  });

  it.each(['', '-', '?', 'N/A', '\\N', 'Unknown', 'None recorded', 'NKFA'])(
    'reads %j as not recorded',
    cell => {
      expect(parseList(cell)).toEqual({items: [], isKnownEmpty: false});
    },
  );
});

describe('parseIdentifier', () => {
  it.each(['="00731"', "'00731"])('removes the text marker from %s', cell => {
    expect(parseIdentifier(cell)).toBe('00731');
  });

  it.each(['NULL', 'None'])('reads %s as empty', cell => {
    expect(parseIdentifier(cell)).toBeNull();
  });

  it('refuses scientific notation', () => {
    expect(() => parseIdentifier('4.47701E+11')).toThrow('scientific notation');
  });
});

it('refuses a numeric code for sex', () => {
  expect(() => parseSex('1')).toThrow('sex "1"');
});

it.each(['Zo\ufffd', 'Zoë\0', 'ZoÃ«'])('refuses the damaged text %j', cell => {
  expect(() => cleanText(cell)).toThrow('control or misdecoded characters');
});

it.each(['#REF!', '#NAME?', '########'])(
  'refuses the spreadsheet error %s',
  cell => {
    expect(() => cleanText(cell)).toThrow('spreadsheet error');
  },
);

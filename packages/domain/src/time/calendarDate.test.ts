import {
  addDays,
  addMonths,
  countDaysBetween,
  listDates,
  listWeekDates,
} from './calendarDate';

describe('addDays', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('moves %s by %i to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe('addMonths', () => {
  it.each([
    ['2027-01-08', 3, '2027-04-08'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2027-11-30', 3, '2028-02-29'],
    ['2027-01-31', -2, '2026-11-30'],
  ])('moves %s by %i to %s', (date, monthCount, expected) => {
    expect(addMonths(date, monthCount)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it('is negative when the second date is earlier', () => {
    expect(countDaysBetween('2027-03-01', '2027-02-27')).toBe(-2);
  });
});

describe('listDates', () => {
  it('includes both ends', () => {
    expect(listDates('2027-02-28', '2027-03-01')).toEqual([
      '2027-02-28',
      '2027-03-01',
    ]);
  });
});

describe('listWeekDates', () => {
  it.each([
    ['2027-01-04', 1, '2027-01-04', '2027-01-10'],
    ['2027-01-10', 1, '2027-01-04', '2027-01-10'],
    ['2027-01-08', 6, '2027-01-02', '2027-01-08'],
  ])(
    'puts %s, with first weekday %i, in the week from %s to %s',
    (date, firstWeekday, from, to) => {
      expect(listWeekDates(date, firstWeekday)).toEqual(listDates(from, to));
    },
  );
});

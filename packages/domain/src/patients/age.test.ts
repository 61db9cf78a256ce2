import {getAge} from './age';

describe('getAge', () => {
  it.each([
    ['1959-07-14', '2027-07-13', 67, 'years'],
    ['1959-07-14', '2027-07-14', 68, 'years'],
    ['2000-02-29', '2027-03-01', 27, 'years'],
    ['2025-01-09', '2027-01-08', 23, 'months'],
    ['2026-11-20', '2027-01-08', 49, 'days'],
    ['2027-01-08', '2027-01-08', 0, 'days'],
  ])('counts from %s to %s as %d %s', (birthDate, date, count, unit) => {
    expect(getAge(birthDate, date)).toEqual({count, unit});
  });
});

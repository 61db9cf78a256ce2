import {
  fromPickerDate,
  getPickerLocale,
  toPickerDate,
} from './datePickerValues';

it.each([
  ['date', '1948-02-29', '1948-02-29T00:00:00.000Z'],
  ['time', '02:30', '2000-01-01T02:30:00.000Z'],
])('puts the %s %s in the UTC fields', (mode, value, expected) => {
  expect(toPickerDate(mode, value).toISOString()).toBe(expected);
});

it.each([
  ['date', '1948-02-29'],
  ['time', '23:55'],
])('reads the %s from the UTC fields', (mode, expected) => {
  expect(fromPickerDate(mode, new Date('1948-02-29T23:55:10Z'))).toBe(expected);
});

it('shows an Arabic date with Latin digits and the standard month name', () => {
  const text = new Date('2027-07-15').toLocaleDateString(
    getPickerLocale('date', 'ar'),
    {dateStyle: 'long', timeZone: 'UTC'},
  );

  expect(text).toBe('15 يوليو 2027');
});

it.each(['en', 'ar'])('shows a 24-hour time in %s', language => {
  const text = toPickerDate('time', '17:30').toLocaleTimeString(
    getPickerLocale('time', language),
    {timeStyle: 'short', timeZone: 'UTC'},
  );

  expect(text).toBe('17:30');
});

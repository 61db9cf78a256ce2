import {parseBirthDate} from './birthDates';

it.each([
  '1979-05-04',
  '1979/5/4',
  '19790504',
  '1979-05-04 00:00:00',
  '1979-05-04T00:00:00.000Z',
  '٤ مايو ١٩٧٩',
  '4 May 1979',
  '04-MAY-1979',
  '04MAY1979',
  '4th of May 1979',
  'Friday, May 4, 1979',
])('reads %s in one way', text => {
  expect(parseBirthDate(text)).toMatchObject({
    dmy: '1979-05-04',
    mdy: '1979-05-04',
  });
});

it.each([
  '04/05/1979',
  '4.5.1979',
  '04-05-1979',
  '04051979',
  '4/5/1979 12:00:00 AM',
])('reads %s in both orders', text => {
  expect(parseBirthDate(text)).toMatchObject({
    dmy: '1979-05-04',
    mdy: '1979-04-05',
  });
});

it.each([
  ['', 'is missing'],
  ['04/05/79', 'two-digit year'],
  ['2021-02-29', 'not a valid date'],
  ['0001-01-01', 'not a valid date'],
  ['28979', 'serial number'],
  ['May 1979', 'not a date'],
  ['1979-05-03T23:00:00Z', 'not a date'],
])('refuses %j: %s', (text, cause) => {
  expect(() => parseBirthDate(text)).toThrow(cause);
});

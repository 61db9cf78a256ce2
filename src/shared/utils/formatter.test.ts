import {createI18n} from '../i18n/createI18n';
import {createFormatter} from './formatter';

const english = createFormatter('en', 'Asia/Kathmandu', createI18n('en').t);
const arabic = createFormatter('ar', 'Asia/Kathmandu', createI18n('ar').t);

it("writes a date with the month's name", () => {
  expect(english.formatDate('1945-07-14')).toBe('14 Jul 1945');
});

it('writes an Arabic date with Latin digits', () => {
  expect(arabic.formatDate('1945-07-14')).toBe('14 يوليو 1945');
});

it("formats an instant in the clinic's timezone", () => {
  expect(english.formatDateTime('2027-02-09T20:15:00.000Z')).toBe(
    '10 Feb 2027, 02:00',
  );
});

it.each([
  [40, '40 min'],
  [120, '2 h'],
  [150, '2 h 30 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(english.formatDuration(minutes)).toBe(expected);
});

it('isolates a time range as left-to-right in Arabic', () => {
  expect(
    arabic.formatTimeRange(
      '2027-02-10T03:15:00.000Z',
      '2027-02-10T03:45:00.000Z',
    ),
  ).toBe('\u206609:00–09:30\u2069');
});

it('isolates an Arabic part of English details', () => {
  expect(english.formatDetails(['أحمد', '09:00'])).toBe(
    '\u2067أحمد\u2069 · 09:00',
  );
});

it('leaves empty parts out of details', () => {
  expect(english.formatDetails(['09:00', '', null, 'Cough'])).toBe(
    '09:00 · Cough',
  );
});

it('isolates each line of a text', () => {
  expect(arabic.isolateText('Cough\nسعال')).toBe(
    '\u2066Cough\u2069\n\u2067سعال\u2069',
  );
});

it('isolates an Arabic date and time as right-to-left', () => {
  const dateTime = arabic.formatDateTime('2027-02-10T03:15:00.000Z');

  expect(arabic.isolateText(dateTime)).toBe(`\u2067${dateTime}\u2069`);
});

it('orders nested details like a flat list in Arabic', () => {
  const course = arabic.formatDetails(['Once daily', 'مستمر']);

  expect(arabic.formatDetails(['منتهية', course])).toBe(
    arabic.formatDetails(['منتهية', 'Once daily', 'مستمر']),
  );
});

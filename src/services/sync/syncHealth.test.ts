import {HOUR_MS, MINUTE_MS} from '@chartwren/domain';
import {isPhoneClockWrong, isSyncStale} from './syncHealth';

const lastSyncedAt = '2027-02-10T09:00:00.000Z';

describe('isSyncStale', () => {
  it.each([
    ['2027-02-10T09:02:59Z', 0, false],
    ['2027-02-10T09:03:00Z', 0, true],
    ['2027-02-10T09:06:00Z', -5 * MINUTE_MS, false],
  ])(
    'at %s with offset %i returns %s',
    (phoneTime, clockOffsetMs, expected) => {
      expect(
        isSyncStale({lastSyncedAt, clockOffsetMs}, Date.parse(phoneTime)),
      ).toBe(expected);
    },
  );
});

describe('isPhoneClockWrong', () => {
  it.each([
    ['a week offline', '2027-02-17T09:00:00Z', 0, false],
    ['a clock 2 minutes slow', '2027-02-10T08:58:00Z', 2 * MINUTE_MS, false],
    ['a restart in the year 2000', '2000-01-01T00:00:00Z', 0, true],
    ['a clock 3 hours fast', '2027-02-10T12:00:00Z', -3 * HOUR_MS, true],
    [
      'a fast clock that was corrected',
      '2027-02-10T09:05:00Z',
      -3 * HOUR_MS,
      false,
    ],
  ])('for %s', (_case, phoneTime, clockOffsetMs, expected) => {
    expect(
      isPhoneClockWrong({lastSyncedAt, clockOffsetMs}, Date.parse(phoneTime)),
    ).toBe(expected);
  });
});

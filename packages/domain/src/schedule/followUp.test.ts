import {
  FOLLOW_UP_INTERVALS,
  getFollowUpDate,
  suggestFollowUpRange,
} from './followUp';

it('offers a follow-up in 1 week, 2 weeks, 1 month or 3 months', () => {
  const dates = FOLLOW_UP_INTERVALS.map(interval =>
    getFollowUpDate('2027-01-31', interval),
  );

  expect(dates).toEqual([
    '2027-02-07',
    '2027-02-14',
    '2027-02-28',
    '2027-04-30',
  ]);
});

it('keeps the time of day of a follow-up across a daylight-saving change', () => {
  const range = suggestFollowUpRange(
    '2027-03-24T09:00:00.000Z',
    '2027-03-24',
    'Europe/Berlin',
  );

  expect(range.starts_at).toBe('2027-03-31T08:00:00.000Z');
});

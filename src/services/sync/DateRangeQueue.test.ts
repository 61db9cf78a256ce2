import {createTestStore} from '../../../test/support/phone/TestStore';
import {DateRangeQueue, TARGET_APPOINTMENT_COUNT} from './DateRangeQueue';

const MONDAY = {from: '2027-02-08', to: '2027-02-08'};
const WEEK = {from: '2027-02-08', to: '2027-02-14'};

/** Returns the days of the month that each later request asks for. */
async function listRangesAfterMonday(appointmentCount: number) {
  const {database} = await createTestStore();
  const queue = new DateRangeQueue(Infinity);
  await queue.addMissingDays(database, MONDAY);
  await queue.addMissingDays(database, WEEK);
  queue.recordReply(queue.takeRange()!, appointmentCount);
  const ranges = [];
  while (!queue.isEmpty) {
    const {from, to} = queue.takeRange()!;
    ranges.push(`${from.slice(-2)}-${to.slice(-2)}`);
  }
  return ranges.join(' ');
}

it.each([
  [0, '09-14'],
  [TARGET_APPOINTMENT_COUNT / 4, '09-12 13-14'],
  [TARGET_APPOINTMENT_COUNT + 1, '09-09 10-10 11-11 12-12 13-13 14-14'],
])('follows a day of %i appointments with %s', async (count, expected) => {
  expect(await listRangesAfterMonday(count)).toBe(expected);
});

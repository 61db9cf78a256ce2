import {addDays, countDaysBetween, listDates} from '@chartwren/domain';
import type {SqlReader} from '../database/Database';
import {filterMissingDates} from '../database/downloadMarks';
import type {DateRange} from './dateWindows';

/** The number of appointments that one request should bring. */
export const TARGET_APPOINTMENT_COUNT = 500;

/** The days that one pull has yet to request. */
export class DateRangeQueue {
  private readonly ranges: DateRange[] = [];

  constructor(private maxDayCount: number) {}

  get isEmpty(): boolean {
    return this.ranges.length === 0;
  }

  /** Appends the part of `range` from its first to its last missing, unqueued day. */
  async addMissingDays(reader: SqlReader, range: DateRange): Promise<void> {
    const missingDates = await filterMissingDates(
      reader,
      listDates(range.from, range.to),
    );
    const dates = missingDates.filter(date =>
      this.ranges.every(({from, to}) => date < from || date > to),
    );
    if (dates.length > 0) {
      this.ranges.push({from: dates[0], to: dates[dates.length - 1]});
    }
  }

  /** Removes and returns the days of the next request. */
  takeRange(): DateRange | undefined {
    const range = this.ranges.shift();
    if (!range || countDaysBetween(range.from, range.to) < this.maxDayCount) {
      return range;
    }
    const nextDate = addDays(range.from, this.maxDayCount);
    this.ranges.unshift({from: nextDate, to: range.to});
    return {from: range.from, to: addDays(nextDate, -1)};
  }

  /** Shortens later ranges if `range` brought too many appointments per day. */
  recordReply(range: DateRange, appointmentCount: number): void {
    const dayCount = countDaysBetween(range.from, range.to) + 1;
    const targetDayCount = Math.floor(
      (dayCount * TARGET_APPOINTMENT_COUNT) / appointmentCount,
    );
    this.maxDayCount = Math.max(1, Math.min(this.maxDayCount, targetDayCount));
  }
}

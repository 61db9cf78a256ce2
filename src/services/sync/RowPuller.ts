import {
  listDates,
  MAX_SYNC_PAGE_ROW_COUNT,
  type SyncReply,
} from '@chartwren/domain';
import type {Transaction} from '../database/Database';
import {
  areChartsDownloaded,
  markDaysDownloaded,
} from '../database/downloadMarks';
import {
  updateCheckpoint,
  type SyncCheckpoint,
} from '../database/syncCheckpoint';
import {AdaptiveBatchSize} from './AdaptiveBatchSize';
import {DateRangeQueue} from './DateRangeQueue';
import {
  getWindow,
  WINDOW_DAY_COUNT,
  type DateRange,
  type DownloadScope,
} from './dateWindows';
import {downloadBatches} from './downloadBatches';
import {listServerRows, storeServerRows} from './storeServerRows';
import type {SyncContext} from './syncContext';

/** A new phone asks for today with a short page, so that it can show Today early. */
const FIRST_PAGE_ROW_COUNT = 200;

type PullPosition = Pick<
  SyncCheckpoint,
  'cursor' | 'baseline_cursor' | 'sync_generation'
>;

export interface StoredPage {
  rowCount: number;
  isLast: boolean;
  /** True if the patient of one of its appointments has no downloaded chart. */
  hasMissingChart: boolean;
  /**
   * A new phone downloads today's charts at once, and the rest when it has requested
   * every day, so that it can store them in id order. Any other phone first stores
   * every changed row, because its patients' allergies can be old.
   */
  areChartsDue: boolean;
}

interface Page {
  reply: SyncReply;
  /** The days whose appointments `reply` includes. */
  range: DateRange | undefined;
  clockOffsetMs: number;
  /** True for the first page that the phone ever receives. */
  isFirst: boolean;
  /** True if this pull has no more rows or days to request. */
  isLast: boolean;
}

/**
 * Returns the offset closest to 0 that puts `server_time` within the request, so
 * that a slow reply or a suspended app does not count as a wrong clock.
 */
function estimateClockOffset(
  reply: SyncReply,
  sentAtMs: number,
  receivedAtMs: number,
): number {
  const serverTimeMs = Date.parse(reply.server_time);
  const phoneTimeMs = Math.min(Math.max(serverTimeMs, sentAtMs), receivedAtMs);
  return serverTimeMs - phoneTimeMs;
}

/** Returns the windows. A new phone starts with today and the days after it. */
function listRequiredRanges(
  {today, selectedDate}: DownloadScope,
  isNewPhone: boolean,
): DateRange[] {
  const windows = [...new Set([today, selectedDate])].map(getWindow);
  return isNewPhone
    ? [{from: today, to: today}, {...getWindow(today), from: today}, ...windows]
    : windows;
}

async function writePage(
  transaction: Transaction,
  {reply, range, clockOffsetMs}: Page,
): Promise<{hasMissingChart: boolean}> {
  await storeServerRows(transaction, reply);
  if (range) {
    await markDaysDownloaded(transaction, listDates(range.from, range.to));
  }
  await updateCheckpoint(transaction, {
    cursor: reply.cursor,
    baseline_cursor: reply.baseline_cursor,
    sync_generation: reply.sync_generation,
    clock_offset_ms: clockOffsetMs,
    ...(!reply.has_more && {last_pulled_at: reply.server_time}),
  });
  const patientIds = reply.appointments.map(row => row.patient_id);
  return {
    hasMissingChart: !(await areChartsDownloaded(transaction, patientIds)),
  };
}

/** Pulls the rows that changed after the cursor, and the missing days. */
export class RowPuller {
  private readonly pageSize: AdaptiveBatchSize;

  constructor(private readonly context: SyncContext) {
    this.pageSize = new AdaptiveBatchSize(
      context.clock,
      MAX_SYNC_PAGE_ROW_COUNT,
    );
  }

  /** Awaits `onPageStored` after each page's commit. */
  async pullRows(
    start: PullPosition,
    scope: DownloadScope,
    onPageStored: (page: StoredPage) => Promise<void>,
  ): Promise<void> {
    const isNewPhone = start.cursor === null;
    // After a timeout, the days of a request shrink with its rows.
    const sizeRatio = this.pageSize.value / MAX_SYNC_PAGE_ROW_COUNT;
    const ranges = new DateRangeQueue(Math.ceil(sizeRatio * WINDOW_DAY_COUNT));
    for (const range of listRequiredRanges(scope, isNewPhone)) {
      await ranges.addMissingDays(this.context.database, range);
    }
    await downloadBatches<Page>(
      async previous => {
        if (previous === null) {
          return this.fetchPage(start, ranges);
        }
        // In a later sync, most of a page's appointments can be of other days.
        if (isNewPhone && previous.range) {
          ranges.recordReply(
            previous.range,
            previous.reply.appointments.length,
          );
        }
        return previous.isLast ? null : this.fetchPage(previous.reply, ranges);
      },
      async page => {
        const {hasMissingChart} = await this.storePage(page);
        await onPageStored({
          rowCount: listServerRows(page.reply).length,
          isLast: page.isLast,
          hasMissingChart,
          areChartsDue: isNewPhone
            ? page.isFirst || ranges.isEmpty
            : !page.reply.has_more,
        });
      },
    );
  }

  private async fetchPage(
    position: PullPosition,
    ranges: DateRangeQueue,
  ): Promise<Page> {
    const {api, clock} = this.context;
    const range = ranges.takeRange();
    const isFirst = position.cursor === null;
    const limit = isFirst
      ? Math.min(this.pageSize.value, FIRST_PAGE_ROW_COUNT)
      : this.pageSize.value;
    const sentAtMs = clock.now();
    const reply = await this.pageSize.measureRequest(() =>
      api.fetchPage({
        since: position.cursor ?? undefined,
        baseline_cursor: position.baseline_cursor ?? undefined,
        sync_generation: position.sync_generation ?? undefined,
        limit,
        ...range,
      }),
    );
    return {
      reply,
      range,
      clockOffsetMs: estimateClockOffset(reply, sentAtMs, clock.now()),
      isFirst,
      isLast: !reply.has_more && ranges.isEmpty,
    };
  }

  /**
   * One transaction, so the cursor never passes a row that is not stored. A lost
   * page is pulled again, but pushes rely on the first page's `baseline_cursor`.
   */
  private storePage(page: Page): Promise<{hasMissingChart: boolean}> {
    return this.context.database.transaction(
      transaction => writePage(transaction, page),
      {isDurable: page.isFirst},
    );
  }
}

import {MAX_CHART_PATIENT_COUNT} from '@chartwren/domain';
import {
  getOverlapParameters,
  OVERLAP_CONDITION,
} from '../database/appointmentOverlap';
import {markChartsDownloaded} from '../database/downloadMarks';
import {readServerTime} from '../database/syncCheckpoint';
import {AdaptiveBatchSize} from './AdaptiveBatchSize';
import {getWindow, toTimeRange, type DownloadScope} from './dateWindows';
import type {FetchBatch} from './downloadBatches';
import {storeChartsReply} from './storeChartsReply';
import type {SyncContext} from './syncContext';

interface ChartBatch {
  patientIds: string[];
  replyTexts: string[];
}

/** The requests of a batch run in parallel, and their replies share one commit. */
export const MAX_BATCH_CHART_COUNT = 3 * MAX_CHART_PATIENT_COUNT;

function splitIntoRequests(patientIds: string[]): string[][] {
  const length = Math.ceil(patientIds.length / MAX_CHART_PATIENT_COUNT);
  return Array.from({length}, (_, index) =>
    patientIds.slice(
      index * MAX_CHART_PATIENT_COUNT,
      (index + 1) * MAX_CHART_PATIENT_COUNT,
    ),
  );
}

/** Downloads the charts that the user opened and those of booked patients. */
export class ChartDownloader {
  private readonly batchSize: AdaptiveBatchSize;
  /** In download order. An id stays until its batch is stored. */
  private queuedPatientIds = new Set<string>();
  /** Lets a sync that changed no appointment skip the search for missing charts. */
  private scannedScope: DownloadScope | null = null;

  constructor(private readonly context: SyncContext) {
    this.batchSize = new AdaptiveBatchSize(
      context.clock,
      MAX_BATCH_CHART_COUNT,
    );
    context.database.subscribe(changedTables => {
      if (
        changedTables.has('appointments') ||
        changedTables.has('downloaded_days')
      ) {
        this.scannedScope = null;
      }
    });
  }

  prioritizeChart(patientId: string): void {
    this.queuedPatientIds = new Set([patientId, ...this.queuedPatientIds]);
  }

  /** Returns a function that fetches the next queued charts on each call. */
  createChartFetcher(): FetchBatch {
    let previousIds = new Set<string>();
    let completedCount = 0;
    return async () => {
      const batch = await this.fetchBatch(previousIds);
      previousIds = new Set(batch?.patientIds);
      if (batch === null) {
        return null;
      }
      return async () => {
        await this.storeBatch(batch);
        completedCount += batch.patientIds.length;
        this.reportProgress(completedCount);
      };
    };
  }

  async enqueueMissingCharts(scope: DownloadScope): Promise<void> {
    if (
      scope.today === this.scannedScope?.today &&
      scope.selectedDate === this.scannedScope.selectedDate
    ) {
      return;
    }
    const centerDates = [...new Set([scope.today, scope.selectedDate])];
    const scansByPriority = [
      ...centerDates.map(date => ({
        range: {from: date, to: date},
        order: 'starts_at',
      })),
      // A batch of adjacent ids changes few pages of the patient_id indexes.
      ...centerDates.map(date => ({
        range: getWindow(date),
        order: 'patient_id',
      })),
    ];
    // The transaction keeps a booking from falling between the queries.
    await this.context.database.transaction(async transaction => {
      for (const {range, order} of scansByPriority) {
        const rows = await transaction.query<{patient_id: string}>(
          `SELECT patient_id FROM appointments
           WHERE ${OVERLAP_CONDITION}
             AND patient_id NOT IN (SELECT patient_id FROM downloaded_charts)
           ORDER BY ${order}`,
          getOverlapParameters(toTimeRange(range, scope.timezone)),
        );
        rows.forEach(row => this.queuedPatientIds.add(row.patient_id));
      }
      this.scannedScope = scope;
    });
  }

  private async fetchBatch(
    excludedIds: Set<string>,
  ): Promise<ChartBatch | null> {
    const patientIds = [...this.queuedPatientIds]
      .filter(id => !excludedIds.has(id))
      .slice(0, this.batchSize.value);
    if (patientIds.length === 0) {
      return null;
    }
    const {api} = this.context;
    const replyTexts = await this.batchSize.measureRequest(() =>
      Promise.all(
        splitIntoRequests(patientIds).map(ids => api.fetchChartsText(ids)),
      ),
    );
    return {patientIds, replyTexts};
  }

  private async storeBatch({
    patientIds,
    replyTexts,
  }: ChartBatch): Promise<void> {
    const {database, clock} = this.context;
    await database.transaction(async transaction => {
      const now = await readServerTime(transaction, clock);
      for (const replyText of replyTexts) {
        const storedIds = await storeChartsReply(transaction, replyText);
        await markChartsDownloaded(transaction, storedIds, now);
      }
    });
    patientIds.forEach(id => this.queuedPatientIds.delete(id));
  }

  private reportProgress(completedCount: number): void {
    const totalCount = completedCount + this.queuedPatientIds.size;
    if (completedCount < totalCount) {
      this.context.reportProgress({
        phase: 'charts',
        completedCount,
        totalCount,
      });
    }
  }
}

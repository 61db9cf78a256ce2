import {MAX_CHART_PATIENT_COUNT} from '@chartwren/domain';
import {markChartsDownloaded} from '../database/downloadMarks';
import {readCheckpoint, readServerTime} from '../database/syncCheckpoint';
import {AdaptiveBatchSize} from './AdaptiveBatchSize';
import type {DownloadScope} from './dateWindows';
import {downloadBatches} from './downloadBatches';
import type {DownloadProgress} from './DownloadProgress';
import {listMissingCharts} from './listMissingCharts';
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
  // Both are in download order, and an id stays until its batch is stored.
  private openedPatientIds = new Set<string>();
  private bookedPatientIds = new Set<string>();
  /** Null when a booked patient may have a chart that is neither downloaded nor queued. */
  private scannedScope: DownloadScope | null = null;

  constructor(private readonly context: SyncContext) {
    this.batchSize = new AdaptiveBatchSize(
      context.clock,
      MAX_BATCH_CHART_COUNT,
    );
    context.database.subscribe(changedTables => {
      const canIncludeLocalBooking =
        changedTables.has('appointments') &&
        changedTables.has('pending_changes');
      if (canIncludeLocalBooking) {
        this.invalidateScan();
      }
    });
  }

  prioritizeChart(patientId: string): void {
    this.openedPatientIds = new Set([patientId, ...this.openedPatientIds]);
  }

  invalidateScan(): void {
    this.scannedScope = null;
  }

  /** Queues the missing charts of `scope`, unless its last scan is still valid. */
  async enqueueMissingCharts(scope: DownloadScope): Promise<void> {
    if (
      scope.today === this.scannedScope?.today &&
      scope.selectedDate === this.scannedScope.selectedDate
    ) {
      return;
    }
    this.bookedPatientIds = new Set(
      await listMissingCharts(this.context.database, scope),
    );
    this.scannedScope = scope;
  }

  /** The caller runs one download at a time. */
  downloadQueuedCharts(progress: DownloadProgress): Promise<void> {
    return downloadBatches<ChartBatch>(
      previous => this.fetchBatch(new Set(previous?.patientIds)),
      async batch => {
        await this.storeBatch(batch);
        progress.addCharts(
          batch.patientIds.length,
          this.listQueuedIds().length,
        );
      },
    );
  }

  private listQueuedIds(): string[] {
    return [...new Set([...this.openedPatientIds, ...this.bookedPatientIds])];
  }

  private async fetchBatch(
    excludedIds: Set<string>,
  ): Promise<ChartBatch | null> {
    const patientIds = this.listQueuedIds()
      .filter(id => !excludedIds.has(id))
      .slice(0, this.batchSize.value);
    if (patientIds.length === 0) {
      return null;
    }
    const {api, database} = this.context;
    const {sync_generation} = await readCheckpoint(database);
    const replyTexts = await this.batchSize.measureRequest(() =>
      Promise.all(
        splitIntoRequests(patientIds).map(ids =>
          api.fetchChartsText(ids, sync_generation ?? undefined),
        ),
      ),
    );
    return {patientIds, replyTexts};
  }

  private async storeBatch({
    patientIds,
    replyTexts,
  }: ChartBatch): Promise<void> {
    const {database, clock} = this.context;
    await database.transaction(
      async transaction => {
        const now = await readServerTime(transaction, clock);
        for (const replyText of replyTexts) {
          const storedIds = await storeChartsReply(transaction, replyText);
          await markChartsDownloaded(transaction, storedIds, now);
        }
      },
      {isDurable: false},
    );
    for (const id of patientIds) {
      this.openedPatientIds.delete(id);
      this.bookedPatientIds.delete(id);
    }
  }
}

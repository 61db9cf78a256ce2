import {
  serverRestoredErrorSchema,
  toClinicDate,
  type CalendarDate,
} from '@chartwren/domain';
import {getRow} from '../database/readRows';
import {
  estimateServerTime,
  readCheckpoint,
  type SyncCheckpoint,
} from '../database/syncCheckpoint';
import {ChangePusher} from './ChangePusher';
import {ChartDownloader} from './ChartDownloader';
import type {DownloadScope} from './dateWindows';
import {DownloadProgress} from './DownloadProgress';
import {recoverFromRestore} from './recoverFromRestore';
import {RowPuller} from './RowPuller';
import type {SyncContext} from './syncContext';
import {isFailedRequest, isServerRestoredError} from './syncErrors';

/** The steps of one sync: push the queue, pull changed rows, download charts. */
export class SyncEngine {
  readonly charts: ChartDownloader;
  private readonly pusher: ChangePusher;
  private readonly puller: RowPuller;

  constructor(private readonly context: SyncContext) {
    this.pusher = new ChangePusher(context);
    this.puller = new RowPuller(context);
    this.charts = new ChartDownloader(context);
  }

  /** A null `selectedDate` is today. The caller runs one sync at a time. */
  async runSync(selectedDate: CalendarDate | null): Promise<void> {
    const {cursor} = await readCheckpoint(this.context.database);
    try {
      await (cursor === null
        ? this.runFirstSync(selectedDate)
        : this.pushAndPull(selectedDate));
    } catch (error) {
      if (!isServerRestoredError(error)) {
        throw error;
      }
      const restore = serverRestoredErrorSchema.parse(error.body);
      await recoverFromRestore(this.context, restore);
      this.charts.invalidateScan();
      await this.pushAndPull(selectedDate);
    }
  }

  /**
   * Pulls before it pushes. The first pull leaves out earlier chart rows, so it
   * would miss what other phones had added to a chart that this phone created.
   */
  private async runFirstSync(selectedDate: CalendarDate | null): Promise<void> {
    await this.pullRowsAndCharts(selectedDate);
    await this.pusher.pushChanges();
  }

  private async pushAndPull(selectedDate: CalendarDate | null): Promise<void> {
    try {
      await this.pusher.pushChanges();
    } catch (error) {
      // An upload that keeps failing must not keep the day out of date.
      if (isFailedRequest(error)) {
        await this.pullRowsAndCharts(selectedDate);
      }
      throw error;
    }
    await this.pullRowsAndCharts(selectedDate);
  }

  private async pullRowsAndCharts(
    selectedDate: CalendarDate | null,
  ): Promise<void> {
    const {database, clock, clinicId} = this.context;
    const checkpoint = await readCheckpoint(database);
    const {timezone} = await getRow(database, 'clinics', clinicId);
    const today = toClinicDate(
      estimateServerTime(checkpoint, clock.now()),
      timezone,
    );
    const scope = {timezone, today, selectedDate: selectedDate ?? today};
    await this.downloadScope(checkpoint, scope);
  }

  /** Charts download while any later pages are pulled. */
  private async downloadScope(
    checkpoint: SyncCheckpoint,
    scope: DownloadScope,
  ): Promise<void> {
    const progress = new DownloadProgress(this.context.reportProgress);
    let chartDownload = Promise.resolve();
    try {
      await this.puller.pullRows(checkpoint, scope, async page => {
        progress.addPage(page);
        if (page.hasMissingChart) {
          this.charts.invalidateScan();
        }
        if (!page.areChartsDue) {
          return;
        }
        await this.charts.enqueueMissingCharts(scope);
        chartDownload = chartDownload.then(() =>
          this.charts.downloadQueuedCharts(progress),
        );
        // Its error does not stop the pull, and is thrown below.
        chartDownload.catch(() => undefined);
      });
    } finally {
      // If the pull fails, the charts must not outlive the sync.
      await Promise.allSettled([chartDownload]);
    }
    await chartDownload;
  }
}

import type {StoredPage} from './RowPuller';
import type {SyncProgress} from './syncState';

/** Reports one sync's rows until its last page, and then its charts. */
export class DownloadProgress {
  private rowCount = 0;
  private chartCount = 0;
  private hasMorePages = true;

  constructor(private readonly onProgress: (progress: SyncProgress) => void) {}

  addPage({rowCount, isLast}: StoredPage): void {
    this.rowCount += rowCount;
    this.hasMorePages = !isLast;
    if (this.hasMorePages) {
      this.onProgress({phase: 'rows', completedCount: this.rowCount});
    }
  }

  addCharts(chartCount: number, remainingCount: number): void {
    this.chartCount += chartCount;
    if (!this.hasMorePages && remainingCount > 0) {
      this.onProgress({
        phase: 'charts',
        completedCount: this.chartCount,
        totalCount: this.chartCount + remainingCount,
      });
    }
  }
}

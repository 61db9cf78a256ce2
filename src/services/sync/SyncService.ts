import {listDates, type CalendarDate} from '@chartwren/domain';
import type {ApiClient} from '../api/ApiClient';
import {SyncApi} from '../api/SyncApi';
import type {Database} from '../database/Database';
import {filterMissingDates, markChartOpened} from '../database/downloadMarks';
import {readCheckpoint, readServerTime} from '../database/syncCheckpoint';
import {getWindow} from './dateWindows';
import {evictCharts} from './evictCharts';
import {QUEUE_STATE_TABLES, readQueueState} from './queueState';
import type {SyncContext} from './syncContext';
import {SyncEngine} from './SyncEngine';
import {toSyncFailure} from './syncErrors';
import {SyncScheduler, type SchedulerServices} from './SyncScheduler';
import {INITIAL_SYNC_STATE, type SyncState} from './syncState';

interface SyncServiceOptions {
  client: ApiClient;
  database: Database;
  services: SchedulerServices;
  clinicId: string;
  staffId: string;
  /** Aborting it stops the service permanently. */
  signal: AbortSignal;
  onStateChange: (changes: Partial<SyncState>) => void;
  /** Called after each sync, whatever its outcome. It is not awaited. */
  onSyncEnd?: () => void;
}

/**
 * Keeps one account's database synchronized with the server. No method rejects: an
 * error becomes the state's `failure`.
 */
export class SyncService {
  private readonly context: SyncContext;
  private readonly engine: SyncEngine;
  private readonly scheduler: SyncScheduler;
  private state = INITIAL_SYNC_STATE;
  private selectedDate: CalendarDate | null = null;
  private lastUnsentChangeId: string | null = null;

  constructor(private readonly options: SyncServiceOptions) {
    const {client, database, services, clinicId, staffId, signal} = options;
    this.context = {
      api: new SyncApi(client),
      database,
      clock: services.clock,
      clinicId,
      staffId,
      reportProgress: progress => this.setState({progress}),
    };
    this.engine = new SyncEngine(this.context);
    this.scheduler = new SyncScheduler(services, signal, () => this.runSync());
  }

  /** Resolves after local work only. The first sync continues on its own. */
  async start(): Promise<void> {
    const {database, services, signal} = this.options;
    await this.reportFailure(() => evictCharts(this.context));
    await this.refreshCheckpointState();
    await this.refreshQueueState();
    if (signal.aborted) {
      return;
    }
    const unsubscribeFromDatabase = database.subscribe(changedTables => {
      if (changedTables.has('sync_checkpoint')) {
        this.refreshCheckpointState();
      }
      if (QUEUE_STATE_TABLES.some(table => changedTables.has(table))) {
        this.refreshQueueState();
      }
    });
    const unsubscribeFromNetwork = services.network.subscribe(isOnline =>
      this.setState({isOnline}),
    );
    signal.addEventListener('abort', unsubscribeFromDatabase);
    signal.addEventListener('abort', unsubscribeFromNetwork);
    this.scheduler.start();
  }

  getState(): SyncState {
    return this.state;
  }

  /** Resolves when a sync that started after this call has ended. */
  syncNow(): Promise<void> {
    return this.scheduler.requestSync();
  }

  /** Centres the second window on `date`, and downloads its missing days. */
  selectDate(date: CalendarDate): Promise<void> {
    this.selectedDate = date;
    return this.reportFailure(async () => {
      const {from, to} = getWindow(date);
      const missingDates = await filterMissingDates(
        this.context.database,
        listDates(from, to),
      );
      if (missingDates.length > 0) {
        await this.syncNow();
      }
    });
  }

  /** Records that the user opened a chart, and downloads it if it is missing. */
  openChart(patientId: string): Promise<void> {
    const {database, clock} = this.context;
    return this.reportFailure(async () => {
      const now = await readServerTime(database, clock);
      const isDownloaded = await database.transaction(
        transaction => markChartOpened(transaction, patientId, now),
        // Losing this commit only brings the chart's eviction forward.
        {isDurable: false},
      );
      if (!isDownloaded) {
        this.engine.charts.prioritizeChart(patientId);
        await this.syncNow();
      }
    });
  }

  private async runSync(): Promise<void> {
    await this.reportFailure(async () => {
      const isOnline = await this.options.services.network.isConnected();
      this.setState({isOnline, isSyncing: isOnline});
      if (isOnline) {
        await this.engine.runSync(this.selectedDate);
        this.setState({failure: null});
      }
    });
    this.setState({isSyncing: false, progress: null});
    this.options.onSyncEnd?.();
  }

  private refreshCheckpointState(): Promise<void> {
    return this.reportFailure(async () => {
      const checkpoint = await readCheckpoint(this.context.database);
      this.setState({
        lastSyncedAt: checkpoint.last_pulled_at,
        clockOffsetMs: checkpoint.clock_offset_ms,
      });
    });
  }

  private refreshQueueState(): Promise<void> {
    return this.reportFailure(async () => {
      const {lastUnsentChangeId, ...queueState} = await readQueueState(
        this.context.database,
      );
      if (
        lastUnsentChangeId &&
        lastUnsentChangeId !== this.lastUnsentChangeId
      ) {
        this.scheduler.scheduleSyncAfterWrite();
      }
      this.lastUnsentChangeId = lastUnsentChangeId;
      this.setState(queueState);
    });
  }

  private async reportFailure(operation: () => Promise<void>): Promise<void> {
    try {
      await operation();
    } catch (error) {
      this.setState({failure: toSyncFailure(error)});
    }
  }

  private setState(changes: Partial<SyncState>): void {
    if (!this.options.signal.aborted) {
      this.state = {...this.state, ...changes};
      this.options.onStateChange(changes);
    }
  }
}

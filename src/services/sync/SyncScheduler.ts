import {MINUTE_MS, SECOND_MS} from '@chartwren/domain';
import {Mutex} from 'async-mutex';
import type {AppServices, CancelTimer} from '../interfaces';

export const SYNC_INTERVAL_MS = MINUTE_MS;
export const SYNC_AFTER_WRITE_MS = SECOND_MS;

export type SchedulerServices = Pick<
  AppServices,
  'clock' | 'network' | 'appState'
>;

/** Decides when `runSync` is called, and never overlaps two calls. */
export class SyncScheduler {
  private readonly mutex = new Mutex();
  private queuedSync: Promise<void> | null = null;
  private cancelIntervalTimer: CancelTimer | null = null;
  private cancelWriteTimer: CancelTimer | null = null;

  constructor(
    private readonly services: SchedulerServices,
    private readonly signal: AbortSignal,
    private readonly runSync: () => Promise<void>,
  ) {}

  /** Syncs now, on reconnect, on foreground and periodically, until aborted. */
  start(): void {
    if (this.signal.aborted) {
      return;
    }
    const unsubscribeFromNetwork = this.services.network.subscribe(
      isConnected => {
        if (isConnected) {
          this.requestSync();
        }
      },
    );
    const unsubscribeFromAppState = this.services.appState.subscribe(status => {
      if (status === 'active') {
        this.requestSync();
      }
    });
    this.signal.addEventListener('abort', () => {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      this.cancelIntervalTimer?.();
      this.cancelWriteTimer?.();
    });
    this.syncPeriodically();
  }

  /** Resolves after a sync that starts later. Waiting callers share that sync. */
  requestSync(): Promise<void> {
    this.queuedSync ??= this.mutex.runExclusive(async () => {
      this.queuedSync = null;
      this.cancelWriteTimer?.();
      this.cancelWriteTimer = null;
      if (!this.signal.aborted) {
        await this.runSync();
      }
    });
    return this.queuedSync;
  }

  /** The delay lets consecutive writes share one push. */
  scheduleSyncAfterWrite(): void {
    if (!this.signal.aborted) {
      this.cancelWriteTimer ??= this.services.clock.setTimeout(
        () => this.requestSync(),
        SYNC_AFTER_WRITE_MS,
      );
    }
  }

  private syncPeriodically(): void {
    this.cancelIntervalTimer = this.services.clock.setTimeout(
      () => this.syncPeriodically(),
      SYNC_INTERVAL_MS,
    );
    this.requestSync();
  }
}

import type {Instant} from '@chartwren/domain';
import type {CancelTimer, Clock} from '../../src/services/interfaces';

export const DEFAULT_START_TIME = '2027-01-08T09:00:00.000Z';

interface Timer {
  dueTime: number;
  callback: () => void;
}

/** Resolves after every promise chain that does not wait for I/O has settled. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** A clock that moves only when `advance` or `setTime` is called. */
export class FakeClock implements Clock {
  private wallTime: number;
  private monotonicTime = 0;
  private readonly timers = new Set<Timer>();

  constructor(startTime: Instant = DEFAULT_START_TIME) {
    this.wallTime = new Date(startTime).getTime();
  }

  now(): number {
    return this.wallTime;
  }

  getMonotonicTime(): number {
    return this.monotonicTime;
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    const timer = {
      dueTime: this.monotonicTime + Math.max(0, delayMs),
      callback,
    };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Sets the wall time, as a user can. Runs no timer. */
  setTime(time: Instant): void {
    this.wallTime = new Date(time).getTime();
  }

  /** Runs the timers due within `durationMs` in order, flushing promises after each. */
  async advance(durationMs: number): Promise<void> {
    const endTime = this.monotonicTime + durationMs;
    await flushPromises();
    let timer = this.findNextTimer(endTime);
    while (timer) {
      this.timers.delete(timer);
      this.moveTo(timer.dueTime);
      timer.callback();
      await flushPromises();
      timer = this.findNextTimer(endTime);
    }
    this.moveTo(endTime);
  }

  /** Returns Infinity if no timer is set. */
  getNextTimerDelay(): number {
    return (
      (this.findNextTimer(Infinity)?.dueTime ?? Infinity) - this.monotonicTime
    );
  }

  getTimerCount(): number {
    return this.timers.size;
  }

  clearTimers(): void {
    this.timers.clear();
  }

  private findNextTimer(endTime: number): Timer | undefined {
    return [...this.timers]
      .filter(timer => timer.dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }

  private moveTo(monotonicTime: number): void {
    const elapsedMs = Math.max(0, monotonicTime - this.monotonicTime);
    this.monotonicTime += elapsedMs;
    this.wallTime += elapsedMs;
  }
}

import type {Clock} from '../interfaces';
import {NativeUptime} from './specs/NativeUptime';

export const clock: Clock = {
  now: () => Date.now(),
  // performance.now() stops during device sleep, which the app lock must count.
  getMonotonicTime: () => NativeUptime.getUptimeMs(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

import type {Clock} from '../interfaces';

// React Native provides this global but no type for it.
declare const performance: {now(): number};

export const clock: Clock = {
  now: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

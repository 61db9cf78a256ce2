import {setImmediate} from 'node:timers/promises';

const TIMEOUT_MS = 30_000;

/** Repeats `isMet` until it is true. Use it for state that emits no event. */
export async function waitUntil(isMet: () => boolean | Promise<boolean>) {
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isMet())) {
    timeout.throwIfAborted();
    await setImmediate();
  }
}

import {useRef, useState} from 'react';
import {useErrorToast} from './useErrorToast';
import {useServices} from './useServices';

/** A call this soon after a successful one is the second half of a double tap. */
export const DOUBLE_TAP_MS = 300;

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/**
 * Wraps `perform` so that a double tap runs it once. A failure is passed to
 * `onError`, or shown in a toast if there is no `onError`.
 */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Args> {
  const {clock} = useServices();
  const showError = useErrorToast();
  const blockedUntilMs = useRef(-Infinity);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    const startedAtMs = clock.getMonotonicTime();
    if (startedAtMs < blockedUntilMs.current) {
      return;
    }
    blockedUntilMs.current = Infinity;
    setIsRunning(true);
    try {
      await perform(...args);
      blockedUntilMs.current = startedAtMs + DOUBLE_TAP_MS;
    } catch (error) {
      blockedUntilMs.current = startedAtMs;
      (onError ?? showError)(error);
    } finally {
      setIsRunning(false);
    }
  }

  return {run, isRunning};
}

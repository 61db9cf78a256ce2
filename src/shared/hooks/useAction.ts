import {useRef, useState} from 'react';
import {useErrorToast} from './useErrorToast';
import {useServices} from './useServices';

/** A call this soon after a successful one is the second half of a double tap. */
export const DOUBLE_TAP_MS = 300;

export interface Action<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
}

/**
 * Wraps `perform` so that a double tap runs it once. A failure is passed to
 * `onError`, or shown in a toast if there is no `onError`.
 */
export function useAction<Parameters extends unknown[]>(
  perform: (...parameters: Parameters) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Parameters> {
  const {clock} = useServices();
  const showError = useErrorToast();
  const blockedUntilMs = useRef(-Infinity);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...parameters: Parameters): Promise<void> {
    const startedAtMs = clock.getMonotonicTime();
    if (startedAtMs < blockedUntilMs.current) {
      return;
    }
    blockedUntilMs.current = Infinity;
    setIsRunning(true);
    try {
      await perform(...parameters);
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

import {useEffect, useState} from 'react';
import {useServices} from './useServices';

/** Counts the returns to the foreground after at least `minBackgroundMs`. */
export function useResumeCount(minBackgroundMs: number): number {
  const {appState, clock} = useServices();
  const [resumeCount, setResumeCount] = useState(0);

  useEffect(() => {
    let backgroundStartMs: number | null = null;

    return appState.subscribe(status => {
      if (status === 'background') {
        backgroundStartMs ??= clock.now();
      } else if (status === 'active' && backgroundStartMs !== null) {
        if (clock.now() - backgroundStartMs >= minBackgroundMs) {
          setResumeCount(count => count + 1);
        }
        backgroundStartMs = null;
      }
    });
  }, [appState, clock, minBackgroundMs]);

  return resumeCount;
}

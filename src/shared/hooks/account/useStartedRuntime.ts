import type {QueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppRuntime} from '../../../services/account/AppRuntime';
import type {AppServices} from '../../../services/interfaces';
import {invalidateTables} from '../../query/queryClient';

/** Runs an `AppRuntime` while mounted. Returns null while the splash screen shows. */
export function useStartedRuntime(
  services: AppServices,
  queryClient: QueryClient,
): AppRuntime | null {
  const [startedRuntime, setStartedRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const runtime = new AppRuntime(services, {
      invalidateTables: tables => invalidateTables(queryClient, tables),
      clear: () => queryClient.clear(),
    });
    runtime.start().then(() => setStartedRuntime(runtime));
    return () => {
      runtime.stop();
    };
  }, [services, queryClient]);

  useEffect(() => {
    if (startedRuntime) {
      services.splashScreen.hide();
    }
  }, [services, startedRuntime]);

  return startedRuntime;
}

import type {UseQueryResult} from '@tanstack/react-query';
import type {Device} from '../../../services/database/repositories/DeviceRepository';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

export function useDevices(): UseQueryResult<Device[]> {
  const {devices} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['devices'],
    tables: ['devices'],
    queryFn: () => devices.list(),
  });
}

import type {CalendarDate} from '@chartwren/domain';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {isDayDownloaded} from '../../../services/database/downloadMarks';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';
import {useDownloadStatus, type DownloadStatus} from './useDownloadStatus';

/** Requests the days around `date`, and returns whether `date` is on the phone. */
export function useDayDownload(date: CalendarDate): DownloadStatus {
  const {database, sync} = useAccount();
  const {data: isDownloaded} = useLocalQuery({
    queryKey: ['sync', 'day', date],
    tables: ['downloaded_days'],
    queryFn: () => isDayDownloaded(database, date),
  });
  // A screen on top can select another date, so select again on return.
  useFocusEffect(
    useCallback(() => {
      sync.selectDate(date);
    }, [sync, date]),
  );
  return useDownloadStatus(isDownloaded);
}

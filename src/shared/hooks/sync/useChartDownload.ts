import {useEffect} from 'react';
import {isChartDownloaded} from '../../../services/database/downloadMarks';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';
import {useDownloadStatus, type DownloadStatus} from './useDownloadStatus';

/** Requests a patient's chart, and returns whether it is on the phone. */
export function useChartDownload(patientId: string): DownloadStatus {
  const {database, sync} = useAccount();
  const {data: isDownloaded} = useLocalQuery({
    queryKey: ['sync', 'chart', patientId],
    tables: ['downloaded_charts'],
    queryFn: () => isChartDownloaded(database, patientId),
  });
  useEffect(() => {
    sync.openChart(patientId);
  }, [sync, patientId, isDownloaded]);
  return useDownloadStatus(isDownloaded);
}

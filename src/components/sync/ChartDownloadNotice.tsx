import type {ReactElement} from 'react';
import {useChartDownload} from '../../shared/hooks/sync/useChartDownload';
import {DownloadNotice} from './DownloadNotice';

type Props = {patientId: string};

/** Requests the patient's chart, and says so while it is not on the phone. */
export function ChartDownloadNotice({patientId}: Props): ReactElement {
  const status = useChartDownload(patientId);
  return <DownloadNotice subject="chart" status={status} />;
}

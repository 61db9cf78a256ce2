import Paperclip from 'lucide-react-native/icons/paperclip';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useChartDownload} from '../../shared/hooks/sync/useChartDownload';
import {EmptyState} from '../common/EmptyState';

export function ChartFilesTab({
  patientId,
}: {
  patientId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const isDownloaded = useChartDownload(patientId) === 'downloaded';
  return isDownloaded ? (
    <EmptyState
      icon={Paperclip}
      title={t('files.emptyTitle')}
      message={t('files.emptyMessage')}
    />
  ) : null;
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useChartDownload} from '../../shared/hooks/sync/useChartDownload';
import {AppText} from '../common/AppText';

type Props = {patientId: string; text: string};

/** Shows `text`, which says that rows are absent, only for a downloaded chart. */
export function EmptyChartText({patientId, text}: Props): ReactElement | null {
  const {t} = useTranslation();
  const status = useChartDownload(patientId);
  if (status === 'checking') {
    return null;
  }
  return (
    <AppText color="textSecondary">
      {status === 'downloaded' ? text : t('visit.notDownloaded')}
    </AppText>
  );
}

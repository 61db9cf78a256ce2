import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useChartDownload} from '../../shared/hooks/sync/useChartDownload';
import {AppText} from '../common/AppText';

/** Says "No measurements" only if the phone has the whole chart. */
export function NoMeasurementsText({
  patientId,
}: {
  patientId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const status = useChartDownload(patientId);
  if (status === 'checking') {
    return null;
  }
  return (
    <AppText color="textSecondary">
      {t(
        status === 'downloaded'
          ? 'measurements.emptyTitle'
          : 'measurements.notDownloaded',
      )}
    </AppText>
  );
}

import type {Timestamp} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useMeasurementFormatter} from '../measurements/useMeasurementFormatter';
import {useFormatter} from '../useFormatter';

/** Returns a function that formats `Blood pressure · 10:56`. */
export function useReadingCaption(): (
  label: string,
  measuredAt: Timestamp | null,
) => string {
  const {t} = useTranslation();
  const {formatDetails} = useFormatter();
  const {formatMeasuredTime} = useMeasurementFormatter();
  return (label, measuredAt) =>
    formatDetails([
      label,
      measuredAt
        ? formatMeasuredTime(measuredAt)
        : t('devices.reading.timeUnknown'),
    ]);
}

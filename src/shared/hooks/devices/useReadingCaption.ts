import type {Timestamp} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useFormatRecentTime} from '../useFormatRecentTime';
import {useFormatter} from '../useFormatter';

/** Returns a function that formats `Blood pressure · 10:56`. */
export function useReadingCaption(): (
  label: string,
  measuredAt: Timestamp | null,
) => string {
  const {t} = useTranslation();
  const {formatDetails} = useFormatter();
  const formatRecentTime = useFormatRecentTime();
  return (label, measuredAt) =>
    formatDetails([
      label,
      measuredAt
        ? formatRecentTime(measuredAt)
        : t('devices.reading.timeUnknown'),
    ]);
}

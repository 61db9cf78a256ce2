import {
  findNextFreeRange,
  findOverlaps,
  toClinicDate,
  toClinicTime,
  toTimestamp,
  type ProposedAppointment,
  type WallTime,
} from '@chartwren/domain';
import Layers from 'lucide-react-native/icons/layers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClinic} from '../../../shared/hooks/account/useClinic';
import {useOverlapCandidates} from '../../../shared/hooks/schedule/useOverlapCandidates';
import {useDayDownload} from '../../../shared/hooks/sync/useDayDownload';
import {useClockValue} from '../../../shared/hooks/useClockValue';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {Button} from '../../common/Button';
import {Notice} from '../../common/Notice';

type Props = {
  proposed: ProposedAppointment;
  onChangeTime: (time: WallTime) => void;
};

/** Says whether the proposed time is free. It never prevents saving. */
export function AvailabilityNotice({
  proposed,
  onChangeTime,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {timezone} = useClinic();
  const {formatDetails, formatTime, formatTimeRange} = useFormatter();
  const date = toClinicDate(proposed.starts_at, timezone);
  const downloadStatus = useDayDownload(date);
  const {data: candidates} = useOverlapCandidates(date);
  const isPast = useClockValue(nowMs => proposed.ends_at <= toTimestamp(nowMs));
  if (!candidates || downloadStatus === 'checking') {
    return null;
  }

  const overlaps = findOverlaps(proposed, candidates);
  if (overlaps.length > 0) {
    const freeStart = findNextFreeRange(proposed, candidates).starts_at;
    const lines = overlaps.map(({starts_at, ends_at, patient_name}) =>
      formatDetails([formatTimeRange(starts_at, ends_at), patient_name]),
    );
    return (
      <Notice
        tone="warning"
        icon={Layers}
        title={t('schedule.form.overlap', {count: overlaps.length})}
        message={lines.join('\n')}>
        {toClinicDate(freeStart, timezone) === date && (
          <Button
            variant="link"
            label={t('schedule.form.moveTo', {time: formatTime(freeStart)})}
            onPress={() => onChangeTime(toClinicTime(freeStart, timezone))}
          />
        )}
      </Notice>
    );
  }
  if (isPast) {
    return <Notice tone="warning" message={t('schedule.form.isPast')} />;
  }
  if (downloadStatus !== 'downloaded') {
    return <Notice message={t('schedule.form.notDownloaded')} />;
  }
  const range = formatTimeRange(proposed.starts_at, proposed.ends_at);
  return <Notice tone="success" message={t('schedule.form.isFree', {range})} />;
}

import type {DayTimeline} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {AppText} from '../common/AppText';

export function DaySummary({timeline}: {timeline: DayTimeline}): ReactElement {
  const {t} = useTranslation();
  const {formatDetails, formatTime} = useFormatter();
  const {dayBounds, dayEnd, gaps} = timeline;
  if (dayEnd === null) {
    return (
      <AppText variant="label">{t('schedule.today.noAppointments')}</AppText>
    );
  }
  const time = formatTime(dayEnd);
  return (
    <AppText variant="label">
      {formatDetails([
        dayEnd > dayBounds.ends_at
          ? t('schedule.today.endsNextDay', {time})
          : t('schedule.today.endsAt', {time}),
        gaps.length > 0 && t('schedule.today.gapCount', {count: gaps.length}),
      ])}
    </AppText>
  );
}

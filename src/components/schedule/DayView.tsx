import {MINUTE_MS} from '@chartwren/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DaySchedule} from '../../shared/hooks/schedule/useDaySchedule';
import {useTimelineFilter} from '../../shared/hooks/schedule/useTimelineFilter';
import {useResumeCount} from '../../shared/hooks/useResumeCount';
import {useAppSelector} from '../../shared/redux/hooks';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {LoadingState} from '../common/LoadingState';
import {EmptyDayCard} from './EmptyDayCard';
import {Timeline} from './timeline/Timeline';

/** After this long in the background, the timeline scrolls to now again. */
const SCROLL_RESET_TIMEOUT_MS = 15 * MINUTE_MS;

type Props = {
  schedule: DaySchedule | null;
  isToday: boolean;
  isDownloaded: boolean;
  onRetry: () => void;
};

/** The selected date's timeline, or else its loading or error state. */
export function DayView({
  schedule,
  isToday,
  isDownloaded,
  onRetry,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {filterStaffId} = useTimelineFilter();
  const hasLoadFailed = useAppSelector(state => state.timeline.hasLoadFailed);
  const resumeCount = useResumeCount(SCROLL_RESET_TIMEOUT_MS);
  if (hasLoadFailed) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('schedule.today.loadFailed')}
        message={t('common.errors.loadFailedMessage')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    );
  }
  if (!schedule) {
    return <LoadingState />;
  }
  const isEmpty = schedule.blocks.length === 0;
  // A new key scrolls to the initial position again.
  const timelineKey = [
    schedule.dayBounds.starts_at,
    filterStaffId,
    isEmpty,
    isToday && resumeCount,
  ].join();
  return (
    <>
      <Timeline key={timelineKey} schedule={schedule} />
      {isEmpty &&
        isDownloaded &&
        schedule.cancelledAppointments.length === 0 && <EmptyDayCard />}
    </>
  );
}

import {addDays} from '@chartwren/domain';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/common/IconButton';
import {Screen} from '../../components/common/Screen';
import {DateTitle} from '../../components/schedule/calendar/DateTitle';
import {DayView} from '../../components/schedule/DayView';
import {FloatingButtons} from '../../components/schedule/FloatingButtons';
import {SwipeArea} from '../../components/schedule/SwipeArea';
import {TodayHeader} from '../../components/schedule/TodayHeader';
import {SyncBadge} from '../../components/sync/SyncBadge';
import type {AppScreenProps} from '../../routes/types';
import {useDaySchedule} from '../../shared/hooks/schedule/useDaySchedule';
import {useSelectDate} from '../../shared/hooks/schedule/useSelectDate';
import {useTimelineFilter} from '../../shared/hooks/schedule/useTimelineFilter';
import {useDayDownload} from '../../shared/hooks/sync/useDayDownload';
import {useToday} from '../../shared/hooks/useToday';
import {useAppSelector} from '../../shared/redux/hooks';

export function TodayScreen({
  navigation,
}: AppScreenProps<'Today'>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const selectDate = useSelectDate();
  const date = useAppSelector(state => state.timeline.selectedDate) ?? today;
  const staffId = useTimelineFilter().filterStaffId ?? undefined;
  const schedule = useDaySchedule();
  const downloadStatus = useDayDownload(date);

  // Runs on mount, at midnight, and on return to the foreground on a later day.
  useEffect(() => {
    selectDate(today);
  }, [selectDate, today]);

  return (
    <Screen
      isScrollable={false}
      title={<DateTitle selectedDate={date} onSelect={selectDate} />}
      actions={
        <>
          <SyncBadge />
          <IconButton
            icon={Users}
            label={t('schedule.today.patients')}
            onPress={() => navigation.navigate('Patients')}
          />
          <IconButton
            icon={Settings}
            label={t('schedule.today.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      header={
        <TodayHeader
          selectedDate={date}
          schedule={schedule}
          downloadStatus={downloadStatus}
          onSelectDate={selectDate}
        />
      }>
      <View style={styles.viewport}>
        <SwipeArea
          testID="day-swipe"
          onSwipe={step => selectDate(addDays(date, step))}
          style={styles.day}>
          <DayView
            schedule={schedule}
            isToday={date === today}
            isDownloaded={downloadStatus === 'downloaded'}
            onRetry={() => selectDate(date)}
          />
        </SwipeArea>
        <FloatingButtons
          hasTodayButton={date !== today}
          onGoToToday={() => selectDate(today)}
          onAdd={() => navigation.navigate('Booking', {date, staffId})}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  day: {flex: 1},
});

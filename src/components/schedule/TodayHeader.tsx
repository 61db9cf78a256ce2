import type {CalendarDate} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DaySchedule} from '../../shared/hooks/schedule/useDaySchedule';
import type {DownloadStatus} from '../../shared/hooks/sync/useDownloadStatus';
import {spacing} from '../../styles';
import {HeaderNotices} from '../common/HeaderNotices';
import {DownloadNotice} from '../sync/DownloadNotice';
import {LastSyncedNotice} from '../sync/LastSyncedNotice';
import {WeekStrip} from './calendar/WeekStrip';
import {ClinicianFilter} from './ClinicianFilter';
import {DaySummary} from './DaySummary';
import {UnfinishedVisits} from './UnfinishedVisits';

type Props = {
  selectedDate: CalendarDate;
  schedule: DaySchedule | null;
  downloadStatus: DownloadStatus;
  onSelectDate: (date: CalendarDate) => void;
};

export function TodayHeader({
  selectedDate,
  schedule,
  downloadStatus,
  onSelectDate,
}: Props): ReactElement {
  return (
    <View>
      <WeekStrip selectedDate={selectedDate} onSelect={onSelectDate} />
      <View style={styles.summaryRow}>
        <View style={styles.summary}>
          {schedule && downloadStatus === 'downloaded' && (
            <DaySummary timeline={schedule} />
          )}
        </View>
        <ClinicianFilter />
      </View>
      <HeaderNotices>
        <DownloadNotice subject="day" status={downloadStatus} />
        <LastSyncedNotice />
        <UnfinishedVisits />
      </HeaderNotices>
    </View>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  summary: {flexGrow: 1, flexBasis: '35%'},
});

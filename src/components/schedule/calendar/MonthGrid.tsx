import {listWeekDates, type CalendarDate} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {useFirstWeekday} from '../../../shared/hooks/schedule/useFirstWeekday';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {useToday} from '../../../shared/hooks/useToday';
import {TOUCH_TARGET, useColors} from '../../../styles';
import {AppText} from '../../common/AppText';
import {DateButton, MAX_WEEKDAY_FONT_SCALE} from './DateButton';

/** The props that react-native-calendars passes to its `dayComponent`. */
type CalendarDayProps = {
  date?: DateData;
  state?: string;
  marking?: {selected?: boolean; today?: boolean};
  onPress?: (date: DateData) => void;
};

function CalendarDay({
  date,
  state,
  marking,
  onPress,
}: CalendarDayProps): ReactElement | undefined {
  return (
    date && (
      <DateButton
        date={date.dateString}
        isSelected={Boolean(marking?.selected)}
        isToday={Boolean(marking?.today)}
        isMuted={state === 'disabled'}
        onPress={() => onPress?.(date)}
      />
    )
  );
}

function WeekdayHeader(): ReactElement {
  const {formatDate} = useFormatter();
  const weekDates = listWeekDates(useToday(), useFirstWeekday());
  return (
    <View aria-hidden style={styles.weekdays}>
      {weekDates.map(date => (
        <AppText
          key={date}
          variant="small"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
          style={styles.weekday}>
          {formatDate(date, 'weekday')}
        </AppText>
      ))}
    </View>
  );
}

type Props = {
  /** Any date in the month to show. */
  monthDate: CalendarDate;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

export function MonthGrid({
  monthDate,
  selectedDate,
  onSelect,
}: Props): ReactElement {
  const colors = useColors();
  // The library's own "today" follows the phone's timezone, not the clinic's.
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  return (
    <Calendar
      // Calendar reads `current` and `theme` only when it mounts.
      key={`${monthDate}/${colors.card}`}
      current={monthDate}
      theme={{calendarBackground: colors.card, weekVerticalMargin: 0}}
      firstDay={firstWeekday}
      style={styles.calendar}
      disableMonthChange
      markedDates={{[today]: {today: true}, [selectedDate]: {selected: true}}}
      customHeader={WeekdayHeader}
      dayComponent={CalendarDay}
      onDayPress={({dateString}) => onSelect(dateString)}
    />
  );
}

const styles = StyleSheet.create({
  // Fits the header and six weeks, so the month arrows never move.
  calendar: {minHeight: 6.5 * TOUCH_TARGET, paddingLeft: 0, paddingRight: 0},
  weekdays: {flexDirection: 'row'},
  weekday: {flex: 1},
});

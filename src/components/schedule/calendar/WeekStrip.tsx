import {addDays, listWeekDates, type CalendarDate} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFirstWeekday} from '../../../shared/hooks/schedule/useFirstWeekday';
import {useToday} from '../../../shared/hooks/useToday';
import {spacing} from '../../../styles';
import {SwipeArea} from '../SwipeArea';
import {DateButton} from './DateButton';

type Props = {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

export function WeekStrip({selectedDate, onSelect}: Props): ReactElement {
  const today = useToday();
  const weekDates = listWeekDates(selectedDate, useFirstWeekday());
  return (
    <View style={styles.viewport}>
      <SwipeArea
        testID="week-swipe"
        onSwipe={step => onSelect(addDays(selectedDate, 7 * step))}
        style={styles.strip}>
        {weekDates.map(date => (
          <View key={date} style={styles.column}>
            <DateButton
              date={date}
              isSelected={date === selectedDate}
              isToday={date === today}
              hasWeekday
              onPress={() => onSelect(date)}
            />
          </View>
        ))}
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the header's padding to widen the days' touch targets.
  viewport: {marginHorizontal: -spacing.lg, overflow: 'hidden'},
  strip: {flexDirection: 'row', paddingBottom: spacing.xs},
  column: {flex: 1},
});

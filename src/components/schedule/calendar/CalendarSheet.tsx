import {addMonths, type CalendarDate} from '@chartwren/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {spacing} from '../../../styles';
import {AppText} from '../../common/AppText';
import {BottomSheet} from '../../common/BottomSheet';
import {IconButton} from '../../common/IconButton';
import {MonthGrid} from './MonthGrid';

type Props = {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
};

export function CalendarSheet({
  selectedDate,
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const [monthDate, setMonthDate] = useState(selectedDate);

  function selectDate(date: CalendarDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <BottomSheet title={t('schedule.calendar.title')} onClose={onClose}>
      <View style={styles.calendar}>
        <View style={styles.monthRow}>
          <IconButton
            icon={ChevronLeft}
            isDirectional
            color="primary"
            label={t('schedule.calendar.previousMonth')}
            onPress={() => setMonthDate(addMonths(monthDate, -1))}
          />
          <AppText variant="heading" aria-live="polite" isCentered>
            {formatDate(monthDate, 'monthYear')}
          </AppText>
          <IconButton
            icon={ChevronRight}
            isDirectional
            color="primary"
            label={t('schedule.calendar.nextMonth')}
            onPress={() => setMonthDate(addMonths(monthDate, 1))}
          />
        </View>
        <MonthGrid
          monthDate={monthDate}
          selectedDate={selectedDate}
          onSelect={selectDate}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Extends into the sheet's padding to widen the days' touch targets.
  calendar: {marginHorizontal: -spacing.lg},
  monthRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

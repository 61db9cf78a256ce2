import type {CalendarDate} from '@chartwren/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatDay} from '../../../shared/hooks/schedule/useFormatDay';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {useIsLargeText} from '../../../shared/hooks/useIsLargeText';
import {useToday} from '../../../shared/hooks/useToday';
import {spacing, TOUCH_TARGET} from '../../../styles';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {Touchable} from '../../common/Touchable';
import {CalendarSheet} from './CalendarSheet';

/** A longer title needs a smaller font to fit beside the header's buttons. */
const MAX_SHORT_TITLE_LENGTH = 14;

type Props = {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

/** The Today screen's title, which opens the calendar. */
export function DateTitle({selectedDate, onSelect}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const formatDay = useFormatDay();
  const isToday = selectedDate === useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const date = formatDate(selectedDate, 'dayMonth');
  const todayTitle = useIsLargeText()
    ? t('schedule.today.goToToday')
    : t('schedule.today.title', {date});
  const title = isToday ? todayTitle : formatDay(selectedDate);
  return (
    <>
      <Touchable
        accessibilityHint={t('schedule.today.openCalendar')}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.title}>
        <AppText
          variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </AppText>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={selectedDate}
          onSelect={onSelect}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});

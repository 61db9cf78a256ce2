import type {CalendarDate} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {createStyles, radius, TOUCH_TARGET} from '../../../styles';
import {AppText} from '../../common/AppText';
import {Touchable} from '../../common/Touchable';

/** Keeps seven columns readable at 320 dp. */
export const MAX_DATE_FONT_SCALE = 1.3;

type Props = {
  date: CalendarDate;
  isSelected: boolean;
  isToday: boolean;
  isMuted?: boolean;
  hasWeekday?: boolean;
  onPress: () => void;
};

export function DateButton({
  date,
  isSelected,
  isToday,
  isMuted,
  hasWeekday,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const {formatDate} = useFormatter();
  const unselectedColor = isMuted ? 'textSecondary' : 'text';
  return (
    <Touchable
      aria-label={formatDate(date, 'full')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.button,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}>
      {hasWeekday && (
        <AppText
          variant="small"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
          {formatDate(date, 'weekday')}
        </AppText>
      )}
      <AppText
        variant={isMuted ? 'body' : 'heading'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
        {formatDate(date, 'day')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  today: {borderColor: colors.accent},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));

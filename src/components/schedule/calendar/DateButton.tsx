import type {CalendarDate} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {createStyles, radius, spacing, TOUCH_TARGET} from '../../../styles';
import {AppText} from '../../common/AppText';
import {Touchable} from '../../common/Touchable';

// These keep seven columns readable at 320 dp.
const MAX_DATE_FONT_SCALE = 1.3;
export const MAX_WEEKDAY_FONT_SCALE = 1.1;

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
      style={styles.button}>
      <View
        style={[
          styles.highlight,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      />
      {hasWeekday && (
        <AppText
          variant="small"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}>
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
  },
  // Narrower than the touch target, which reaches the screen's edge.
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: spacing.xxs,
    end: spacing.xxs,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  today: {borderColor: colors.accent},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));

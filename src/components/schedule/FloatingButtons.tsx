import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createStyles, radius, shadows, spacing} from '../../styles';
import {Button} from '../common/Button';
import {FontScaleLimit} from '../common/FontScaleLimit';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

const ADD_BUTTON_SIZE = 56;

/** The bottom padding that keeps scrolled content clear of the buttons. */
export const FLOATING_BUTTONS_HEIGHT = ADD_BUTTON_SIZE + 2 * spacing.lg;

type Props = {
  hasTodayButton: boolean;
  onGoToToday: () => void;
  onAdd: () => void;
};

export function FloatingButtons({
  hasTodayButton,
  onGoToToday,
  onAdd,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <FontScaleLimit>
      {hasTodayButton && (
        <Button
          variant="secondary"
          icon={CalendarCheck}
          label={t('schedule.today.goToToday')}
          onPress={onGoToToday}
          style={styles.todayButton}
        />
      )}
      <Touchable
        aria-label={t('schedule.today.addAppointment')}
        onPress={onAdd}
        style={styles.addButton}>
        <Icon icon={Plus} size="lg" color="onPrimary" />
      </Touchable>
    </FontScaleLimit>
  );
}

const useStyles = createStyles(colors => ({
  todayButton: {
    position: 'absolute',
    start: spacing.lg,
    bottom: spacing.lg + spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  addButton: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));

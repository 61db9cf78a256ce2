import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AppointmentWithPatient} from '../../../services/database/repositories/AppointmentRepository';
import {useAppointmentItem} from '../../../shared/hooks/schedule/useAppointmentItem';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {createStyles, radius, spacing, TONE_COLORS} from '../../../styles';
import {AppText} from '../../common/AppText';
import {Touchable} from '../../common/Touchable';
import {STATUS_TONES} from '../AppointmentStatusBadge';
import {AllergyMark} from './AllergyMark';

/** Shortens "Lina Haddad" to "L. Haddad". A script without capitals is unchanged. */
function abbreviateName(fullName: string): string {
  return fullName.replace(/^(\p{Lu})[\p{L}-]+ /u, '$1. ');
}

type Props = {appointment: AppointmentWithPatient; isExpanded: boolean};

/** One appointment of a stack. Expanded, it shows every detail and opens the appointment. */
export function StackTile({appointment, isExpanded}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTime, isolateText} = useFormatter();
  const item = useAppointmentItem(appointment);
  const {starts_at, reason, status} = appointment;
  const isDue = item.isNow && status === 'scheduled';
  const tileStyle = [styles.tile, item.isNow && styles.currentTile];
  const statusRow = (
    <View style={styles.statusRow}>
      <AppText
        variant="small"
        color={
          isDue ? 'primary' : TONE_COLORS[STATUS_TONES[status]].foreground
        }>
        {t(isDue ? 'schedule.timeline.now' : `schedule.status.${status}`)}
      </AppText>
      {item.hasAllergies && <AllergyMark />}
    </View>
  );

  if (!isExpanded) {
    return (
      <View style={tileStyle}>
        <Detail text={formatTime(starts_at)} />
        <AppText variant="small" numberOfLines={2}>
          {abbreviateName(item.patientName)}
        </AppText>
        {statusRow}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={item.accessibilityLabel}
      onPress={item.openAppointment}
      style={tileStyle}>
      <Detail text={item.timeRange} />
      <AppText variant="label">{item.patientName}</AppText>
      <Detail text={isolateText(reason)} />
      <Detail text={item.clinicianName} />
      {statusRow}
    </Touchable>
  );
}

function Detail({text}: {text: string | null}): ReactElement | null {
  return text ? (
    <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
      {text}
    </AppText>
  ) : null;
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  currentTile: {borderColor: colors.accent},
  statusRow: {
    marginTop: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));

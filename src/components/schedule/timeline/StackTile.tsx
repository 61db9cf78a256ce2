import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AppointmentWithPatient} from '../../../services/database/repositories/AppointmentRepository';
import {useAppointmentItem} from '../../../shared/hooks/schedule/useAppointmentItem';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {createStyles, radius, spacing, TONE_COLORS} from '../../../styles';
import {AppText} from '../../common/AppText';
import {STATUS_TONES} from '../AppointmentStatusBadge';
import {PatientName} from './PatientName';

/** Shortens "Lina Haddad" to "L. Haddad". A script without capitals is unchanged. */
function abbreviateName(fullName: string): string {
  return fullName.replace(/^(\p{Lu})[\p{L}-]+ /u, '$1. ');
}

type Props = {appointment: AppointmentWithPatient};

/** One appointment in a collapsed stack. */
export function StackTile({appointment}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTime} = useFormatter();
  const {patientName, hasAllergies} = useAppointmentItem(appointment);
  const {starts_at, status} = appointment;
  return (
    <View style={styles.tile}>
      <AppText variant="small" color="textSecondary">
        {formatTime(starts_at)}
      </AppText>
      <PatientName
        variant="label"
        name={abbreviateName(patientName)}
        hasAllergies={hasAllergies}
      />
      <AppText
        variant="small"
        color={TONE_COLORS[STATUS_TONES[status]].foreground}>
        {t(`schedule.status.${status}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
}));

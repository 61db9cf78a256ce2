import {getDurationMinutes} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {AppointmentWithPatient} from '../../../services/database/repositories/AppointmentRepository';
import {useAppointmentItem} from '../../../shared/hooks/schedule/useAppointmentItem';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {createStyles, radius, spacing} from '../../../styles';
import {AppText} from '../../common/AppText';
import {Touchable} from '../../common/Touchable';
import {AppointmentStatusBadge} from '../AppointmentStatusBadge';
import {AllergyMark} from './AllergyMark';

/** The centre of a longer block can be off the screen. */
const MAX_CENTERED_MINUTES = 60;

type Props = {appointment: AppointmentWithPatient};

export function AppointmentBlock({appointment}: Props): ReactElement {
  const styles = useStyles();
  const {formatDetails} = useFormatter();
  const item = useAppointmentItem(appointment);
  const details = [
    formatDetails([item.timeRange, appointment.reason]),
    item.clinicianName,
  ];

  return (
    <Touchable
      aria-label={item.accessibilityLabel}
      onPress={item.openAppointment}
      style={[
        styles.block,
        getDurationMinutes(appointment) <= MAX_CENTERED_MINUTES &&
          styles.centeredBlock,
        item.isNow && styles.currentBlock,
        appointment.status === 'cancelled' && styles.cancelledBlock,
      ]}>
      <View style={styles.row}>
        <View style={[styles.name, styles.opaque]}>
          <AppText variant="heading">{item.patientName}</AppText>
          {item.hasAllergies && <AllergyMark />}
        </View>
        <AppointmentStatusBadge
          status={appointment.status}
          isNow={item.isNow}
        />
      </View>
      <View style={styles.row}>
        {details.filter(Boolean).map((detail, index) => (
          <AppText
            key={index}
            variant="footnote"
            color="textSecondary"
            numberOfLines={2}
            style={styles.opaque}>
            {detail}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  block: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  centeredBlock: {justifyContent: 'center'},
  currentBlock: {borderColor: colors.accent},
  cancelledBlock: {backgroundColor: colors.card},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  name: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
  // Hides the now-line behind the text.
  opaque: {paddingHorizontal: spacing.xxs, backgroundColor: colors.card},
}));

import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {AppointmentWithPatient} from '../../../services/database/repositories/AppointmentRepository';
import {useAppointmentItem} from '../../../shared/hooks/schedule/useAppointmentItem';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {createStyles, radius, shadows, spacing} from '../../../styles';
import {AppText} from '../../common/AppText';
import {Touchable} from '../../common/Touchable';
import {AppointmentStatusBadge} from '../AppointmentStatusBadge';
import {PatientName} from './PatientName';

type Props = {
  appointment: AppointmentWithPatient;
  /** Puts each detail on its own line, to fit a column of an expanded stack. */
  isNarrow?: boolean;
};

export function AppointmentBlock({appointment, isNarrow}: Props): ReactElement {
  const styles = useStyles();
  const {formatDetails} = useFormatter();
  const item = useAppointmentItem(appointment);
  const badge = (
    <AppointmentStatusBadge status={appointment.status} isNow={item.isNow} />
  );
  const detailLines = isNarrow
    ? [item.timeRange, appointment.reason, item.clinicianName]
    : [formatDetails([item.timeRange, appointment.reason]), item.clinicianName];

  return (
    <Touchable
      aria-label={item.accessibilityLabel}
      onPress={item.openAppointment}
      style={[
        styles.block,
        isNarrow && styles.narrowBlock,
        item.isNow && styles.currentBlock,
        appointment.status === 'cancelled' && styles.cancelledBlock,
      ]}>
      <View style={styles.titleRow}>
        <View style={styles.name}>
          <PatientName
            name={item.patientName}
            hasAllergies={item.hasAllergies}
          />
        </View>
        {!isNarrow && badge}
      </View>
      {detailLines.filter(Boolean).map((line, index) => (
        <AppText
          key={index}
          variant="caption"
          color="textSecondary"
          numberOfLines={2}>
          {line}
        </AppText>
      ))}
      {isNarrow && <View style={styles.footer}>{badge}</View>}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  block: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  narrowBlock: {paddingHorizontal: spacing.sm, borderRadius: radius.tile},
  currentBlock: {borderColor: colors.accent},
  cancelledBlock: {
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  // The badge wraps below the name only if it needs over half of the row.
  name: {flexGrow: 1, flexBasis: '50%'},
  footer: {marginTop: 'auto', paddingTop: spacing.xs},
}));

import {toClinicDate, type Appointment} from '@chartwren/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useClinic} from '../../../shared/hooks/account/useClinic';
import {useClinicians} from '../../../shared/hooks/schedule/useClinicians';
import {useFormatDay} from '../../../shared/hooks/schedule/useFormatDay';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {spacing} from '../../../styles';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {Divider} from '../../common/Divider';
import {IconButton} from '../../common/IconButton';
import {AppointmentStatusBadge} from '../AppointmentStatusBadge';
import {EditAppointmentSheet} from './EditAppointmentSheet';
import {ReassignButton} from './ReassignButton';

type Props = {appointment: Appointment};

export function AppointmentCard({appointment}: Props): ReactElement {
  const {t} = useTranslation();
  const {timezone} = useClinic();
  const {formatDetails, formatTimeRange, isolateText} = useFormatter();
  const formatDay = useFormatDay();
  const {getMemberName} = useClinicians();
  const [isEditingReason, setIsEditingReason] = useState(false);
  const {starts_at, ends_at, staff_id, reason, status} = appointment;

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.titleRow]}>
        <AppText variant="title">{formatTimeRange(starts_at, ends_at)}</AppText>
        <AppointmentStatusBadge status={status} />
      </View>
      <View style={[styles.row, styles.editableRow]}>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {formatDetails([
            formatDay(toClinicDate(starts_at, timezone)),
            getMemberName(staff_id),
          ])}
        </AppText>
        <ReassignButton appointment={appointment} />
      </View>
      <Divider />
      <View style={[styles.row, styles.editableRow]}>
        <AppText color={reason ? 'text' : 'textSecondary'} style={styles.text}>
          {isolateText(reason) || t('schedule.appointment.noReason')}
        </AppText>
        <IconButton
          icon={Pencil}
          size="md"
          color="primary"
          label={t('schedule.appointment.editReason')}
          onPress={() => setIsEditingReason(true)}
        />
      </View>
      {isEditingReason && (
        <EditAppointmentSheet
          appointment={appointment}
          field="reason"
          onClose={() => setIsEditingReason(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: spacing.xxs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titleRow: {flexWrap: 'wrap', marginBottom: -spacing.sm},
  // Aligns the icon, not its touch target, with the card's padding.
  editableRow: {marginEnd: -spacing.md},
  text: {paddingVertical: spacing.sm},
});

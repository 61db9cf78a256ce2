import {canReschedule, type Appointment} from '@chartwren/domain';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppointmentActions} from '../../../shared/hooks/schedule/useAppointmentActions';
import {useAppointmentErrorToast} from '../../../shared/hooks/schedule/useAppointmentErrorToast';
import {useClinicians} from '../../../shared/hooks/schedule/useClinicians';
import {useAction} from '../../../shared/hooks/useAction';
import {IconButton} from '../../common/IconButton';
import {ClinicianSheet} from '../ClinicianSheet';

type Props = {appointment: Appointment};

export function ReassignButton({appointment}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {reassignAppointment} = useAppointmentActions(appointment.id);
  const {hasOtherClinician} = useClinicians();
  const showError = useAppointmentErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reassign = useAction(reassignAppointment, showError);
  if (
    !hasOtherClinician(appointment.staff_id) ||
    !canReschedule(appointment.status)
  ) {
    return null;
  }
  const label = t('schedule.appointment.reassign');
  return (
    <>
      <IconButton
        icon={UserRoundPen}
        size="md"
        color="primary"
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ClinicianSheet
          title={label}
          selectedStaffId={appointment.staff_id}
          onSelect={reassign.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

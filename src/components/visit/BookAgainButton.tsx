import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import type {VisitMetadata} from '../../services/database/repositories/visitQueries';
import {useAppointment} from '../../shared/hooks/schedule/useAppointment';
import {Button} from '../common/Button';

type Props = {visit: VisitMetadata};

/** Opens Booking with the visit's patient and its appointment's reason. */
export function BookAgainButton({visit}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {data: appointment, isPending} = useAppointment(visit.appointment_id);

  if (isPending) {
    return null;
  }
  return (
    <Button
      icon={CalendarPlus}
      label={t('schedule.appointment.bookAgain')}
      onPress={() =>
        navigation.navigate('Booking', {
          patientId: visit.patient_id,
          reason: appointment?.reason,
        })
      }
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../../routes/types';
import {useAccount} from '../account/useAccount';

/** Each function starts a visit, or finds the one just started, and opens it. */
interface StartVisitActions {
  startAppointmentVisit(appointmentId: string): Promise<void>;
  startWalkInVisit(patientId: string, reason?: string): Promise<void>;
  startUnscheduledVisit(patientId: string): Promise<void>;
}

export function useStartVisitActions(): StartVisitActions {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {visits} = useAccount().repositories;

  return {
    async startAppointmentVisit(appointmentId) {
      const visit = await visits.startForAppointment(appointmentId);
      navigation.navigate('Visit', {visitId: visit.id});
    },
    async startWalkInVisit(patientId, reason) {
      const visit = await visits.startWalkIn(
        patientId,
        reason || t('visit.walkIn'),
      );
      navigation.navigate('Visit', {visitId: visit.id});
    },
    async startUnscheduledVisit(patientId) {
      const visit = await visits.startUnscheduled(patientId);
      navigation.navigate('Visit', {visitId: visit.id});
    },
  };
}

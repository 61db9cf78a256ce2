import {getDayBounds, type Patient} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import type {AppStackParamList} from '../../../routes/types';
import type {ReadingTarget} from '../../../services/database/repositories/ReadingRepository';
import {useAccount} from '../account/useAccount';
import {useClinic} from '../account/useClinic';
import {useLocalQuery} from '../useLocalQuery';
import {useToday} from '../useToday';

/** The patients to whom a reading on Take reading most likely belongs. */
export interface ReadingTargets {
  /** The patient from whose visit or chart the screen was opened. */
  patient: Patient | null;
  /** The visit from which the screen was opened, unless it is entered in error. */
  visitId: string | null;
  isVisitOpen: boolean;
  inProgressPatients: Patient[];
}

/** Links the reading to the screen's visit only if it is that patient's. */
export function getReadingTarget(
  {patient, visitId}: ReadingTargets,
  patientId: string,
): ReadingTarget {
  return {
    patient_id: patientId,
    visit_id: patientId === patient?.id ? visitId : null,
  };
}

export function useReadingTargets({
  patientId,
  visitId,
}: AppStackParamList['TakeReading']): UseQueryResult<ReadingTargets> {
  const {patients, visits} = useAccount().repositories;
  const {timezone} = useClinic();
  const today = useToday();

  async function readTargets(): Promise<ReadingTargets> {
    const visit = visitId ? await visits.findMetadata(visitId) : null;
    const inProgressIds = await visits.listInProgressPatientIds(
      getDayBounds(today, timezone),
    );
    const inProgressPatients = await Promise.all(
      inProgressIds.map(id => patients.findById(id)),
    );
    return {
      patient: patientId ? await patients.findById(patientId) : null,
      visitId: visit && !visit.entered_in_error ? visit.id : null,
      isVisitOpen: visit?.ended_at === null,
      inProgressPatients: inProgressPatients.filter(
        patient => patient !== null,
      ),
    };
  }

  return useLocalQuery({
    queryKey: ['readingTargets', patientId, visitId, today],
    tables: ['patients', 'visits'],
    queryFn: readTargets,
  });
}

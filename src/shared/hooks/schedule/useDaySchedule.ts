import {buildDayTimeline, type DayTimeline} from '@chartwren/domain';
import {useMemo} from 'react';
import type {AppointmentWithPatient} from '../../../services/database/repositories/AppointmentRepository';
import {useAppSelector} from '../../redux/hooks';
import {useClinic} from '../account/useClinic';
import {useTimelineFilter} from './useTimelineFilter';

export interface DaySchedule extends DayTimeline<AppointmentWithPatient> {
  cancelledAppointments: AppointmentWithPatient[];
}

/** Returns the selected date's filtered schedule, or null until it has been read. */
export function useDaySchedule(): DaySchedule | null {
  const {timezone} = useClinic();
  const {filterStaffId} = useTimelineFilter();
  const {selectedDate, appointments} = useAppSelector(state => state.timeline);

  return useMemo(() => {
    if (selectedDate === null || appointments === null) {
      return null;
    }
    const filteredAppointments = appointments.filter(
      ({staff_id}) => filterStaffId === null || staff_id === filterStaffId,
    );
    return {
      ...buildDayTimeline(filteredAppointments, selectedDate, timezone),
      cancelledAppointments: filteredAppointments.filter(
        ({status}) => status === 'cancelled',
      ),
    };
  }, [appointments, filterStaffId, selectedDate, timezone]);
}

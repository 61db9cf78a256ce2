import type {AppointmentStatus} from '../rows';

const NEXT_STATUSES: Record<AppointmentStatus, AppointmentStatus[]> = {
  scheduled: ['in_progress', 'cancelled', 'no_show'],
  in_progress: ['done'],
  done: [],
  cancelled: [],
  no_show: [],
};

export function canChangeStatus(
  from: AppointmentStatus,
  to: AppointmentStatus,
): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** Returns whether an appointment's time and clinician can still be edited. */
export function canReschedule(status: AppointmentStatus): boolean {
  return status === 'scheduled';
}

import {
  canChangeStatus,
  canReschedule,
  type Appointment,
  type AppointmentDetails,
  type AppointmentStatus,
  type AppointmentSummary,
  type TimeRange,
} from '@chartwren/domain';
import {getOverlapParameters, OVERLAP_CONDITION} from '../appointmentOverlap';
import {findRow, getRow, queryRows} from '../readRows';
import type {RowChanges} from '../rowFields';
import {Repository} from './Repository';

/** The patient's fields are null if the appointment was pulled before its patient. */
export type AppointmentWithPatient = AppointmentSummary & {
  patient_name: string | null;
  allergies: string[] | null;
};

export class AppointmentStatusError extends Error {
  name = 'AppointmentStatusError';

  constructor({id, status}: Appointment) {
    super(`Status ${status} of appointment ${id} does not allow this change`);
  }
}

export class AppointmentRepository extends Repository {
  findById(id: string): Promise<Appointment | null> {
    return findRow(this.database, 'appointments', id);
  }

  /** Returns the appointments that overlap `range`, except those of deleted patients. */
  listInRange(range: TimeRange): Promise<AppointmentWithPatient[]> {
    return queryRows(
      this.database,
      `SELECT appointments.id, patient_id, staff_id, starts_at, ends_at, reason,
         status, full_name AS patient_name, allergies
       FROM appointments
       LEFT JOIN patients ON patients.id = appointments.patient_id
       WHERE ${OVERLAP_CONDITION}
         AND patients.deleted IS NOT 1
       ORDER BY starts_at`,
      getOverlapParameters(range),
    );
  }

  book(patientId: string, details: AppointmentDetails): Promise<Appointment> {
    return this.database.transaction(transaction =>
      this.writer.insert(transaction, 'appointments', {
        ...details,
        patient_id: patientId,
        status: 'scheduled',
      }),
    );
  }

  updateReason(id: string, reason: string): Promise<Appointment> {
    return this.database.transaction(transaction =>
      this.writer.update(transaction, 'appointments', id, {reason}),
    );
  }

  reschedule(
    id: string,
    {starts_at, ends_at}: TimeRange,
  ): Promise<Appointment> {
    return this.updateIfAllowed(id, {starts_at, ends_at}, canReschedule);
  }

  reassign(id: string, staffId: string): Promise<Appointment> {
    return this.updateIfAllowed(id, {staff_id: staffId}, canReschedule);
  }

  /** The other two transitions also write a visit; see `VisitRepository`. */
  changeStatus(
    id: string,
    status: 'cancelled' | 'no_show',
  ): Promise<Appointment> {
    return this.updateIfAllowed(id, {status}, currentStatus =>
      canChangeStatus(currentStatus, status),
    );
  }

  /** Checks the stored status, because a sync can change it while a form is open. */
  private updateIfAllowed(
    id: string,
    changes: RowChanges<'appointments'>,
    isAllowed: (status: AppointmentStatus) => boolean,
  ): Promise<Appointment> {
    return this.database.transaction(async transaction => {
      const appointment = await getRow(transaction, 'appointments', id);
      if (!isAllowed(appointment.status)) {
        throw new AppointmentStatusError(appointment);
      }
      return this.writer.update(transaction, 'appointments', id, changes);
    });
  }
}

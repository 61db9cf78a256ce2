import {
  addMinutes,
  canChangeStatus,
  createRange,
  getLaterTimestamp,
  MINUTE_MS,
  toTimestamp,
  type TimeRange,
  type Timestamp,
  type Visit,
} from '@chartwren/domain';
import type {Transaction} from '../Database';
import {findRow, getRow, selectRows} from '../readRows';
import {AppointmentStatusError} from './AppointmentRepository';
import {markContentsEnteredInError} from './markContentsEnteredInError';
import {Repository} from './Repository';
import {
  findVisitMetadata,
  selectAppointmentVisits,
  selectInProgressPatientIds,
  selectUnfinishedVisits,
  selectVisitPreviews,
  type UnfinishedVisit,
  type VisitMetadata,
  type VisitPreview,
} from './visitQueries';

const WALK_IN_MINUTES = 15;

/** Starting again within this time continues the member's open visit. */
export const RESUME_WINDOW_MINUTES = 60;

function isOpen(visit: Visit): boolean {
  return visit.ended_at === null;
}

export class VisitRepository extends Repository {
  findById(id: string): Promise<Visit | null> {
    return findRow(this.database, 'visits', id);
  }

  findMetadata(id: string): Promise<VisitMetadata | null> {
    return findVisitMetadata(this.database, id);
  }

  /** Returns the patient's visits, newest first. */
  listByPatient(patientId: string): Promise<VisitPreview[]> {
    return selectVisitPreviews(this.database, patientId);
  }

  listByAppointment(appointmentId: string): Promise<Visit[]> {
    return selectAppointmentVisits(this.database, appointmentId);
  }

  listUnfinished(
    staffId: string,
    startedBefore: Timestamp,
  ): Promise<UnfinishedVisit[]> {
    return selectUnfinishedVisits(this.database, staffId, startedBefore);
  }

  /** Returns the patients with an open visit started on `day`, latest first. */
  listInProgressPatientIds(day: TimeRange): Promise<string[]> {
    return selectInProgressPatientIds(this.database, day);
  }

  /** Starts the appointment's visit, or returns it if it is already open. */
  startForAppointment(id: string): Promise<Visit> {
    return this.database.transaction(async transaction => {
      const appointment = await getRow(transaction, 'appointments', id);
      if (canChangeStatus(appointment.status, 'in_progress')) {
        await this.writer.update(transaction, 'appointments', id, {
          status: 'in_progress',
        });
        return this.insertVisit(transaction, appointment.patient_id, id);
      }
      const visits = await selectAppointmentVisits(transaction, id);
      const openVisit = visits.find(isOpen);
      if (!openVisit) {
        throw new AppointmentStatusError(appointment);
      }
      return openVisit;
    });
  }

  /** Books an appointment at the current minute and starts its visit. */
  startWalkIn(patientId: string, reason: string): Promise<Visit> {
    return this.database.transaction(async transaction => {
      const openVisits = await this.listResumable(transaction, patientId);
      const openVisit = openVisits.find(visit => visit.appointment_id !== null);
      if (openVisit) {
        return openVisit;
      }
      const nowMs = Date.parse(await this.readServerTime(transaction));
      const startsAt = toTimestamp(nowMs - (nowMs % MINUTE_MS));
      const appointment = await this.writer.insert(
        transaction,
        'appointments',
        {
          patient_id: patientId,
          staff_id: this.context.staffId,
          ...createRange(startsAt, WALK_IN_MINUTES),
          reason,
          status: 'in_progress',
        },
      );
      return this.insertVisit(transaction, patientId, appointment.id);
    });
  }

  /** Starts a visit without an appointment. */
  startUnscheduled(patientId: string): Promise<Visit> {
    return this.database.transaction(async transaction => {
      const openVisits = await this.listResumable(transaction, patientId);
      const openVisit = openVisits.find(visit => visit.appointment_id === null);
      return openVisit ?? this.insertVisit(transaction, patientId, null);
    });
  }

  /** Ends the visit, and completes its appointment if that is in progress. */
  complete(id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const visit = await getRow(transaction, 'visits', id);
      await this.endVisit(transaction, visit);
      if (visit.appointment_id !== null) {
        await this.markAppointmentDone(transaction, visit.appointment_id);
      }
    });
  }

  /** Completes the appointment and ends each of its open visits. */
  completeAppointment(appointmentId: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const visits = await selectAppointmentVisits(transaction, appointmentId);
      for (const visit of visits) {
        await this.endVisit(transaction, visit);
      }
      await this.markAppointmentDone(transaction, appointmentId);
    });
  }

  /** Marks the visit and its contents, and completes it if it is open. */
  markEnteredInError(id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const visit = await this.writer.update(transaction, 'visits', id, {
        entered_in_error: true,
      });
      await markContentsEnteredInError(transaction, this.writer, visit);
      await this.endVisit(transaction, visit);
      if (visit.appointment_id === null) {
        return;
      }
      // If two phones started the appointment, its other visit continues.
      const visits = await selectAppointmentVisits(
        transaction,
        visit.appointment_id,
      );
      if (!visits.some(isOpen)) {
        await this.markAppointmentDone(transaction, visit.appointment_id);
      }
    });
  }

  private async listResumable(
    transaction: Transaction,
    patientId: string,
  ): Promise<Visit[]> {
    const now = await this.readServerTime(transaction);
    const since = addMinutes(now, -RESUME_WINDOW_MINUTES);
    return selectRows(
      transaction,
      'visits',
      'WHERE patient_id = ? AND started_at > ? AND staff_id = ? AND ended_at IS NULL',
      [patientId, since, this.context.staffId],
    );
  }

  private async insertVisit(
    transaction: Transaction,
    patientId: string,
    appointmentId: string | null,
  ): Promise<Visit> {
    return this.writer.insert(transaction, 'visits', {
      appointment_id: appointmentId,
      patient_id: patientId,
      staff_id: this.context.staffId,
      started_at: await this.readServerTime(transaction),
      complaint: '',
      notes: '',
      diagnosis: '',
    });
  }

  private async endVisit(
    transaction: Transaction,
    visit: Visit,
  ): Promise<void> {
    if (isOpen(visit)) {
      const now = await this.readServerTime(transaction);
      await this.writer.update(transaction, 'visits', visit.id, {
        // The phone that started the visit can be ahead of this one.
        ended_at: getLaterTimestamp(now, visit.started_at),
      });
    }
  }

  private async markAppointmentDone(
    transaction: Transaction,
    id: string,
  ): Promise<void> {
    const appointment = await findRow(transaction, 'appointments', id);
    if (appointment !== null && canChangeStatus(appointment.status, 'done')) {
      await this.writer.update(transaction, 'appointments', id, {
        status: 'done',
      });
    }
  }
}

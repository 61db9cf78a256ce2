import {
  getLaterTimestamp,
  type AppointmentStatus,
  type Visit,
} from '@chartwren/domain';
import type {
  Appointment as FhirAppointment,
  Condition,
  Encounter,
  Period,
} from '@medplum/fhirtypes';
import type {ExportedAppointment} from './ClinicReader';
import {
  buildHl7Concept,
  buildMeta,
  buildNarrative,
  buildOptionalElement,
  buildReference,
  HL7_CODE_SYSTEMS,
  toFhirString,
} from './elements';

const APPOINTMENT_STATUSES: Record<
  AppointmentStatus,
  FhirAppointment['status']
> = {
  scheduled: 'booked',
  in_progress: 'arrived',
  done: 'fulfilled',
  cancelled: 'cancelled',
  no_show: 'noshow',
};

/** Deleting a patient takes their appointments off the schedule and keeps the rows. */
function getAppointmentStatus({
  status,
  is_patient_deleted,
}: ExportedAppointment): FhirAppointment['status'] {
  return is_patient_deleted && status === 'scheduled'
    ? 'cancelled'
    : APPOINTMENT_STATUSES[status];
}

export function toAppointment(
  appointment: ExportedAppointment,
): FhirAppointment {
  const actors = [
    buildReference('Patient', appointment.patient_id),
    buildReference('Practitioner', appointment.staff_id),
  ];
  return {
    resourceType: 'Appointment',
    id: appointment.id,
    meta: buildMeta(appointment),
    status: getAppointmentStatus(appointment),
    reasonCode: buildOptionalElement(appointment.reason, text => [{text}]),
    start: appointment.starts_at,
    end: appointment.ends_at,
    participant: actors.map(actor => ({actor, status: 'accepted'})),
  };
}

function getDiagnosisId(visit: Visit): string {
  return `${visit.id}-diagnosis`;
}

function getEncounterStatus(visit: Visit): Encounter['status'] {
  if (visit.entered_in_error) {
    return 'entered-in-error';
  }
  return visit.ended_at === null ? 'in-progress' : 'finished';
}

/** Two phones' clocks can put `ended_at` before `started_at`, which FHIR forbids. */
function getEncounterPeriod({started_at, ended_at}: Visit): Period {
  return {
    start: started_at,
    end: ended_at ? getLaterTimestamp(started_at, ended_at) : undefined,
  };
}

export function toEncounter(visit: Visit): Encounter {
  return {
    resourceType: 'Encounter',
    id: visit.id,
    meta: buildMeta(visit),
    text: buildNarrative({
      Complaint: visit.complaint,
      Notes: visit.notes,
      Diagnosis: visit.diagnosis,
      Status: getEncounterStatus(visit),
    }),
    status: getEncounterStatus(visit),
    class: {system: `${HL7_CODE_SYSTEMS}/v3-ActCode`, code: 'AMB'},
    subject: buildReference('Patient', visit.patient_id),
    participant: [{individual: buildReference('Practitioner', visit.staff_id)}],
    appointment: visit.appointment_id
      ? [buildReference('Appointment', visit.appointment_id)]
      : undefined,
    period: getEncounterPeriod(visit),
    reasonCode: buildOptionalElement(visit.complaint, text => [{text}]),
    diagnosis: buildOptionalElement(visit.diagnosis, () => [
      {condition: buildReference('Condition', getDiagnosisId(visit))},
    ]),
    serviceProvider: buildReference('Organization', visit.clinic_id),
  };
}

/** Returns none if `visit.diagnosis` is blank. */
export function toDiagnosisConditions(visit: Visit): Condition[] {
  const text = toFhirString(visit.diagnosis);
  if (text === undefined) {
    return [];
  }
  return [
    {
      resourceType: 'Condition',
      id: getDiagnosisId(visit),
      meta: buildMeta(visit),
      verificationStatus: visit.entered_in_error
        ? buildHl7Concept('condition-ver-status', 'entered-in-error')
        : undefined,
      category: [buildHl7Concept('condition-category', 'encounter-diagnosis')],
      code: {text},
      subject: buildReference('Patient', visit.patient_id),
      encounter: buildReference('Encounter', visit.id),
      recordedDate: visit.started_at,
    },
  ];
}

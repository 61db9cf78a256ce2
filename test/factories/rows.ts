import {randomUUID} from 'node:crypto';
import {
  addMinutes,
  EDITABLE_FIELDS,
  pickFields,
  type Appointment,
  type Attachment,
  type Clinic,
  type Measurement,
  type MeasurementType,
  type Patient,
  type PatientDetails,
  type Prescription,
  type StaffMember,
  type Visit,
} from '@chartwren/domain';

export const DEFAULT_CLINIC_ID = '00000000-0000-4000-8000-000000000001';

/** Earlier than every test clock, so that a test's edit is the later write. */
export const DEFAULT_UPDATED_AT = '2024-01-08T08:00:00.000Z';

function buildBaseRow() {
  return {
    id: randomUUID(),
    clinic_id: DEFAULT_CLINIC_ID,
    updated_at: DEFAULT_UPDATED_AT,
    synced_at: null,
  };
}

export function buildClinic(overrides: Partial<Clinic> = {}): Clinic {
  const id = overrides.id ?? DEFAULT_CLINIC_ID;
  return {
    ...buildBaseRow(),
    id,
    clinic_id: id,
    name: 'Alder Street Clinic',
    timezone: 'UTC',
    created_at: DEFAULT_UPDATED_AT,
    ...overrides,
  };
}

export function buildStaffMember(
  overrides: Partial<StaffMember> = {},
): StaffMember {
  return {
    ...buildBaseRow(),
    user_id: randomUUID(),
    display_name: 'Dr. Noor Haddad',
    role: 'doctor',
    status: 'active',
    invited_email: null,
    created_at: DEFAULT_UPDATED_AT,
    ...overrides,
  };
}

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    ...buildBaseRow(),
    full_name: 'Mara Lindqvist',
    birth_date: '1970-05-20',
    sex: 'f',
    phone: null,
    record_number: null,
    allergies: [],
    no_known_allergies: false,
    conditions: [],
    deleted: false,
    created_by: null,
    ...overrides,
  };
}

/** Returns only the fields that a user enters. */
export function buildPatientDetails(overrides?: Partial<Patient>) {
  return pickFields(
    {...buildPatient(overrides)},
    EDITABLE_FIELDS.patients,
  ) as PatientDetails;
}

/** Lasts 30 minutes unless `overrides` has `ends_at`. */
export function buildAppointment(
  overrides: Partial<Appointment> = {},
): Appointment {
  const startsAt = overrides.starts_at ?? '2027-02-10T09:00:00.000Z';
  return {
    ...buildBaseRow(),
    patient_id: randomUUID(),
    staff_id: randomUUID(),
    starts_at: startsAt,
    ends_at: addMinutes(startsAt, 30),
    reason: 'Check-up',
    status: 'scheduled',
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    ...buildBaseRow(),
    appointment_id: null,
    patient_id: randomUUID(),
    staff_id: randomUUID(),
    started_at: '2027-02-10T09:00:00.000Z',
    ended_at: null,
    complaint: '',
    notes: '',
    diagnosis: '',
    entered_in_error: false,
    ...overrides,
  };
}

export function buildPrescription(
  overrides: Partial<Prescription> = {},
): Prescription {
  return {
    ...buildBaseRow(),
    visit_id: randomUUID(),
    patient_id: randomUUID(),
    drug: 'Amoxicillin',
    dose: '500 mg',
    frequency: 'Three times daily',
    duration_days: 7,
    start_date: '2027-02-10',
    status: 'active',
    prior_prescription_id: null,
    entered_in_error: false,
    created_by: null,
    ...overrides,
  };
}

export function buildAttachment(
  overrides: Partial<Attachment> = {},
): Attachment {
  return {
    ...buildBaseRow(),
    visit_id: randomUUID(),
    patient_id: randomUUID(),
    file_name: 'blood-count.pdf',
    mime: 'application/pdf',
    size_bytes: 1_024,
    entered_in_error: false,
    storage_path: null,
    upload_state: 'pending',
    ...overrides,
  };
}

const MEASUREMENT_VALUES: Record<MeasurementType, Partial<Measurement>> = {
  bp: {systolic: 120, diastolic: 80, pulse: 70},
  weight: {weight_kg: 68.5},
  glucose: {glucose_mmol: 5.4},
};

/** Has valid values for `overrides.type`, which defaults to `bp`. */
export function buildMeasurement(
  overrides: Partial<Measurement> = {},
): Measurement {
  const type = overrides.type ?? 'bp';
  return {
    ...buildBaseRow(),
    patient_id: randomUUID(),
    visit_id: null,
    type,
    systolic: null,
    diastolic: null,
    pulse: null,
    weight_kg: null,
    glucose_mmol: null,
    ...MEASUREMENT_VALUES[type],
    measured_at: '2027-02-10T09:05:00.000Z',
    source: 'manual',
    device_name: null,
    entered_in_error: false,
    ...overrides,
  };
}

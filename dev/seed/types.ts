import type {
  AppointmentStatus,
  CalendarDate,
  Patient,
  Prescription,
  StaffRole,
  Visit,
  VisitTextField,
  WallTime,
} from '@chartwren/domain';

export interface SeedClinic {
  timezone: string;
  /** The day of the first seeding. All dates derive from it, so no run changes them. */
  anchorDate: CalendarDate;
}

export type SeedPatient = Pick<Patient, 'full_name' | 'birth_date' | 'sex'> &
  Partial<Pick<Patient, 'allergies' | 'no_known_allergies' | 'conditions'>>;

export interface VisitContent extends Pick<Visit, VisitTextField> {
  bloodPressure?: [systolic: number, diastolic: number, pulse: number];
  weightKg?: number;
  glucoseMmol?: number;
  prescriptions?: Pick<
    Prescription,
    'drug' | 'dose' | 'frequency' | 'duration_days'
  >[];
  /** Files in dev/seed/files. */
  files?: {file_name: string; mime: string}[];
}

export interface PastVisit extends VisitContent {
  patient: SeedPatient;
  daysAgo: number;
}

export interface PlannedAppointment {
  time: WallTime;
  minutes: number;
  patient: SeedPatient;
  clinician: StaffRole;
  /** Its complaint is the appointment's reason. */
  visit: VisitContent;
  /** The status once it has ended. Defaults to `done`. */
  outcome?: AppointmentStatus;
}

import {appointmentSchema, type Appointment} from './appointment';
import {attachmentSchema, type Attachment} from './attachment';
import type {Clinic} from './clinic';
import {measurementSchema, type Measurement} from './measurement';
import {patientSchema, type Patient} from './patient';
import {prescriptionSchema, type Prescription} from './prescription';
import type {StaffMember} from './staffMember';
import {visitSchema, type Visit} from './visit';

export interface RowByTable {
  clinics: Clinic;
  staff_members: StaffMember;
  patients: Patient;
  appointments: Appointment;
  visits: Visit;
  prescriptions: Prescription;
  attachments: Attachment;
  measurements: Measurement;
}

/** The tables whose rows belong to one patient's chart, parents first. */
export const CHART_TABLES = [
  'appointments',
  'visits',
  'prescriptions',
  'attachments',
  'measurements',
] as const;

/** The tables that a phone can change, parents first. */
export const WRITABLE_TABLES = ['patients', ...CHART_TABLES] as const;

export const SYNCED_TABLES = [
  'clinics',
  'staff_members',
  ...WRITABLE_TABLES,
] as const;

export type ChartTable = (typeof CHART_TABLES)[number];
export type WritableTable = (typeof WRITABLE_TABLES)[number];
export type SyncedTable = (typeof SYNCED_TABLES)[number];

/** The fields that a phone writes. Fields that the server sets are left out. */
export const ROW_SCHEMAS = {
  patients: patientSchema,
  appointments: appointmentSchema,
  visits: visitSchema,
  prescriptions: prescriptionSchema,
  attachments: attachmentSchema,
  measurements: measurementSchema,
} as const;

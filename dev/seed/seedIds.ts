import type {StaffRole} from '@chartwren/domain';
import {v5 as createNameBasedUuid} from 'uuid';
import type {SeedPatient} from './types';

export const CLINIC_ID = '6f1d2c52-8f0b-4a55-9a37-3c1e7b0d4e21';

/** Returns the same id for the same `keys` on every run. */
export function getSeedId(...keys: string[]): string {
  return createNameBasedUuid(keys.join('/'), CLINIC_ID);
}

export function getStaffId(role: StaffRole): string {
  return getSeedId('staff', role);
}

export function getPatientId(patient: SeedPatient): string {
  return getSeedId('patient', patient.full_name);
}

/** Each index slows the first sync, so a visit's rows are found by `patient_id`. */
export const INDEX_STATEMENTS: string[] = [
  'CREATE INDEX patients_search ON patients (search_text) WHERE deleted = 0',
  'CREATE INDEX patients_birth_date ON patients (birth_date)',
  'CREATE INDEX appointments_start ON appointments (starts_at)',
  'CREATE INDEX appointments_patient ON appointments (patient_id)',
  'CREATE INDEX visits_patient ON visits (patient_id, started_at)',
  'CREATE INDEX visits_open ON visits (started_at) WHERE ended_at IS NULL',
  'CREATE INDEX prescriptions_patient ON prescriptions (patient_id)',
  'CREATE INDEX prescriptions_drug ON prescriptions (drug) WHERE entered_in_error = 0',
  'CREATE INDEX attachments_patient ON attachments (patient_id)',
  'CREATE INDEX measurements_patient ON measurements (patient_id, type, measured_at)',
];

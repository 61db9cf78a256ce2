-- Up Migration

-- Every key includes clinic_id, so no row can reference another clinic's row,
-- and an id that one clinic uses says nothing to another.
--
-- The indexes that start with clinic_id have a predicate that is always true, so
-- only queries on their second column can use them. Otherwise the planner, which
-- has no statistics for a new clinic, picks them for foreign key checks and reads
-- the whole clinic once per inserted row.

CREATE TABLE patients (
  id uuid NOT NULL,
  clinic_id uuid NOT NULL REFERENCES clinics,
  full_name text NOT NULL CHECK (full_name <> ''),
  birth_date date NOT NULL,
  sex text NOT NULL CHECK (sex IN ('f', 'm', 'other', 'unknown')),
  phone text,
  record_number text,
  allergies text[] NOT NULL,
  no_known_allergies boolean NOT NULL,
  conditions text[] NOT NULL,
  deleted boolean NOT NULL,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (id, clinic_id),
  FOREIGN KEY (clinic_id, created_by) REFERENCES staff_members (clinic_id, id)
);

CREATE INDEX patients_sync_index ON patients (clinic_id, synced_at)
  WHERE synced_at IS NOT NULL;

CREATE TABLE appointments (
  id uuid NOT NULL,
  clinic_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  reason text NOT NULL,
  status text NOT NULL CHECK (
    status IN ('scheduled', 'in_progress', 'done', 'cancelled', 'no_show')
  ),
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (id, clinic_id),
  FOREIGN KEY (patient_id, clinic_id) REFERENCES patients,
  FOREIGN KEY (clinic_id, staff_id) REFERENCES staff_members (clinic_id, id),
  CHECK (ends_at - starts_at BETWEEN '5 minutes' AND '480 minutes')
);

CREATE INDEX appointments_sync_index ON appointments (clinic_id, synced_at)
  WHERE synced_at IS NOT NULL;
CREATE INDEX appointments_day_index ON appointments (clinic_id, starts_at)
  WHERE starts_at IS NOT NULL;
CREATE INDEX appointments_chart_index ON appointments (patient_id);

CREATE TABLE visits (
  id uuid NOT NULL,
  clinic_id uuid NOT NULL,
  appointment_id uuid,
  patient_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  complaint text NOT NULL,
  notes text NOT NULL,
  diagnosis text NOT NULL,
  entered_in_error boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (id, clinic_id),
  FOREIGN KEY (appointment_id, clinic_id) REFERENCES appointments,
  FOREIGN KEY (patient_id, clinic_id) REFERENCES patients,
  FOREIGN KEY (clinic_id, staff_id) REFERENCES staff_members (clinic_id, id)
);

CREATE INDEX visits_sync_index ON visits (clinic_id, synced_at)
  WHERE synced_at IS NOT NULL;
CREATE INDEX visits_chart_index ON visits (patient_id);

CREATE TABLE prescriptions (
  id uuid NOT NULL,
  clinic_id uuid NOT NULL,
  visit_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  drug text NOT NULL CHECK (drug <> ''),
  dose text NOT NULL,
  frequency text NOT NULL,
  duration_days integer CHECK (duration_days > 0),
  start_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'ended')),
  prior_prescription_id uuid,
  entered_in_error boolean NOT NULL,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (id, clinic_id),
  FOREIGN KEY (visit_id, clinic_id) REFERENCES visits,
  FOREIGN KEY (patient_id, clinic_id) REFERENCES patients,
  FOREIGN KEY (prior_prescription_id, clinic_id) REFERENCES prescriptions,
  FOREIGN KEY (clinic_id, created_by) REFERENCES staff_members (clinic_id, id)
);

CREATE INDEX prescriptions_sync_index ON prescriptions (clinic_id, synced_at)
  WHERE synced_at IS NOT NULL;
CREATE INDEX prescriptions_chart_index ON prescriptions (patient_id);

CREATE TABLE attachments (
  id uuid NOT NULL,
  clinic_id uuid NOT NULL,
  visit_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  file_name text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes >= 0),
  storage_path text,
  upload_state text NOT NULL CHECK (upload_state IN ('pending', 'uploaded')),
  entered_in_error boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (id, clinic_id),
  FOREIGN KEY (visit_id, clinic_id) REFERENCES visits,
  FOREIGN KEY (patient_id, clinic_id) REFERENCES patients,
  CHECK ((upload_state = 'uploaded') = (storage_path IS NOT NULL))
);

CREATE INDEX attachments_sync_index ON attachments (clinic_id, synced_at)
  WHERE synced_at IS NOT NULL;
CREATE INDEX attachments_chart_index ON attachments (patient_id);

CREATE TABLE measurements (
  id uuid NOT NULL,
  clinic_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  visit_id uuid,
  type text NOT NULL CHECK (type IN ('bp', 'weight', 'glucose')),
  systolic integer,
  diastolic integer,
  pulse integer,
  weight_kg numeric,
  glucose_mmol numeric,
  measured_at timestamptz NOT NULL,
  source text NOT NULL CHECK (source IN ('device', 'manual')),
  device_name text,
  entered_in_error boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (id, clinic_id),
  FOREIGN KEY (visit_id, clinic_id) REFERENCES visits,
  FOREIGN KEY (patient_id, clinic_id) REFERENCES patients,
  CHECK ((type = 'bp') = (systolic IS NOT NULL AND diastolic IS NOT NULL)),
  CHECK ((type = 'weight') = (weight_kg IS NOT NULL)),
  CHECK ((type = 'glucose') = (glucose_mmol IS NOT NULL)),
  CHECK (systolic > diastolic)
);

CREATE INDEX measurements_sync_index ON measurements (clinic_id, synced_at)
  WHERE synced_at IS NOT NULL;
CREATE INDEX measurements_chart_index ON measurements (patient_id);

-- Makes a repeated change harmless, and is the audit trail. It has no foreign
-- keys: each entry is written together with the row that it describes.
CREATE TABLE change_log (
  id uuid NOT NULL,
  clinic_id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  patient_id uuid NOT NULL,
  -- Null for an imported patient.
  staff_id uuid,
  "table" text NOT NULL,
  row_id uuid NOT NULL,
  op text NOT NULL CHECK (op IN ('insert', 'update', 'delete', 'restore')),
  status text NOT NULL CHECK (status IN ('ok', 'conflict')),
  updated_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  new_values json NOT NULL,
  replaced_values json NOT NULL,
  lost_values json NOT NULL,
  restored_patient boolean NOT NULL,
  PRIMARY KEY (id, clinic_id)
);

CREATE INDEX change_log_history_index ON change_log (patient_id, sequence);

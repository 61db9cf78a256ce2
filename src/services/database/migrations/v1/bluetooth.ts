export const BLUETOOTH_STATEMENTS: string[] = [
  `CREATE TABLE devices (
     id TEXT PRIMARY KEY NOT NULL,
     type TEXT NOT NULL,
     name TEXT NOT NULL,
     advertised_name TEXT,
     last_seen TEXT NOT NULL
   )`,
  // A row outlives its assignment or dismissal, so that a replay is recognized.
  `CREATE TABLE readings (
     id TEXT PRIMARY KEY NOT NULL,
     device_id TEXT NOT NULL,
     device_name TEXT NOT NULL,
     duplicate_key TEXT,
     state TEXT NOT NULL
       CHECK (state IN ('unassigned', 'assigned', 'dismissed', 'discarded')),
     type TEXT,
     systolic INTEGER,
     diastolic INTEGER,
     pulse INTEGER,
     weight_kg REAL,
     glucose_mmol REAL,
     measured_at TEXT,
     received_at TEXT NOT NULL,
     patient_id TEXT,
     measurement_id TEXT,
     UNIQUE (device_id, duplicate_key)
   )`,
  `CREATE INDEX readings_unassigned ON readings (received_at)
     WHERE state = 'unassigned'`,
];

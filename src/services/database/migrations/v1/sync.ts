export const SYNC_STATEMENTS: string[] = [
  `CREATE TABLE pending_changes (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    patient_id TEXT NOT NULL,
    op TEXT NOT NULL,
    created_at TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    is_rejected INTEGER NOT NULL DEFAULT 0,
    autosave_field TEXT,
    payload TEXT NOT NULL
  )`,
  'CREATE INDEX pending_changes_row ON pending_changes (row_id)',
  `CREATE TABLE conflicts (
    id TEXT NOT NULL PRIMARY KEY,
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    patient_id TEXT NOT NULL,
    op TEXT NOT NULL,
    created_at TEXT NOT NULL,
    lost_values TEXT NOT NULL,
    kept_values TEXT NOT NULL
  )`,
  `CREATE TABLE sync_checkpoint (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    cursor TEXT,
    baseline_cursor TEXT,
    sync_generation TEXT,
    last_pulled_at TEXT,
    clock_offset_ms INTEGER NOT NULL DEFAULT 0
  )`,
  'INSERT INTO sync_checkpoint (id) VALUES (1)',
  'CREATE TABLE downloaded_days (date TEXT PRIMARY KEY) WITHOUT ROWID',
  `CREATE TABLE downloaded_charts (
    patient_id TEXT PRIMARY KEY,
    last_used_at TEXT NOT NULL
  ) WITHOUT ROWID`,
];

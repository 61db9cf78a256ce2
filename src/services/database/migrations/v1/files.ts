export const FILE_STATEMENTS: string[] = [
  `CREATE TABLE file_chunks (
    attachment_id TEXT NOT NULL,
    byte_offset INTEGER NOT NULL,
    bytes BLOB NOT NULL,
    PRIMARY KEY (attachment_id, byte_offset)
  )`,
  // A row means that every chunk of the attachment is stored.
  `CREATE TABLE local_files (
    attachment_id TEXT NOT NULL PRIMARY KEY,
    use_sequence INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    is_rejected INTEGER NOT NULL DEFAULT 0
  )`,
  // CROSS JOIN makes SQLite scan local_files, the smaller table.
  `CREATE VIEW uploads AS
    SELECT attachments.*, use_sequence, attempts, last_error, is_rejected,
      EXISTS (
        SELECT 1 FROM pending_changes
        WHERE row_id = attachment_id AND op IN ('insert', 'restore')
      ) AS is_row_queued
    FROM local_files CROSS JOIN attachments ON attachments.id = attachment_id
    WHERE upload_state = 'pending'`,
  `CREATE TRIGGER attachments_delete AFTER DELETE ON attachments BEGIN
    DELETE FROM local_files WHERE attachment_id = old.id;
  END`,
  `CREATE TRIGGER local_files_delete AFTER DELETE ON local_files BEGIN
    DELETE FROM file_chunks WHERE attachment_id = old.attachment_id;
  END`,
];

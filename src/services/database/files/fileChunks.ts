import type {Database} from '../Database';

// Each function takes the database mutex once, so other work runs between chunks.

/** The commit that completes the file makes its chunks durable. */
export async function insertChunk(
  database: Database,
  attachmentId: string,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  await database.execute(
    'file_chunks',
    `INSERT OR REPLACE INTO file_chunks (attachment_id, byte_offset, bytes)
     VALUES (?, ?, ?)`,
    [attachmentId, offset, bytes],
    {isDurable: false},
  );
}

export async function getChunk(
  database: Database,
  attachmentId: string,
  offset: number,
): Promise<Uint8Array> {
  const [chunk] = await database.query<{bytes: Uint8Array}>(
    'SELECT bytes FROM file_chunks WHERE attachment_id = ? AND byte_offset = ?',
    [attachmentId, offset],
  );
  if (!chunk) {
    throw new Error(
      `Attachment ${attachmentId} has no chunk at offset ${offset}`,
    );
  }
  return chunk.bytes;
}

/** Deletes the chunks of `attachmentId`, unless they form a complete file. */
export async function deleteIncompleteFile(
  database: Database,
  attachmentId: string,
): Promise<void> {
  await database.execute(
    'file_chunks',
    `DELETE FROM file_chunks WHERE attachment_id = ?
     AND attachment_id NOT IN (SELECT attachment_id FROM local_files)`,
    [attachmentId],
  );
}

/** Must not run while a file is being stored. */
export async function deleteIncompleteFiles(database: Database): Promise<void> {
  const rows = await database.query<{attachment_id: string}>(
    `SELECT attachment_id FROM file_chunks
     EXCEPT SELECT attachment_id FROM local_files`,
  );
  for (const row of rows) {
    await deleteIncompleteFile(database, row.attachment_id);
  }
}

import {randomBytes} from 'node:crypto';
import {CHUNK_BYTES} from '../../../src/services/files/ChunkStore';
import type {SyncPhone} from './SyncPhone';

/** Fills two chunks and part of a third. */
export const FILE_BYTES = randomBytes(2 * CHUNK_BYTES + 1);

/** Jest compares byte arrays slowly, one element at a time. */
export const hasFileBytes = (bytes: Uint8Array) => FILE_BYTES.equals(bytes);

export async function countChunks(phone: SyncPhone) {
  return (await phone.database.query('SELECT 1 FROM file_chunks')).length;
}

export function countTransfers(phone: SyncPhone) {
  return phone.requestLog.filter(line => line.includes('/attachments')).length;
}

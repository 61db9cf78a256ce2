import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Ignored by Git. */
export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev-data');

export function getAttachmentDirectory(databaseName: string): string {
  return path.join(DATA_DIRECTORY, 'attachments', databaseName);
}

import fs from 'node:fs/promises';

/** Patient data on disk is readable only by its owner. */
export const PRIVATE_DIRECTORY_OPTIONS = {recursive: true, mode: 0o700};
export const PRIVATE_FILE_MODE = 0o600;

export async function flushToDisk(fileOrDirectory: string): Promise<void> {
  const handle = await fs.open(fileOrDirectory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

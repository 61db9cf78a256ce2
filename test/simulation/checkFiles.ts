import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {selectRows} from '../../src/services/database/readRows';
import type {SyncPhone} from '../support/phone/SyncPhone';
import type {ServerState} from './serverState';
import type {Simulation} from './simulationState';

async function checkServerFiles(
  {server, attachedFiles}: Simulation,
  state: ServerState,
) {
  const violations: string[] = [];
  for (const [id, bytes] of attachedFiles) {
    const storagePath = state.attachments.find(
      row => row.id === id,
    )?.storage_path;
    if (!storagePath) {
      violations.push(`file lost: ${id}`);
    } else if (
      !bytes.equals(
        await readFile(path.join(server.attachmentDirectory, storagePath)),
      )
    ) {
      violations.push(`file corrupted on the server: ${id}`);
    }
  }
  return violations;
}

async function checkPhoneFiles({attachedFiles}: Simulation, phone: SyncPhone) {
  const violations = phone.services.files.system
    .listPaths()
    .map(temporaryPath => `plaintext copy left: ${temporaryPath}`);
  const attachments = await selectRows(
    phone.database,
    'attachments',
    'JOIN local_files ON attachment_id = id',
  );
  for (const attachment of attachments) {
    const expected = attachedFiles.get(attachment.id)?.toString('base64');
    const [, actual] = (await phone.files.readDataUri(attachment)).split(',');
    if (expected && actual !== expected) {
      violations.push(`file corrupted on a phone: ${attachment.id}`);
    }
  }
  return violations;
}

/** Checks every copy of each file, except one that was shown as rejected and discarded. */
export async function checkFiles(
  simulation: Simulation,
  state: ServerState,
): Promise<string[]> {
  const violations = await Promise.all([
    checkServerFiles(simulation, state),
    ...simulation.phones.map(phone => checkPhoneFiles(simulation, phone)),
  ]);
  return violations.flat();
}

import {z} from 'zod';
import {DiskFileStore} from '../attachments/DiskFileStore';
import {configurationSchema, readConfiguration} from '../configuration';
import {createPool} from '../database/pool';
import {systemClock} from '../dependencies';
import {writeExport, type Manifest} from '../export/writeExport';
import {
  flagOptionSchema,
  idOptionSchema,
  parseOptions,
  resolveCallerPath,
} from './parseOptions';
import {runCommand} from './runCommand';

const USAGE =
  'npm run clinic:export -- --clinic-id ID --output-directory DIRECTORY [--allow-missing-files]';

const optionsSchema = z.object({
  'clinic-id': idOptionSchema,
  'output-directory': z.string().min(1).transform(resolveCallerPath),
  'allow-missing-files': flagOptionSchema,
});

function printFileCounts(counts: Manifest['file_counts']): void {
  console.log(`Files: ${counts.copied}`);
  if (counts.not_uploaded > 0) {
    console.error(
      `Files not uploaded yet: ${counts.not_uploaded}. Sync every phone and export again to include them.`,
    );
  }
  if (counts.missing > 0) {
    console.error(`Files missing from ATTACHMENT_DIRECTORY: ${counts.missing}`);
  }
}

async function exportClinic(): Promise<void> {
  const options = parseOptions(optionsSchema, USAGE);
  const {DATABASE_URL, ATTACHMENT_DIRECTORY} = readConfiguration(
    configurationSchema.pick({DATABASE_URL: true, ATTACHMENT_DIRECTORY: true}),
  );
  const pool = createPool(DATABASE_URL);
  const manifest = await writeExport(pool, {
    clinicId: options['clinic-id'],
    outputDirectory: options['output-directory'],
    allowMissingFiles: options['allow-missing-files'],
    fileStore: new DiskFileStore(ATTACHMENT_DIRECTORY),
    nowMs: systemClock.now(),
    onProgress: ({type, count}) => console.log(`${type}: ${count}`),
  }).finally(() => pool.end());
  printFileCounts(manifest.file_counts);
  console.log(`Exported to ${options['output-directory']}`);
}

runCommand(exportClinic);

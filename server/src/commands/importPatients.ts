import {toClinicDate} from '@chartwren/domain';
import type {Pool} from 'pg';
import {z} from 'zod';
import {configurationSchema, readConfiguration} from '../configuration';
import {createPool} from '../database/pool';
import {systemClock} from '../dependencies';
import {DATE_ORDERS} from '../import/birthDates';
import type {ImportPlan} from '../import/importPlan';
import {parsePatientList} from '../import/patientList';
import {readTextFile} from '../import/readTextFile';
import {previewImport, storePatients} from '../import/storePatients';
import {getClinic} from '../staff/clinics';
import {flagOptionSchema, idOptionSchema, parseOptions} from './parseOptions';
import {runCommand} from './runCommand';

const USAGE =
  'npm run patients:import -- --clinic-id ID [--encoding NAME] [--date-order dmy|mdy] [--dry-run] FILE';

const optionsSchema = z.object({
  'clinic-id': idOptionSchema,
  encoding: z.string().default('utf-8'),
  'date-order': z.string().toLowerCase().pipe(z.enum(DATE_ORDERS)).optional(),
  'dry-run': flagOptionSchema,
});

type Options = z.infer<typeof optionsSchema> & {filePaths: string[]};

function printProgress(writtenCount: number, totalCount: number): void {
  console.error(`Writing: ${writtenCount} of ${totalCount}`);
}

function printSummary(plan: ImportPlan, isDryRun: boolean): void {
  console.log(
    `${isDryRun ? 'Would import' : 'Imported'}: ${plan.newPatients.length}`,
  );
  console.log(`Already in the clinic: ${plan.existingCount}`);
  if (plan.repeatedCount > 0) {
    console.log(`Repeated in the file: ${plan.repeatedCount}`);
  }
  for (const {line, patient} of plan.differingRows) {
    console.log(
      `line ${line}: taken to be ${patient.full_name} (born ${patient.birth_date}), whose chart has other values and was left unchanged`,
    );
  }
  if (isDryRun) {
    console.log('Dry run: nothing was imported.');
  }
}

async function importFile(pool: Pool, options: Options): Promise<void> {
  const {id: clinicId, timezone} = await getClinic(pool, options['clinic-id']);
  const nowMs = systemClock.now();

  const [filePath] = options.filePaths;
  console.error(`Reading ${filePath}`);
  const text = await readTextFile(filePath, options.encoding);
  const {patients, ignoredColumns} = parsePatientList(text, {
    today: toClinicDate(nowMs, timezone),
    dateOrder: options['date-order'],
  });
  console.log(`Rows: ${patients.length}`);
  if (ignoredColumns.length > 0) {
    console.log(`Ignored columns: ${ignoredColumns.join(', ')}`);
  }

  const plan = options['dry-run']
    ? await previewImport(pool, patients, clinicId)
    : await storePatients(pool, patients, {
        clinicId,
        nowMs,
        onProgress: printProgress,
      });
  printSummary(plan, options['dry-run']);
}

async function importPatients(): Promise<void> {
  const options = parseOptions(optionsSchema, USAGE, 1);
  const {DATABASE_URL} = readConfiguration(
    configurationSchema.pick({DATABASE_URL: true}),
  );
  const pool = createPool(DATABASE_URL);
  await importFile(pool, options).finally(() => pool.end());
}

runCommand(importPatients);

import {createHash, randomBytes} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {buildPatient, buildUpdate} from '../../../test/factories';
import {readExport, readJsonLines} from '../../../test/support/fhir/readExport';
import {setUpExport} from '../../../test/support/fhir/setUpExport';
import {executeCommand} from '../../../test/support/server';
import {BATCH_ROW_COUNT} from './ClinicReader';

const FILE_BYTES = randomBytes(100_000);

const {server, createClinic} = setUpExport();
let clinic: Awaited<ReturnType<typeof createClinic>>;

beforeEach(async () => {
  clinic = await createClinic({timezone: 'Asia/Amman'});
});

function resolveOutputPath(relativePath: string) {
  return path.join(clinic.outputDirectory, relativePath);
}

async function exportAttachment(options = {}) {
  const {listResources} = await clinic.runExport(options);
  return listResources('DocumentReference')[0].content[0].attachment;
}

describe('rows', () => {
  it('reads past the first batch', async () => {
    const patients = Array.from({length: BATCH_ROW_COUNT + 1}, () =>
      buildPatient(),
    );
    await server.insertRows(clinic.head.clinicId, {patients});

    const {listResources} = await clinic.runExport();

    expect(listResources('Patient')).toHaveLength(patients.length);
  });

  it('fails when the database connection is lost', async () => {
    const onProgress = async () => {
      await server.pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND state = 'idle in transaction'`,
      );
    };

    await expect(clinic.runExport({onProgress})).rejects.toThrow();
  });

  it("leaves out another clinic's rows", async () => {
    await (await createClinic()).insertChart();

    const {resources} = await clinic.runExport();

    expect(resources.map(({id}) => id)).toEqual([
      clinic.head.clinicId,
      clinic.head.staffId,
    ]);
  });

  it('leaves out rows that are written during the export', async () => {
    const {resources} = await clinic.runExport({
      onProgress: async () => {
        await clinic.insertChart();
      },
    });

    expect(resources.map(({resourceType}) => resourceType)).toEqual([
      'Organization',
      'Practitioner',
    ]);
  });

  it("ends a course by the date in the clinic's timezone", async () => {
    await clinic.insertChart({
      prescriptions: {start_date: '2027-02-10', duration_days: 1},
    });

    const {listResources} = await clinic.runExport({
      nowMs: Date.parse('2027-02-11T01:00+03:00'),
    });

    expect(listResources('MedicationRequest')).toMatchObject([
      {status: 'completed'},
    ]);
  });

  it("cancels a deleted patient's scheduled appointment", async () => {
    await clinic.insertChart();
    await clinic.insertChart({patients: {deleted: true}});

    const {listResources} = await clinic.runExport();

    expect(listResources('Appointment')).toMatchObject([
      {status: 'booked'},
      {status: 'cancelled'},
    ]);
  });

  it('keeps replaced text in the history', async () => {
    const {visits} = await clinic.insertChart({visits: {notes: 'Left knee'}});
    await clinic.head.client.pushChange(
      buildUpdate('visits', visits, {notes: 'Right knee'}),
    );

    await clinic.runExport();

    expect(
      await readJsonLines(resolveOutputPath('history.jsonl')),
    ).toMatchObject([
      {staff_id: clinic.head.staffId, replaced_values: {notes: 'Left knee'}},
    ]);
  });
});

describe('files', () => {
  it('copies a file to its URL', async () => {
    await clinic.insertChartWithFile(FILE_BYTES);

    const {url} = await exportAttachment();

    expect(FILE_BYTES.equals(await fs.readFile(resolveOutputPath(url!)))).toBe(
      true,
    );
  });

  it("records a file's size and hash", async () => {
    await clinic.insertChartWithFile(FILE_BYTES);

    expect(await exportAttachment()).toMatchObject({
      size: FILE_BYTES.length,
      hash: createHash('sha1').update(FILE_BYTES).digest('base64'),
    });
  });

  it.each([
    ['تحليل دم.pdf', '.pdf'],
    ['../../Patient.ndjson', '.ndjson'],
    ['scan.a/b #1', ''],
  ])('keeps the name %j out of the path', async (file_name, extension) => {
    const {attachments} = await clinic.insertChartWithFile(FILE_BYTES, {
      attachments: {file_name},
    });

    expect(await exportAttachment()).toMatchObject({
      title: file_name,
      url: `files/${attachments.id}${extension}`,
    });
  });

  it('lists a file that is not uploaded yet without a URL', async () => {
    await clinic.insertChart();

    expect(await exportAttachment()).toEqual({
      title: 'blood-count.pdf',
      contentType: 'application/pdf',
      size: 1_024,
      extension: [expect.objectContaining({valueCode: 'temp-unknown'})],
    });
  });
});

describe.each([
  ['deleted', fs.rm],
  ['truncated', fs.truncate],
])('a %s file', (_name, damageFile) => {
  let storagePath: string;

  beforeEach(async () => {
    const {attachments} = await clinic.insertChartWithFile(FILE_BYTES);
    storagePath = `${attachments.clinic_id}/${attachments.id}`;
    await damageFile(path.join(server.attachmentDirectory, storagePath));
  });

  it('fails the export, which leaves nothing', async () => {
    await expect(clinic.runExport()).rejects.toThrow(storagePath);

    expect(await fs.readdir(clinic.outputDirectory)).toEqual([]);
  });

  it('is marked absent when missing files are allowed', async () => {
    expect(await exportAttachment({allowMissingFiles: true})).toMatchObject({
      extension: [{valueCode: 'error'}],
    });
  });
});

describe('output directory', () => {
  it('holds only "incomplete" until the export ends', async () => {
    let names: string[] = [];

    await clinic.runExport({
      onProgress: async () => {
        names = await fs.readdir(clinic.outputDirectory);
      },
    });

    expect(names).toEqual(['incomplete']);
  });

  it('keeps an existing export', async () => {
    const {resources} = await clinic.runExport();
    await clinic.insertChart();

    await expect(clinic.runExport()).rejects.toThrow('is not empty');

    expect((await readExport(clinic.outputDirectory)).resources).toEqual(
      resources,
    );
  });

  it('is readable only by its owner', async () => {
    await clinic.insertChartWithFile(FILE_BYTES);

    await clinic.runExport();

    const names = await fs.readdir(clinic.outputDirectory, {recursive: true});
    const stats = await Promise.all(
      ['.', ...names].map(name => fs.stat(resolveOutputPath(name))),
    );
    const modes = stats.map(({mode}) => mode.toString(8).slice(-3));
    expect(new Set(modes)).toEqual(new Set(['700', '600']));
  });

  it("is relative to the caller's directory in clinic:export", async () => {
    const {dir, base} = path.parse(clinic.outputDirectory);

    const result = await executeCommand(
      'exportClinic',
      ['--clinic-id', clinic.head.clinicId, '--output-directory', base],
      {
        DATABASE_URL: server.database.url,
        ATTACHMENT_DIRECTORY: server.attachmentDirectory,
        INIT_CWD: dir,
      },
    );

    expect(result).toMatchObject({exitCode: 0, stderr: ''});
    expect(await fs.readdir(clinic.outputDirectory)).toContain('manifest.json');
  });
});

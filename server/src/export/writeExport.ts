import {
  toClinicDate,
  toTimestamp,
  type Attachment,
  type Timestamp,
} from '@chartwren/domain';
import type {Pool, PoolClient} from 'pg';
import {withSnapshot} from '../database/transaction';
import {getClinic} from '../staff/clinics';
import {ClinicReader} from './ClinicReader';
import {
  copyAttachmentFile,
  type FileCopy,
  type FileCopyOptions,
} from './copyAttachmentFile';
import {ExportDirectory} from './ExportDirectory';
import {createResourceStreams} from './resourceStreams';

/** Not `.ndjson`, so that a FHIR importer does not pick it up. */
const HISTORY_FILE_NAME = 'history.jsonl';

export interface ResourceFile {
  type: string;
  url: string;
  count: number;
}

export interface Manifest {
  clinic_id: string;
  timezone: string;
  exported_at: Timestamp;
  output: ResourceFile[];
  history_count: number;
  file_counts: Record<FileCopy['state'], number>;
}

export interface ExportOptions extends Omit<FileCopyOptions, 'directory'> {
  clinicId: string;
  outputDirectory: string;
  nowMs: number;
  /** Called after each NDJSON file is written. */
  onProgress?: (file: ResourceFile) => void | Promise<void>;
}

async function writeFiles(
  client: PoolClient,
  directory: ExportDirectory,
  options: ExportOptions,
): Promise<Manifest> {
  const {clinicId, nowMs, onProgress} = options;
  const {timezone} = await getClinic(client, clinicId);
  const reader = new ClinicReader(client, clinicId);

  const fileCounts = {copied: 0, not_uploaded: 0, missing: 0};
  async function copyFile(attachment: Attachment): Promise<FileCopy> {
    const copy = await copyAttachmentFile(attachment, {...options, directory});
    fileCounts[copy.state] += 1;
    return copy;
  }

  const today = toClinicDate(nowMs, timezone);
  const streams = createResourceStreams(reader, today, copyFile);
  const output: ResourceFile[] = [];
  for (const [type, resources] of Object.entries(streams)) {
    const url = `${type}.ndjson`;
    const count = await directory.writeJsonLines(url, resources);
    output.push({type, url, count});
    await onProgress?.({type, url, count});
  }
  const historyCount = await directory.writeJsonLines(
    HISTORY_FILE_NAME,
    reader.readHistory(),
  );
  return {
    clinic_id: clinicId,
    timezone,
    exported_at: toTimestamp(nowMs),
    output,
    history_count: historyCount,
    file_counts: fileCounts,
  };
}

/** Writes a clinic from one snapshot. A failure deletes what was written. */
export async function writeExport(
  pool: Pool,
  options: ExportOptions,
): Promise<Manifest> {
  const directory = new ExportDirectory(options.outputDirectory);
  await directory.create();
  try {
    const manifest = await withSnapshot(pool, client =>
      writeFiles(client, directory, options),
    );
    await directory.commit(manifest);
    return manifest;
  } catch (error) {
    await directory.discard();
    throw error;
  }
}

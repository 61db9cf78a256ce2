import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {WRITABLE_TABLES, type WritableTable} from '@chartwren/domain';
import {
  writeExport,
  type ExportOptions,
} from '../../../server/src/export/writeExport';
import {buildRelatedRows, mergeCharts, type RelatedRows} from '../../factories';
import {setUpTestServer} from '../server';
import {readExport} from './readExport';

export type ChartOverrides = {
  [Table in WritableTable]?: Partial<RelatedRows[Table]>;
};

const EXPORT_TIME = '2027-02-10T22:00:00.000Z';

/** Starts a server for the file, and returns a factory of clinics to export. */
export function setUpExport() {
  const server = setUpTestServer();
  let rootDirectory: string;

  beforeAll(async () => {
    rootDirectory = await mkdtemp(path.join(tmpdir(), 'chartwren-export-'));
  });
  afterAll(() => rm(rootDirectory, {recursive: true}));

  async function createClinic(overrides?: {name?: string; timezone?: string}) {
    const {head} = await server.createClinic(overrides);
    const {clinicId} = head;
    const outputDirectory = path.join(rootDirectory, clinicId);

    /** Stores a patient with one row in every chart table. */
    async function insertChart(chart: ChartOverrides = {}) {
      const rows = buildRelatedRows(head);
      WRITABLE_TABLES.forEach(table =>
        Object.assign(rows[table], chart[table]),
      );
      await server.insertRows(clinicId, mergeCharts([rows]));
      return rows;
    }

    async function insertChartWithFile(
      bytes: Buffer,
      chart: ChartOverrides = {},
    ) {
      const rows = await insertChart({
        ...chart,
        attachments: {...chart.attachments, size_bytes: bytes.length},
      });
      await head.client.uploadFile(rows.attachments.id, bytes);
      return rows;
    }

    async function runExport(options: Partial<ExportOptions> = {}) {
      const manifest = await writeExport(server.pool, {
        clinicId,
        outputDirectory,
        fileStore: server.dependencies.fileStore,
        nowMs: Date.parse(EXPORT_TIME),
        ...options,
      });
      return {manifest, ...(await readExport(outputDirectory))};
    }

    return {head, outputDirectory, insertChart, insertChartWithFile, runExport};
  }

  return {server, createClinic};
}

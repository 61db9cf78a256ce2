import {MAX_ATTACHMENT_BYTES, type Attachment} from '@chartwren/domain';
import {createNetworkError, respondWithStatus} from '../../dev/fakes';
import {REQUEST_TIMEOUT_MS} from '../../src/services/api/HttpClient';
import {
  hasLocalFile,
  insertLocalFile,
} from '../../src/services/database/files/localFiles';
import {
  MAX_CACHE_BYTES,
  MAX_PREFETCH_BYTES,
} from '../../src/services/files/fileCache';
import {PREFETCH_RETRY_DELAY_MS} from '../../src/services/files/FileDownloader';
import {VIEWER_COPY_RETENTION_MS} from '../../src/services/files/temporaryFiles';
import {buildAttachment} from '../factories';
import {
  countChunks,
  countTransfers,
  FILE_BYTES,
  hasFileBytes,
} from '../support/phone/fileTransfers';
import {
  interceptTransfers,
  stallNextTransfer,
} from '../support/phone/networkFaults';
import {setUpSyncTests, START_TIME} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const TOMORROW = '2027-02-11T23:00:00.000Z';
const IN_TWO_DAYS = '2027-02-12T00:00:00.000Z';

const {startPhone, seedChart, seedRows} = setUpSyncTests();

let phone: SyncPhone;

const isOnPhone = ({id}: Attachment) => hasLocalFile(phone.database, id);
const listTemporaryPaths = () => phone.services.files.system.listPaths();
const truncateDownloads = () =>
  interceptTransfers(phone, request =>
    respondWithStatus(request, 200, new ArrayBuffer(1)),
  );

/** Stores a file on the server for a patient booked at `startsAt`, and pulls its row. */
async function seedFile(startsAt = IN_TWO_DAYS) {
  const chart = await seedChart(startsAt);
  const attachment = {...chart.attachments, size_bytes: FILE_BYTES.length};
  await seedRows({attachments: [attachment]});
  await phone.member.client.uploadFile(attachment.id, FILE_BYTES);
  await phone.sync.syncNow();
  return attachment;
}

/** Stores only the rows of uploaded files whose sizes add up to MAX_CACHE_BYTES. */
async function storeLargeRows(overrides?: Partial<Attachment>) {
  const rows = Array.from(
    {length: MAX_CACHE_BYTES / MAX_ATTACHMENT_BYTES},
    () =>
      buildAttachment({
        size_bytes: MAX_ATTACHMENT_BYTES,
        upload_state: 'uploaded',
        storage_path: 'large',
        synced_at: START_TIME,
        ...overrides,
      }),
  );
  await phone.storeRows('attachments', rows);
  return rows;
}

async function fillCache() {
  const rows = await storeLargeRows();
  await Promise.all(rows.map(({id}) => insertLocalFile(phone.database, id)));
  return rows;
}

beforeEach(async () => {
  phone = await startPhone();
});

describe('prefetch', () => {
  it("downloads only the files of today's and tomorrow's patients", async () => {
    const files = [
      await seedFile(START_TIME),
      await seedFile(TOMORROW),
      await seedFile(IN_TWO_DAYS),
    ];

    await phone.files.transferFiles();

    expect(await Promise.all(files.map(isOnPhone))).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('runs even if an upload keeps failing', async () => {
    const file = await seedFile(START_TIME);
    await phone.attachFile(file.visit_id, FILE_BYTES);
    interceptTransfers(phone, (request, send) =>
      request.method === 'post'
        ? Promise.reject(createNetworkError(request))
        : send(),
    );

    await phone.syncWithFiles();

    expect(await isOnPhone(file)).toBe(true);
  });

  it('requests no more than its size limit', async () => {
    const {patient_id} = await seedFile(START_TIME);
    await storeLargeRows({patient_id, synced_at: TOMORROW});
    truncateDownloads();

    await phone.files.transferFiles();

    expect(countTransfers(phone)).toBe(
      MAX_PREFETCH_BYTES / MAX_ATTACHMENT_BYTES,
    );
  });

  it('retries a damaged download only after a delay', async () => {
    await seedFile(START_TIME);
    truncateDownloads();
    await phone.files.transferFiles();
    await phone.files.transferFiles();
    expect(countTransfers(phone)).toBe(1);

    await phone.clock.advance(PREFETCH_RETRY_DELAY_MS);
    await phone.files.transferFiles();

    expect(countTransfers(phone)).toBe(2);
  });
});

describe('opening a file', () => {
  it('downloads it on demand', async () => {
    await phone.files.openInSystemViewer(await seedFile());

    const [{bytes}] = phone.services.files.viewer.openedFiles;
    expect(hasFileBytes(bytes)).toBe(true);
  });

  it('shares the download with a running prefetch', async () => {
    const file = await seedFile(START_TIME);

    await Promise.all([
      phone.files.transferFiles(),
      phone.files.readDataUri(file),
    ]);

    expect(countTransfers(phone)).toBe(1);
  });

  it('stores nothing of a download with the wrong size', async () => {
    const file = await seedFile();
    truncateDownloads();

    await expect(phone.files.readDataUri(file)).rejects.toMatchObject({
      reason: 'invalid_reply',
    });

    expect(await countChunks(phone)).toBe(0);
    expect(listTemporaryPaths()).toEqual([]);
  });

  it('times out after 15 seconds without progress', async () => {
    const request = stallNextTransfer(phone, 'download');
    const result = phone.files
      .readDataUri(await seedFile())
      .catch(error => error);
    await request;

    await phone.clock.advance(REQUEST_TIMEOUT_MS);

    expect(await result).toMatchObject({reason: 'timeout'});
  });

  it('reads a stored image on a full disk', async () => {
    const file = await seedFile(START_TIME);
    await phone.files.transferFiles();
    phone.services.database.isDiskFull = true;
    phone.services.files.system.isDiskFull = true;

    expect(await phone.files.readDataUri(file)).toContain(
      FILE_BYTES.toString('base64'),
    );
  });
});

describe("the system viewer's plaintext copy", () => {
  it('is deleted when the user returns to the app', async () => {
    await phone.files.openInSystemViewer(await seedFile());
    phone.services.appState.setStatus('background');
    expect(listTemporaryPaths()).toHaveLength(1);

    phone.services.appState.setStatus('active');

    expect(listTemporaryPaths()).toEqual([]);
  });

  it('is deleted after the retention time', async () => {
    await phone.files.openInSystemViewer(await seedFile());

    await phone.clock.advance(VIEWER_COPY_RETENTION_MS);

    expect(listTemporaryPaths()).toEqual([]);
  });

  it('is deleted at once if no app opens it', async () => {
    phone.services.files.viewer.canOpenFiles = false;

    await expect(
      phone.files.openInSystemViewer(await seedFile()),
    ).rejects.toMatchObject({reason: 'no_viewer'});

    expect(listTemporaryPaths()).toEqual([]);
  });
});

describe('a full cache', () => {
  it('evicts only its oldest file for a small download', async () => {
    const [oldest, next] = await fillCache();

    await phone.files.readDataUri(await seedFile());

    expect([await isOnPhone(oldest), await isOnPhone(next)]).toEqual([
      false,
      true,
    ]);
  });

  it('deletes the bytes of an evicted file', async () => {
    await phone.files.readDataUri(await seedFile());
    await fillCache();

    await phone.files.transferFiles();

    expect(await countChunks(phone)).toBe(0);
  });

  it('keeps an old file that was opened again', async () => {
    const file = await seedFile();
    await phone.files.readDataUri(file);
    await fillCache();
    await phone.files.readDataUri(file);

    await phone.files.transferFiles();

    expect(await isOnPhone(file)).toBe(true);
  });

  it("keeps the old file of today's patient", async () => {
    await phone.files.readDataUri(await seedFile(START_TIME));
    await fillCache();

    await phone.files.transferFiles();

    expect(countTransfers(phone)).toBe(1);
  });

  it('keeps an old file that is not uploaded', async () => {
    const {visit_id} = await seedFile();
    const file = await phone.attachFile(visit_id, FILE_BYTES);
    await fillCache();
    interceptTransfers(phone, request => respondWithStatus(request, 503));

    await phone.syncWithFiles();

    expect(await isOnPhone(file)).toBe(true);
  });
});

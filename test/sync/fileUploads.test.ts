import {createNetworkError, respondWithStatus} from '../../dev/fakes';
import {REQUEST_TIMEOUT_MS} from '../../src/services/api/HttpClient';
import {MAX_ATTEMPT_COUNT} from '../../src/services/database/queue/pendingChange';
import {FileSizeError} from '../../src/services/files/fileErrors';
import {
  countChunks,
  countTransfers,
  FILE_BYTES,
  hasFileBytes,
} from '../support/phone/fileTransfers';
import {
  interceptNextRequest,
  interceptTransfers,
  respondWithApiError,
  stallNextTransfer,
} from '../support/phone/networkFaults';
import {setUpSyncTests} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const {startPhone, seedChart} = setUpSyncTests();

let phone: SyncPhone;
let visitId: string;

const attachFile = () => phone.attachFile(visitId, FILE_BYTES);
const listUploads = () => phone.repositories.attachments.listUploadItems();
const failTransfers = (status: number) =>
  interceptTransfers(phone, request => respondWithApiError(request, status));

async function isFileOnServer(id: string) {
  const {bytes} = await phone.member.client.get(`/attachments/${id}`);
  return hasFileBytes(bytes);
}

/** Calls `callback` before each SQL statement that contains `text`. */
function interceptStatements(text: string, callback: () => void) {
  phone.services.database.beforeExecute = sql => {
    if (sql.includes(text)) {
      callback();
    }
  };
}

async function startStalledUpload() {
  const {id} = await attachFile();
  const request = stallNextTransfer(phone, 'upload');
  const completion = phone.syncWithFiles();
  return {id, completion, ...(await request)};
}

beforeEach(async () => {
  // The chart is outside the prefetch days, so every transfer is an upload.
  visitId = (await seedChart('2027-02-08T09:00:00.000Z')).visits.id;
  phone = await startPhone();
});

describe('attaching a file', () => {
  it('lets other reads run between its chunks', async () => {
    const reads: Promise<number>[] = [];
    interceptStatements('INTO file_chunks', () =>
      reads.push(countChunks(phone)),
    );

    await attachFile();

    expect(await Promise.all(reads)).toEqual([1, 2, 3]);
  });

  it('leaves nothing if the app is killed before the row is stored', async () => {
    interceptStatements('INTO pending_changes', () => phone.kill());
    await expect(attachFile()).rejects.toThrow();

    await phone.start();

    expect(await countChunks(phone)).toBe(0);
    expect(phone.sync.getState().pendingCount).toBe(0);
  });

  it('frees its chunks if the disk fills', async () => {
    interceptStatements('INTO attachments', () => {
      throw new Error('database or disk is full');
    });

    await expect(attachFile()).rejects.toThrow('disk is full');

    expect(await countChunks(phone)).toBe(0);
  });

  it('refuses an empty file', async () => {
    await expect(phone.attachFile(visitId, new Uint8Array())).rejects.toThrow(
      FileSizeError,
    );
  });
});

describe('an upload', () => {
  it('survives a restart with an emptied temporary directory', async () => {
    phone.goOffline();
    const {id} = await attachFile();
    await phone.services.files.system.clearTemporaryFiles();
    await phone.restart();

    await phone.goOnline();
    await phone.files.transferFiles();

    expect(await isFileOnServer(id)).toBe(true);
  });

  it('leaves no plaintext copy', async () => {
    await attachFile();

    await phone.syncWithFiles();

    expect(phone.services.files.system.listPaths()).toEqual([]);
  });

  it('waits until its row is pushed', async () => {
    await attachFile();

    await phone.files.transferFiles();

    expect(countTransfers(phone)).toBe(0);
  });

  it('counts as one pending item until the server has the bytes', async () => {
    const counts: number[] = [];

    for (const runStep of [
      attachFile,
      () => phone.sync.syncNow(),
      () => phone.files.transferFiles(),
    ]) {
      await runStep();
      await phone.clock.advance(0);
      counts.push(phone.sync.getState().pendingCount);
    }

    expect(counts).toEqual([1, 1, 0]);
  });

  it('counts no attempt while the phone is offline', async () => {
    await attachFile();
    await phone.sync.syncNow();
    phone.goOffline();

    await phone.syncWithFiles();

    expect(await listUploads()).toMatchObject([{attempts: 0}]);
  });

  it('does not time out while it makes progress', async () => {
    const {onProgress, signal} = await startStalledUpload();

    for (const byteCount of [1, 2, 3]) {
      await phone.clock.advance(REQUEST_TIMEOUT_MS - 1);
      onProgress(byteCount);
    }

    expect(signal.aborted).toBe(false);
  });

  it('times out 15 seconds after its last new byte', async () => {
    const {onProgress, completion} = await startStalledUpload();
    onProgress(1);
    await phone.clock.advance(REQUEST_TIMEOUT_MS - 1);
    onProgress(1);

    await phone.clock.advance(1);
    await completion;

    expect(await listUploads()).toMatchObject([
      {status: 'pending', attempts: 1, last_error: 'timeout'},
    ]);
  });

  it('stops and deletes its plaintext copy when the account closes', async () => {
    const {completion} = await startStalledUpload();

    phone.kill();
    await completion;

    expect(phone.services.files.system.listPaths()).toEqual([]);
  });

  it("does not take a captive portal's reply for success", async () => {
    await attachFile();
    interceptTransfers(phone, request =>
      respondWithStatus(request, 200, '<html></html>'),
    );

    await phone.syncWithFiles();

    expect(await listUploads()).toMatchObject([{last_error: 'invalid_reply'}]);
  });

  it('does not wait behind a file that keeps failing', async () => {
    const failing = await attachFile();
    const {id} = await attachFile();
    interceptTransfers(phone, (request, send) =>
      request.data.get('attachment_id') === failing.id
        ? Promise.reject(createNetworkError(request))
        : send(),
    );

    await phone.syncWithFiles();
    await phone.syncWithFiles();

    expect(await isFileOnServer(id)).toBe(true);
  });

  it('names a full disk as the reason that it failed', async () => {
    await attachFile();
    phone.services.files.system.isDiskFull = true;

    await phone.syncWithFiles();

    expect(await listUploads()).toMatchObject([{last_error: 'storage_full'}]);
  });
});

describe('after 5 failed attempts, an upload', () => {
  beforeEach(async () => {
    await attachFile();
    const removeFault = failTransfers(503);
    for (let index = 0; index < MAX_ATTEMPT_COUNT; index++) {
      await phone.syncWithFiles();
    }
    removeFault();
  });

  it('is marked failed with its reason', async () => {
    expect(await listUploads()).toMatchObject([
      {status: 'failed', last_error: 'server_error'},
    ]);
  });

  it('is sent again when the server answers', async () => {
    await phone.syncWithFiles();

    expect(await listUploads()).toEqual([]);
  });
});

describe('a refused file', () => {
  it('fails at once and is not sent again', async () => {
    await attachFile();
    failTransfers(413);

    await phone.syncWithFiles();
    await phone.syncWithFiles();

    expect(await listUploads()).toMatchObject([
      {status: 'rejected', attempts: 1},
    ]);
  });

  it('loses its bytes when its row is discarded', async () => {
    await attachFile();
    interceptNextRequest(phone, '/sync/push', request =>
      respondWithApiError(request, 400),
    );
    await phone.syncWithFiles();
    const [change] = await phone.listChanges();

    await phone.repositories.pendingChanges.discardChange(change.id);

    expect(await countChunks(phone)).toBe(0);
  });

  it('becomes an entry in error without bytes when its upload is discarded', async () => {
    const {id} = await attachFile();
    failTransfers(413);
    await phone.syncWithFiles();

    await phone.repositories.attachments.discardUpload(id);

    expect(await countChunks(phone)).toBe(0);
    expect(await phone.findRow('attachments', id)).toMatchObject({
      entered_in_error: true,
    });
  });
});

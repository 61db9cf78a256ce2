import {randomBytes} from 'node:crypto';
import type {RequestInterceptor} from '../../dev/fakes';
import {CHUNK_BYTES} from '../../src/services/files/ChunkStore';
import type {TransferRequest} from '../../src/services/interfaces';
import type {TestPhone} from '../phone/TestPhone';

/** Fills two chunks and part of a third. */
export const FILE_BYTES = randomBytes(2 * CHUNK_BYTES + 1);

/** Jest compares byte arrays slowly, one element at a time. */
export const hasFileBytes = (bytes: Uint8Array) => FILE_BYTES.equals(bytes);

export async function countChunks(phone: TestPhone) {
  return (await phone.database.query('SELECT 1 FROM file_chunks')).length;
}

export function countTransfers(phone: TestPhone) {
  return phone.requestLog.filter(line => line.includes('/attachments')).length;
}

/** Returns a function that removes `interceptor`. */
export function interceptTransfers(
  phone: Pick<TestPhone, 'services'>,
  interceptor: RequestInterceptor,
) {
  return phone.services.network.addInterceptor((request, send) =>
    request.url?.includes('/attachments') ? interceptor(request, send) : send(),
  );
}

/** Makes the next transfer run until it is aborted. Resolves when it starts. */
export function stallNextTransfer(
  {services}: Pick<TestPhone, 'services'>,
  direction: 'upload' | 'download',
) {
  return new Promise<TransferRequest>(resolve => {
    jest.spyOn(services.files.transfer, direction).mockImplementationOnce(
      request =>
        new Promise((_resolve, reject) => {
          request.signal.addEventListener('abort', reject);
          resolve(request);
        }),
    );
  });
}

import {flushPromises} from '../../../dev/fakes/FakeClock';
import {downloadBatches} from './downloadBatches';

it('stores the current batch before it rejects for a failed fetch', async () => {
  const storedBatches: string[] = [];
  const fetchBatch = jest
    .fn()
    .mockResolvedValueOnce(async () => {
      await flushPromises();
      storedBatches.push('first');
    })
    .mockRejectedValueOnce(new Error('unreachable'));

  await expect(downloadBatches(fetchBatch)).rejects.toThrow('unreachable');

  expect(storedBatches).toEqual(['first']);
});

it('fetches a batch that storing the last one has queued', async () => {
  const storeQueuedBatch = jest.fn();
  const queue = [
    async () => {
      await flushPromises();
      queue.push(storeQueuedBatch);
    },
  ];

  await downloadBatches(async () => queue.shift() ?? null);

  expect(storeQueuedBatch).toHaveBeenCalledTimes(1);
});

import {flushPromises} from '../../../dev/fakes/FakeClock';
import {downloadBatches} from './downloadBatches';

it('stores the current batch before it rejects for a failed fetch', async () => {
  const storedBatches: string[] = [];
  const fetchBatch = jest
    .fn()
    .mockResolvedValueOnce('first')
    .mockRejectedValueOnce(new Error('unreachable'));

  const download = downloadBatches<string>(fetchBatch, async batch => {
    await flushPromises();
    storedBatches.push(batch);
  });

  await expect(download).rejects.toThrow('unreachable');
  expect(storedBatches).toEqual(['first']);
});

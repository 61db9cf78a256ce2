import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {mapBatchesConcurrently} from './batches';

const CONCURRENCY = 2;

async function mapItems<Result>(
  batches: number[][],
  mapItem: (item: number) => Promise<Result>,
): Promise<Result[]> {
  const results = mapBatchesConcurrently(
    Readable.from(batches),
    CONCURRENCY,
    mapItem,
  );
  return (await Readable.from(results).toArray()).flat();
}

describe('mapBatchesConcurrently', () => {
  it('keeps the order when the first call ends last', async () => {
    const results = await mapItems([[1, 2, 3], [4]], async item =>
      item === 1 ? setImmediate(item) : item,
    );

    expect(results).toEqual([1, 2, 3, 4]);
  });

  it('limits the running calls to the concurrency', async () => {
    let runningCount = 0;
    let maxRunningCount = 0;

    await mapItems([[1, 2, 3, 4, 5]], async () => {
      runningCount += 1;
      maxRunningCount = Math.max(maxRunningCount, runningCount);
      await setImmediate();
      runningCount -= 1;
    });

    expect(maxRunningCount).toBe(CONCURRENCY);
  });

  it('rejects only after the running calls have ended', async () => {
    const completedItems: number[] = [];

    const results = mapItems([[1, 2, 3]], async item => {
      if (item === 1) {
        throw new Error('copy failed');
      }
      completedItems.push(await setImmediate(item));
    });

    await expect(results).rejects.toThrow('copy failed');
    expect(completedItems).toEqual([2]);
  });
});

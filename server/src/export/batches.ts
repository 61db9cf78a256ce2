/** A stream of arrays, because an `await` per item costs as much as converting it. */
export type Batches<Item> = AsyncIterable<Item[]>;

/** Replaces each item with the result, or the array of results, of `mapItem`. */
export async function* mapBatches<Item, Result>(
  batches: Batches<Item>,
  mapItem: (item: Item) => Result | Result[],
): Batches<Result> {
  for await (const batch of batches) {
    yield batch.flatMap(item => mapItem(item));
  }
}

export async function* concatenateBatches<Item>(
  ...streams: Batches<Item>[]
): Batches<Item> {
  for (const stream of streams) {
    yield* stream;
  }
}

/**
 * Maps `concurrency` items at a time, and keeps their order. It rejects only once
 * no call of `mapItem` is running, so that the caller can delete what they wrote.
 */
export async function* mapBatchesConcurrently<Item, Result>(
  batches: Batches<Item>,
  concurrency: number,
  mapItem: (item: Item) => Promise<Result>,
): Batches<Result> {
  for await (const batch of batches) {
    for (let start = 0; start < batch.length; start += concurrency) {
      const results = batch
        .slice(start, start + concurrency)
        .map(item => mapItem(item));
      await Promise.allSettled(results);
      yield await Promise.all(results);
    }
  }
}

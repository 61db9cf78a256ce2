/** Stores one fetched batch. */
export type StoreBatch = () => Promise<void>;

/** Resolves null if there is nothing to fetch. */
export type FetchBatch = () => Promise<StoreBatch | null>;

/**
 * Fetches and stores batches until there is nothing to fetch. The next batch is
 * fetched while the current one is stored, so at most two are in memory.
 */
export async function downloadBatches(fetchBatch: FetchBatch): Promise<void> {
  let storeBatch = await fetchBatch();
  while (storeBatch !== null) {
    const operations: [Promise<StoreBatch | null>, Promise<void>] = [
      fetchBatch(),
      storeBatch(),
    ];
    // If one fails, the other must not outlive the sync.
    await Promise.allSettled(operations);
    [storeBatch] = await Promise.all(operations);
    // The stored batch can call for another, as a booking does for its chart.
    storeBatch ??= await fetchBatch();
  }
}

/**
 * Fetches and stores batches until `fetchBatch` resolves null. The next batch is
 * fetched while the current one is stored, so at most two are in memory.
 */
export async function downloadBatches<Batch>(
  fetchBatch: (previousBatch: Batch | null) => Promise<Batch | null>,
  storeBatch: (batch: Batch) => Promise<void>,
): Promise<void> {
  let batch = await fetchBatch(null);
  while (batch !== null) {
    const operations: [Promise<Batch | null>, Promise<void>] = [
      fetchBatch(batch),
      storeBatch(batch),
    ];
    // If one fails, the other must not outlive the sync.
    await Promise.allSettled(operations);
    [batch] = await Promise.all(operations);
  }
}

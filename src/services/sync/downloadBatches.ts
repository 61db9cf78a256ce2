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
    [batch] = await Promise.all([fetchBatch(batch), storeBatch(batch)]);
  }
}

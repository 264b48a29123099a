import chunk from 'lodash/chunk';

const MAX_BATCH_COUNT = 50;
const MIN_BATCH_SIZE = 10;

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (completedFraction: number) => void;

/**
 * Yields to the event loop between batches, so that progress is painted. The batch count is bounded, which
 * keeps the total cost linear when each batch rewrites the index.
 */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress: ProgressListener,
): Promise<void> {
  const batches = chunk(items, Math.max(MIN_BATCH_SIZE, Math.ceil(items.length / MAX_BATCH_COUNT)));
  for (const [batchIndex, batch] of batches.entries()) {
    if (batchIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    await processBatch(batch);
    onProgress((batchIndex + 1) / batches.length);
  }
}

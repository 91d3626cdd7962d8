const BATCH_SIZE = 8;

/** Like `Promise.all(items.map(operation))`, with at most BATCH_SIZE operations in progress. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  operation: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    const batch = items.slice(index, index + BATCH_SIZE);
    results.push(...(await Promise.all(batch.map(operation))));
  }
  return results;
}

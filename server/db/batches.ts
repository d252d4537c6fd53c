// Both engines cap the parameters of one statement.
const BATCH_SIZE = 1000;

export function* batchesOf<Item>(items: readonly Item[], size = BATCH_SIZE): Generator<Item[]> {
    for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Runs `work` on one batch after another, and joins what it gives. */
export async function inBatches<Item, Result>(
    items: readonly Item[],
    work: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
    const results: Result[][] = [];
    for (const batch of batchesOf(items)) results.push(await work(batch));
    return results.flat();
}

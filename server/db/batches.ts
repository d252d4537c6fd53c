// Both engines cap the parameters of one statement.
const BATCH_SIZE = 1000;

/** Runs `work` on one batch after another, and joins what it gives. */
export async function inBatches<Item, Result>(
    items: readonly Item[],
    work: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
    const results: Result[][] = [];
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
        results.push(await work(items.slice(start, start + BATCH_SIZE)));
    }
    return results.flat();
}

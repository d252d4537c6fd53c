/** Long work that pauses often, giving the share of it that is done, so that its caller can let the screen draw. */
export type Work<Result> = Generator<number, Result, void>;

export type RunWork = <Result>(work: Work<Result>) => Promise<Result>;

const ITEMS_PER_STEP = 100;

export function finish<Result>(work: Work<Result>): Result {
    let step = work.next();
    while (!step.done) step = work.next();
    return step.value;
}

/** Visits every item, while the progress goes from the first share to the second. */
export function* visitAll<Item>(
    items: readonly Item[],
    [from, to]: readonly [number, number],
    visit: (item: Item, index: number) => void,
): Work<void> {
    for (let index = 0; index < items.length; index++) {
        if (index % ITEMS_PER_STEP === 0) yield from + ((to - from) * index) / items.length;
        visit(items[index], index);
    }
}

/** Work as one part of a larger whole. */
export function* asPart<Result>(work: Work<Result>, [from, to]: readonly [number, number]): Work<Result> {
    let step = work.next();
    for (; !step.done; step = work.next()) yield from + (to - from) * step.value;
    return step.value;
}

import type { Work } from '@/src/domain/transfer/work';

/** How long the thread is held before the screen gets its turn. */
const SLICE_MS = 30;

export class Cancelled extends Error {}

/** Follows long work, and can cancel it. */
export interface Watcher {
    signal?: AbortSignal;
    /** From 0 to 1. Work that is over at once reports nothing. */
    onProgress?(share: number): void;
}

export function watchPart({ signal, onProgress }: Watcher, [from, to]: readonly [number, number]): Watcher {
    return { signal, onProgress: (share) => onProgress?.(from + (to - from) * share) };
}

export interface Pacer {
    isDue(): boolean;
    /** Lets the screen draw and take taps, if that is due. Rejects with Cancelled if the work has been cancelled. */
    breathe(share: number): Promise<void>;
}

export function createPacer({ signal, onProgress }: Watcher): Pacer {
    let resumedAt = performance.now();
    const isDue = (): boolean => Boolean(signal?.aborted) || performance.now() - resumedAt >= SLICE_MS;
    return {
        isDue,
        async breathe(share) {
            if (!isDue()) return;
            if (!signal?.aborted) onProgress?.(share);
            await new Promise((resolve) => setTimeout(resolve));
            if (signal?.aborted) throw new Cancelled();
            resumedAt = performance.now();
        },
    };
}

export async function inSlices<Result>(work: Work<Result>, watcher: Watcher = {}): Promise<Result> {
    const pacer = createPacer(watcher);
    let step = work.next();
    for (; !step.done; step = work.next()) if (pacer.isDue()) await pacer.breathe(step.value);
    return step.value;
}

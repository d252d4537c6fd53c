/** Rising values that never run out: those listed, and then evenly spaced ones. */
export interface Steps {
    first: readonly number[];
    thenEvery: number;
    /** No milestone is made past this value. Nobody reaches it, and it bounds the work that a made-up log can cause. */
    upTo?: number;
}

/** The value of step number `index`, counting from 0. */
export function stepValue({ first, thenEvery }: Steps, index: number): number {
    const last = first.length - 1;
    return index <= last ? first[index] : first[last] + (index - last) * thenEvery;
}

/** How many steps a count has reached, which is also the index of the next one. */
export function stepsReached({ first, thenEvery }: Steps, count: number): number {
    const last = first[first.length - 1];
    return count < last
        ? first.findIndex((value) => value > count)
        : first.length + Math.floor((count - last) / thenEvery);
}

export function nextStep(steps: Steps, count: number): number {
    return stepValue(steps, stepsReached(steps, count));
}

export function isStep(steps: Steps, value: number): boolean {
    return nextStep(steps, value - 1) === value;
}

/** The milestone types that are a count passing fixed steps. */
export const COUNTED_TYPES = ['streak', 'totalMinutes', 'goalDays'] as const;

export type CountedType = (typeof COUNTED_TYPES)[number];

const STEPS: Record<CountedType, { first: readonly number[]; thenEvery: number }> = {
    streak: { first: [3, 7, 14, 30, 50, 100, 200, 365, 500], thenEvery: 250 },
    totalMinutes: { first: [60, 300, 600, 1500, 3000, 6000, 15000, 30000], thenEvery: 15000 },
    goalDays: { first: [1, 7, 30, 50, 100, 200, 365, 500], thenEvery: 250 },
};

/** The value of a type's milestone number `index`, counting from 0. The steps never run out. */
export function stepValue(type: CountedType, index: number): number {
    const { first, thenEvery } = STEPS[type];
    const last = first.length - 1;
    return index <= last ? first[index] : first[last] + (index - last) * thenEvery;
}

/** How many steps a count has reached, which is also the index of the next one. */
export function stepsReached(type: CountedType, count: number): number {
    const { first, thenEvery } = STEPS[type];
    const beyond = Math.max(0, Math.floor((count - first[first.length - 1]) / thenEvery));
    return first.filter((value) => value <= count).length + beyond;
}

/** How many steps a type has before they become evenly spaced. */
export function openingSteps(type: CountedType): number {
    return STEPS[type].first.length;
}

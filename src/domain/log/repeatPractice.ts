import { type EntryValues, itemsOf, minutesOfParts, type Practice } from './entryValues';
import { sharesOf } from './shares';
import { MAX_ENTRY_MINUTES, type Part } from '../contract/entries';
import { readWholeNumber } from '../contract/fields';

/** The entries of one day, newest first, as one practice: each item once, with its minutes and its last tempo. */
export function combinePractice(entries: readonly Practice[]): Practice {
    if (entries.length === 1) return entries[0];
    const parts = new Map<string, Part>();
    for (const entry of [...entries].reverse()) {
        for (const { exerciseId, minutes, timed, bpm } of sharesOf(entry)) {
            const earlier = parts.get(exerciseId);
            const own = (earlier?.minutes ?? 0) + (timed || entry.exerciseIds.length === 1 ? minutes : 0);
            parts.set(exerciseId, { exerciseId, minutes: own || undefined, bpm: bpm ?? earlier?.bpm });
        }
    }
    const minutes = entries.reduce((sum, entry) => sum + entry.minutes, 0);
    return {
        minutes: Math.min(minutes, MAX_ENTRY_MINUTES),
        exerciseIds: [...parts.keys()],
        parts: [...parts.values()],
    };
}

/** An earlier practice as values for the form. With `keptMinutes` the total stays, and the split is taken if it fits. */
export function sameAgain(earlier: Practice, keptMinutes?: string): Pick<EntryValues, 'minutes' | 'items'> {
    const items = itemsOf(earlier);
    if (keptMinutes === undefined) return { minutes: String(earlier.minutes), items };
    const fits = minutesOfParts(earlier.parts ?? []) <= readWholeNumber(keptMinutes);
    return { minutes: keptMinutes, items: fits ? items : items.map((item) => ({ ...item, minutes: '' })) };
}

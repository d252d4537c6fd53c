import type { Entry } from '../contract/entries';

type Foldable = Pick<Entry, 'source' | 'exerciseIds' | 'note' | 'otherNotes'> & { refused?: unknown };

/**
 * A day's entries in their order, with the trainer runs on one exercise gathered at the place of the first. A run with
 * something to read or to fix stays alone.
 */
export function foldRuns<Logged extends Foldable>(entries: readonly Logged[]): Logged[][] {
    const groups = new Map<string | Logged, Logged[]>();
    for (const entry of entries) {
        const { source, exerciseIds, note, otherNotes, refused } = entry;
        const isPlainRun = source === 'trainer' && exerciseIds.length === 1 && !note && !otherNotes?.length && !refused;
        const key = isPlainRun ? exerciseIds[0] : entry;
        const group = groups.get(key);
        if (group) group.push(entry);
        else groups.set(key, [entry]);
    }
    return [...groups.values()];
}

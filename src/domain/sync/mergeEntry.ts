import { type Entry, type EntryRow, MAX_OTHER_NOTES } from '../contract/entries';
import { isDeletion } from '../contract/rows';
import { fingerprint } from '../text/fingerprint';

function tieBreaker(row: EntryRow): string {
    // '~' sorts after '[', so a deletion beats an edit with the same stamp.
    return isDeletion(row) ? '~' : JSON.stringify([row.date, row.minutes, row.note, row.exerciseIds]);
}

/** Last write wins. Equal stamps are settled by content, so the order of arrival never matters. */
export function supersedes(incoming: EntryRow, stored: EntryRow): boolean {
    if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
    return tieBreaker(incoming) > tieBreaker(stored);
}

function withOtherNotes(entry: Entry, texts: string[]): Entry {
    const { otherNotes: _replaced, replacedNotes: _pushOnly, ...plain } = entry;
    const otherNotes = [...new Set(texts)].filter((text) => text !== '' && text !== entry.note);
    return otherNotes.length > 0 ? { ...plain, otherNotes: otherNotes.slice(-MAX_OTHER_NOTES) } : plain;
}

/**
 * The row that the server keeps after a push. A note that loses to an edit made without
 * knowledge of it moves to `otherNotes`. A client that sends no `replacedNotes` gets plain
 * last-write-wins.
 */
export function mergeEntry(stored: EntryRow | undefined, incoming: EntryRow): EntryRow {
    const incomingWins = !stored || supersedes(incoming, stored);
    const winner = incomingWins ? incoming : stored;
    if (isDeletion(winner)) return winner;
    if (isDeletion(incoming)) return winner;
    if (!stored || isDeletion(stored)) return withOtherNotes(winner, incoming.otherNotes ?? []);

    const seen = incoming.replacedNotes;
    const losingNotes = incomingWins ? (seen ? [stored.note] : []) : seen?.length ? [incoming.note] : [];
    const unseen = [...(stored.otherNotes ?? []), ...losingNotes].filter(
        (text) => !seen?.includes(fingerprint(text)) || (!incomingWins && text === incoming.note),
    );
    return withOtherNotes({ ...winner, source: stored.source, createdAt: stored.createdAt }, unseen);
}

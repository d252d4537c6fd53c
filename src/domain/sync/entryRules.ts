import { prevails } from './merge';
import { sameValue, stampOf } from './stamps';
import { type Entry, MAX_OTHER_NOTES, PARTS_EXCEED_ENTRY } from '../contract/entries';
import type { FieldProblem } from '../contract/fields';
import { fingerprint } from '../text/fingerprint';

/** The texts beside the winning note, oldest first. */
function losingNotes(stored: Entry, incoming: Entry): string[] {
    const { note, replacedNotes, otherNotes = [] } = incoming;
    const kept = stored.otherNotes ?? [];
    // With no list of replaced texts, as when a restored server is sent everything again, the later note simply wins.
    if (!replacedNotes) return [...kept, ...otherNotes];
    const unseen = (text: string): boolean => !replacedNotes.includes(fingerprint(text));
    if (prevails(incoming, stored, 'note')) return [...kept, stored.note].filter(unseen);
    const rewritten = note !== undefined && replacedNotes.length > 0;
    return [...kept.filter(unseen), ...(rewritten ? [note] : [])];
}

/** A note that loses to an edit made without knowledge of it moves to `otherNotes`. */
export function keepLosingNotes(merged: Entry, stored: Entry | undefined, incoming: Entry): Entry {
    const { otherNotes: _before, replacedNotes: _pushOnly, ...entry } = merged;
    const texts = stored ? losingNotes(stored, incoming) : (incoming.otherNotes ?? []);
    const otherNotes = [...new Set(texts)].filter((text) => text !== '' && text !== entry.note);
    return otherNotes.length > 0 ? { ...entry, otherNotes: otherNotes.slice(-MAX_OTHER_NOTES) } : entry;
}

/**
 * New parts must fit the minutes and links that were written with them. Those of separate edits may disagree,
 * which `sharesOf` settles, since refusing either would lose it.
 */
export function checkParts(entry: Entry, stored: Entry | undefined): FieldProblem | undefined {
    const { parts, minutes, exerciseIds } = entry;
    if (!parts || sameValue(parts, stored?.parts)) return undefined;
    const writtenWith = (field: string): boolean => stampOf(entry, field) === stampOf(entry, 'parts');
    if (writtenWith('minutes') && parts.reduce((sum, part) => sum + (part.minutes ?? 0), 0) > minutes) {
        return { field: 'parts', message: PARTS_EXCEED_ENTRY };
    }
    const linked = new Set(exerciseIds);
    if (writtenWith('exerciseIds') && !parts.every(({ exerciseId }) => linked.delete(exerciseId))) {
        return { field: 'parts', message: 'Give at most one part for each linked item, and no others.' };
    }
    return undefined;
}

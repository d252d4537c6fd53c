import { blankItem, type EntryValues, type TypedItem, valuesOf } from './entryValues';
import { type Entry, type EntryContent, noteField } from '../contract/entries';

// A draft holds only what its author touched. The form is that draft laid over the entry as it is now, so
// everything else follows a sync, or follows today.

export interface EntryDraft extends Partial<Omit<EntryValues, 'items'>> {
    /** The entry that it becomes or changes. */
    id: string;
    /** Links added, and links removed. */
    exerciseIds?: string[];
    unlinked?: string[];
    /** The numbers that were typed for an item. */
    parts?: (Pick<TypedItem, 'exerciseId'> & Partial<TypedItem>)[];
    /** With `note`: the text that it is a rewrite of. */
    startingNote?: string;
    /** Other versions of the note that the author has seen and settled. */
    dismissedNotes?: string[];
}

/** What a draft lies over: the stored entry, or what a new one starts with. */
export type DraftBase = EntryContent & Pick<Entry, 'otherNotes'>;

export function applyDraft(base: DraftBase, draft?: EntryDraft): EntryValues {
    const shown = valuesOf(base);
    const { exerciseIds = [], unlinked = [], parts = [] } = draft ?? {};
    // An item whose numbers were typed here stays, even if another device has unlinked it.
    const ids = new Set([...idsOf(shown.items), ...exerciseIds, ...idsOf(parts)]);
    return {
        date: draft?.date ?? shown.date,
        minutes: draft?.minutes ?? shown.minutes,
        note: draft?.note ?? shown.note,
        items: [...ids]
            .filter((id) => !unlinked.includes(id))
            .map((id) => ({ ...blankItem(id), ...itemIn(shown.items, id), ...itemIn(parts, id) })),
    };
}

function idsOf(items: readonly { exerciseId: string }[]): string[] {
    return items.map(({ exerciseId }) => exerciseId);
}

function itemIn<Item extends { exerciseId: string }>(items: readonly Item[], id: string): Item | undefined {
    return items.find(({ exerciseId }) => exerciseId === id);
}

function differing<Name extends string>(
    names: readonly Name[],
    shown: Record<Name, string>,
    typed: Record<Name, string>,
): Partial<Record<Name, string>> {
    const changed = names.filter((name) => typed[name] !== shown[name]);
    return Object.fromEntries(changed.map((name) => [name, typed[name]])) as Partial<Record<Name, string>>;
}

export type FormChange = Partial<EntryValues> & { dismissedNote?: string };

/** The draft after a change in the form, or undefined if nothing now differs from `base`. */
export function redraft(base: DraftBase, draft: EntryDraft, change: FormChange): EntryDraft | undefined {
    const shown = valuesOf(base);
    const values = { ...applyDraft(base, draft), ...change };
    const rewritten = values.note !== base.note;
    const dismissed = [...(draft.dismissedNotes ?? []), ...(change.dismissedNote ? [change.dismissedNote] : [])];
    const lists = {
        exerciseIds: idsOf(values.items).filter((id) => !itemIn(shown.items, id)),
        unlinked: idsOf(shown.items).filter((id) => !itemIn(values.items, id)),
        parts: values.items.flatMap(({ exerciseId, ...typed }) => {
            const numbers = differing(
                ['minutes', 'bpm'],
                itemIn(shown.items, exerciseId) ?? blankItem(exerciseId),
                typed,
            );
            return Object.keys(numbers).length > 0 ? [{ exerciseId, ...numbers }] : [];
        }),
        dismissedNotes: dismissed.filter((text) => rewritten || text !== base.note),
    };
    const touched = {
        ...differing(['date', 'minutes', 'note'], shown, values),
        ...(rewritten && { startingNote: draft.startingNote ?? base.note }),
        ...Object.fromEntries(Object.entries(lists).filter(([, list]) => list.length > 0)),
    };
    return Object.keys(touched).length > 0 ? { id: draft.id, ...touched } : undefined;
}

/** Texts of the note that its author has yet to settle, with one that arrived while they were rewriting it. */
export function otherVersions(base: DraftBase, draft?: EntryDraft): string[] {
    const known = ['', draft?.note ?? base.note, draft?.startingNote, ...(draft?.dismissedNotes ?? [])];
    return [...new Set([base.note, ...(base.otherNotes ?? [])])].filter((text) => !known.includes(text));
}

/** Two versions as one note, or undefined if that would be too long. */
export function joinNotes(note: string, other: string): string | undefined {
    return noteField.safeParse(note === '' ? other : `${note}\n${other}`).data;
}

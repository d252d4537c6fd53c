import * as z from 'zod';

import { latestToday } from '../dates/calendar';
import { boundedText, dateUpTo, idField, instantField, wholeMinutes } from './fields';

export const MAX_ENTRY_MINUTES = 600;
export const MAX_NOTE_LENGTH = 500;
export const MAX_LINKED_EXERCISES = 64;
export const MAX_OTHER_NOTES = 5;
export const MAX_REPLACED_NOTES = 32;
export const ENTRY_SOURCES = ['manual', 'timer', 'trainer'] as const;

export const minutesField = wholeMinutes(MAX_ENTRY_MINUTES);
export const noteField = boundedText(MAX_NOTE_LENGTH);

export const entrySchema = z.object({
    id: idField,
    date: dateUpTo(() => latestToday(Date.now())),
    minutes: minutesField,
    note: noteField.default(''),
    // Ids outside the catalogue pass, so that a newer app can sync with an older server.
    exerciseIds: z
        .array(z.string().regex(/^[\w-]{1,64}$/, 'This is not an exercise id.'))
        .max(MAX_LINKED_EXERCISES, `Link ${MAX_LINKED_EXERCISES} exercises or fewer.`)
        .default([]),
    source: z.enum(ENTRY_SOURCES, 'The source is manual, timer or trainer.').default('manual'),
    createdAt: instantField,
    updatedAt: instantField,
    /** Texts that lost a conflict, kept for the owner. */
    otherNotes: z.array(noteField).max(MAX_OTHER_NOTES).optional(),
    /** On a push: fingerprints of the texts that this edit knowingly replaced or dismissed. */
    replacedNotes: z.array(z.uint32()).max(MAX_REPLACED_NOTES).optional(),
});

export const deletionSchema = z.object({ id: idField, deleted: z.literal(true), updatedAt: instantField });

export type Entry = z.output<typeof entrySchema>;
export type EntrySource = Entry['source'];
export type Deletion = z.output<typeof deletionSchema>;
export type EntryRow = Entry | Deletion;

/** The part of an entry that its owner chooses. */
export type EntryContent = Pick<Entry, 'date' | 'minutes' | 'note' | 'exerciseIds'>;

export function isDeletion<Row extends object>(row: Row): row is Extract<Row, { deleted: true }> {
    return 'deleted' in row && row.deleted === true;
}

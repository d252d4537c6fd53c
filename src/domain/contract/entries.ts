import * as z from 'zod';

import { boundedText, dateUpTo, idField, instantField, itemIdField, tempoField, wholeMinutes } from './fields';
import { type Deletion, versionShape } from './rows';
import { latestToday } from '../dates/calendar';

export const MAX_ENTRY_MINUTES = 600;
export const MAX_NOTE_LENGTH = 500;
export const MAX_LINKED_EXERCISES = 64;
export const MAX_OTHER_NOTES = 5;
export const MAX_REPLACED_NOTES = 32;
export const ENTRY_SOURCES = ['manual', 'timer', 'trainer'] as const;

export const minutesField = wholeMinutes(MAX_ENTRY_MINUTES);
export const noteField = boundedText(MAX_NOTE_LENGTH);

export const PARTS_EXCEED_ENTRY = 'The minutes of the parts add up to more than the whole practice.';

/** The minutes and tempo of one linked item. `sharesOf` says what they count for. */
export const partSchema = z.object({
    exerciseId: itemIdField,
    minutes: minutesField.optional(),
    bpm: tempoField.optional(),
});

export const entrySchema = z.object({
    id: idField,
    date: dateUpTo(() => latestToday(Date.now())),
    minutes: minutesField,
    note: noteField.default(''),
    exerciseIds: z
        .array(itemIdField)
        .max(MAX_LINKED_EXERCISES, `Link ${MAX_LINKED_EXERCISES} exercises or fewer.`)
        .default([]),
    parts: z.array(partSchema).max(MAX_LINKED_EXERCISES, `Link ${MAX_LINKED_EXERCISES} exercises or fewer.`).optional(),
    source: z.enum(ENTRY_SOURCES, 'The source is manual, timer or trainer.').default('manual'),
    createdAt: instantField,
    ...versionShape,
    /** Texts that lost a conflict, kept for the owner. */
    otherNotes: z.array(noteField).max(MAX_OTHER_NOTES).optional(),
    /** On a push: fingerprints of the texts that this edit knowingly replaced or dismissed. */
    replacedNotes: z.array(z.uint32()).max(MAX_REPLACED_NOTES).optional(),
});

export type Entry = z.output<typeof entrySchema>;
export type EntrySource = Entry['source'];
export type Part = z.output<typeof partSchema>;
export type EntryRow = Entry | Deletion;

/** The part of an entry that its owner chooses. */
export type EntryContent = Pick<Entry, 'date' | 'minutes' | 'note' | 'exerciseIds' | 'parts'>;

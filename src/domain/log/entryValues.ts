import type * as z from 'zod';

import { sharesOf } from './shares';
import {
    type EntryContent,
    MAX_LINKED_EXERCISES,
    minutesField,
    noteField,
    type Part,
    PARTS_EXCEED_ENTRY,
} from '../contract/entries';
import { dateUpTo, MAX_TEMPO, MIN_TEMPO, tempoField, typedNumber } from '../contract/fields';
import type { DateKey } from '../dates/calendar';

/** A linked item in the entry form. An empty text means that no number is given. */
export interface TypedItem {
    exerciseId: string;
    minutes: string;
    bpm: string;
}

/** What the entry form shows, with its numbers as typed. */
export interface EntryValues {
    date: DateKey;
    minutes: string;
    note: string;
    items: TypedItem[];
}

export type Practice = Pick<EntryContent, 'minutes' | 'exerciseIds' | 'parts'>;

const typedMinutes = typedNumber(minutesField);
const typedTempo = typedNumber(tempoField);

export function blankItem(exerciseId: string): TypedItem {
    return { exerciseId, minutes: '', bpm: '' };
}

export function itemsOf(practice: Practice): TypedItem[] {
    return sharesOf(practice).map(({ exerciseId, minutes, timed, bpm }) => ({
        exerciseId,
        minutes: timed && minutes > 0 ? String(minutes) : '',
        bpm: String(bpm ?? ''),
    }));
}

export function valuesOf(content: EntryContent): EntryValues {
    return { date: content.date, minutes: String(content.minutes), note: content.note, items: itemsOf(content) };
}

/** The numbers that can be read so far. Unreadable minutes count as 0, and an item's are left out. */
export function practiceOf({ minutes, items }: Pick<EntryValues, 'minutes' | 'items'>): Required<Practice> {
    const parts = items.flatMap(({ exerciseId, ...typed }): Part[] => {
        const own = typedMinutes.safeParse(typed.minutes).data;
        const bpm = typedTempo.safeParse(typed.bpm).data;
        return own || bpm ? [{ exerciseId, ...(own && { minutes: own }), ...(bpm && { bpm }) }] : [];
    });
    const exerciseIds = items.map(({ exerciseId }) => exerciseId);
    return { minutes: typedMinutes.safeParse(minutes).data ?? 0, exerciseIds, parts };
}

/** For values that have no problems. */
export function contentOf(values: EntryValues): EntryContent {
    return { date: values.date, note: values.note, ...practiceOf(values) };
}

export function minutesOfParts(parts: readonly Part[]): number {
    return parts.reduce((sum, { minutes = 0 }) => sum + minutes, 0);
}

/** Messages by field. An item's fields go by `itemField`, and `items` is the list as a whole. */
export type EntryProblems = Partial<Record<string, string>>;

export function itemField(exerciseId: string, name: 'minutes' | 'bpm'): string {
    return `${exerciseId}/${name}`;
}

export function problemsOf(values: EntryValues, latestDate: DateKey): EntryProblems {
    const problems: EntryProblems = {};
    function check(field: string, rule: z.ZodType, value: string): void {
        const { error } = rule.safeParse(value);
        if (error) problems[field] = error.issues[0].message;
    }
    check(
        'date',
        dateUpTo(() => latestDate),
        values.date,
    );
    check('minutes', typedMinutes, values.minutes);
    check('note', noteField, values.note);
    for (const { exerciseId, minutes, bpm } of values.items) {
        if (minutes.trim()) check(itemField(exerciseId, 'minutes'), typedMinutes, minutes);
        if (bpm.trim()) check(itemField(exerciseId, 'bpm'), typedTempo, bpm);
    }
    if (values.items.length > MAX_LINKED_EXERCISES) problems.items = `Link ${MAX_LINKED_EXERCISES} exercises or fewer.`;

    const { minutes, parts } = practiceOf(values);
    const firstOver = minutes > 0 && parts.find((_, index) => minutesOfParts(parts.slice(0, index + 1)) > minutes);
    if (firstOver) problems[itemField(firstOver.exerciseId, 'minutes')] = PARTS_EXCEED_ENTRY;
    return problems;
}

/** Undefined while what is typed is no tempo. */
export function tempoOf({ bpm }: TypedItem): number | undefined {
    return typedTempo.safeParse(bpm).data;
}

export function steppedTempo(bpm: number, step: number): string {
    return String(Math.min(MAX_TEMPO, Math.max(MIN_TEMPO, bpm + step)));
}

/** Shares the minutes out so that they add up. The first items get what does not divide. */
export function splitEvenly(items: readonly TypedItem[], minutes: number): TypedItem[] {
    const each = Math.floor(minutes / items.length);
    return items.map((item, index) => ({ ...item, minutes: String(each + (index < minutes % items.length ? 1 : 0)) }));
}

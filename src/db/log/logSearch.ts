import { findExercise } from '@/src/domain/catalogue';
import type { EntrySource } from '@/src/domain/contract/entries';
import { type DateKey, toDay } from '@/src/domain/dates/calendar';
import { countBefore } from '@/src/domain/log/dayTotals';
import { foldText, hasTerms } from '@/src/domain/text/search';

import type { LoggedDay, LoggedEntry, LogIndex } from './logIndex';

export interface LogFilter {
    exerciseId?: string;
    source?: EntrySource;
    from?: DateKey;
    to?: DateKey;
    refusedOnly?: boolean;
}

export interface Matches {
    /** Newest first. */
    days: LoggedDay[];
    entryCount: number;
    minutes: number;
}

const foldedDays = new WeakMap<readonly LoggedEntry[], string[]>();

/** The searchable text of a day's entries, folded once for as long as the day is unchanged. */
function foldedTexts(entries: readonly LoggedEntry[]): string[] {
    let texts = foldedDays.get(entries);
    if (!texts) {
        texts = entries.map(({ note, exerciseIds }) =>
            foldText([note, ...exerciseIds.map((id) => findExercise(id)?.name)].join('\n')),
        );
        foldedDays.set(entries, texts);
    }
    return texts;
}

/** Folds the log ahead of the first keystroke, pausing after each day so that the caller can spread the work. */
export function* prepareSearch(log: LogIndex): Generator<void> {
    for (const entries of log.byDay.values()) {
        if (!foldedDays.has(entries)) yield void foldedTexts(entries);
    }
}

export function searchLog({ byDay, totals }: LogIndex, terms: readonly string[], filter: LogFilter): Matches {
    const { exerciseId, source, from, to, refusedOnly } = filter;
    const first = from ? countBefore(totals, toDay(from)) : 0;
    const end = to ? countBefore(totals, toDay(to) + 1) : totals.days.length;
    const matches: Matches = { days: [], entryCount: 0, minutes: 0 };

    for (let position = end - 1; position >= first; position--) {
        const day = totals.days[position];
        const all = byDay.get(day) ?? [];
        const texts = terms.length > 0 ? foldedTexts(all) : undefined;
        let found: LoggedEntry[] | undefined;
        for (let i = 0; i < all.length; i++) {
            const entry = all[i];
            if (source && entry.source !== source) continue;
            if (exerciseId && !entry.exerciseIds.includes(exerciseId)) continue;
            if ((refusedOnly && !entry.refused) || (texts && !hasTerms(texts[i], terms))) continue;
            (found ??= []).push(entry);
            matches.entryCount++;
            matches.minutes += entry.minutes;
        }
        if (found) matches.days.push({ day, entries: found });
    }
    return matches;
}

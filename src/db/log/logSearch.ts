import type { EntrySource } from '@/src/domain/contract/entries';
import { type DateKey, toDay } from '@/src/domain/dates/calendar';
import { countBefore } from '@/src/domain/log/dayTotals';
import { itemSharesOf } from '@/src/domain/log/shares';
import { itemTitle } from '@/src/domain/pieces/items';
import { NO_PIECES, type ResolvedPieces } from '@/src/domain/pieces/resolvePieces';
import { foldText, hasTerms } from '@/src/domain/text/search';

import type { LoggedDay, LoggedEntry, LogIndex } from './logIndex';

export interface LogFilter {
    /** A piece or catalogue exercise. */
    item?: string;
    source?: EntrySource;
    from?: DateKey;
    to?: DateKey;
}

export interface MatchedDay extends LoggedDay {
    minutes: number;
}

/** With an item in the filter, the minutes are that item's share. */
export interface Matches {
    /** Newest first. */
    days: MatchedDay[];
    entryCount: number;
    minutes: number;
}

type DayEntries = readonly LoggedEntry[];

const textsByPieces = new WeakMap<ResolvedPieces, WeakMap<DayEntries, string[]>>();

/** The searchable text of a day's entries, folded once for as long as the day and the pieces are unchanged. */
function foldedTexts(entries: DayEntries, pieces: ResolvedPieces): string[] {
    let textsByDay = textsByPieces.get(pieces);
    if (!textsByDay) textsByPieces.set(pieces, (textsByDay = new WeakMap()));
    let texts = textsByDay.get(entries);
    if (!texts) {
        texts = entries.map(({ note, otherNotes = [], exerciseIds }) =>
            foldText([note, ...otherNotes, ...exerciseIds.map((id) => itemTitle(pieces, id))].join('\n')),
        );
        textsByDay.set(entries, texts);
    }
    return texts;
}

/** Folds the log ahead of the first keystroke, pausing after each day so that the caller can spread the work. */
export function* prepareSearch(log: LogIndex, pieces: ResolvedPieces): Generator<unknown> {
    for (const entries of log.byDay.values()) yield foldedTexts(entries, pieces);
}

export function searchLog(
    { byDay, totals }: LogIndex,
    terms: readonly string[],
    { item, source, from, to }: LogFilter,
    pieces = NO_PIECES,
): Matches {
    const first = from ? countBefore(totals, toDay(from)) : 0;
    const end = to ? countBefore(totals, toDay(to) + 1) : totals.days.length;
    const itemId = item && pieces.canonicalId(item);
    const matches: Matches = { days: [], entryCount: 0, minutes: 0 };

    /** Undefined for an entry without the item. */
    function minutesOf(entry: LoggedEntry): number | undefined {
        if (!itemId) return entry.minutes;
        return itemSharesOf(entry, pieces.canonicalId).find(({ exerciseId }) => exerciseId === itemId)?.minutes;
    }

    for (let position = end - 1; position >= first; position--) {
        const day = totals.days[position];
        const all = byDay.get(day) ?? [];
        const texts = terms.length > 0 ? foldedTexts(all, pieces) : undefined;
        const entries: LoggedEntry[] = [];
        let minutes = 0;
        for (let i = 0; i < all.length; i++) {
            if ((source && all[i].source !== source) || (texts && !hasTerms(texts[i], terms))) continue;
            const counted = minutesOf(all[i]);
            if (counted === undefined) continue;
            entries.push(all[i]);
            minutes += counted;
        }
        if (entries.length === 0) continue;
        matches.days.push({ day, entries, minutes });
        matches.entryCount += entries.length;
        matches.minutes += minutes;
    }
    return matches;
}

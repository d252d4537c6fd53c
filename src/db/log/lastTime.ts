import { type DateKey, toDay } from '@/src/domain/dates/calendar';
import { countBefore } from '@/src/domain/log/dayTotals';
import { itemSharesOf } from '@/src/domain/log/shares';
import type { ResolvedPieces } from '@/src/domain/pieces/resolvePieces';

import type { LoggedEntry, LogIndex } from './logIndex';

// These read back from a date only until they have an answer, so a form never waits for the index of all items.

/** The entry in a form, which is no reminder of itself. */
export interface FormPlace {
    entryId: string;
    date: DateKey;
}

function latestWithItem<Found>(
    { byDay, totals }: LogIndex,
    memberIds: readonly string[],
    { entryId, date }: FormPlace,
    read: (entry: LoggedEntry) => Found | undefined,
): Found | undefined {
    const isMember = (id: string): boolean => memberIds.includes(id);
    for (let position = countBefore(totals, toDay(date) + 1) - 1; position >= 0; position--) {
        for (const entry of byDay.get(totals.days[position]) ?? []) {
            const found = entry.id !== entryId && entry.exerciseIds.some(isMember) ? read(entry) : undefined;
            if (found !== undefined) return found;
        }
    }
    return undefined;
}

export function lastTempo(log: LogIndex, pieces: ResolvedPieces, itemId: string, place: FormPlace): number | undefined {
    const id = pieces.canonicalId(itemId);
    return latestWithItem(
        log,
        pieces.memberIds(id),
        place,
        (entry) => entry.parts && itemSharesOf(entry, pieces.canonicalId).find((share) => share.exerciseId === id)?.bpm,
    );
}

export function lastNoted(
    log: LogIndex,
    pieces: ResolvedPieces,
    itemId: string,
    place: FormPlace,
): LoggedEntry | undefined {
    const memberIds = pieces.memberIds(pieces.canonicalId(itemId));
    return latestWithItem(log, memberIds, place, (entry) => (entry.note === '' ? undefined : entry));
}

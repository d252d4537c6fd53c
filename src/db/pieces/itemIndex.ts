import type { EntryRow } from '@/src/domain/contract/entries';
import { toDay } from '@/src/domain/dates/calendar';
import { itemSharesOf } from '@/src/domain/log/shares';
import { type ItemPractice, type Play, summarizePlays } from '@/src/domain/pieces/itemPractice';
import { itemTitle } from '@/src/domain/pieces/items';
import { NO_PIECES, type ResolvedPieces } from '@/src/domain/pieces/resolvePieces';

import { selectPieces } from './pieces';
import { type LoggedEntry, newestEntries, newestFirst, selectLog } from '../log/logIndex';
import type { AccountState } from '../store/accountState';
import { accountSelector, perAccount } from '../store/selectors';
import { changedRows, type Table } from '../store/tables';

export type ItemPlay = Play<LoggedEntry>;

/** The practice of every linked item, by canonical id. An item's keeps its identity until one of its entries changes. */
export type ItemIndex = ReadonlyMap<string, ItemPractice<LoggedEntry>>;

const NOT_PRACTISED = summarizePlays<LoggedEntry>([]);
const RECENT_ITEMS = 6;
const RECENT_ENTRIES = 200;

function applyChanges(
    index: ItemIndex,
    { gone, added }: { gone: LoggedEntry[]; added: LoggedEntry[] },
    { canonicalId }: ResolvedPieces,
): ItemIndex {
    const goneEntries = new Set(gone);
    const touched = new Map<string, ItemPlay[]>();
    function playsOf(id: string): ItemPlay[] {
        const plays = touched.get(id) ?? index.get(id)?.plays.filter(({ entry }) => !goneEntries.has(entry)) ?? [];
        touched.set(id, plays);
        return plays;
    }
    for (const { exerciseIds } of gone) exerciseIds.map(canonicalId).forEach(playsOf);
    for (const entry of added) {
        if (entry.exerciseIds.length === 0) continue;
        const day = toDay(entry.date);
        for (const { exerciseId, minutes, bpm } of itemSharesOf(entry, canonicalId)) {
            playsOf(exerciseId).push({ entry, day, minutes, bpm });
        }
    }
    if (touched.size === 0) return index;

    const next = new Map(index);
    touched.forEach((plays, id) => {
        plays.sort((a, b) => b.day - a.day || newestFirst(a.entry, b.entry));
        if (plays.length > 0) next.set(id, summarizePlays(plays));
        else next.delete(id);
    });
    return next;
}

function sameAliases({ aliases: before }: ResolvedPieces, { aliases: after }: ResolvedPieces): boolean {
    return before.size === after.size && [...before].every(([id, canonical]) => after.get(id) === canonical);
}

/** A save reads only the items of its entry. A merge reads the log again. */
export const selectItemIndex = perAccount(() => {
    let indexedTable: Table<EntryRow> = {};
    let indexedPieces = NO_PIECES;
    let index: ItemIndex = new Map();
    return (state): ItemIndex => {
        const pieces = selectPieces(state);
        if (pieces !== indexedPieces && !sameAliases(indexedPieces, pieces)) {
            indexedTable = {};
            index = new Map();
        }
        if (state.entries !== indexedTable) {
            index = applyChanges(index, changedRows(indexedTable, state.entries), pieces);
        }
        indexedTable = state.entries;
        indexedPieces = pieces;
        return index;
    };
});

/** `id` need not be canonical. */
export function selectItemPractice(state: AccountState, id: string): ItemPractice<LoggedEntry> {
    return selectItemIndex(state).get(selectPieces(state).canonicalId(id)) ?? NOT_PRACTISED;
}

/** The canonical ids of what was played last, without archived and deleted pieces. */
export const selectRecentItemIds = accountSelector([selectLog, selectPieces], (log, pieces) => {
    const ids = new Set<string>();
    let read = 0;
    for (const { exerciseIds } of newestEntries(log)) {
        for (const id of exerciseIds.map(pieces.canonicalId)) {
            if (itemTitle(pieces, id) !== undefined && !pieces.byId.get(id)?.archived) ids.add(id);
        }
        if (ids.size >= RECENT_ITEMS || ++read === RECENT_ENTRIES) break;
    }
    return [...ids].slice(0, RECENT_ITEMS);
});

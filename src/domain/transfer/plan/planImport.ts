import { type Content, linksOf, withLinks } from './completion';
import { entryIdMaker } from './importIds';
import { type Match, matchRows, type OfferedEntry } from './matchRows';
import { openPieceBook, type PieceBook } from './pieceBook';
import { type Entry, type EntryContent, MAX_LINKED_EXERCISES, noteField } from '../../contract/entries';
import type { DateKey } from '../../dates/calendar';
import type { Profile } from '../../profile/profile';
import { byKind, type LiveRows, type SyncedKind } from '../../sync/kinds';
import { choicesOf, type Interview } from '../interview';
import { message } from '../messages';
import type { Records } from '../records';
import type { RowEntry } from '../rows/readRows';
import type { SkippedRow } from '../types';
import { asPart, visitAll, type Work } from '../work';

/** What an account holds, which an import is compared with. */
export interface AccountContent {
    today: DateKey;
    profile?: Profile;
    rows: { [Kind in SyncedKind]: readonly LiveRows[Kind][] };
}

export interface CompletedEntry {
    row: number;
    before: Entry;
    after: Content;
}

export interface ImportPlan {
    /** The first few of the file's entries, whatever becomes of them. */
    firstEntries: OfferedEntry[];
    /** The entries to add, in the file's order. */
    fresh: OfferedEntry[];
    completed: CompletedEntry[];
    alreadyThere: OfferedEntry[];
    /** Rows that have an entry which cannot take what they add. */
    skipped: SkippedRow[];
    /** The rows to add of every other kind. */
    records: Records;
    /** The folders to give to pieces which have none. */
    folders: ReadonlyMap<string, string>;
    titleOf(itemId: string): string;
}

/** The file's records whose ids the account does not hold, once each. What it holds is never overwritten. */
function missingRecords(offered: Records, held: AccountContent['rows']): Records {
    return byKind((kind) => {
        if (kind === 'entries' || offered[kind].length === 0) return [];
        const ids = new Set(held[kind].map(({ id }) => id));
        return (offered[kind] as { id: string }[]).filter(({ id }) => !ids.has(id) && ids.add(id));
    }) as Records;
}

function* offeredEntries(rows: RowEntry[], restored: Records['entries'], book: PieceBook): Work<OfferedEntry[]> {
    const offered: OfferedEntry[] = [];
    const idFor = entryIdMaker();
    yield* visitAll(rows, [0, 1], ({ items, ...row }) => {
        const parts = items.map((item) => ({ exerciseId: book.idOf(item), minutes: item.minutes, bpm: item.bpm }));
        const links = linksOf({ ...row, exerciseIds: parts.map(({ exerciseId }) => exerciseId), parts });
        const content = { ...row, ...withLinks(links) };
        offered.push({ ...content, id: idFor(content) });
    });
    const ids = new Set<string>();
    yield* visitAll(restored, [0, 1], (entry, index) => {
        if (!ids.has(entry.id)) offered.push({ ...entry, ...withLinks(linksOf(entry)), row: index + 1 });
        ids.add(entry.id);
    });
    return offered;
}

function takesDoubtful(doubts: [OfferedEntry, Match][], { titleOf }: PieceBook, interview: Interview): boolean {
    if (doubts.length === 0) return false;
    const [row, { entry }] = doubts.reduce((first, doubt) => (doubt[0].row < first[0].row ? doubt : first));
    const say = ({ date, minutes, exerciseIds, note, parts = [] }: EntryContent): string => {
        const tempos = parts.flatMap(({ bpm }) => (bpm ? `${bpm} BPM` : []));
        return [date, `${minutes} min`, ...exerciseIds.map(titleOf), ...tempos, note].filter(Boolean).join(', ');
    };
    const values = { row: row.row, rows: doubts.length, value: say(row), logged: say(entry) };
    return interview.one('doubtfulRows', values, choicesOf(['corrections', 'morePractice'])) === 'corrections';
}

/** Sorts a file's entries into new, completed and already there, and finds what else the account lacks. */
export function* planImport(
    rows: RowEntry[],
    offered: Records,
    held: AccountContent['rows'],
    interview: Interview,
): Work<ImportPlan> {
    const records = missingRecords(offered, held);
    const book = openPieceBook([...held.pieces, ...records.pieces]);
    const entries = yield* asPart(offeredEntries(rows, offered.entries, book), [0, 0.4]);
    const matches = yield* asPart(matchRows(entries, held.entries, book), [0.4, 0.9]);
    const doubts: [OfferedEntry, Match][] = [];
    matches.forEach((match, row) => match.isDoubtful && doubts.push([row, match]));
    const corrects = takesDoubtful(doubts, book, interview);

    const plan: ImportPlan = {
        firstEntries: entries.slice(0, 3),
        fresh: [],
        completed: [],
        alreadyThere: [],
        skipped: [],
        records,
        folders: book.folders,
        titleOf: book.titleOf,
    };
    const linked = new Set<string>();
    const taken = new Set<string>();
    yield* visitAll(held.entries, [0.9, 0.95], ({ id }) => taken.add(id));
    const spareId = entryIdMaker();
    yield* visitAll(entries, [0.95, 1], (row) => {
        const match = matches.get(row);
        if (!match || (match.isDoubtful && !corrects)) {
            let { id } = row;
            while (taken.has(id)) id = spareId(row);
            taken.add(id);
            plan.fresh.push(id === row.id ? row : { ...row, id });
            row.exerciseIds.forEach((itemId) => linked.add(itemId));
        } else if (!match.content) {
            plan.alreadyThere.push(row);
        } else if (
            noteField.safeParse(match.content.note).success &&
            match.content.exerciseIds.length <= MAX_LINKED_EXERCISES
        ) {
            const { date, minutes, note } = match.content;
            const after = { date, minutes, note, ...withLinks(linksOf(match.content)) };
            plan.completed.push({ row: row.row, before: match.entry, after });
            after.exerciseIds.forEach((itemId) => linked.add(itemId));
        } else {
            plan.skipped.push({ row: row.row, reason: message('noRoom') });
        }
    });
    records.pieces = [...records.pieces, ...[...book.made.values()].filter(({ id }) => linked.has(id))];
    return plan;
}

import { complete, type Content, DEPARTURE, type ItemNames, linksOf } from './completion';
import { isImportId, rowMarkIn, slotMark, slotMarkIn } from './importIds';
import type { Entry, EntryContent } from '../../contract/entries';
import type { PortableRow } from '../records';
import { visitAll, type Work } from '../work';

/** An entry as a file offers it. */
export type OfferedEntry = Omit<PortableRow<'entries'>, 'createdAt'> & {
    row: number;
    /** Only an entry from “Export everything” has one. */
    createdAt?: number;
};

export interface Match {
    entry: Entry;
    /** What the entry becomes, unless the row adds nothing. */
    content?: Content;
    /** Whether the row could as well be another practice. */
    isDoubtful?: boolean;
}

interface Pass {
    /** A row is compared with the entries that have its key. Either has none where the pass is not for it. */
    rowKey(row: OfferedEntry): string | false;
    entryKey(entry: Entry): string | false;
    match(row: OfferedEntry, entry: Entry): Omit<Match, 'entry'> | false;
}

/** A day has a handful of like entries. This bounds the work on a file that has thousands. */
const MAX_COMPARED = 12;

const slotOf = ({ date, minutes }: EntryContent): string => `${date} ${minutes}`;
const weightOf = ({ note, exerciseIds }: EntryContent): number => note.length + exerciseIds.length * 10;

function passesFor(rows: readonly OfferedEntry[], names: ItemNames, matches: Map<OfferedEntry, Match>): Pass[] {
    // A spreadsheet may have changed a note's line ends and outer spaces.
    const saying = (entry: EntryContent): string => {
        const links = linksOf(entry).map(({ exerciseId, minutes, bpm }) => [
            names.canonicalId(exerciseId),
            minutes,
            bpm,
        ]);
        return `${links.sort().join(' ')}\n${entry.note.trim().replace(/\r\n?/g, '\n')}`;
    };
    const wholly = (entry: EntryContent): string => `${slotOf(entry)} ${saying(entry)}`;
    // Two entries that were both made in the app are two practices, however alike they are.
    const completing =
        (most: number, moves = false): Pass['match'] =>
        (row, entry) => {
            if (!isImportId(row.id) && !isImportId(entry.id)) return false;
            const { content, departure } = complete(entry, row, names);
            if (departure > most) return false;
            if (moves) return { content: { ...content, date: row.date, minutes: row.minutes }, isDoubtful: true };
            return wholly(content) === wholly(entry) ? {} : { content, isDoubtful: departure === DEPARTURE.differs };
        };
    const bySlot = (most: number): Pass[] => [
        { rowKey: slotOf, entryKey: slotOf, match: completing(most) },
        { rowKey: slotMark, entryKey: ({ id }) => isImportId(id) && slotMarkIn(id), match: completing(most) },
    ];
    const first = rows.reduce((date, row) => (row.date < date ? row.date : date), '9');
    const last = rows.reduce((date, row) => (row.date > date ? row.date : date), '');
    const isFromSheet = ({ createdAt }: OfferedEntry): boolean => createdAt === undefined;
    return [
        // An export that is restored where its entries still are. One without notes may have come first.
        {
            rowKey: (row) => !isFromSheet(row) && row.id,
            entryKey: ({ id }) => id,
            match: (row, entry) =>
                entry.note || !row.note ? {} : { content: { parts: [], ...entry, note: row.note } },
        },
        { rowKey: wholly, entryKey: wholly, match: () => ({}) },
        // The row is as it was when it was imported, so any difference is its owner's later edit.
        { rowKey: ({ id }) => rowMarkIn(id), entryKey: ({ id }) => isImportId(id) && rowMarkIn(id), match: () => ({}) },
        ...Object.values(DEPARTURE).flatMap(bySlot),
        // Its minutes were corrected.
        {
            rowKey: (row) => isFromSheet(row) && row.date,
            entryKey: ({ id, date }) => isImportId(id) && date,
            match: completing(DEPARTURE.mends, true),
        },
        // Its date was corrected, in a file that is mostly in the log.
        {
            rowKey: (row) =>
                matches.size * 2 >= rows.length &&
                isFromSheet(row) &&
                weightOf(row) > 0 &&
                `${row.minutes} ${saying(row)}`,
            entryKey: (entry) =>
                isImportId(entry.id) &&
                entry.date >= first &&
                entry.date <= last &&
                `${entry.minutes} ${saying(entry)}`,
            match: completing(DEPARTURE.adds, true),
        },
    ];
}

function* groupBy<Item>(
    items: readonly Item[],
    keyOf: (item: Item) => string | false,
    share: [number, number],
): Work<Map<string, Item[]>> {
    const groups = new Map<string, Item[]>();
    yield* visitAll(items, share, (item) => {
        const key = keyOf(item);
        if (key !== false && !groups.get(key)?.push(item)) groups.set(key, [item]);
    });
    return groups;
}

/** Pairs rows with the entries that they stand for, surest first. Each entry accounts for one row at most. */
export function* matchRows(
    rows: readonly OfferedEntry[],
    entries: readonly Entry[],
    names: ItemNames,
): Work<Map<OfferedEntry, Match>> {
    const matches = new Map<OfferedEntry, Match>();
    const claimed = new Set<Entry>();
    const passes = passesFor(rows, names, matches);
    let [open, unclaimed] = [rows, entries];
    for (const [index, { rowKey, entryKey, match }] of passes.entries()) {
        if (open.length === 0 || unclaimed.length === 0) break;
        const share = (part: number): [number, number] =>
            [part, part + 1].map((at) => (index + at / 3) / passes.length) as [number, number];
        const rowGroups = yield* groupBy(open, rowKey, share(0));
        if (rowGroups.size === 0) continue;
        const entryGroups = yield* groupBy(unclaimed, entryKey, share(1));

        // The rows that say most choose first, and among the entries that say most.
        const turns: { row: OfferedEntry; candidates: Entry[] }[] = [];
        yield* visitAll([...entryGroups.keys()], [share(2)[0], share(2)[0]], (key) => {
            const [group, candidates = []] = [rowGroups.get(key), entryGroups.get(key)];
            if (!group) return;
            candidates.sort((a, b) => weightOf(a) - weightOf(b) || b.createdAt - a.createdAt);
            for (const row of group.sort((a, b) => weightOf(b) - weightOf(a))) turns.push({ row, candidates });
        });
        yield* visitAll(turns, share(2), ({ row, candidates }) => {
            for (let at = candidates.length - 1; at >= Math.max(0, candidates.length - MAX_COMPARED); at--) {
                const found = match(row, candidates[at]);
                if (!found) continue;
                const [entry] = candidates.splice(at, 1);
                claimed.add(entry);
                matches.set(row, { entry, ...found });
                return;
            }
        });
        open = open.filter((row) => !matches.has(row));
        unclaimed = unclaimed.filter((entry) => !claimed.has(entry));
    }
    return matches;
}

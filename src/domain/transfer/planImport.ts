import type { EntryContent } from '../contract/entries';

export interface ImportPlan<Row> {
    /** The rows to add, in the file's order. */
    fresh: Row[];
    /** How many rows are in the log already. */
    alreadyLogged: number;
}

// Exact matches go first. After them, a row that leaves out its exercises or its note matches an entry that has them.
const PASSES = [
    { note: true, exercises: true },
    { note: true, exercises: false },
    { note: false, exercises: true },
    { note: false, exercises: false },
];

type Pass = (typeof PASSES)[number];

function keyOf({ date, minutes, note, exerciseIds }: EntryContent, pass: Pass): string {
    const exercises = pass.exercises ? [...exerciseIds].sort().join() : '';
    // A spreadsheet may have changed a note's line ends and outer spaces.
    return `${date} ${minutes} ${exercises} ${pass.note ? note.trim().replace(/\r\n?/g, '\n') : ''}`;
}

function takesPart(row: EntryContent, pass: Pass): boolean {
    return (pass.note || !row.note.trim()) && (pass.exercises || row.exerciseIds.length === 0);
}

/** Each entry of the log accounts for one row at most, so two identical sessions in a file both count. */
export function planImport<Row extends EntryContent>(
    rows: readonly Row[],
    existing: readonly EntryContent[],
): ImportPlan<Row> {
    let fresh = [...rows];
    let unclaimed = existing;
    for (const pass of PASSES) {
        if (unclaimed.length === 0 || !fresh.some((row) => takesPart(row, pass))) continue;
        const byKey = new Map<string, EntryContent[]>();
        for (const entry of unclaimed) {
            const key = keyOf(entry, pass);
            if (!byKey.get(key)?.push(entry)) byKey.set(key, [entry]);
        }
        fresh = fresh.filter((row) => !(takesPart(row, pass) && byKey.get(keyOf(row, pass))?.pop()));
        unclaimed = [...byKey.values()].flat();
    }
    return { fresh, alreadyLogged: rows.length - fresh.length };
}

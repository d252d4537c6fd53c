import * as z from 'zod';

import { type ImportMessage, message } from './messages';
import { visitAll, type Work } from './work';
import { byKind, KINDS, type LiveRows, SYNCED_KINDS, type SyncedKind } from '../sync/kinds';

// How each kind of row leaves in an export, and comes back.

type Bookkeeping = 'id' | 'updatedAt' | 'stamps' | 'replacedNotes';

/** A row as a file holds it. */
export type PortableRow<Kind extends SyncedKind> = Omit<LiveRows[Kind], Exclude<Bookkeeping, 'id'>>;
export type Records = { [Kind in SyncedKind]: PortableRow<Kind>[] };

/** A new kind or field does not compile until it is listed, so it can neither be forgotten nor carry a note out. */
const FIELDS: { [Kind in SyncedKind]: Record<Exclude<keyof LiveRows[Kind], Bookkeeping>, 'fact' | 'note'> } = {
    entries: {
        date: 'fact',
        minutes: 'fact',
        note: 'note',
        otherNotes: 'note',
        exerciseIds: 'fact',
        parts: 'fact',
        source: 'fact',
        createdAt: 'fact',
    },
    pieces: {
        title: 'fact',
        folder: 'fact',
        targetBpm: 'fact',
        earlierTargets: 'fact',
        archived: 'fact',
        mergedInto: 'fact',
    },
    pins: { text: 'note' },
    breaks: { date: 'fact' },
    ownMilestones: { title: 'fact', date: 'fact', badge: 'fact', exerciseId: 'fact' },
    attempts: {
        exerciseId: 'fact',
        bpm: 'fact',
        rating: 'fact',
        seconds: 'fact',
        at: 'fact',
        date: 'fact',
        restored: 'fact',
    },
    challenges: {
        exerciseId: 'fact',
        minutesPerDay: 'fact',
        days: 'fact',
        startDate: 'fact',
        cancelled: 'fact',
        assignedBy: 'fact',
        groupId: 'fact',
    },
};

export const noRecords = (): Records => byKind(() => []);

/** A row's id and content, in a fixed order. */
export function portableRow<Kind extends SyncedKind>(
    kind: Kind,
    row: { id: string },
    withNotes = true,
): PortableRow<Kind> {
    const portable: Record<string, unknown> = { id: row.id };
    const fields: Record<string, string> = FIELDS[kind];
    for (const name in fields) {
        const value = (row as Record<string, unknown>)[name];
        if (value !== undefined && (withNotes || fields[name] === 'fact')) portable[name] = value;
    }
    return portable as PortableRow<Kind>;
}

/** Without notes, a kind that holds nothing else gives no rows. */
export function* toRecords(rows: Record<SyncedKind, readonly { id: string }[]>, withNotes: boolean): Work<Records> {
    const records = noRecords();
    for (const kind of SYNCED_KINDS) {
        if (!withNotes && !Object.values(FIELDS[kind]).includes('fact')) continue;
        const list: object[] = records[kind];
        yield* visitAll(rows[kind], [0, 0], (row) => list.push(portableRow(kind, row, withNotes)));
    }
    return records;
}

const teacherGiven = z.object({ groupId: z.string() });

/** Checks a row from a file and adds it to `records`, or says why it cannot be restored. */
export function takeRecord<Kind extends SyncedKind>(
    records: Records,
    kind: Kind,
    row: unknown,
): ImportMessage | undefined {
    if (kind === 'challenges' && teacherGiven.safeParse(row).success) return message('givenChallenge');
    const { data, error } = KINDS[kind].schema.safeParse({ ...(row as object), updatedAt: 0 });
    if (error) return message('badRecord', { list: kind, problem: error.issues[0].message });
    const list: PortableRow<Kind>[] = records[kind];
    list.push(portableRow(kind, data));
    return undefined;
}

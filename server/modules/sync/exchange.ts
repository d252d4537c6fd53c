import { isDeepStrictEqual } from 'node:util';

import type * as z from 'zod';

import { yearOf } from '@/src/domain/calendar';
import { pointsTotals } from '@/src/domain/points';
import { SYNCED_KINDS, type SyncedKind, type SyncReply, type syncRequestSchema } from '@/src/domain/sync';

import type { Context } from '../../context';
import { changeUser, readSettledUser } from '../users/change';
import type { User } from '../users/queries';
import { localDate } from '../users/zones';
import { pushAttempts } from './attempts';
import { pushChallenges } from './challenges';
import { type CheckedRows, checkRows } from './checkRows';
import { pushEntries } from './entries';
import { type Page, pull, PULLED_KINDS } from './pull';

type Row = { id: string; replacedNotes?: number[] };

interface Pushed {
    user: User;
    stampBefore: number;
    held?: Record<SyncedKind, Row[]>;
}

async function push(context: Context, userId: string, rows: CheckedRows): Promise<Pushed> {
    if (SYNCED_KINDS.every((kind) => rows[kind].length === 0)) {
        const user = await readSettledUser(context, userId);
        return { user, stampBefore: user.stamp };
    }
    const { user, result } = await changeUser(context, userId, async (change) => ({
        stampBefore: change.user.stamp,
        held: {
            entries: await pushEntries(change, rows.entries),
            attempts: await pushAttempts(change, rows.attempts),
            challenges: await pushChallenges(change, rows.challenges),
        },
    }));
    return { user, ...result };
}

/** Adds the server's version of each row that it did not take as sent, unless the page has it already. */
function addCorrections(page: string[], sentRows: Row[], heldRows: Row[]): void {
    const held = new Map(heldRows.map((row) => [row.id, row]));
    const differing = sentRows.filter(
        ({ replacedNotes: _pushOnly, ...sent }) => !isDeepStrictEqual(sent, held.get(sent.id)),
    );
    if (differing.length === 0) return;
    const listed = new Set((JSON.parse(`[${page.join(',')}]`) as Row[]).map(({ id }) => id));
    for (const id of new Set(differing.map((row) => row.id))) {
        if (!listed.has(id)) page.push(JSON.stringify(held.get(id)));
    }
}

/** Takes a device's changes and gives the reply, as JSON text. */
export async function exchange(
    context: Context,
    userId: string,
    request: z.output<typeof syncRequestSchema>,
): Promise<string> {
    const sent = checkRows(request);
    const { user, stampBefore, held } = await push(context, userId, sent);
    const resend = request.epoch !== undefined && (request.epoch !== user.epoch || request.since > stampBefore);
    const since = resend ? 0 : Math.min(request.since, stampBefore);
    const { rows, ...position } = await pull(context.db, user, since, request.limit);
    if (held) for (const kind of SYNCED_KINDS) addCorrections(rows[kind], sent[kind], held[kind]);

    const serverTime = context.now();
    const rest: Omit<SyncReply, keyof Page['rows']> = {
        ...position,
        rejected: sent.rejected,
        profile: user.profile,
        points: pointsTotals(user.points, yearOf(localDate(user.profile, serverTime))),
        serverTime,
        epoch: user.epoch,
        resend,
    };
    const lists = PULLED_KINDS.map((kind) => `"${kind}":[${rows[kind].join(',')}]`);
    return `{${lists.join(',')},${JSON.stringify(rest).slice(1)}`;
}

import type * as z from 'zod';

import { SYNCED_KINDS, type syncRequestSchema } from '@/src/domain/contract/sync';
import { yearOf } from '@/src/domain/dates/calendar';
import { pointsTotals } from '@/src/domain/trainer/points';

import { pushAttempts } from './attempts';
import { pushChallenges } from './challenges';
import { type CheckedRows, checkRows } from './checkRows';
import { pushEntries } from './entries';
import { pull } from './pull';
import { type PushedRows, startReply } from './reply';
import type { Context } from '../../context';
import type { Write } from '../../http/compression';
import { changeUser, readSettledUser, type Written } from '../users/change';
import type { User } from '../users/queries';
import { localDate } from '../users/zones';

interface Pushed {
    user: User;
    held: PushedRows;
    written: Written[];
}

async function push(context: Context, userId: string, rows: CheckedRows): Promise<Pushed> {
    if (SYNCED_KINDS.every((kind) => rows[kind].length === 0)) {
        return { user: await readSettledUser(context, userId), held: rows, written: [] };
    }
    const { result: held, ...outcome } = await changeUser(context, userId, async (change) => ({
        entries: await pushEntries(change, rows.entries),
        attempts: await pushAttempts(change, rows.attempts),
        challenges: await pushChallenges(change, rows.challenges),
    }));
    return { ...outcome, held };
}

/** Takes a device's changes, and writes the reply as JSON text. */
export async function exchange(
    context: Context,
    userId: string,
    request: z.output<typeof syncRequestSchema>,
    write: Write,
): Promise<void> {
    const sent = checkRows(request);
    const { user, held, written } = await push(context, userId, sent);
    const stampBefore = user.stamp - written.length;
    const resend = request.epoch !== undefined && (request.epoch !== user.epoch || request.since > stampBefore);
    const since = resend ? 0 : Math.min(request.since, stampBefore);

    const reply = startReply(write, sent, held);
    let reached = user.stamp;
    // A device that was up to date lacks only what this push wrote, so nothing need be read.
    if (since === stampBefore && written.length <= request.limit) {
        for (const { kind, row } of written) reply.add(kind, JSON.stringify(row));
    } else reached = await pull(context.db, user, { since, limit: request.limit }, reply.add);

    const serverTime = context.now();
    reply.finish({
        since: reached,
        more: reached < user.stamp,
        rejected: sent.rejected,
        profile: user.profile,
        points: pointsTotals(user.points, yearOf(localDate(user.profile, serverTime))),
        serverTime,
        epoch: user.epoch,
        resend,
    });
}

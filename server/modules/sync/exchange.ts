import pLimit from 'p-limit';
import type * as z from 'zod';

import type { SyncReply, syncRequestSchema } from '@/src/domain/contract/sync';
import { yearOf } from '@/src/domain/dates/calendar';
import { byKind, SYNCED_KINDS } from '@/src/domain/sync/kinds';
import { pointsTotals } from '@/src/domain/trainer/points';

import type { Identified } from './kinds/handler';
import { type Page, pull } from './pull';
import { nothingPushed, push, type PushOutcome } from './push';
import type { Context } from '../../context';
import { changeUser, readSettledUser } from '../derived/changeUser';
import type { User } from '../users/queries';
import { localDate } from '../users/zones';

type Request = z.output<typeof syncRequestSchema>;

// Longer pulls take turns, so that a class of new devices fills neither the memory nor the connection pool.
const SHORT_PULL_ROWS = 100;
const inTurn = pLimit(2);

/** `stampBefore` is the user's stamp as it was before the push. */
async function takePush(
    context: Context,
    userId: string,
    request: Request,
): Promise<PushOutcome & { user: User; stampBefore: number }> {
    if (SYNCED_KINDS.every((kind) => request[kind].length === 0)) {
        const { user, stampBefore } = await readSettledUser(context, userId);
        return { ...nothingPushed(), user, stampBefore };
    }
    const { user, result, stampBefore } = await changeUser(context, userId, (change) =>
        push(change, request, context.accountBytes),
    );
    return { ...result, user, stampBefore };
}

/** A correction is needless where the page has that row, whose version is at least as new. */
function withCorrections(pulled: object[], corrections: Map<string, Identified>): object[] {
    if (corrections.size === 0) return pulled;
    for (const { id } of pulled as Identified[]) corrections.delete(id);
    return [...pulled, ...corrections.values()];
}

/** Takes a device's changes, and answers with a page of those that it lacks. */
export async function exchange(context: Context, userId: string, request: Request): Promise<SyncReply> {
    const { user, stampBefore, rejected, corrections } = await takePush(context, userId, request);
    const resend = request.epoch !== undefined && (request.epoch !== user.epoch || request.since > stampBefore);
    const since = resend ? 0 : Math.min(request.since, stampBefore);
    const read = (): Promise<Page> => pull(context.db, user, { ...request, since });
    const { rows, reached } = await (Math.min(request.limit, user.stamp - since) > SHORT_PULL_ROWS
        ? inTurn(read)
        : read());
    const serverTime = context.now();
    return {
        since: reached,
        until: user.stamp,
        more: reached < user.stamp,
        ...byKind((kind) => withCorrections(rows[kind] ?? [], corrections[kind])),
        progress: rows.progress ?? [],
        milestones: rows.milestones ?? [],
        rejected,
        profile: user.profile,
        points: pointsTotals(user.points, yearOf(localDate(user.profile, serverTime))),
        serverTime,
        epoch: user.epoch,
        resend,
    } as SyncReply;
}

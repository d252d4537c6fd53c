import { isRefusal } from '@/src/api/errors';
import { syncCalls } from '@/src/api/syncCalls';
import { MAX_PUSH_ROWS, type SyncReply, type SyncRequest } from '@/src/domain/contract/sync';
import { type RowsByKind, SYNCED_KINDS } from '@/src/domain/sync/kinds';

import { backfilled, resendRequested, syncReplied } from './events';
import type { Pace } from './pace';
import { nextBatch } from './queue';
import { undoableRows } from './undoable';
import { applyReply } from '../milestones/celebrations';
import { changeAnswered } from '../profile/profileSlice';
import type { AccountThunk } from '../store/accountState';
import { statusChanged } from '../store/statusSlice';

export interface SyncRun {
    pace: Pace;
    /** Ends the call under way. */
    signal: AbortSignal;
    /** Refused rows otherwise wait for their owner. */
    retryRefused: boolean;
}

function sendProfileChanges({ signal }: SyncRun): AccountThunk<Promise<void>> {
    return async (dispatch, getState, { call }) => {
        for (const change of getState().profile.pending) {
            const profile = await call({ ...syncCalls.changeProfile(change), signal }).catch((error) => {
                // A refused setting falls back to the server's value, and must not hold up the log.
                if (isRefusal(error, 422)) return undefined;
                throw error;
            });
            dispatch(changeAnswered({ updatedAt: change.updatedAt, profile }));
        }
    };
}

function exchange({ pace, signal }: SyncRun, request: SyncRequest): AccountThunk<Promise<SyncReply>> {
    return async (dispatch, getState, { call, now }) => {
        const started = now();
        const body = { ...request, epoch: getState().cursor.epoch, limit: pace.rows() };
        const reply = await call({ ...syncCalls.sync(body), signal });
        if (reply.more || SYNCED_KINDS.some((kind) => request[kind]?.length)) pace.took(now() - started);
        const fetched = reply.more ? Math.floor((100 * reply.since) / reply.until) : undefined;
        dispatch(statusChanged({ connection: 'online', failure: undefined, percentFetched: fetched }));
        return reply;
    };
}

function dueRows({ pace }: SyncRun, withRefused: boolean): AccountThunk<Partial<RowsByKind>> {
    return (_dispatch, getState, { now }) => {
        const heldBack = new Set(undoableRows(getState().undoable, now()).map(({ row }) => row.id));
        const size = Math.min(pace.rows(), MAX_PUSH_ROWS);
        return nextBatch(getState(), size, ({ id, refused }) => (withRefused || !refused) && !heldBack.has(id));
    };
}

/** Fetches a page of the history of kinds that the device lacks. Resolves to whether it lacked any. */
function backfill(run: SyncRun, offered: SyncReply): AccountThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const { cursor } = getState();
        const kinds = SYNCED_KINDS.filter((kind) => offered[kind] && !cursor.kinds.includes(kind));
        if (kinds.length === 0) return false;
        const since = Math.min(...kinds.map((kind) => cursor.backfill[kind] ?? 0));
        const reply = await dispatch(exchange(run, { since, only: kinds }));
        // After a restore or a discard, the next round starts afresh.
        if (!reply.resend && getState().cursor === cursor) dispatch(backfilled({ kinds, reply }));
        return true;
    };
}

/** Pushes and pulls until both sides agree. Settings go first, since points depend on them. */
export function syncAccount(run: SyncRun): AccountThunk<Promise<void>> {
    return async (dispatch, getState, { now }) => {
        for (let first = true, unfinished = true; unfinished; first = false) {
            await dispatch(sendProfileChanges(run));
            const pushed = dispatch(dueRows(run, first && run.retryRefused));
            const { since } = getState().cursor;
            const reply = await dispatch(exchange(run, { since, ...pushed }));
            const clockOffset = reply.serverTime - now();
            if (reply.resend) dispatch(resendRequested());
            dispatch(applyReply(syncReplied({ pushed: reply.resend ? {} : pushed, reply, clockOffset })));
            unfinished =
                reply.more ||
                (await dispatch(backfill(run, reply))) ||
                Object.keys(dispatch(dueRows(run, false))).length > 0 ||
                getState().profile.pending.length > 0;
        }
    };
}

import { isRefusal } from '@/src/api/errors';
import { syncCalls } from '@/src/api/syncCalls';
import { MAX_PULL_ROWS, type RowsByKind } from '@/src/domain/contract/sync';

import { resendRequested, syncReplied } from './events';
import { nextBatch } from './queue';
import { rememberStanding } from '../milestones/celebrations';
import { changeAnswered } from '../profile/profile';
import type { AccountThunk } from '../store/accountState';

const NOTHING: RowsByKind = { entries: [], attempts: [], challenges: [] };

function isEmpty(batch: RowsByKind): boolean {
    return Object.values(batch).every((rows) => rows.length === 0);
}

const sendProfileChanges: AccountThunk<Promise<void>> = async (dispatch, getState, { call }) => {
    for (const change of getState().profile.pending) {
        const profile = await call(syncCalls.changeProfile(change)).catch((error) => {
            // A refused setting falls back to the server's value, and must not hold up the log.
            if (isRefusal(error, 422)) return undefined;
            throw error;
        });
        dispatch(changeAnswered({ updatedAt: change.updatedAt, profile }));
    }
};

/** Pushes and pulls until both sides agree. Settings go first, since points depend on them. */
export function syncAccount(retryRefused: boolean): AccountThunk<Promise<void>> {
    return async (dispatch, getState, { call, now }) => {
        let pushed = nextBatch(getState(), retryRefused);
        let unfinished = true;
        while (unfinished) {
            await dispatch(sendProfileChanges);
            const { since, epoch, caughtUp } = getState().cursor;
            const reply = await call(syncCalls.sync({ since, epoch, limit: MAX_PULL_ROWS, ...pushed }));
            const clockOffset = reply.serverTime - now();
            if (reply.resend) dispatch(resendRequested());
            if (reply.entries.length > 0 && caughtUp) dispatch(rememberStanding);
            dispatch(syncReplied({ pushed: reply.resend ? NOTHING : pushed, reply, clockOffset }));
            pushed = nextBatch(getState(), false);
            unfinished = reply.more || !isEmpty(pushed) || getState().profile.pending.length > 0;
        }
    };
}

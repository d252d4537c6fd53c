import { isRefusal, Unreachable } from '@/src/api/errors';
import { boardCall, groupCalls, groupIdIn, GROUPS_PATH } from '@/src/api/groupCalls';
import type { Call } from '@/src/api/transport';
import { BOARD_NAMES, canViewBoard } from '@/src/domain/contract/boards';
import { type Group, GROUP_NOT_FOUND, type GroupDetail } from '@/src/domain/contract/groups';
import { type AnyFeedPage, withoutFormerMembers } from '@/src/domain/groups/formerMembers';

import { repliesChanged, repliesOutdated, selectHeldPaths, selectReply, selectRevision } from './serverCache';
import { selectProfileIfAny } from '../profile/profile';
import type { AccountState, AccountThunk } from '../store/accountState';
import { selectToday } from '../store/status';
import { selectRefusedCount, selectUnsentCount } from '../sync/queue';

export function selectOffline(state: AccountState): boolean {
    return state.status.connection === 'offline';
}

function selectListed(state: AccountState): Group[] {
    return selectReply(state, groupCalls.list())?.groups ?? [];
}

function selectOpenedGroupIds(state: AccountState): Set<string> {
    return new Set(selectHeldPaths(state).flatMap((path) => groupIdIn(path) ?? []));
}

/** Removes all that is held about these groups. A screen that shows one reads again, and so learns why. */
export function forgetGroups(isLost: (id: string) => boolean): AccountThunk<void> {
    return (dispatch, getState) => {
        const changes: Record<string, unknown> = {};
        for (const path of selectHeldPaths(getState())) {
            const id = groupIdIn(path);
            if (id !== undefined && isLost(id)) changes[path] = undefined;
        }
        const listed = selectListed(getState());
        if (listed.some(({ id }) => isLost(id)))
            changes[GROUPS_PATH] = { groups: listed.filter(({ id }) => !isLost(id)) };
        if (Object.keys(changes).length === 0) return;
        dispatch(repliesChanged(changes));
        dispatch(repliesOutdated());
    };
}

function forgetFormerMembers({ id, members }: GroupDetail): AccountThunk<void> {
    return (dispatch, getState) => {
        const memberIds = new Set(members.map(({ userId }) => userId));
        for (const path of selectHeldPaths(getState())) {
            const held = selectReply<AnyFeedPage | object>(getState(), { path });
            if (groupIdIn(path) !== id || !held || !('items' in held)) continue;
            const page = withoutFormerMembers(held, memberIds);
            if (page !== held) dispatch(repliesChanged({ [path]: page }));
        }
    };
}

function keep(path: string, reply: unknown): AccountThunk<void> {
    return (dispatch, getState) => {
        if (path === GROUPS_PATH) {
            const ids = new Set((reply as { groups: Group[] }).groups.map(({ id }) => id));
            dispatch(forgetGroups((id) => !ids.has(id)));
            // The list is read at every sync, which must not cost a write each time.
            if (JSON.stringify(reply) === JSON.stringify(selectReply(getState(), { path }))) return;
        }
        dispatch(repliesChanged({ [path]: reply }));
        if (path === groupCalls.detail(groupIdIn(path) ?? '').path) dispatch(forgetFormerMembers(reply as GroupDetail));
    };
}

function callAboutGroups<Reply>(request: Call<Reply>): AccountThunk<Promise<Reply>> {
    return (dispatch, _getState, { call }) =>
        call(request).catch((error) => {
            if (isRefusal(error, GROUP_NOT_FOUND)) dispatch(forgetGroups((id) => id === groupIdIn(request.path)));
            throw error;
        });
}

function fetchAndKeep(request: Call<unknown>): AccountThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const revision = selectRevision(getState());
        const reply = await dispatch(callAboutGroups(request));
        // A reply from before a change could bring back a group that has just been left.
        if (revision === selectRevision(getState())) dispatch(keep(request.path, reply));
    };
}

/** Reads into the cache. Unsent practice and settings go first, so that the user's own figures are right. */
export function readServer(request: Call<unknown>): AccountThunk<Promise<void>> {
    return async (dispatch, getState, { sync }) => {
        if (selectUnsentCount(getState()) > selectRefusedCount(getState())) await sync();
        // Only a sync decides whether the device is offline, and it keeps trying until it is not.
        try {
            await dispatch(fetchAndKeep(request));
            if (selectOffline(getState())) void sync();
        } catch (error) {
            if (error instanceof Unreachable && !selectOffline(getState())) void sync();
            throw error;
        }
    };
}

/** Changes something on the server. It is never queued. The sync after it fetches any challenges that it touched. */
export function changeServer<Reply>(request: Call<Reply>): AccountThunk<Promise<Reply>> {
    return (dispatch, _getState, { sync }) =>
        dispatch(callAboutGroups(request)).finally(() => {
            dispatch(repliesOutdated());
            void sync();
        });
}

/** For a pull, or a tap on Try again. */
export const refreshServerData: AccountThunk<Promise<boolean>> = (dispatch, _getState, { sync }) => {
    dispatch(repliesOutdated());
    return sync();
};

/**
 * Drops what the user may no longer see: lost groups, former members and boards that they have left.
 * A group's members are read again when their number has changed. With `everything`, all groups and boards are.
 */
export function tidyServerCache(everything: boolean): AccountThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const profile = selectProfileIfAny(getState());
        for (const board of BOARD_NAMES) {
            const closed = !profile || !canViewBoard(board, profile, selectToday(getState()));
            const request = boardCall(board);
            if (!selectReply(getState(), request)) continue;
            if (closed) dispatch(repliesChanged({ [request.path]: undefined }));
            else if (everything) await dispatch(fetchAndKeep(request));
        }

        const opened = selectOpenedGroupIds(getState());
        if (opened.size === 0 && selectListed(getState()).length === 0) return;
        await dispatch(fetchAndKeep(groupCalls.list()));
        for (const { id, memberCount } of selectListed(getState())) {
            const request = groupCalls.detail(id);
            const changed = selectReply(getState(), request)?.memberCount !== memberCount;
            if (opened.has(id) && (everything || changed)) await dispatch(fetchAndKeep(request));
        }
    };
}

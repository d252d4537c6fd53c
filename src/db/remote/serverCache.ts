import { createAction, type Reducer } from '@reduxjs/toolkit';

import { GROUPS_PATH } from '@/src/api/groupCalls';
import type { Call } from '@/src/api/transport';

import type { AccountState } from '../store/accountState';
import { signedOutKeepingUnsent } from '../sync/events';

// The server's last replies about groups and boards, by path. All that were read since the app
// started are in memory. The latest of them that fit are also stored, for a start while offline.

/** Characters of JSON. At three bytes each, the storage row stays under 300 KB. */
export const STORED_CHARACTERS = 100_000;

/** Sets replies by path. `undefined` forgets one. */
export const repliesChanged = createAction<Record<string, unknown>>('serverCache/repliesChanged');

/** Something has changed on the server, so whatever is on screen is read again. */
export const repliesOutdated = createAction('serverCache/repliesOutdated');

/** Newest first. */
type StoredReplies = Readonly<Record<string, { reply: unknown; size: number }>>;

function withinBudget(replies: [string, StoredReplies[string]][]): StoredReplies {
    // The list is the way to every group, so it is the last to go.
    const isList = ([path]: [string, unknown]): number => Number(path === GROUPS_PATH);
    let room = STORED_CHARACTERS;
    const kept = replies
        .sort((a, b) => isList(b) - isList(a))
        .filter(([, { size }]) => size <= room && (room -= size) >= 0);
    return Object.fromEntries(kept);
}

export const serverCacheReducer: Reducer<StoredReplies> = (stored = {}, action) => {
    if (signedOutKeepingUnsent.match(action)) return {};
    if (!repliesChanged.match(action)) return stored;
    const fresh = Object.entries(action.payload)
        .filter(([, reply]) => reply !== undefined)
        .map(([path, reply]): [string, StoredReplies[string]] => [
            path,
            { reply, size: JSON.stringify({ [path]: { reply, size: STORED_CHARACTERS } }).length },
        ]);
    return withinBudget([...fresh, ...Object.entries(stored).filter(([path]) => !(path in action.payload))]);
};

interface LiveReplies {
    byPath: Readonly<Record<string, unknown>>;
    revision: number;
}

export const serverRepliesReducer: Reducer<LiveReplies> = (live = { byPath: {}, revision: 0 }, action) => {
    if (signedOutKeepingUnsent.match(action)) return { byPath: {}, revision: live.revision + 1 };
    if (repliesOutdated.match(action)) return { ...live, revision: live.revision + 1 };
    return repliesChanged.match(action) ? { ...live, byPath: { ...live.byPath, ...action.payload } } : live;
};

export function selectReply<Reply>(
    state: AccountState,
    { path }: Pick<Call<Reply>, 'path' | 'reply'>,
): Reply | undefined {
    return (state.serverReplies.byPath[path] ?? state.serverCache[path]?.reply) as Reply | undefined;
}

export function selectHeldPaths(state: AccountState): string[] {
    const paths = Object.keys({ ...state.serverCache, ...state.serverReplies.byPath });
    return paths.filter((path) => selectReply(state, { path }) !== undefined);
}

export function selectRevision(state: AccountState): number {
    return state.serverReplies.revision;
}

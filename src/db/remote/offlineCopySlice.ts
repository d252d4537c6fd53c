import { createAction, type Reducer } from '@reduxjs/toolkit';

import { groupCalls, groupIdIn, GROUPS_PATH } from '@/src/api/groupCalls';
import type { Group, GroupDetail } from '@/src/domain/contract/groups';
import { type AnyFeedPage, withoutFormerMembers } from '@/src/domain/groups/formerMembers';

import { remoteApi } from './remoteApi';
import { signedOutKeepingUnsent } from '../sync/events';

/** Characters of JSON. At three bytes each, the storage row stays under 300 KB. */
export const STORED_CHARACTERS = 100_000;

/** The latest replies that fit, by path and newest first, for use offline and until a screen has read its own. */
type OfflineCopy = Readonly<Record<string, { reply: unknown; size: number }>>;

/** The user may no longer see this group or board. */
export const accessLost = createAction<{ path: string }>('offlineCopy/accessLost');

const isDetail = (path: string): boolean => path === groupCalls.detail(groupIdIn(path) ?? '').path;

/** The list leads to every group, and a group's members to its views, so those are the last to go. */
const rankOf = (path: string): number => (path === GROUPS_PATH ? 0 : isDetail(path) ? 1 : 2);

function withReply(copy: OfflineCopy, path: string, reply: unknown): OfflineCopy {
    const json = JSON.stringify(reply);
    // Most reads bring nothing new, and must not cost a write.
    if (json === JSON.stringify(copy[path]?.reply)) return copy;
    const size = JSON.stringify({ [path]: { reply: 0, size: STORED_CHARACTERS } }).length + json.length;
    const others = Object.entries(copy).filter(([held]) => held !== path);
    const kept: Record<string, OfflineCopy[string]> = {};
    let room = STORED_CHARACTERS;
    for (const [key, entry] of [[path, { reply, size }] as const, ...others].sort(
        ([a], [b]) => rankOf(a) - rankOf(b),
    )) {
        if (entry.size > room) continue;
        room -= entry.size;
        kept[key] = entry;
    }
    return kept;
}

function without(copy: OfflineCopy, isLost: (path: string) => boolean): OfflineCopy {
    const kept = Object.entries(copy).filter(([path]) => !isLost(path));
    return kept.length === Object.keys(copy).length ? copy : Object.fromEntries(kept);
}

function withList(copy: OfflineCopy, groups: Group[]): OfflineCopy {
    const ids = new Set<string | undefined>([undefined, ...groups.map(({ id }) => id)]);
    return withReply(
        without(copy, (path) => !ids.has(groupIdIn(path))),
        GROUPS_PATH,
        { groups },
    );
}

function withoutAccess(copy: OfflineCopy, lostPath: string): OfflineCopy {
    const lostId = groupIdIn(lostPath);
    if (lostId === undefined) return without(copy, (path) => path === lostPath);
    const rest = without(copy, (path) => groupIdIn(path) === lostId);
    const list = copy[GROUPS_PATH]?.reply as { groups: Group[] } | undefined;
    return list ? withReply(rest, GROUPS_PATH, { groups: list.groups.filter(({ id }) => id !== lostId) }) : rest;
}

function withMembers(copy: OfflineCopy, detailPath: string, group: GroupDetail): OfflineCopy {
    const memberIds = new Set(group.members.map(({ userId }) => userId));
    let next = withReply(copy, detailPath, group);
    for (const [path, entry] of Object.entries(next)) {
        const held = entry.reply as AnyFeedPage | object;
        if (groupIdIn(path) !== group.id || !('items' in held)) continue;
        const reply = withoutFormerMembers(held, memberIds);
        if (reply !== held) next = { ...next, [path]: { ...entry, reply } };
    }
    return next;
}

/** Follows every read. What one reply shows to be gone, a group or a member, leaves all the others. */
export const offlineCopyReducer: Reducer<OfflineCopy> = (copy = {}, action) => {
    if (signedOutKeepingUnsent.match(action)) return {};
    if (accessLost.match(action)) return withoutAccess(copy, action.payload.path);
    if (!remoteApi.endpoints.read.matchFulfilled(action)) return copy;
    const [path, reply] = [action.meta.arg.originalArgs, action.payload];
    if (reply === null) return withoutAccess(copy, path);
    if (path === GROUPS_PATH) return withList(copy, (reply as { groups: Group[] }).groups);
    return isDetail(path) ? withMembers(copy, path, reply as GroupDetail) : withReply(copy, path, reply);
};

import { boardCall, groupCalls, groupIdIn } from '@/src/api/groupCalls';
import { BOARD_NAMES, canViewBoard } from '@/src/domain/contract/boards';

import { accessLost } from './offlineCopySlice';
import { remoteApi } from './remoteApi';
import { readServer, selectReply } from './replies';
import { selectProfileIfAny } from '../profile/profile';
import type { AccountState, AccountThunk } from '../store/accountState';
import { selectToday } from '../store/status';
import { liveRows } from '../store/tables';

function isInGroups(state: AccountState): boolean {
    return (
        Object.keys(state.serverCache).some(groupIdIn) ||
        Boolean(selectReply(state, groupCalls.list())?.groups.length) ||
        // The list names the teacher who set each challenge.
        liveRows(state.challenges).some(({ groupId }) => groupId)
    );
}

/**
 * Reads again what is on screen, and drops what the user may no longer see: lost groups, former members and boards
 * that they have left. A group's members are read again when their number has changed. With `everything`, all groups
 * and boards that the device holds are. Resolves to whether every read worked.
 */
export function refreshAfterSync(everything: boolean): AccountThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        dispatch(remoteApi.util.invalidateTags(['reply']));
        const profile = selectProfileIfAny(getState());
        const reads: Promise<boolean>[] = [];
        for (const board of BOARD_NAMES) {
            const request = boardCall(board);
            if (!getState().serverCache[request.path]) continue;
            if (!profile || !canViewBoard(board, profile, selectToday(getState()))) {
                dispatch(accessLost({ path: request.path }));
            } else if (everything) reads.push(dispatch(readServer(request)));
        }

        if (isInGroups(getState())) {
            if (!(await dispatch(readServer(groupCalls.list())))) return false;
            const opened = new Set(Object.keys(getState().serverCache).map(groupIdIn));
            for (const { id, memberCount } of selectReply(getState(), groupCalls.list())?.groups ?? []) {
                const request = groupCalls.detail(id);
                const changed = selectReply(getState(), request)?.memberCount !== memberCount;
                if (opened.has(id) && (everything || changed)) reads.push(dispatch(readServer(request)));
            }
        }
        return (await Promise.all(reads)).every(Boolean);
    };
}

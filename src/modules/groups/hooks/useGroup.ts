import { useLocalSearchParams } from 'expo-router';

import { groupCalls } from '@/src/api/groupCalls';
import { selectReply } from '@/src/db/remote/replies';
import { useAccountState } from '@/src/db/store/hooks';
import type { Group } from '@/src/domain/contract/groups';

/** The group that the screen's address names. */
export function useGroupId(): string {
    return useLocalSearchParams<{ id: string }>().id;
}

/** The group's name and the user's role in it, from whichever of its two replies is at hand. */
export function useKnownGroup(): Group | undefined {
    const id = useGroupId();
    return useAccountState(
        (state) =>
            selectReply(state, groupCalls.detail(id)) ??
            selectReply(state, groupCalls.list())?.groups.find((group) => group.id === id),
    );
}

import { router } from 'expo-router';

import type { Call } from '@/src/api/transport';
import { changeServer, forgetGroups } from '@/src/db/remote/serverData';
import { useAccountDispatch } from '@/src/db/store/hooks';

import { useGroupId } from './useGroup';

/** Makes a call that ends the user's membership, and returns to the list. */
export function useLeaving(): (call: Call<void>) => Promise<void> {
    const dispatch = useAccountDispatch();
    const groupId = useGroupId();
    return async (call) => {
        await dispatch(changeServer(call));
        router.dismissTo('/groups');
        dispatch(forgetGroups((id) => id === groupId));
    };
}

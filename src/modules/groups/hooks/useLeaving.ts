import { router } from 'expo-router';

import type { Call } from '@/src/api/transport';
import { accessLost } from '@/src/db/remote/offlineCopySlice';
import { changeServer } from '@/src/db/remote/replies';
import { useAccountDispatch } from '@/src/db/store/hooks';

/** Makes a call that ends the user's membership, and returns to the list. */
export function useLeaving(): (call: Call<void>) => Promise<void> {
    const dispatch = useAccountDispatch();
    return async (call) => {
        await dispatch(changeServer(call));
        router.dismissTo('/groups');
        dispatch(accessLost({ path: call.path }));
    };
}

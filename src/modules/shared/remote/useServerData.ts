import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Call } from '@/src/api/transport';
import { selectReply, selectRevision } from '@/src/db/remote/serverCache';
import { readServer, selectOffline } from '@/src/db/remote/serverData';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { onWakeUp } from '@/src/platform/wakeUps';

export interface ServerReading<Reply> {
    /** The last reply, which may be from the cache. */
    data?: Reply;
    /** Why the last read failed. */
    error?: unknown;
}

/** Gives the cached reply at once. While the screen is in front, reads it again on resume, reconnect and any change. */
export function useServerData<Reply>(call: Call<Reply>): ServerReading<Reply> {
    const dispatch = useAccountDispatch();
    const focused = useIsFocused();
    const offline = useAccountState(selectOffline);
    const today = useAccountState(selectToday);
    const revision = useAccountState(selectRevision);
    const data = useAccountState((state) => selectReply(state, call));
    const [failed, setFailed] = useState<{ occasion: string; error: unknown }>();
    const occasion = [call.path, offline, today, revision].join();
    const read = useEffectEvent(() => dispatch(readServer(call)));

    useEffect(() => {
        if (!focused) return;
        let current = true;
        const load = (): void =>
            void read().then(
                () => current && setFailed(undefined),
                (error) => current && setFailed({ occasion, error }),
            );
        load();
        const unsubscribe = onWakeUp(load);
        return () => {
            current = false;
            unsubscribe();
        };
    }, [focused, occasion]);

    return { data, error: failed?.occasion === occasion ? failed.error : undefined };
}

import { useEffect, useState } from 'react';

import { selectChallenges, type TrackedChallenge } from '@/src/db/challenges/challenges';
import { useAccountState, useSession } from '@/src/db/store/hooks';

/** One of the user's challenges. If the device does not have it yet, a sync fetches it at once. */
export function useAssignedChallenge(id: string): { challenge?: TrackedChallenge; fetching: boolean } {
    const { sync } = useSession().account;
    const challenge = useAccountState((state) => selectChallenges(state).find((each) => each.id === id));
    const [tried, setTried] = useState<string>();
    const fetching = !challenge && tried !== id;
    useEffect(() => {
        if (fetching) void sync().then(() => setTried(id));
    }, [fetching, id, sync]);
    return { challenge, fetching };
}

import { useMemo } from 'react';

import { selectAttempts } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import type { Attempt } from '@/src/domain/contract/attempts';

/** The attempts at one exercise, oldest first. */
export function useAttempts(exerciseId: string): Attempt[] {
    const attempts = useAccountState(selectAttempts);
    return useMemo(
        () =>
            attempts
                .filter((attempt) => attempt.exerciseId === exerciseId)
                .sort((a, b) => a.at - b.at || a.bpm - b.bpm),
        [attempts, exerciseId],
    );
}

import { useMemo } from 'react';

import { selectAttempts } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import type { Attempt, Rating } from '@/src/domain/contract/attempts';

export type RatedAttempt = Attempt & { rating: Rating };

/** Oldest first. */
export function useRatedAttempts(exerciseId: string): RatedAttempt[] {
    const attempts = useAccountState(selectAttempts);
    return useMemo(
        () =>
            attempts
                .filter((attempt): attempt is RatedAttempt => attempt.exerciseId === exerciseId && !!attempt.rating)
                .sort((a, b) => a.at - b.at),
        [attempts, exerciseId],
    );
}

import i18next from 'i18next';

import type { TrackedChallenge } from '@/src/db/challenges/challenges';
import type { ChallengeTerms } from '@/src/domain/contract/challenges';
import type { DateKey } from '@/src/domain/dates/calendar';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

/** "3 min a day for 7 days". */
export function challengeTitle({ minutesPerDay, days }: ChallengeTerms): string {
    return i18next.t('challenges.terms', { minutes: minutesPerDay, count: days });
}

export function challengeSubject({ exerciseId }: ChallengeTerms): string {
    return exerciseId ? exerciseName(exerciseId) : i18next.t('challenges.anyPractice');
}

/** "2 of 7 days". */
export function daysMetText(met: number, days: number): string {
    return i18next.t('challenges.daysMet', { met, count: days });
}

/** What an active challenge still asks for today. */
export function todayText({ checkOff, minutesPerDay }: TrackedChallenge, today: DateKey): string {
    const day = checkOff.find(({ date }) => date === today);
    if (!day) return i18next.t('challenges.today.notStarted');
    if (day.state === 'met') return i18next.t('challenges.today.done');
    return i18next.t('challenges.today.toGo', { minutes: minutesPerDay - day.minutes });
}

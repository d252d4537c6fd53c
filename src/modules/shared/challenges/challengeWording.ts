import i18next from 'i18next';

import type { TrackedChallenge } from '@/src/db/challenges/challenges';
import type { ChallengeTerms } from '@/src/domain/contract/challenges';
import { addDays, type DateKey, toDay } from '@/src/domain/dates/calendar';
import { dateText } from '@/src/modules/core/utils/formatting';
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

/** "Starts tomorrow", "Starts Fri 8 Jan" or "Started 4 Jan 2027". */
export function startText(startDate: DateKey, today: DateKey): string {
    if (startDate <= today) return i18next.t('challenges.started', { date: dateText(startDate) });
    if (startDate === addDays(today, 1)) return i18next.t('challenges.startsTomorrow');
    return i18next.t('challenges.starts', { date: dateText(startDate, 'weekdayAndDate') });
}

/** What an active challenge still asks for today, or when it starts. */
export function todayText({ checkOff, minutesPerDay, startDate }: TrackedChallenge, today: DateKey): string {
    const day = checkOff[toDay(today) - toDay(startDate)];
    if (!day) return startText(startDate, today);
    if (day.state === 'met') return i18next.t('challenges.today.done');
    return i18next.t('challenges.today.toGo', { minutes: minutesPerDay - day.minutes });
}

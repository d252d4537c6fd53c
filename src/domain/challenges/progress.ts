import type { Challenge } from '../contract/challenges';
import type { Entry } from '../contract/entries';
import { type DateKey, toDateKey, toDay } from '../dates/calendar';

export const CHALLENGE_STATUSES = ['active', 'completed', 'failed', 'cancelled'] as const;

export type ChallengeStatus = (typeof CHALLENGE_STATUSES)[number];
export type ChallengeEntry = Pick<Entry, 'date' | 'minutes' | 'exerciseIds'>;
export type ChallengePlan = Pick<Challenge, 'exerciseId' | 'minutesPerDay' | 'days' | 'startDate' | 'cancelled'>;

export interface ChallengeDay {
    date: DateKey;
    minutes: number;
    /** `open` is today or a day to come. */
    state: 'met' | 'missed' | 'open';
}

export interface ChallengeProgress {
    status: ChallengeStatus;
    daysMet: number;
    checkOff: ChallengeDay[];
}

export function lastChallengeDate({ startDate, days }: ChallengePlan): DateKey {
    return toDateKey(toDay(startDate) + days - 1);
}

function statusOf({ cancelled }: ChallengePlan, checkOff: ChallengeDay[]): ChallengeStatus {
    if (cancelled) return 'cancelled';
    if (checkOff.some(({ state }) => state === 'missed')) return 'failed';
    return checkOff.every(({ state }) => state === 'met') ? 'completed' : 'active';
}

/**
 * The daily check-off and the status, from the log alone, so a day that is filled in later undoes a
 * failure. `entries` may hold days outside the challenge.
 */
export function challengeProgress(
    challenge: ChallengePlan,
    entries: Iterable<ChallengeEntry>,
    today: DateKey,
): ChallengeProgress {
    const { exerciseId, minutesPerDay, days, startDate } = challenge;
    const minutesByDate = new Map<DateKey, number>();
    for (const { date, minutes, exerciseIds } of entries) {
        if (date < startDate || date > today || (exerciseId !== null && !exerciseIds.includes(exerciseId))) continue;
        minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + minutes);
    }
    const [firstDay, currentDay] = [toDay(startDate), toDay(today)];
    const checkOff = Array.from({ length: days }, (_, index): ChallengeDay => {
        const date = toDateKey(firstDay + index);
        const minutes = minutesByDate.get(date) ?? 0;
        return {
            date,
            minutes,
            state: minutes >= minutesPerDay ? 'met' : firstDay + index < currentDay ? 'missed' : 'open',
        };
    });
    return {
        status: statusOf(challenge, checkOff),
        daysMet: checkOff.filter(({ state }) => state === 'met').length,
        checkOff,
    };
}

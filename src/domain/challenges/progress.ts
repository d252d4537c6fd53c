import type { Challenge } from '../contract/challenges';
import type { Entry } from '../contract/entries';
import { type DateKey, toDateKey, toDay } from '../dates/calendar';
import { itemSharesOf } from '../log/shares';

export const CHALLENGE_STATUSES = ['active', 'completed', 'failed', 'cancelled'] as const;

export type ChallengeStatus = (typeof CHALLENGE_STATUSES)[number];
export type ChallengeEntry = Pick<Entry, 'date' | 'minutes' | 'exerciseIds' | 'parts'>;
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
 * failure. `entries` may hold days outside the challenge. `canonicalId` follows merged pieces.
 */
export function challengeProgress(
    challenge: ChallengePlan,
    entries: Iterable<ChallengeEntry>,
    today: DateKey,
    canonicalId = (id: string) => id,
): ChallengeProgress {
    const { exerciseId, minutesPerDay, days, startDate } = challenge;
    const minutesByDate = new Map<DateKey, number>();
    const subject = exerciseId && canonicalId(exerciseId);
    for (const entry of entries) {
        const { date } = entry;
        if (date < startDate || date > today) continue;
        const counted = subject
            ? itemSharesOf(entry, canonicalId).find((share) => share.exerciseId === subject)
            : entry;
        const minutes = counted?.minutes ?? 0;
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

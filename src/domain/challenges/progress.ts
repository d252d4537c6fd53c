import type { Challenge } from '../contract/challenges';
import { addDays, type DateKey, type Day, toDay } from '../dates/calendar';
import { itemSharesOf, type LinkedPractice } from '../log/shares';

export const CHALLENGE_STATUSES = ['active', 'completed', 'failed', 'cancelled'] as const;

export type ChallengeStatus = (typeof CHALLENGE_STATUSES)[number];
export type ChallengePlan = Pick<Challenge, 'exerciseId' | 'minutesPerDay' | 'days' | 'startDate' | 'cancelled'>;

export interface ChallengeDay {
    day: Day;
    minutes: number;
    /** `open` is today or a day to come. */
    state: 'met' | 'missed' | 'open';
}

export interface ChallengeProgress {
    status: ChallengeStatus;
    daysMet: number;
    daysMissed: number;
    checkOff: ChallengeDay[];
}

/** The minutes that count towards a challenge on a day. */
export type MinutesOn = (day: Day) => number;

export function lastChallengeDate({ startDate, days }: Pick<ChallengePlan, 'startDate' | 'days'>): DateKey {
    return addDays(startDate, days - 1);
}

/** What a day's entries give an exercise or piece, or with null any practice. `canonicalId` follows merged pieces. */
export function minutesTowards(
    itemId: string | null,
    entries: readonly LinkedPractice[],
    canonicalId = (id: string) => id,
): number {
    const subject = itemId && canonicalId(itemId);
    const counted = entries.flatMap((entry): { minutes: number }[] =>
        subject ? itemSharesOf(entry, canonicalId).filter(({ exerciseId }) => exerciseId === subject) : [entry],
    );
    return counted.reduce((sum, { minutes }) => sum + minutes, 0);
}

/** The daily check-off and the status, from the log alone, so a day that is filled in later undoes a failure. */
export function challengeProgress(challenge: ChallengePlan, minutesOn: MinutesOn, today: DateKey): ChallengeProgress {
    const { minutesPerDay, days, startDate, cancelled } = challenge;
    const [firstDay, currentDay] = [toDay(startDate), toDay(today)];
    const checkOff = Array.from({ length: days }, (_, index): ChallengeDay => {
        const day = firstDay + index;
        const minutes = day <= currentDay ? minutesOn(day) : 0;
        return { day, minutes, state: minutes >= minutesPerDay ? 'met' : day < currentDay ? 'missed' : 'open' };
    });
    const count = (wanted: ChallengeDay['state']): number => checkOff.filter(({ state }) => state === wanted).length;
    const [daysMet, daysMissed] = [count('met'), count('missed')];
    const outcome = daysMissed > 0 ? 'failed' : daysMet === days ? 'completed' : 'active';
    return { status: cancelled ? 'cancelled' : outcome, daysMet, daysMissed, checkOff };
}

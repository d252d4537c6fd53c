import { addDays } from '@/src/domain/dates/calendar';
import { totalsOf } from '@/src/domain/log/dayTotals';
import { firstGoal } from '@/src/domain/log/goals';
import { summarizeStreaks } from '@/src/domain/log/streaks';
import { byDateReached, ladderMilestones, practiceMilestones } from '@/src/domain/milestones/derive';
import { outlookOf } from '@/src/domain/milestones/targets';
import { deriveProgress } from '@/src/domain/trainer/ladder';

export const TODAY = '2027-01-06';

export const ago = (days: number): string => addDays(TODAY, -days);

/** The same minutes on every day from `first` days ago to `last` days ago. */
export const daily = (minutes: number, first: number, last = 0) =>
    Array.from({ length: first - last + 1 }, (_, index) => ({ date: ago(first - index), minutes }));

export function drummer(entries, attempts = [], goals = firstGoal(20)) {
    const totals = totalsOf(entries);
    const ladders = deriveProgress(attempts);
    return {
        totals,
        ladders,
        milestones: [...practiceMilestones(totals, goals, TODAY), ...ladderMilestones(ladders)].sort(byDateReached),
        outlook: outlookOf(totals, goals, summarizeStreaks(totals, TODAY), TODAY),
    };
}

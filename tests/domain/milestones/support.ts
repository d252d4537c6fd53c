import { addDays, toDay } from '@/src/domain/dates/calendar';
import { totalsOf } from '@/src/domain/log/dayTotals';
import { firstGoal } from '@/src/domain/log/goals';
import { sharesOf } from '@/src/domain/log/shares';
import { summarizeStreaks } from '@/src/domain/log/streaks';
import { firstWeeklyGoal } from '@/src/domain/log/weeks';
import {
    basisOf,
    byDateReached,
    itemMilestones,
    ladderMilestones,
    practiceMilestones,
    talliesOf,
} from '@/src/domain/milestones/derive';
import { outlookOf } from '@/src/domain/milestones/outlook';
import { summarizePlays } from '@/src/domain/pieces/itemPractice';
import { deriveProgress } from '@/src/domain/trainer/ladder';

/** A Wednesday. */
export const TODAY = '2027-01-06';

export const ago = (days: number): string => addDays(TODAY, -days);

/** The same minutes on every day from `first` days ago to `last` days ago. */
export const daily = (minutes: number, first: number, last = 0) =>
    Array.from({ length: first - last + 1 }, (_, index) => ({ date: ago(first - index), minutes }));

/** The same, with a rest on one day of each week, 0 being Sunday. */
export const sixDaysAWeek = (minutes: number, first: number, restDay = 0) =>
    daily(minutes, first).filter(({ date }) => new Date(date).getUTCDay() !== restDay);

/** The entries, each linked to one piece. */
export const on = (exerciseId: string, entries, bpm?: number) =>
    entries.map((entry) => ({ ...entry, exerciseIds: [exerciseId], parts: [{ exerciseId, bpm }] }));

function itemsOf(entries, targets) {
    const plays = entries
        .flatMap((entry) =>
            sharesOf({ exerciseIds: [], ...entry }).map((share) => ({ ...share, day: toDay(entry.date) })),
        )
        .sort((a, b) => b.day - a.day);
    const ids = [...new Set<string>(plays.map(({ exerciseId }) => exerciseId))];
    const daysOf = (id) => summarizePlays(plays.filter(({ exerciseId }) => exerciseId === id)).days;
    return new Map(ids.map((id) => [id, { id, days: daysOf(id), targets: targets[id] ?? [] }]));
}

export function drummer(entries, attempts = [], settings = {}) {
    const { goals = firstGoal(20), weeklyGoal = 5, firstWeekday = 1, breaks = [], targets = {} } = settings;
    const totals = totalsOf(entries);
    const ladders = deriveProgress(attempts);
    const items = itemsOf(entries, targets);
    const profile = { goals, weeklyGoals: firstWeeklyGoal(weeklyGoal), firstWeekday };
    const basis = basisOf({ totals, profile, breaks, today: TODAY });
    const milestones = [
        ...practiceMilestones({ totals, profile, breaks, today: TODAY }),
        ...ladderMilestones(ladders),
        ...[...items.values()].flatMap((item) => itemMilestones(item, TODAY)),
    ].sort(byDateReached);
    return {
        totals,
        ladders,
        items,
        milestones,
        outlook: outlookOf(basis, summarizeStreaks(totals, TODAY), talliesOf(basis), ladders, items),
    };
}

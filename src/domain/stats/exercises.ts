import type { Span } from './periods';
import type { Entry } from '../contract/entries';
import type { Day } from '../dates/calendar';
import { countBefore, type DayTotals } from '../log/dayTotals';

type DayEntries = readonly Pick<Entry, 'minutes' | 'exerciseIds'>[];

/** Minutes by exercise id. Null stands for entries without an exercise. */
type Tally = Map<string | null, number>;

export interface ExerciseMinutes {
    /** Most minutes first. An entry counts in full for each of its exercises. */
    exercises: { id: string; minutes: number }[];
    unlinked: number;
}

function add(tally: Tally, id: string | null, minutes: number): void {
    tally.set(id, (tally.get(id) ?? 0) + minutes);
}

const dayTallies = new WeakMap<DayEntries, Tally>();

/** Worked out once for as long as the day is unchanged. */
function tallyOf(entries: DayEntries): Tally {
    let tally = dayTallies.get(entries);
    if (!tally) {
        dayTallies.set(entries, (tally = new Map()));
        for (const { exerciseIds, minutes } of entries) {
            for (const id of exerciseIds.length > 0 ? new Set(exerciseIds) : [null]) add(tally, id, minutes);
        }
    }
    return tally;
}

export function minutesByExercise(
    { totals, byDay }: { totals: DayTotals; byDay: ReadonlyMap<Day, DayEntries> },
    { first, last }: Span,
): ExerciseMinutes {
    const sum: Tally = new Map();
    const end = countBefore(totals, last + 1);
    for (let index = countBefore(totals, first); index < end; index++) {
        tallyOf(byDay.get(totals.days[index]) ?? []).forEach((minutes, id) => add(sum, id, minutes));
    }
    const exercises = [...sum].flatMap(([id, minutes]) => (id === null ? [] : [{ id, minutes }]));
    exercises.sort((a, b) => b.minutes - a.minutes || (a.id < b.id ? -1 : 1));
    return { exercises, unlinked: sum.get(null) ?? 0 };
}

import type { Day } from '../dates/calendar';

/** How long a piece has been left, most neglected first. */
export const NEGLECT = ['month', 'week', 'never', 'recent'] as const;

export type Neglect = (typeof NEGLECT)[number];

export function neglectOf(lastDay: Day | undefined, today: Day): Neglect {
    if (lastDay === undefined) return 'never';
    if (today - lastDay >= 30) return 'month';
    return today - lastDay >= 7 ? 'week' : 'recent';
}

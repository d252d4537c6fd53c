import { byImportance, isLandmark } from './badges';
import type { Milestone } from './derive';
import { type MilestoneGroup, SERIES } from './series';
import type { OwnMilestone } from '../contract/ownMilestones';

/** A milestone that was earned by practice, or one of the drummer's own. */
export type Moment = Milestone | OwnMilestone;

export type MomentGroup = MilestoneGroup | 'own';

export function isOwn(moment: Moment): moment is OwnMilestone {
    return !('type' in moment);
}

export function hasBadge(moment: Moment): boolean {
    return isOwn(moment) || isLandmark(moment);
}

export function groupOf(moment: Moment): MomentGroup {
    return isOwn(moment) ? 'own' : SERIES[moment.type].group;
}

/** Biggest first. The drummer's own come before any other. */
export function byProminence(a: Moment, b: Moment): number {
    return isOwn(a) || isOwn(b) ? Number(isOwn(b)) - Number(isOwn(a)) : byImportance(a, b);
}

/** One list, oldest first, from derived milestones that are in that order and own ones in any. */
export function momentsOf(milestones: readonly Milestone[], own: readonly OwnMilestone[]): readonly Moment[] {
    if (own.length === 0) return milestones;
    const moments: Moment[] = [...milestones, ...[...own].sort((a, b) => (a.id < b.id ? -1 : 1))];
    return moments.sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
}

/** The biggest of the last day that had any. They are given oldest first. */
export function latestMoment(moments: readonly Moment[]): Moment | undefined {
    const date = moments.at(-1)?.date;
    const first = moments.findLastIndex((moment) => moment.date !== date) + 1;
    return moments.slice(first).reverse().sort(byProminence)[0];
}

/** The biggest few, of as many types as there are, so that one busy type does not crowd out the rest. */
export function highlightsOf(moments: readonly Moment[], count: number): Moment[] {
    const turns = new Map<string, number>();
    return [...moments]
        .reverse()
        .sort(byProminence)
        .map((moment) => {
            const kind = isOwn(moment) ? moment.id : moment.type;
            const turn = turns.get(kind) ?? 0;
            turns.set(kind, turn + 1);
            return { moment, turn: hasBadge(moment) ? turn : moments.length };
        })
        .sort((a, b) => a.turn - b.turn)
        .slice(0, count)
        .map(({ moment }) => moment);
}

import { CATALOGUE, type Exercise, LEVELS } from '../catalogue';
import { type Badge, badgeOf } from './badges';
import { type ItemHistory, type Ladders, levelFinishedOn } from './derive';
import type { Outlook } from './outlook';
import { COUNTED_TYPES, SERIES } from './series';
import { nextStep } from './steps';
import { itemMinutesTally, totalOf } from './tallies';
import { bestTempoOf, type Target, targetFor } from './targets';

/** Beyond so many, an item gets too little time for its pace to mean much. */
const ITEMS_IN_PLAY = 20;

/** Those that the drummer's rhythm does not lead to come last, the furthest along first. */
function bySoonest(a: Target, b: Target): number {
    return a.daysAway === b.daysAway ? b.have / b.need - a.have / a.need : a.daysAway - b.daysAway;
}

function countedBadges({ tallies, takesRestDays }: Outlook): Badge[] {
    return COUNTED_TYPES.filter((type) => type !== 'streak' || !takesRestDays).map((type) =>
        badgeOf(type, nextStep(SERIES[type].steps, totalOf(tallies[type]))),
    );
}

/** The next time and the target tempo of each of the items that were played most lately. */
function itemBadges({ items, recent, today }: Outlook): Badge[] {
    const played: { item: ItemHistory; lately: number }[] = [];
    items.forEach((item) => {
        const { days, retired } = item;
        let lately = 0;
        for (let i = days.length - 1; i >= 0 && days[i].day >= recent.first; i--) lately += days[i].minutes;
        if (lately > 0 && !retired) played.push({ item, lately });
    });
    played.sort((a, b) => b.lately - a.lately || (a.item.id < b.item.id ? -1 : 1));
    return played.slice(0, ITEMS_IN_PLAY).flatMap(({ item: { id, days, targets } }) => {
        const minutes = nextStep(SERIES.pieceMinutes.steps, totalOf(itemMinutesTally(days, today)));
        const ahead = targets.filter((bpm) => bpm > bestTempoOf(days, today));
        return [badgeOf('pieceMinutes', minutes, id), ...ahead.map((bpm) => badgeOf('pieceTempo', bpm, id))];
    });
}

/** The next rung of the unfinished exercise that moved last; failing that, of one that was tried, or the first. */
function tempoBadges(ladders: Ladders): Badge[] {
    const rungOf = ({ id }: Exercise): number => (ladders.get(id)?.unlockedIndex ?? 0) + 1;
    const recency = ({ id }: Exercise): string => ladders.get(id)?.unlockDates.at(-1) ?? (ladders.has(id) ? '0' : '');
    const open = CATALOGUE.filter((exercise) => rungOf(exercise) < exercise.ladder.length);
    if (open.length === 0) return [];
    const exercise = open.reduce((best, other) => (recency(other) > recency(best) ? other : best));
    return [badgeOf('tempoUnlocked', exercise.ladder[rungOf(exercise)], exercise.id)];
}

function levelBadges(ladders: Ladders): Badge[] {
    return LEVELS.flatMap((level, index) => (levelFinishedOn(level, ladders) ? [] : badgeOf('levelUp', index + 1)));
}

/**
 * The nearest milestone of each type, led by the one that this drummer will reach soonest.
 * Someone who takes rest days is not offered a day streak.
 */
export function nextTargets(outlook: Outlook): Target[] {
    const { ladders } = outlook;
    return [...countedBadges(outlook), ...itemBadges(outlook), ...tempoBadges(ladders), ...levelBadges(ladders)]
        .map((badge) => targetFor(badge, outlook))
        .sort(bySoonest)
        .filter(({ badge }, index, all) => all.findIndex((other) => other.badge.type === badge.type) === index);
}

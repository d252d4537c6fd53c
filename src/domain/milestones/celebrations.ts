import { byImportance, isLandmark } from './badges';
import type { ItemHistory, Ladders, Milestone } from './derive';
import { findExercise } from '../catalogue';
import { type ChallengePlan, lastChallengeDate } from '../challenges/progress';
import type { OwnMilestone } from '../contract/ownMilestones';
import { addDays, type DateKey, toDateKey } from '../dates/calendar';

/** An own milestone from longer ago is filed without a fanfare. */
const OWN_IS_NEWS_FOR_DAYS = 7;

/** What a drummer has achieved at one moment. */
export interface Achievements {
    today: DateKey;
    playedToday: boolean;
    goalMet: boolean;
    streak: number;
    milestones: ReadonlyMap<string, Milestone>;
    own: readonly OwnMilestone[];
    ladders: Ladders;
    items: ReadonlyMap<string, ItemHistory>;
    finishedChallenges: readonly (ChallengePlan & { id: string })[];
}

/** One thing to celebrate, and the day on which it was achieved. */
export type Feat = { id: string; date: DateKey } & (
    | { kind: 'level' | 'milestone' | 'tempo' | 'step'; milestone: Milestone }
    | { kind: 'own'; milestone: OwnMilestone }
    | { kind: 'challenge'; days: number; minutesPerDay: number }
    | { kind: 'best'; exerciseId: string; bpm: number; gain: number }
    | { kind: 'mastered'; exerciseId: string; bpm: number }
    | { kind: 'goal' }
    | { kind: 'streak'; days: number; playedToday: boolean }
);

/** Everything that one save achieved, biggest first. */
export type Celebration = Feat[];

const BIGGEST_FIRST: Feat['kind'][] = [
    'own',
    'level',
    'milestone',
    'challenge',
    'tempo',
    'mastered',
    'best',
    'step',
    'goal',
    'streak',
];

function milestoneFeat(milestone: Milestone): Feat {
    const { id, date, type } = milestone;
    const size = isLandmark(milestone) ? 'milestone' : 'step';
    return { id, date, milestone, kind: type === 'levelUp' ? 'level' : type === 'tempoUnlocked' ? 'tempo' : size };
}

function milestoneFeats(from: Achievements, to: Achievements): Feat[] {
    if (from.milestones === to.milestones) return [];
    const gained = [...to.milestones.values()].filter(({ id }) => !from.milestones.has(id));
    return gained.sort(byImportance).map(milestoneFeat);
}

function ownFeats(from: Achievements, to: Achievements): Feat[] {
    const since = addDays(to.today, -OWN_IS_NEWS_FOR_DAYS);
    return to.own
        .filter(({ id, date }) => date >= since && !from.own.some((other) => other.id === id))
        .map((milestone) => ({ id: milestone.id, date: milestone.date, kind: 'own', milestone }));
}

function challengeFeats(from: Achievements, to: Achievements): Feat[] {
    return to.finishedChallenges
        .filter(({ id }) => !from.finishedChallenges.some((other) => other.id === id))
        .map((challenge) => {
            const { id, days, minutesPerDay } = challenge;
            return {
                id: `challenge:${id}`,
                date: lastChallengeDate(challenge),
                kind: 'challenge',
                days,
                minutesPerDay,
            };
        });
}

function masteredFeats(from: Achievements, to: Achievements): Feat[] {
    if (from.ladders === to.ladders) return [];
    return [...to.ladders.values()].flatMap(({ exerciseId, masteredIndexes }) =>
        masteredIndexes
            .filter((index) => !from.ladders.get(exerciseId)?.masteredIndexes.includes(index))
            .map((index): Feat => {
                const bpm = findExercise(exerciseId)?.ladder[index] ?? 0;
                return { id: `mastered:${exerciseId}:${bpm}`, date: to.today, kind: 'mastered', exerciseId, bpm };
            }),
    );
}

function recordOf(item?: ItemHistory): { day: number; bpm: number } | undefined {
    let record;
    for (const { day, bpm } of item?.days ?? []) if (bpm && bpm > (record?.bpm ?? 0)) record = { day, bpm };
    return record;
}

/** A first tempo beats nothing, and a trainer run has its ladder to be measured by. */
function bestTempoFeats(from: Achievements, to: Achievements): Feat[] {
    if (from.ladders !== to.ladders) return [];
    const feats: Feat[] = [];
    to.items.forEach((item, exerciseId) => {
        const earlier = from.items.get(exerciseId);
        if (earlier?.days === item.days) return;
        const [old, best] = [recordOf(earlier), recordOf(item)];
        if (!old || !best || best.bpm <= old.bpm) return;
        const { day, bpm } = best;
        const id = `best:${exerciseId}:${bpm}`;
        feats.push({ id, date: toDateKey(day), kind: 'best', exerciseId, bpm, gain: bpm - old.bpm });
    });
    return feats;
}

function dayFeats(from: Achievements, { today: date, goalMet, streak: days, playedToday }: Achievements): Feat[] {
    const feats: Feat[] = [];
    if (goalMet && !from.goalMet) feats.push({ id: 'goal', date, kind: 'goal' });
    if (days > from.streak) feats.push({ id: `run:${days}`, date, kind: 'streak', days, playedToday });
    return feats;
}

const FINDERS = [milestoneFeats, ownFeats, challengeFeats, masteredFeats, bestTempoFeats, dayFeats];

/** What `to` has that `from` lacks. With the two swapped, it gives what a change withdrew. */
export function featsBetween(from: Achievements, to: Achievements): Feat[] {
    return FINDERS.flatMap((find) => find(from, to));
}

/** Whether a milestone already says what this feat would. */
function isImpliedBy(feat: Feat, { id }: Feat): boolean {
    if (feat.kind === 'streak') return id === `streak:${feat.days}`;
    return feat.kind === 'best' && id === `pieceTempo:${feat.exerciseId}:${feat.bpm}`;
}

export function celebrationOf(feats: readonly Feat[]): Celebration {
    return feats
        .filter((feat) => !feats.some((other) => isImpliedBy(feat, other)))
        .sort((a, b) => BIGGEST_FIRST.indexOf(a.kind) - BIGGEST_FIRST.indexOf(b.kind));
}

/** A feat that was withdrawn: the day on which it had been achieved, and how many entries that day had then. */
export interface Withdrawal {
    date: DateKey;
    entries: number;
}

/**
 * Whether a feat has merely been put back. It is earned afresh on a later day, or by a further session on the same
 * one: then the first was a typing mistake. The goal and the streak are celebrated once a day in any case.
 */
export function isReplay(feat: Feat, withdrawal: Withdrawal | undefined, entriesThatDay: number): boolean {
    if (!withdrawal || feat.date > withdrawal.date) return false;
    const onceADay = feat.kind === 'goal' || feat.kind === 'streak';
    return onceADay || feat.date < withdrawal.date || entriesThatDay <= withdrawal.entries;
}

import * as z from 'zod';

import type { Attempt } from '../contract/attempts';
import { type DateKey, DAY_MS, toDay, yearOf } from '../dates/calendar';
import { isYoungDrummer, type Profile } from '../profile/profile';

export const MAX_DAILY_POINTS = 600;

const MINUTE_MS = 60_000;

/** Drum Points by the year in which they were earned. */
export type PointsByYear = Readonly<Record<number, number>>;

export type PointsRun = Pick<Attempt, 'at' | 'date' | 'seconds' | 'restored'>;

export interface Earner extends Pick<Profile, 'birthYear' | 'createdAt' | 'pointsSwitches'> {
    /** The date of `createdAt` in the user's zone. */
    signedUpOn: DateKey;
}

export const pointsTotalsSchema = z.object({ year: z.int(), points: z.int(), allTimePoints: z.int() });
export type PointsTotals = z.output<typeof pointsTotalsSchema>;

function switchedOnAt({ pointsSwitches, createdAt }: Earner, instant: number): boolean {
    // A slow clock can date the first run before onboarding. The answer given there covers it.
    const moment = Math.max(instant, createdAt);
    for (let i = pointsSwitches.length - 1; i >= 0; i--) {
        if (pointsSwitches[i].at <= moment) return pointsSwitches[i].on;
    }
    return false;
}

/** What a run earns by itself: a point per whole minute, rated or not, by the age and the switch when it started. */
export function pointsFor(run: PointsRun, earner: Earner): number {
    const { date, at, seconds, restored } = run;
    const datedTruly = Math.abs(toDay(date) - Math.floor(at / DAY_MS)) <= 1;
    // Travelling east can move the date of sign-up past that of a run which followed it.
    const signedUp = at >= earner.createdAt || date >= earner.signedUpOn;
    const counts = !restored && datedTruly && signedUp && isYoungDrummer(date, earner.birthYear);
    return counts && switchedOnAt(earner, at) ? Math.floor(seconds / 60) : 0;
}

/** Runs that start further apart than this have no bearing on each other's points. */
export const POINTS_REACH_MS = 4 * DAY_MS;

/** What runs earn together, in any order. Time that two share counts once, and a day has its limit. */
export function creditPoints(runs: readonly PointsRun[], earner: Earner): PointsByYear {
    const timeByDate = new Map<DateKey, number>();
    let countedUntil = 0;
    for (const run of [...runs].sort((a, b) => a.at - b.at || toDay(a.date) - toDay(b.date))) {
        const end = run.at + pointsFor(run, earner) * MINUTE_MS;
        const fresh = end - Math.max(run.at, countedUntil);
        if (fresh <= 0) continue;
        timeByDate.set(run.date, (timeByDate.get(run.date) ?? 0) + fresh);
        countedUntil = end;
    }
    const byYear: Record<number, number> = {};
    for (const [date, time] of timeByDate) {
        byYear[yearOf(date)] = (byYear[yearOf(date)] ?? 0) + Math.min(Math.floor(time / MINUTE_MS), MAX_DAILY_POINTS);
    }
    return byYear;
}

/** `credited`, moved by the difference between two reckonings of some runs. All other points stay as they are. */
export function shiftPoints(credited: PointsByYear, before: PointsByYear, after: PointsByYear): PointsByYear {
    const years = Object.keys({ ...credited, ...after }).map(Number);
    const sums = years.map((year) => [year, (credited[year] ?? 0) + (after[year] ?? 0) - (before[year] ?? 0)]);
    return Object.fromEntries(sums.filter(([, sum]) => sum > 0));
}

export function allTimePoints(byYear: PointsByYear): number {
    return Object.values(byYear).reduce((sum, points) => sum + points, 0);
}

export function pointsTotals(byYear: PointsByYear, year: number): PointsTotals {
    return { year, points: byYear[year] ?? 0, allTimePoints: allTimePoints(byYear) };
}

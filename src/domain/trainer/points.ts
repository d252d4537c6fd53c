import * as z from 'zod';

import type { Attempt } from '../contract/attempts';
import { yearOf } from '../dates/calendar';
import { isYoungDrummer, type Profile } from '../profile/profile';

/** Drum Points by the year in which they were earned. */
export type PointsByYear = Readonly<Record<number, number>>;

export type PointsRun = Pick<Attempt, 'at' | 'date' | 'seconds' | 'restored'>;
export type PointsProfile = Pick<Profile, 'birthYear' | 'createdAt' | 'pointsSwitches'>;

export const pointsTotalsSchema = z.object({ year: z.int(), points: z.int(), allTimePoints: z.int() });
export type PointsTotals = z.output<typeof pointsTotalsSchema>;

function switchedOnAt({ pointsSwitches, createdAt }: PointsProfile, instant: number): boolean {
    // A slow clock can date the first run before onboarding. The answer given there covers it.
    const moment = Math.max(instant, createdAt);
    for (let i = pointsSwitches.length - 1; i >= 0; i--) {
        if (pointsSwitches[i].at <= moment) return pointsSwitches[i].on;
    }
    return false;
}

/** One point per whole minute of a trainer run, rated or not, by the age and the switch when it started. A restored run earns none. */
export function pointsFor(run: PointsRun, profile: PointsProfile): number {
    const earns = !run.restored && isYoungDrummer(run.date, profile.birthYear) && switchedOnAt(profile, run.at);
    return earns ? Math.floor(run.seconds / 60) : 0;
}

/** The points of `runs`, added to those already `credited`. */
export function creditPoints(
    runs: Iterable<PointsRun>,
    profile: PointsProfile,
    credited: PointsByYear = {},
): PointsByYear {
    const byYear = { ...credited };
    for (const run of runs) {
        const points = pointsFor(run, profile);
        if (points > 0) byYear[yearOf(run.date)] = (byYear[yearOf(run.date)] ?? 0) + points;
    }
    return byYear;
}

export function allTimePoints(byYear: PointsByYear): number {
    return Object.values(byYear).reduce((sum, points) => sum + points, 0);
}

export function pointsTotals(byYear: PointsByYear, year: number): PointsTotals {
    return { year, points: byYear[year] ?? 0, allTimePoints: allTimePoints(byYear) };
}

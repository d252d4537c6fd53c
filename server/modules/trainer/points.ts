import type { Profile } from '@/src/domain/profile/profile';
import { creditPoints, type PointsByYear } from '@/src/domain/trainer/points';

import { readAttempts } from './progress';
import type { UserChange } from '../users/change';

type Switches = Profile['pointsSwitches'];

/** The instant from which two histories of the switch differ, or Infinity. */
function firstDifference(old: Switches, next: Switches): number {
    let index = 0;
    while (index < old.length && old[index].at === next[index]?.at && old[index].on === next[index].on) index++;
    return Math.min(old[index]?.at ?? Infinity, next[index]?.at ?? Infinity);
}

/** The user's points under a new profile. A switch may arrive after runs that it came before, so those count afresh. */
export async function pointsUnder(change: UserChange, profile: Profile): Promise<PointsByYear> {
    const { profile: old, points } = change.user;
    const from = firstDifference(old?.pointsSwitches ?? [], profile.pointsSwitches);
    if (from === Infinity) return points;
    // The answer given at onboarding also covers any run before it.
    if (!old || from <= profile.createdAt) return creditPoints(await readAttempts(change, { from: 0 }), profile);

    const runs = await readAttempts(change, { from });
    const withdrawn = creditPoints(runs, old);
    const years = Object.entries(creditPoints(runs, profile, points)).map(([year, sum]) => [
        year,
        sum - (withdrawn[Number(year)] ?? 0),
    ]);
    return Object.fromEntries(years.filter(([, sum]) => sum !== 0));
}

import type { Attempt } from '@/src/domain/contract/attempts';
import type { Profile } from '@/src/domain/profile/profile';
import { creditPoints, type PointsByYear } from '@/src/domain/trainer/points';

import type { UserChange } from '../users/change';
import type { User } from '../users/queries';

// Points are a ledger: a run is credited once, and a rebuild takes nothing away.

async function readAttempts({ trx, user }: UserChange, from: number): Promise<Attempt[]> {
    const own = trx.selectFrom('attempts').select('body').where('user_id', '=', user.id);
    return (await own.where('at', '>=', from).execute()).map(({ body }) => JSON.parse(body));
}

type Switches = Profile['pointsSwitches'];

/** The instant from which two histories of the switch differ, or Infinity. */
function firstDifference(old: Switches, next: Switches): number {
    let index = 0;
    while (index < old.length && old[index].at === next[index]?.at && old[index].on === next[index].on) index++;
    return Math.min(old[index]?.at ?? Infinity, next[index]?.at ?? Infinity);
}

/** The user's points under a new profile. A switch may arrive after runs that it came before, so those count afresh. */
async function pointsUnder(change: UserChange, old: Profile | null, profile: Profile): Promise<PointsByYear> {
    const { points } = change.user;
    const from = firstDifference(old?.pointsSwitches ?? [], profile.pointsSwitches);
    if (from === Infinity) return points;
    // The answer given at onboarding also covers any run before it.
    if (!old || from <= profile.createdAt) return creditPoints(await readAttempts(change, 0), profile);

    const runs = await readAttempts(change, from);
    const withdrawn = creditPoints(runs, old);
    const years = Object.entries(creditPoints(runs, profile, points)).map(([year, sum]) => [
        year,
        sum - (withdrawn[Number(year)] ?? 0),
    ]);
    return Object.fromEntries(years.filter(([, sum]) => sum !== 0));
}

/** A change brings either runs or a new profile, never both. */
export async function updatePoints(change: UserChange, before: User): Promise<void> {
    const { user, facts } = change;
    if (!user.profile) return;
    if (user.profile !== before.profile) user.points = await pointsUnder(change, before.profile, user.profile);
    if (facts.attempts.length > 0) user.points = creditPoints(facts.attempts, user.profile, user.points);
}

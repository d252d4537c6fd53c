import type { Attempt } from '@/src/domain/contract/attempts';
import type { Profile } from '@/src/domain/profile/profile';
import {
    creditPoints,
    type Earner,
    POINTS_REACH_MS,
    type PointsByYear,
    pointsFor,
    shiftPoints,
} from '@/src/domain/trainer/points';

import type { UserChange } from '../users/change';
import type { User } from '../users/queries';
import { localDate } from '../users/zones';

// Points are a ledger. A change reckons only the runs near it, before and after, so a rebuild takes nothing away.

/** A change that would have to read more runs than this, far more than anyone plays, moves no points. */
const MOST_RUNS = 10_000;

type Span = [from: number, to: number];

export function earnerOf(profile: Profile): Earner {
    return { ...profile, signedUpOn: localDate(profile, profile.createdAt) };
}

async function readRuns({ trx, user }: UserChange, spans: Span[]): Promise<Attempt[] | undefined> {
    const own = trx.selectFrom('attempts').select('body').where('user_id', '=', user.id);
    const runs: Attempt[] = [];
    for (const [from, to] of spans) {
        const within = own.where('at', '>=', from).where('at', '<=', to);
        const rows = await within.limit(MOST_RUNS + 1 - runs.length).execute();
        if (runs.length + rows.length > MOST_RUNS) return undefined;
        for (const { body } of rows) runs.push(JSON.parse(body));
    }
    return runs;
}

function spansAround(runs: Attempt[]): Span[] {
    const spans: Span[] = [];
    for (const at of runs.map((run) => run.at).sort((a, b) => a - b)) {
        const last = spans.at(-1);
        if (last && last[1] >= at - POINTS_REACH_MS) last[1] = at + POINTS_REACH_MS;
        else spans.push([at - POINTS_REACH_MS, at + POINTS_REACH_MS]);
    }
    return spans;
}

async function withNewRuns(change: UserChange, earner: Earner): Promise<PointsByYear> {
    const { user, facts } = change;
    const earning = facts.attempts.filter((run) => pointsFor(run, earner) > 0);
    const runs = await readRuns(change, spansAround(earning));
    if (!runs?.length) return user.points;
    const added = new Set(earning.map(({ id }) => id));
    const earlier = runs.filter(({ id }) => !added.has(id));
    return shiftPoints(user.points, creditPoints(earlier, earner), creditPoints(runs, earner));
}

type Switches = Profile['pointsSwitches'];

/** The instant from which two histories of the switch differ, or Infinity. */
function firstDifference(old: Switches, next: Switches): number {
    let index = 0;
    while (index < old.length && old[index].at === next[index]?.at && old[index].on === next[index].on) index++;
    return Math.min(old[index]?.at ?? Infinity, next[index]?.at ?? Infinity);
}

/** A switch may arrive after runs that it came before, so those count afresh. */
async function withNewSwitches(change: UserChange, old: Switches, earner: Earner): Promise<PointsByYear> {
    const { user, now } = change;
    const from = Math.max(firstDifference(old, earner.pointsSwitches), earner.createdAt);
    const runs = from < Infinity && (await readRuns(change, [[from - POINTS_REACH_MS, now]]));
    if (!runs) return user.points;
    return shiftPoints(user.points, creditPoints(runs, { ...earner, pointsSwitches: old }), creditPoints(runs, earner));
}

/** A change brings either runs or a new profile, never both. */
export async function updatePoints(change: UserChange, before: User): Promise<void> {
    const { user, facts } = change;
    if (!user.profile) return;
    if (facts.attempts.length > 0) user.points = await withNewRuns(change, earnerOf(user.profile));
    else if (user.profile !== before.profile) {
        user.points = await withNewSwitches(change, before.profile?.pointsSwitches ?? [], earnerOf(user.profile));
    }
}

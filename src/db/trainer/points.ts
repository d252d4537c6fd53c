import type { Attempt } from '@/src/domain/contract/attempts';
import { yearOf } from '@/src/domain/dates/calendar';
import {
    creditPoints,
    type PointsByYear,
    type PointsRun,
    type PointsTotals,
    pointsTotals,
    shiftPoints,
    allTimePoints,
} from '@/src/domain/trainer/points';
import { localDate } from '@/src/utils/localDate';

import { selectAttempts } from '../milestones/progress';
import { selectProfileIfAny } from '../profile/profile';
import type { AccountState } from '../store/accountState';
import { accountSelector } from '../store/selectors';
import { selectToday } from '../store/status';
import type { Stored } from '../store/tables';

const selectEarner = accountSelector(
    [selectProfileIfAny],
    (profile) => profile && { ...profile, signedUpOn: localDate(profile.createdAt) },
);

/** What `added` earns on top of `held`. */
function gainOf(earner: ReturnType<typeof selectEarner>, held: Attempt[], added: PointsRun[]): PointsByYear {
    if (!earner || added.length === 0) return {};
    return shiftPoints({}, creditPoints(held, earner), creditPoints([...held, ...added], earner));
}

/** What a run will earn once it is recorded. */
export const selectPointsOfRun = accountSelector(
    [selectEarner, selectAttempts],
    (earner, attempts) =>
        (run: PointsRun & { id: string }): number =>
            allTimePoints(
                gainOf(
                    earner,
                    attempts.filter(({ id }) => id !== run.id),
                    [run],
                ),
            ),
);

const isDue = ({ unsent, refused }: Stored<Attempt>): boolean => unsent === true && !refused;

/** The server's totals, with the runs that it has not seen yet. */
export const selectPointsHeld = accountSelector(
    [(state: AccountState) => state.profile.points, selectAttempts, selectEarner, selectToday],
    (confirmed, attempts, earner, today): PointsTotals => {
        const gain = gainOf(
            earner,
            attempts.filter(({ unsent }) => !unsent),
            attempts.filter(isDue),
        );
        const { year, ...pending } = pointsTotals(gain, yearOf(today));
        return {
            year,
            points: pending.points + (confirmed?.year === year ? confirmed.points : 0),
            allTimePoints: pending.allTimePoints + (confirmed?.allTimePoints ?? 0),
        };
    },
);

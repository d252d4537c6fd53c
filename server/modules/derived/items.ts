import { findExercise } from '@/src/domain/catalogue';
import { MAX_PIECES } from '@/src/domain/contract/pieces';
import type { DateKey } from '@/src/domain/dates/calendar';
import { type DayTotals, NO_PRACTICE, shiftTotals } from '@/src/domain/log/dayTotals';
import { itemMilestones, type Milestone } from '@/src/domain/milestones/derive';

import {
    canBeItem,
    type CanonicalId,
    type ItemShifts,
    lastDay,
    minuteDays,
    movesAnything,
    tempoDays,
} from './itemShifts';
import { inBatches } from '../../db/batches';
import { countRows } from '../../db/count';
import type { Db, Tables } from '../../db/tables';
import { upsert } from '../../db/upsert';
import type { UserChange } from '../users/change';
import { packTotals, unpackTotals } from '../users/packedTotals';

// One row for each piece or exercise that a user has practised, merged or given a target. It holds no text.
// Each function that writes gives the ids whose history has changed.

export type ItemRow = Tables['items'];

/** An entry can link any id, and each takes rows here. Further ones get no milestones on the server. */
export const MAX_ITEMS = 2 * MAX_PIECES;
export const NO_TARGETS = '[]';

const EMPTY = packTotals(NO_PRACTICE);

function blankItem(userId: string, id: string): ItemRow {
    return { user_id: userId, id, counts_as: id, targets: NO_TARGETS, last_day: null, minutes: EMPTY, tempos: EMPTY };
}

const isBlank = (row: ItemRow): boolean =>
    row.counts_as === row.id && row.targets === NO_TARGETS && row.last_day === null;

export function readItems({ trx, user }: UserChange, ids: string[]): Promise<ItemRow[]> {
    const own = trx.selectFrom('items').selectAll().where('user_id', '=', user.id);
    return inBatches(ids, (batch) => own.where('id', 'in', batch).execute());
}

export function changeItems(change: UserChange, ids: string[], changed: (row: ItemRow) => ItemRow): Promise<string[]> {
    const { trx, user } = change;
    let room: number | undefined;
    return inBatches(ids, async (batch) => {
        const rows = await readItems(change, batch);
        const stored = new Set(rows.map(({ id }) => id));
        for (const id of batch.filter((each) => !stored.has(each))) {
            room ??= MAX_ITEMS - (await countRows(trx.selectFrom('items').where('user_id', '=', user.id)));
            if (!(room > 0 ? canBeItem(id) : findExercise(id))) continue;
            rows.push(blankItem(user.id, id));
            room--;
        }
        const after = rows.map(changed);
        const kept = after.filter((row) => !isBlank(row));
        await upsert(trx, 'items', ['user_id', 'id'], kept);
        const emptied = after.filter(isBlank).map(({ id }) => id);
        if (emptied.length > 0) {
            await trx.deleteFrom('items').where('user_id', '=', user.id).where('id', 'in', emptied).execute();
        }
        return after.map(({ id }) => id);
    });
}

export function shiftItems(change: UserChange, shifts: ItemShifts): Promise<string[]> {
    const moved = [...shifts].flatMap(([id, shift]) => (movesAnything(shift) ? id : []));
    return changeItems(change, moved, (row) => {
        const [minutes, tempos] = (['minutes', 'tempos'] as const).map((sums) =>
            shiftTotals(unpackTotals(row[sums]), shifts.get(row.id)?.[sums] ?? new Map()),
        );
        return { ...row, minutes: packTotals(minutes), tempos: packTotals(tempos), last_day: lastDay(minutes, tempos) };
    });
}

/** What each of these ids counts as. */
export async function readCanonicalIds({ trx, user }: UserChange, ids: string[]): Promise<CanonicalId> {
    const own = trx.selectFrom('items').select(['id', 'counts_as']).where('user_id', '=', user.id);
    const rows = await inBatches(ids, (batch) => own.where('id', 'in', batch).execute());
    const countsAs = new Map(rows.map((row) => [row.id, row.counts_as]));
    return (id) => countsAs.get(id) ?? id;
}

export async function itemsPractisedAfter({ trx, user }: UserChange, day: number): Promise<string[]> {
    const own = trx.selectFrom('items').select('id').where('user_id', '=', user.id);
    return (await own.where('last_day', '>', day).execute()).map(({ id }) => id);
}

export function milestonesOfItem({ id, minutes, tempos, targets: json }: ItemRow, today: DateKey): Milestone[] {
    const ofTime = itemMilestones({ id, days: minuteDays(unpackTotals(minutes)), targets: [] }, today);
    if (json === NO_TARGETS) return ofTime;
    return ofTime.concat(
        itemMilestones({ id, days: tempoDays(unpackTotals(tempos)), targets: JSON.parse(json) }, today),
    );
}

/** A look-up of these users' minutes by day on these canonical ids, from one query. */
export async function readItemTotals(
    db: Db,
    userIds: readonly string[],
    itemIds: readonly string[],
): Promise<(userId: string, itemId: string) => DayTotals> {
    const query = db.selectFrom('items').select(['user_id', 'id', 'minutes']);
    const wanted = query.where('user_id', 'in', userIds).where('id', 'in', itemIds);
    const rows = userIds.length > 0 && itemIds.length > 0 ? await wanted.execute() : [];
    const packed = new Map(rows.map((row) => [`${row.user_id} ${row.id}`, row.minutes]));
    return (userId, id) => unpackTotals(packed.get(`${userId} ${id}`) ?? EMPTY);
}

import type { ItemHistory } from '@/src/domain/milestones/derive';
import type { ItemDay } from '@/src/domain/pieces/itemPractice';
import { resolvePieces } from '@/src/domain/pieces/resolvePieces';

import { type Cell, daysOfCells, sumCells } from './itemTally';
import { inBatches } from '../../db/batches';
import type { Db, Tables } from '../../db/tables';
import { upsert } from '../../db/upsert';
import type { UserChange } from '../users/change';
import { readRecords } from '../users/records';

// One row for each piece or exercise that a user has practised, merged or given a target. It holds no text.
// Each function that writes gives the canonical ids whose history has changed.

type ItemRow = Tables['items'];

const NONE = '[]';

function blankItem(userId: string, id: string): ItemRow {
    return { user_id: userId, id, counts_as: id, targets: NONE, cells: NONE, last_day: null };
}

async function changeItems(
    { trx, user }: UserChange,
    ids: string[],
    changed: (row: ItemRow) => ItemRow,
): Promise<string[]> {
    const own = trx.selectFrom('items').selectAll().where('user_id', '=', user.id);
    return inBatches(ids, async (batch) => {
        const stored = new Map((await own.where('id', 'in', batch).execute()).map((row) => [row.id, row]));
        const before = batch.map((id) => stored.get(id) ?? blankItem(user.id, id));
        const after = before.map(changed);
        await upsert(trx, 'items', ['user_id', 'id'], after);
        return [...before, ...after].map((row) => row.counts_as);
    });
}

export function addCells(change: UserChange, byItem: Map<string, Cell[]>): Promise<string[]> {
    return changeItems(change, [...byItem.keys()], (row) => {
        const cells = sumCells((JSON.parse(row.cells) as Cell[]).concat(byItem.get(row.id) ?? []));
        return { ...row, cells: JSON.stringify(cells), last_day: cells.at(-1)?.[0] ?? null };
    });
}

/** Copies what each piece counts as, and its targets, so that a change of entries need not read the pieces. */
export async function followPieces(change: UserChange): Promise<string[]> {
    const { trx, user } = change;
    const pieces = resolvePieces(await readRecords(trx, user.id, 'pieces'));
    const wanted = (id: string): Pick<ItemRow, 'counts_as' | 'targets'> => ({
        counts_as: pieces.canonicalId(id),
        targets: JSON.stringify(pieces.targetsOf(id)),
    });
    const marked = await trx
        .selectFrom('items')
        .select(['id', 'counts_as', 'targets'])
        .where('user_id', '=', user.id)
        .where((eb) => eb.or([eb('counts_as', '<>', eb.ref('id')), eb('targets', '<>', NONE)]))
        .execute();
    const stored = new Map(marked.map((row) => [row.id, row]));
    const ids = new Set([...stored.keys(), ...pieces.byId.keys(), ...[...pieces.aliases].flat()]);
    const differing = [...ids].filter((id) => {
        const [row, next] = [stored.get(id) ?? blankItem(user.id, id), wanted(id)];
        return row.counts_as !== next.counts_as || row.targets !== next.targets;
    });
    return changeItems(change, differing, (row) => ({ ...row, ...wanted(row.id) }));
}

export async function itemsPractisedAfter({ trx, user }: UserChange, day: number): Promise<string[]> {
    const own = trx.selectFrom('items').select('counts_as').where('user_id', '=', user.id);
    return (await own.where('last_day', '>', day).execute()).map((row) => row.counts_as);
}

/** A look-up of the histories of these canonical ids for these users, from one query. */
export async function readItemHistories(
    db: Db,
    userIds: readonly string[],
    itemIds: readonly string[],
): Promise<(userId: string, itemId: string) => ItemHistory> {
    const query = db.selectFrom('items').selectAll().where('user_id', 'in', userIds).where('counts_as', 'in', itemIds);
    const members = new Map<string, ItemRow[]>();
    for (const row of userIds.length > 0 && itemIds.length > 0 ? await query.execute() : []) {
        const key = `${row.user_id} ${row.counts_as}`;
        members.set(key, [...(members.get(key) ?? []), row]);
    }
    return (userId, id) => {
        const rows = members.get(`${userId} ${id}`) ?? [];
        const days: ItemDay[] = daysOfCells(rows.map(({ cells }) => JSON.parse(cells)));
        return { id, days, targets: JSON.parse(rows.find((row) => row.id === id)?.targets ?? NONE) };
    };
}

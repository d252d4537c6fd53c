import type { Entry } from '@/src/domain/contract/entries';
import { toDateKey } from '@/src/domain/dates/calendar';
import { sharesOf } from '@/src/domain/log/shares';
import { resolvePieces } from '@/src/domain/pieces/resolvePieces';

import { entriesOn } from './facts';
import { changeItems, NO_TARGETS, readItems, shiftItems } from './items';
import { type CanonicalId, collectShifts, type ItemShifts, minuteDays, tempoDays } from './itemShifts';
import type { UserChange } from '../users/change';
import { unpackTotals } from '../users/packedTotals';
import { readRecords } from '../users/records';

/** The links that are kept count for just what they did. */
function withOnlyLinks(entry: Entry, keep: (id: string) => boolean): Entry {
    const dropped = entry.parts ? sharesOf(entry).filter(({ timed, exerciseId }) => timed && !keep(exerciseId)) : [];
    const minutes = dropped.reduce((left, share) => left - share.minutes, entry.minutes);
    return { ...entry, minutes, exerciseIds: entry.exerciseIds.filter(keep) };
}

/** Minutes that an entry gives to two merged items count once, so their sums cannot just be added or parted. */
async function recount(change: UserChange, moved: Set<string>, was: CanonicalId, now: CanonicalId): Promise<string[]> {
    const days = new Set<number>();
    for (const { minutes, tempos } of await readItems(change, [...new Set([...moved].map(was))])) {
        for (const { day } of minuteDays(unpackTotals(minutes)).concat(tempoDays(unpackTotals(tempos)))) days.add(day);
    }
    const affected = new Set([...moved].flatMap((id) => [was(id), now(id)]));
    const changed: string[][] = [];
    for await (const page of entriesOn(change, [...days].map(toDateKey))) {
        const shifts: ItemShifts = new Map();
        for (const whole of page.filter(({ exerciseIds }) => exerciseIds.some((id) => moved.has(id)))) {
            const entry = withOnlyLinks(whole, (id) => affected.has(was(id)));
            collectShifts(shifts, entry, -1, was);
            collectShifts(shifts, entry, 1, now);
        }
        changed.push(await shiftItems(change, shifts));
    }
    return changed.flat();
}

/**
 * Copies what each piece counts as, and its targets, so that a change of entries need not read the pieces.
 * Gives the ids whose history has changed.
 */
export async function followPieces(change: UserChange): Promise<string[]> {
    const { trx, user } = change;
    const { byId, aliases, canonicalId, targetsOf } = resolvePieces(await readRecords(trx, user.id, 'pieces'));
    const marked = await trx
        .selectFrom('items')
        .select(['id', 'counts_as', 'targets'])
        .where('user_id', '=', user.id)
        .where((eb) => eb.or([eb('counts_as', '<>', eb.ref('id')), eb('targets', '<>', NO_TARGETS)]))
        .execute();
    const stored = new Map(marked.map((row) => [row.id, row]));
    const countedAs: CanonicalId = (id) => stored.get(id)?.counts_as ?? id;
    const targets = (id: string): string => JSON.stringify(targetsOf(id));

    const ids = [...new Set([...stored.keys(), ...byId.keys(), ...[...aliases].flat()])];
    const moved = new Set(ids.filter((id) => countedAs(id) !== canonicalId(id)));
    const differing = ids.filter((id) => moved.has(id) || targets(id) !== (stored.get(id)?.targets ?? NO_TARGETS));
    return [
        ...(await recount(change, moved, countedAs, canonicalId)),
        ...(await changeItems(change, differing, (row) => ({
            ...row,
            counts_as: canonicalId(row.id),
            targets: targets(row.id),
        }))),
    ];
}

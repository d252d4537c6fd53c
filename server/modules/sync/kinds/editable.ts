import { isDeepStrictEqual } from 'node:util';

import type { FieldProblem } from '@/src/domain/contract/fields';
import { type Deletion, isDeletion } from '@/src/domain/contract/rows';
import type { EditRules } from '@/src/domain/sync/kinds';
import { mergeRow } from '@/src/domain/sync/merge';
import { stampOf, stampsOf, type Versioned, withStamps } from '@/src/domain/sync/stamps';

import { checked, correctIfDiffering, type Handler, type Unchecked, type Verdicts } from './handler';
import type { UserChange } from '../../users/change';
import { clampStamp, hasReceipt, receiptFor, type Receipts, withReceipts } from '../../users/replays';

export interface Held<Row> {
    row: Row | Deletion;
    receipts: Receipts;
}

export type Edit<Row> = Held<Row> & { was?: Row | Deletion };

/** Where the rows of an editable kind are kept. */
export interface RowStore<Row> {
    read(change: UserChange, ids: string[]): Promise<Held<Row>[]>;
    write(change: UserChange, edits: Edit<Row>[]): Promise<void>;
    /** How many are not deleted. Only a kind with a limit needs it. */
    count?(change: UserChange): Promise<number>;
}

/** An edit names the texts that it knowingly replaces. The server uses the list, and does not keep it. */
type Pushed = Versioned & { replacedNotes?: number[] };

function liveRow<Row extends object>(held: Held<Row> | undefined): Row | undefined {
    return held && !isDeletion(held.row) ? (held.row as Row) : undefined;
}

function without<Row extends object>(row: Row, fields: readonly string[]): Row {
    return Object.fromEntries(Object.entries(row).filter(([field]) => !fields.includes(field))) as Row;
}

/** A push for a row that the server holds need carry only the fields that it changes. */
function checkEdit<Row extends Pushed>(
    { schema, deletionSchema, fields, check }: EditRules<Row>,
    sent: Unchecked,
    stored: Row | undefined,
    verdicts: Verdicts,
): Row | Deletion | undefined {
    if (isDeletion(sent)) return checked(deletionSchema, sent, verdicts);
    const rest = stored && without(stored, ['updatedAt', 'stamps', 'otherNotes']);
    const whole = checked(schema, { ...rest, ...sent }, verdicts);
    const problem = whole && check?.(whole, stored);
    if (problem) verdicts.reject(sent, problem);
    if (!whole || problem) return undefined;
    return without(whole, stored ? fields.filter((field) => sent[field] === undefined) : []);
}

/**
 * Merging is safe to repeat, with two exceptions that leave receipts: a stamp from the future would be clamped to
 * a later time and win again, and a rewritten note would meet its successor as a false conflict.
 */
function take<Row extends Pushed>(
    rules: EditRules<Row>,
    held: Held<Row> | undefined,
    sent: Row | Deletion,
    now: number,
): Held<Row> {
    const receipts = held?.receipts ?? null;
    const clamp = (stamp: number): number => clampStamp(stamp, now, held?.row.updatedAt);
    const rewrites = Boolean((sent as Pushed).replacedNotes?.length);
    const updatedAt = clamp(sent.updatedAt);
    if (!receipts && !rewrites && updatedAt === sent.updatedAt)
        return { row: mergeRow(rules, held?.row, sent), receipts };

    const rowReceipt = receiptFor(sent.updatedAt, sent);
    if (held && hasReceipt(receipts, rowReceipt)) return held;
    const fieldReceipt = (field: string): string =>
        receiptFor(stampOf(sent, field), [field, sent[field as keyof typeof sent]]);
    const repeated = liveRow(held) ? rules.fields.filter((field) => hasReceipt(receipts, fieldReceipt(field))) : [];
    const fresh = without(sent, repeated);
    const stamps = Object.entries(stampsOf(fresh, rules.fields));
    const risky = stamps.filter(([field, stamp]) => clamp(stamp) !== stamp || (rewrites && field === 'note'));
    const clamped = withStamps(fresh, Object.fromEntries(stamps.map(([field, at]) => [field, clamp(at)])), updatedAt);
    return {
        row: mergeRow(rules, held?.row, clamped),
        receipts: withReceipts(receipts, [
            ...(updatedAt === sent.updatedAt ? [] : [rowReceipt]),
            ...risky.map(([field]) => fieldReceipt(field)),
        ]),
    };
}

const accountFull = (limit: number): FieldProblem => ({
    field: 'id',
    message: `An account holds up to ${limit.toLocaleString('en')} of these. Delete some to make room.`,
});

/** The handler of any kind that merges field by field. */
export function editableHandler<Row extends Pushed>(rules: EditRules<Row>, store: RowStore<Row>): Handler {
    return async (change, sentRows, verdicts) => {
        const ids = sentRows.flatMap(({ id }) => rules.schema.shape.id.safeParse(id).data ?? []);
        const stored = ids.length > 0 ? await store.read(change, ids) : [];
        const before = new Map(stored.map((held) => [held.row.id, held]));
        const after = new Map(before);
        const { limit = Infinity } = rules;
        let room = limit - ((await store.count?.(change)) ?? 0);

        for (const unchecked of sentRows) {
            const held = after.get(unchecked.id as string);
            const sent = checkEdit(rules, unchecked, liveRow(held), verdicts);
            if (!sent) continue;
            const taken = take(rules, held, sent, change.now);
            const added = Number(liveRow(taken) !== undefined) - Number(liveRow(held) !== undefined);
            if (added > 0 && room <= 0) {
                verdicts.reject(unchecked, accountFull(limit));
                continue;
            }
            if (!verdicts.fits(held?.row, taken.row)) continue;
            room -= added;
            after.set(sent.id, taken);
            correctIfDiffering(without(unchecked, ['replacedNotes']), taken.row, verdicts);
        }

        const edits = [...after]
            .filter(([id, held]) => !isDeepStrictEqual(held, before.get(id)))
            .map(([id, held]) => ({ ...held, was: before.get(id)?.row }));
        if (edits.length > 0) await store.write(change, edits);
    };
}

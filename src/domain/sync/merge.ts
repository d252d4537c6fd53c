import { stampOf, stampsOf, type Versioned, withStamps } from './stamps';
import { type Deletion, isDeletion } from '../contract/rows';

export interface MergeRules<Row> {
    /** The fields that an edit can change. Any other keeps its first value. */
    fields: readonly string[];
    /** What a kind adds once its fields are merged. */
    afterMerge?(merged: Row, stored: Row | undefined, incoming: Row): Row;
}

/** Whether the incoming value of a field is the later one. Equal stamps are settled by value. */
export function prevails<Row extends Versioned>(incoming: Row, stored: Row, field: string): boolean {
    const [offered, held] = [incoming[field as keyof Row], stored[field as keyof Row]];
    if (offered === undefined || held === undefined) return offered !== undefined;
    const lead = stampOf(incoming, field) - stampOf(stored, field);
    return lead === 0 ? JSON.stringify(offered) > JSON.stringify(held) : lead > 0;
}

function mergeFields<Row extends Versioned>(fields: readonly string[], stored: Row, incoming: Row): Row {
    const merged = { ...stored };
    const stamps = stampsOf(stored, fields);
    for (const field of fields.filter((name) => prevails(incoming, stored, name))) {
        merged[field as keyof Row] = incoming[field as keyof Row];
        stamps[field] = stampOf(incoming, field);
    }
    return withStamps(merged, stamps, Math.max(stored.updatedAt, incoming.updatedAt));
}

/**
 * The row that the server keeps after a push. Each field takes its latest value, and one that the push does not
 * carry is left alone. Between an edit and a deletion the later wins, and on equal stamps the deletion.
 */
export function mergeRow<Row extends Versioned>(
    { fields, afterMerge = (merged) => merged }: MergeRules<Row>,
    stored: Row | Deletion | undefined,
    incoming: Row | Deletion,
): Row | Deletion {
    if (isDeletion(incoming)) return stored && stored.updatedAt > incoming.updatedAt ? stored : incoming;
    const edit = incoming as Row;
    if (stored && !isDeletion(stored)) return afterMerge(mergeFields(fields, stored as Row, edit), stored as Row, edit);
    if (stored && stored.updatedAt >= edit.updatedAt) return stored;
    return afterMerge(withStamps(edit, stampsOf(edit, fields), edit.updatedAt), undefined, edit);
}

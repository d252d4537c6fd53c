import * as z from 'zod';

import { idField, instantField } from './fields';

/** What every row that merges field by field has, beside its id and its content. */
export const versionShape = {
    updatedAt: instantField,
    /** When each field last changed. It counts only if its latest is `updatedAt`; otherwise all changed then. */
    stamps: z.record(z.string().max(32), instantField).optional(),
};

export const deletionSchema = z.object({ id: idField, deleted: z.literal(true), updatedAt: instantField });

export type Deletion = z.output<typeof deletionSchema>;

export function isDeletion<Row extends object>(row: Row): row is Extract<Row, { deleted: true }> {
    return 'deleted' in row && row.deleted === true;
}

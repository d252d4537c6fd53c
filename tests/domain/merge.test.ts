import fc from 'fast-check';

import { EDIT_RULES } from '@/src/domain/sync/kinds';
import { mergeRow } from '@/src/domain/sync/merge';
import { stampOf } from '@/src/domain/sync/stamps';

const merge = (stored, incoming) => mergeRow(EDIT_RULES.entries, stored, incoming);
const updatedAt = fc.integer({ min: 1, max: 3 });
const base = { id: 'a', date: '2027-01-06', minutes: 5, note: '', exerciseIds: [], source: 'manual', createdAt: 1 };
const values = { minutes: fc.nat(2), note: fc.constantFrom('', 'x', 'y') };

test('of whole rows and deletions the same one wins whatever the order of arrival, ties included', () => {
    const row = fc.oneof(
        fc.record({ updatedAt, ...values }).map((edit) => ({ ...base, ...edit })),
        updatedAt.map((stamp) => ({ id: 'a', deleted: true, updatedAt: stamp })),
    );
    fc.assert(
        fc.property(fc.array(row, { minLength: 1 }), (rows) => {
            const winner = rows.reduce(merge, undefined);
            expect(rows.reduceRight(merge, undefined)).toEqual(winner);
            expect(winner.updatedAt).toBe(Math.max(...rows.map((one) => one.updatedAt)));
        }),
        { seed: 51, numRuns: 300 },
    );
});

test('each field ends with its own latest edit, in any order and however often an edit is repeated', () => {
    const edit = fc.record({ id: fc.constant('a'), updatedAt, ...values }, { requiredKeys: ['id', 'updatedAt'] });
    fc.assert(
        fc.property(fc.array(edit), (edits) => {
            const first = { ...base, updatedAt: 0 };
            const merged = edits.reduce(merge, first);
            expect([...edits, merged, ...edits].reduceRight(merge, first)).toEqual(merged);
            for (const field of ['minutes', 'note']) {
                const touching = [first, ...edits].filter((one) => field in one);
                const latest = Math.max(...touching.map((one) => one.updatedAt));
                expect(stampOf(merged, field)).toBe(latest);
                expect(touching).toContainEqual(expect.objectContaining({ updatedAt: latest, [field]: merged[field] }));
            }
        }),
        { seed: 52, numRuns: 300 },
    );
});

test('stamps that a writer has merely echoed do not date its edit', () => {
    const stored = merge({ ...base, updatedAt: 1 }, { id: 'a', note: 'x', updatedAt: 2 });
    expect(merge(stored, { ...stored, minutes: 1, updatedAt: 3 })).toEqual({
        ...base,
        minutes: 1,
        note: 'x',
        updatedAt: 3,
    });
});

test('an edit cannot change the source', () => {
    const stored = { ...base, updatedAt: 1 };
    expect(merge(stored, { ...stored, source: 'trainer', minutes: 6, updatedAt: 2 })).toMatchObject({
        source: 'manual',
        minutes: 6,
    });
});

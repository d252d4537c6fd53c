import fc from 'fast-check';

import { mergeEntry } from '@/src/domain/sync/mergeEntry';

const updatedAt = fc.integer({ min: 1, max: 3 });
const fixed = { id: 'a', date: '2027-01-06', exerciseIds: [], source: 'manual', createdAt: 1 };
const row = fc.oneof(
    fc
        .record({ updatedAt, minutes: fc.nat(2), note: fc.constantFrom('', 'x', 'y') })
        .map((edit) => ({ ...fixed, ...edit })),
    updatedAt.map((stamp) => ({ id: 'a', deleted: true, updatedAt: stamp })),
);

test('the same row wins whatever the order of arrival, ties included', () => {
    fc.assert(
        fc.property(fc.array(row, { minLength: 1 }), (rows) => {
            const winner = rows.reduce(mergeEntry, undefined);
            expect(rows.reduceRight(mergeEntry, undefined)).toEqual(winner);
            expect(winner.updatedAt).toBe(Math.max(...rows.map((one) => one.updatedAt)));
        }),
        { seed: 51, numRuns: 300 },
    );
});

test('an edit cannot change the source', () => {
    const stored = { ...fixed, minutes: 5, note: '', updatedAt: 1 };
    expect(mergeEntry(stored, { ...stored, source: 'trainer', minutes: 6, updatedAt: 2 })).toMatchObject({
        source: 'manual',
        minutes: 6,
    });
});

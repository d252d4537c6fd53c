import fc from 'fast-check';

import { selectItemIndex } from '@/src/db/pieces/itemIndex';
import { accountReducer } from '@/src/db/store/accountState';
import { rowsWritten } from '@/src/db/store/tables';

import { generateHistory, generatePieces } from '../support/history';

const TODAY = '2027-01-06';
const pieces = generatePieces(4);
const pool = generateHistory({ entries: 30, days: 10, today: TODAY, pieces });
const write = (state, rows) => accountReducer(state, rowsWritten(rows));
const gone = (id) => ({ id, deleted: true, updatedAt: 1 });

test('after any edits, merges and deletions the index equals one built from scratch', () => {
    const [anEntry, aPiece] = [fc.constantFrom(...pool), fc.constantFrom(...pieces)];
    const change = fc.oneof(
        {
            weight: 3,
            arbitrary: fc.tuple(anEntry, anEntry).map(([{ id }, content]) => ({ entries: [{ ...content, id }] })),
        },
        anEntry.map(({ id }) => ({ entries: [gone(id)] })),
        fc.tuple(aPiece, aPiece).map(([piece, { id }]) => ({ pieces: [{ ...piece, mergedInto: id }] })),
        aPiece.map(({ id }) => ({ pieces: [gone(id)] })),
    );
    fc.assert(
        fc.property(fc.array(change), (changes) => {
            let state = write(undefined, { pieces, entries: pool.slice(0, 15) });
            for (const rows of changes) {
                selectItemIndex(state);
                state = write(state, rows);
            }
            expect(selectItemIndex(state)).toEqual(selectItemIndex({ ...state, identity: {} }));
        }),
        { seed: 43, numRuns: 150 },
    );
});

test('an entry without parts counts in full for each of its links', () => {
    const entries = generateHistory({ entries: 200, days: 60, today: TODAY });
    const index = selectItemIndex(write(undefined, { entries }));
    expect(new Set(index.keys())).toEqual(new Set(entries.flatMap(({ exerciseIds }) => exerciseIds)));
    index.forEach(({ minutes }, id) => {
        const linked = entries.filter(({ exerciseIds }) => exerciseIds.includes(id));
        expect(minutes).toBe(linked.reduce((sum, entry) => sum + entry.minutes, 0));
    });
});

test('a save leaves the practice of other items as it is, and a new piece the whole index', () => {
    const before = write(undefined, { pieces, entries: pool });
    const index = selectItemIndex(before);
    expect(selectItemIndex(write(before, { pieces: generatePieces(1, 2) }))).toBe(index);
    const after = selectItemIndex(write(before, { entries: [{ ...pool[0], id: 'new', exerciseIds: [pieces[0].id] }] }));
    expect(pieces.map(({ id }) => after.get(id) === index.get(id))).toEqual([false, true, true, true]);
});

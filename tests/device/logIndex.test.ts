import fc from 'fast-check';

import { newestEntries, selectLog } from '@/src/db/log/logIndex';
import { searchLog } from '@/src/db/log/logSearch';
import { accountReducer } from '@/src/db/store/accountState';
import { rowsWritten } from '@/src/db/store/tables';
import { addDays } from '@/src/domain/dates/calendar';
import { totalsOf } from '@/src/domain/log/dayTotals';

import { generateHistory } from '../support/history';

const TODAY = '2027-01-06';
const pool = generateHistory({ entries: 40, days: 12, today: TODAY });
const write = (state, entries) => accountReducer(state, rowsWritten({ entries }));
const idsOf = (entries) => [...entries].map(({ id }) => id);

test('after any run of changes the index equals one built from scratch', () => {
    const change = fc
        .tuple(fc.constantFrom(...pool), fc.option(fc.constantFrom(...pool), { freq: 4 }))
        .map(([{ id }, content]) => (content ? { ...content, id } : { id, deleted: true, updatedAt: 1 }));
    fc.assert(
        fc.property(fc.array(fc.array(change)), (batches) => {
            let state;
            const latest = new Map();
            for (const batch of batches) {
                state = write(state, batch);
                batch.forEach((row) => latest.set(row.id, row));
                const live = [...latest.values()].filter((row) => !row.deleted);
                live.sort(
                    (a, b) => b.date.localeCompare(a.date) || b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1),
                );
                const log = selectLog(state);
                expect(idsOf(newestEntries(log))).toEqual(idsOf(live));
                expect(log.entryCount).toBe(live.length);
                expect([...log.totals.days, ...log.totals.minutes]).toEqual([
                    ...totalsOf(live).days,
                    ...totalsOf(live).minutes,
                ]);
            }
        }),
        { seed: 21 },
    );
});

test('search and filters find what a plain filter finds', () => {
    const log = selectLog(write(undefined, pool));
    const date = fc.integer({ min: -13, max: 1 }).map((offset) => addDays(TODAY, offset));
    const filters = fc.record(
        {
            source: fc.constantFrom('manual', 'timer'),
            item: fc.constantFrom(...pool.flatMap((entry) => entry.exerciseIds)),
            from: date,
            to: date,
        },
        { requiredKeys: [] },
    );
    fc.assert(
        fc.property(filters, fc.subarray(['ghost', 'click', 'bossa']), (filter, terms) => {
            const { source, item, from = '0', to = '9' } = filter;
            const expected = [...newestEntries(log)].filter(
                (entry) =>
                    (!source || entry.source === source) &&
                    (!item || entry.exerciseIds.includes(item)) &&
                    entry.date >= from &&
                    entry.date <= to &&
                    terms.every((term) => entry.note.toLowerCase().includes(term)),
            );
            const found = searchLog(log, terms, filter);
            expect(found.days.flatMap(({ entries }) => entries)).toEqual(expected);
            expect(found.minutes).toBe(expected.reduce((sum, { minutes }) => sum + minutes, 0));
        }),
        { seed: 22, numRuns: 300 },
    );
});

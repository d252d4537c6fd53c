import fc from 'fast-check';
import Papa from 'papaparse';

import { sharesOf } from '@/src/domain/log/shares';
import { NO_CHOICES, withRole } from '@/src/domain/transfer/choices';

import { A, B, C, choices, read, say } from './support';

test('every cell of a sheet ends up in an entry, or in a column or row that is named as left out', async () => {
    const word = fc.stringMatching(/^[b-df-hj-np-tv-z]{3}[aeiou]{2}k( [a-z]{4}x)?$/);
    const number = (min, max) => fc.integer({ min, max }).map(String);
    const anything = fc.oneof(
        word,
        number(1, 999),
        word.map((text) => `${text}, "${text}"\n2`),
        fc.constant('y'.repeat(90)),
    );
    const KINDS = {
        Song: word,
        'What I did': word,
        Notes: anything,
        Comment: anything,
        Style: word,
        BPM: number(10, 420),
        'Max BPM': number(60, 200),
        Folder: fc.constantFrom('Rock', 'Jazz'),
        Mood: number(1, 5),
        Hands: number(1, 40),
        Feet: number(1, 40),
        Source: fc.constantFrom('timer', 'manual'),
        '': word,
    };
    const sheets = fc.shuffledSubarray(Object.keys(KINDS)).chain((names) => {
        const cell = (usual) =>
            fc.oneof({ weight: 6, arbitrary: usual }, { weight: 2, arbitrary: fc.constant('') }, anything);
        const row = fc.tuple(
            cell(fc.constantFrom(A, B, C)),
            cell(number(11, 90)),
            ...names.map((name) => cell(KINDS[name])),
        );
        return fc.tuple(fc.constant(['Date', 'Minutes', ...names]), fc.array(row, { minLength: 1, maxLength: 8 }));
    });
    const userRole = fc.constantFrom('piece', 'folder', 'tempo', 'topic', 'note', 'detail', 'leftOut');
    let checked = 0;

    await fc.assert(
        fc.asyncProperty(
            sheets,
            fc.nat(),
            fc.array(fc.tuple(fc.nat(), userRole), { maxLength: 3 }),
            async ([header, others], pick, changes) => {
                const rows = [[A, '25', ...header.slice(2).map(() => '')], ...others];
                const text = Papa.unparse([header, ...rows]);
                const answers = { durationColumns: 'columns 1', durationUnit: 'minutes', runningTotal: 'ownLength' };
                let chosen = NO_CHOICES;
                const settle = async () => {
                    const result = await read(text, answers, chosen);
                    if (result.kind !== 'question') return result;
                    answers[result.topic] = choices(result)[pick % result.choices.length];
                    return settle();
                };
                let result = await settle();
                for (const [place, role] of header.length > 2 ? changes : []) {
                    chosen = withRole(chosen, result.columns, 2 + (place % (header.length - 2)), role);
                    result = await settle();
                }

                const { plan, columns, skipped, shortened } = result;
                const named = new Set([...skipped.map(({ row }) => row), ...shortened]);
                rows.forEach((cells, index) => {
                    const entry = plan.fresh.find(({ row }) => row === index + 2);
                    if (named.has(index + 2) || !cells.some(Boolean)) return;
                    // A date on a row of its own heads the rows below it.
                    if (!entry) return expect(cells.slice(1).join('')).toBe('');
                    const folders = sharesOf(entry).map(
                        ({ exerciseId }) => plan.records.pieces.find(({ id }) => id === exerciseId)?.folder,
                    );
                    const held = `${say(entry, plan.titleOf)} ${folders} ${entry.source}`;
                    cells.forEach((cell, column) => {
                        if (columns[column].role === 'leftOut') return;
                        // A list of titles is kept as its titles.
                        for (const part of cell.split(/[,"\n]/)) expect(held).toContain(part.trim());
                        checked += Number(cell !== '');
                    });
                });
            },
        ),
        { seed: 15, numRuns: 500 },
    );
    expect(checked).toBeGreaterThan(3000);
});

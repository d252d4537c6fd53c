import fc from 'fast-check';

import { inEnglish } from '@/src/domain/transfer/messages';

import { applied, entry, lines, read, say } from './support';

const [A, B, C] = ['2026-05-20', '2026-05-21', '2026-05-22'];
const file = (...rows) => lines('Date,Minutes,Piece,BPM,Note', ...rows);
const holding = async (text) => applied(await read(text));

/** The numbers of new, completed and already there, and then the log. */
async function importing(text, held, answers = {}) {
    const result = await read(text, answers, { held });
    if (result.kind !== 'preview') return result.topic;
    const { fresh, completed, alreadyThere, titleOf } = result.plan;
    const log = applied(result, held).entries.map((each) => say(each, titleOf));
    return [`${fresh.length} ${completed.length} ${alreadyThere.length}`, ...log];
}

describe('a corrected file', () => {
    test.each([
        ['a note is added', `${A},20,Jig,,`, `${A},20,Jig,,Loose`, `${A} 20 [Jig] Loose`],
        ['a note grows', `${A},20,,,Loose`, `${A},20,,,"Loose, but even"`, `${A} 20 Loose, but even`],
        [
            'a note is mended',
            `${A},20,,,Gohst notes too loud`,
            `${A},20,,,Ghost notes too loud`,
            `${A} 20 Ghost notes too loud`,
        ],
        ['a piece and its tempo are added', `${A},20,,,Loose`, `${A},20,Jig,90,`, `${A} 20 [Jig @90] Loose`],
        ['a name is mended', `${A},20,Paradidle,90,`, `${A},20,Paradiddle,,`, `${A} 20 [Single Paradiddle]`],
        [
            'a name is replaced under the same note',
            `${A},20,Dbls,,Even`,
            `${A},20,Doubles,,Even`,
            `${A} 20 [Double Stroke Open Roll] Even`,
        ],
    ])('completes the entry when %s', async (_, first, second, expected) => {
        const held = await holding(file(first));
        expect(await importing(file(second), held)).toEqual(['0 1 0', expected]);
        const after = applied(await read(file(second), {}, { held }), held);
        for (const again of [first, second]) expect(await importing(file(again), after)).toEqual(['0 0 1', expected]);
    });

    test.each([
        ['its note', `${A},20,Jig,90,Tight`, `${A} 20 [Jig @90] Loose\nTight`],
        ['its piece and note', `${A},20,Reel,,Tight`, `${A} 20 [Reel] Loose\nTight`],
        ['its tempo', `${A},20,Jig,95,Loose`, `${A} 20 [Jig @95] Loose`],
        ['its minutes', `${A},35,Jig,90,Loose`, `${A} 35 [Jig @90] Loose`],
        ['its date', `${B},20,Jig,90,Loose`, `${B} 20 [Jig @90] Loose`],
    ])('is asked about when a row differs in %s', async (_, row, corrected) => {
        const others = ['2026-05-01,5,,,', `${C},5,,,`];
        const held = await holding(file(`${A},20,Jig,90,Loose`, ...others));
        const text = file(row, ...others);
        expect(await importing(text, held)).toBe('doubtfulRows');
        expect((await importing(text, held, { doubtfulRows: 'corrections' })).slice(0, 2)).toEqual([
            '0 1 2',
            corrected,
        ]);
        expect((await importing(text, held, { doubtfulRows: 'morePractice' })).slice(0, 2)).toEqual([
            '1 0 2',
            `${A} 20 [Jig @90] Loose`,
        ]);
    });

    test('shows both versions when it asks', async () => {
        const { text } = await read(file(`${A},35,Jig,,`), {}, { held: await holding(file(`${A},20,Jig,,`)) });
        expect(inEnglish(text)).toContain(`The file says “${A}, 35 min, Jig”, and your log “${A}, 20 min, Jig”`);
    });

    test('finds an entry whose date and minutes were edited in the app, and keeps those edits', async () => {
        const held = await holding(file(`${A},20,,,`));
        Object.assign(held.entries[0], { date: B, minutes: 25 });
        expect(await importing(file(`${A},20,,,`), held)).toEqual(['0 0 1', `${B} 25`]);
        expect(await importing(file(`${A},20,,,Loose`), held)).toEqual(['0 1 0', `${B} 25 Loose`]);
    });

    test('finds a piece that was renamed', async () => {
        const held = await holding(file(`${A},20,Jig,,`));
        held.pieces[0].title = 'Slip jig';
        expect(await importing(file(`${A},20,Jig,,`, `${B},5,jig,,`), held)).toEqual([
            '1 0 1',
            `${A} 20 [Slip jig]`,
            `${B} 5 [Slip jig]`,
        ]);
    });

    test('lists a row that its entry has no room for', async () => {
        const held = { entries: [entry({ note: 'x'.repeat(499) })] };
        const { skipped, plan } = await read(file(`${A},20,,,Loose`), { doubtfulRows: 'corrections' }, { held });
        expect([skipped[0].reason.code, plan.fresh, plan.completed]).toEqual(['noRoom', [], []]);
    });
});

describe('entries that were typed in the app', () => {
    test('gain what a row adds, and are never mended unasked', async () => {
        const held = { entries: [entry({ note: 'Page 12 slowly' })] };
        expect(await importing(file(`${A},20,Jig,,`), held)).toEqual(['0 1 0', `${A} 20 [Jig] Page 12 slowly`]);
        expect(await importing(file(`${A},20,,,Page 13 slowly`), held)).toBe('doubtfulRows');
        expect((await importing(file(`${A},25,,,Page 12 slowly`), held))[0]).toBe('1 0 0');
    });

    test('each account for one row, and a bare row does not take the match of a fuller one', async () => {
        const twins = file(`${A},20,,,`, `${A},20,,,`);
        expect((await importing(twins, { entries: [entry()] }))[0]).toBe('1 0 1');
        const held = { entries: [entry({ note: 'Loose' })] };
        expect(await importing(file(`${A},20,,,`, `${A},20,Jig,,Loose`), held)).toEqual([
            '1 1 0',
            `${A} 20 [Jig] Loose`,
            `${A} 20`,
        ]);
    });
});

test('whatever was imported before, a second import of a file adds nothing, and no id is used twice', async () => {
    const row = fc.tuple(
        fc.constantFrom(A, B),
        fc.constantFrom(20, 30),
        fc.constantFrom('', 'Jig', 'Jigs', 'Reel'),
        fc.constantFrom('', 90),
        fc.constantFrom('', 'Loose', 'Tight'),
    );
    const files = fc
        .array(row, { minLength: 1, maxLength: 6 })
        .map((rows) => file(...rows.map((cells) => cells.join())));
    await fc.assert(
        fc.asyncProperty(
            fc.array(files, { minLength: 1, maxLength: 3 }),
            fc.constantFrom('corrections', 'morePractice'),
            async (texts, doubtfulRows) => {
                let held = { entries: [], pieces: [] };
                for (const text of texts) held = applied(await read(text, { doubtfulRows }, { held }), held);
                expect(new Set(held.entries.map(({ id }) => id)).size).toBe(held.entries.length);
                expect((await read(texts.at(-1), { doubtfulRows }, { held })).plan.fresh).toEqual([]);
            },
        ),
        { seed: 15, numRuns: 1500 },
    );
});

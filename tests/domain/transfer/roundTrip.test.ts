import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import Papa from 'papaparse';

import { CATALOGUE } from '@/src/domain/catalogue';
import { ENTRY_SOURCES, entrySchema } from '@/src/domain/contract/entries';
import { toDateKey, toDay } from '@/src/domain/dates/calendar';
import { itemTitle } from '@/src/domain/pieces/items';
import { resolvePieces, titleKey } from '@/src/domain/pieces/resolvePieces';
import { checkParts } from '@/src/domain/sync/entryRules';
import { inEnglish } from '@/src/domain/transfer/messages';

import { brief, choices, csvOf, entry, piece, read, say, TODAY } from './support';

const SEEDED = { seed: 7, numRuns: 400 };
const NASTY = [...'\'"=+-@ \t\r\n,;|6/\uFEFF\uFFFD\u2060\u00A0\u2028🥁é#', '\r\n', ', "', '\n2026-05-20,5,x'];

const note = fc.oneof(
    fc.string({ unit: fc.constantFrom(...NASTY), maxLength: 8 }),
    fc.string({ unit: 'binary' }).filter((text) => !text.includes('\0')),
);
const title = fc
    .oneof(
        note,
        fc.constantFrom(
            'Flam',
            'Paradiddles',
            'Jig (5 min)',
            '#one',
            'Practice',
            '1999',
            'Total',
            'Jig @ 90',
            'Jig 999 bpm',
        ),
    )
    .map((text) => text.trim())
    .filter(Boolean);
const figure = (min, max) => fc.option(fc.integer({ min, max }), { nil: undefined });
const log = fc.uniqueArray(title, { selector: titleKey, maxLength: 4 }).chain((titles) => {
    const pieces = titles.map((each) => piece(each));
    const ids = [...pieces.map(({ id }) => id), CATALOGUE[0].id, 'flam', 'three-three-two', 'from-a-newer-app'];
    const link = fc.record({ exerciseId: fc.constantFrom(...ids), minutes: figure(1, 10), bpm: figure(20, 400) });
    const entries = fc.record({
        date: fc.integer({ min: toDay('1900-01-01'), max: toDay(TODAY) }).map(toDateKey),
        minutes: fc.integer({ min: 80, max: 600 }),
        note,
        parts: fc.uniqueArray(link, { selector: ({ exerciseId }) => exerciseId }),
        source: fc.constantFrom(...ENTRY_SOURCES),
    });
    return fc.array(entries, { minLength: 1 }).map((rows) => ({
        pieces,
        entries: rows.map((row) => entry({ ...row, exerciseIds: row.parts.map(({ exerciseId }) => exerciseId) })),
    }));
});

describe('the CSV export', () => {
    test('then import gives the same log and pieces, and adds nothing to its own account', async () => {
        await fc.assert(
            fc.asyncProperty(log, fc.boolean(), async (held, withNotes) => {
                const text = csvOf(held, withNotes);
                const result = await read(text);
                const titleOf = (id) => itemTitle(resolvePieces(held.pieces), id) ?? `#${id}`;
                const expected = held.entries.map((row) => ({ ...row, note: withNotes ? row.note : '' }));
                expect(brief(result)).toEqual({ entries: expected.map((row) => say(row, titleOf)), skipped: [] });
                expect(result.plan.fresh).toMatchObject(expected.map(({ note, source }) => ({ note, source })));
                const titles = (pieces) => pieces.map((each) => each.title).sort();
                expect(titles(result.plan.records.pieces)).toEqual(titles(held.pieces));
                expect((await read(text, {}, { held })).plan).toMatchObject({
                    fresh: [],
                    completed: [],
                    records: { pieces: [] },
                });
            }),
            SEEDED,
        );
    });

    test('of a log with no pieces has its five columns', () => {
        const entries = [entry({ note: 'Slow, then "fast"\nagain', exerciseIds: ['flam'], source: 'timer' })];
        expect(csvOf({ entries })).toBe(
            '\uFEFFDate,Minutes,Note,Exercises,Source\r\n2026-05-20,20,"Slow, then ""fast""\nagain",Flam,timer\r\n',
        );
    });

    test('of version 0.1 loads', async () => {
        const text =
            '\uFEFFDate,Minutes,Note,Exercises,Source\r\n' +
            '2026-05-20,35,"\'=6/8, ""slow""\nthen; fast","Flam; Three, Three, Two",timer\r\n2026-05-21,2,,,manual\r\n';
        expect((await read(text)).plan.fresh).toMatchObject([
            {
                minutes: 35,
                note: '=6/8, "slow"\nthen; fast',
                exerciseIds: ['flam', 'three-three-two'],
                source: 'timer',
            },
            { minutes: 2, note: '', exerciseIds: [], source: 'manual' },
        ]);
    });

    test('keeps pieces out of the Exercises column', () => {
        const jig = piece('Jig');
        const entries = [
            entry({ exerciseIds: [jig.id, 'flam'], parts: [{ exerciseId: jig.id, minutes: 15, bpm: 90 }] }),
        ];
        expect(csvOf({ entries, pieces: [jig] })).toBe(
            '\uFEFFDate,Minutes,Note,Exercises,Source,Pieces\r\n2026-05-20,20,,Flam,manual,"Jig (15 min, 90 BPM); Flam"\r\n',
        );
    });

    test('carries folders, pins, breaks and own milestones', async () => {
        const jig = piece('Jig', { folder: 'Folk', targetBpm: 120 });
        const records = {
            pieces: [jig, piece('Old jig', { mergedInto: jig.id })],
            pins: [{ id: jig.id, text: 'Start "slow",\nthen up' }],
            breaks: [{ id: randomUUID(), date: '2026-04-02' }],
            ownMilestones: [
                { id: randomUUID(), title: 'First gig', date: '2026-05-01', badge: 'star', exerciseId: jig.id },
            ],
        };
        const result = await read(csvOf({ ...records, entries: [entry({ exerciseIds: [records.pieces[1].id] })] }));
        expect(result).toMatchObject({ skipped: [], plan: { records, fresh: [{ exerciseIds: [jig.id] }] } });
    });

    test('of an entry at every limit comes back', async () => {
        const pieces = Array.from({ length: 64 }, (_, index) => piece(`${index}\n`.padEnd(80, '"')));
        const entries = [entry({ note: `\n${'"'.repeat(499)}`, exerciseIds: pieces.map(({ id }) => id) })];
        const { plan } = await read(csvOf({ entries, pieces }));
        expect([plan.fresh[0].note, plan.fresh[0].exerciseIds.map(plan.titleOf)]).toEqual([
            entries[0].note,
            pieces.map((each) => each.title),
        ]);
    });

    test.each(['=1+1', '+1', '-1', '@A1', '\tx', '\rx', ' =1', '=1\n2', '6/8'])('keeps %j as text', (text) => {
        const own = piece('=1+1');
        const entries = [entry({ note: text, exerciseIds: [own.id] })];
        const { data } = Papa.parse(csvOf({ entries, pieces: [own] }), { newline: '\r\n' });
        expect([data[1][2], data[1][5]]).toEqual([`'${text}`, "'=1+1"]);
    });
});

test('a mangled file gives valid entries, a question that can be answered, or a refusal', async () => {
    const files = fc.oneof(
        log.map((held) => csvOf(held)),
        fc.constant('Diary\nTag;Zeit;Was\n01.02.26;1:30;"a;\nb"\n3 Mai 2026;1h 5m;c\nSumme;2:35;\n'),
        fc.constant('1/2/2026,0.5,90,a\n3/2/2026,1,80,b\n'),
        fc.constant('Day,Start,End,Pad,Kit,Task\n3 May,9:00,9:30,10,20,Jig\n,10:00,10:05,5,,Reel\n'),
        fc.constant(JSON.stringify({ formatVersion: 1, exportedAt: 5, entries: [entry(), null], pins: [3] })),
    );
    const insert = fc.oneof(
        fc.constantFrom(...NASTY, '', '\0', '9999', ':').map((text) => Buffer.from(text)),
        fc.uint8Array({ maxLength: 2 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(6), insert), { maxLength: 6 });

    await fc.assert(
        fc.asyncProperty(files, edits, fc.nat(), async (text, changes, pick) => {
            const bytes = changes.reduce((file, [place, cut, added]) => {
                const at = place % (file.length + 1);
                return Buffer.concat([file.subarray(0, at), added, file.subarray(at + cut)]);
            }, Buffer.from(text));

            const answers = {};
            let result = await read(bytes);
            while (result.kind === 'question') {
                expect(answers).not.toHaveProperty(result.topic);
                answers[result.topic] = choices(result)[pick % result.choices.length];
                result = await read(bytes, answers);
            }
            for (const { reason } of result.skipped ?? [result]) expect(inEnglish(reason)).not.toContain('“undefined');
            for (const row of result.plan?.fresh ?? [])
                expect(
                    checkParts(entrySchema.parse({ ...row, createdAt: 0, updatedAt: 0 }), undefined),
                ).toBeUndefined();
        }),
        { ...SEEDED, numRuns: 2000 },
    );
});

import { MAX_IMPORT_BYTES } from '@/src/domain/transfer/limits';
import { inEnglish } from '@/src/domain/transfer/messages';

import { brief, lines, read } from './support';

const TWO = { entries: ['2026-05-20 35 Ghost notes, légère', '2026-05-21 15 Fills'], skipped: [] };
const PLAIN = lines('Date,Minutes,Note', '2026-05-20,35,"Ghost notes, légère"', '2026-05-21,15,Fills');

describe('files as people save them', () => {
    test.each([
        ['plain', PLAIN],
        ['CRLF and a BOM', `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}\r\n`],
        ['CR alone', PLAIN.replaceAll('\n', '\r')],
        ['mixed line ends', PLAIN.replace('\n', '\r\n')],
        ['semicolons', 'sep=;\nDatum;Dauer;Notizen\n20.05.2026;35,0;Ghost notes, légère\n21.05.2026;15,0;Fills'],
        ['tabs', 'DURÉE\tDate\tCommentaire\n35\t2026-05-20\tGhost notes, légère\n15\t2026-05-21\tFills'],
        ['bars', 'Fecha|Minutos|Notas\n2026-05-20|35|Ghost notes, légère\n2026-05-21|15|Fills'],
        ['spaces', 'date, mins, notes\n2026-05-20, 35, "Ghost notes, légère"\n2026-05-21 , 15 , "Fills" '],
        ['titles and blank rows', `Day by day, minutes played\nSaved,2026-06-01\n,,\n\n${PLAIN}\n , ,\n`],
        ['no header', PLAIN.slice(PLAIN.indexOf('\n') + 1)],
        ['a note first', 'Note,Date,Minutes\n"Ghost notes, légère",2026-05-20,35\nFills,2026-05-21,15'],
    ])('%s', async (_, text) => expect(brief(await read(text))).toEqual(TWO));

    test('UTF-16 in either byte order', async () => {
        const bytes = Buffer.from(`\uFEFF${PLAIN}`, 'utf16le');
        expect(brief(await read(bytes))).toEqual(TWO);
        expect(brief(await read(bytes.swap16()))).toEqual(TWO);
    });

    test('a note of several lines in the first column', async () => {
        const result = await read('Note,Date,Minutes\n"one\ntwo",2026-05-20,35');
        expect(brief(result)).toEqual({ entries: ['2026-05-20 35 one\ntwo'], skipped: [] });
    });
});

describe('bad rows', () => {
    test('each is listed by its spreadsheet row, with the reason', async () => {
        const text = lines(
            'Date,Minutes,Note',
            '2026-05-20,35,"two\nlines"',
            '',
            '2026-04-31,10,',
            '2026-07-01,10,',
            ',10,',
            '2026-05-20,,',
            '2026-05-20,ages,',
            '2026-05-20,601,',
            `2026-05-20,10,${'x'.repeat(501)}`,
            '2026-05-20,10,nul\0',
            '2026-05-20,10,slow, then fast',
            `2026-05-20,10,${'x'.repeat(40_000)}`,
            'Date,Minutes,Note',
            'Total to 20 May 2026,45,',
            `${','.repeat(300)}x`,
            `2026-06-30,600,${'🥁'.repeat(500)}`,
        );
        expect(brief(await read(text))).toEqual({
            entries: ['2026-05-20 35 two\nlines', `2026-06-30 600 ${'🥁'.repeat(500)}`],
            skipped: [
                '4 badDate',
                '5 futureDate',
                '6 missingDate',
                '7 missingDuration',
                '8 badDuration',
                '9 badMinutes',
                '10 longNote',
                '11 badNote',
                '12 extraCells',
                '13 longRow',
                '14 repeatedHeader',
                '15 total',
                '16 longRow',
            ],
        });
    });

    test.each([
        ['nothing', 'Fills', 'Fills'],
        ['a quoted note', '"Fills"', 'Fills'],
        ['an inch mark', 'Snare 14"', 'Snare 14"'],
    ])('an unclosed quote followed by %s costs one row', async (_, cell, note) => {
        const text = lines('Date,Minutes,Note', '2026-05-19,5,"oops', '2026-05-20,35,', `2026-05-21,15,${cell}`);
        expect(brief(await read(text))).toEqual({
            entries: ['2026-05-20 35', `2026-05-21 15 ${note}`],
            skipped: ['2 brokenQuote'],
        });
    });

    test.each([
        ['"A 13" snare, cranked"', 'A 13" snare, cranked'],
        ['"A 13", cranked"', 'A 13", cranked'],
        ['"Ride, 22""', 'Ride, 22"'],
        ['"The "Purdie" shuffle"', 'The "Purdie" shuffle'],
        ['"Purdie" shuffle', '"Purdie" shuffle'],
        ['"A 13" snare,\ncranked"', 'A 13" snare,\ncranked'],
    ])('a quotation mark inside %j is text', async (cell, note) => {
        const text = lines('Date,Minutes,Note', `2026-05-20,35,${cell}`, '2026-05-21,15,"Fills"');
        expect(brief(await read(text))).toEqual({
            entries: [`2026-05-20 35 ${note}`, '2026-05-21 15 Fills'],
            skipped: [],
        });
    });
});

describe('refusals', () => {
    const row = '2026-05-20,5\n';

    test.each([
        ['empty', ''],
        ['empty', ' \n,,\n'],
        ['empty', 'Date,Minutes\n'],
        ['badWorkbook', 'PK\x03\x04\x14\0\x06\0'],
        ['otherFormat', '{"entries":[]}'],
        ['otherFormat', '%PDF-1.7'],
        ['noColumns', 'Name,Town\nSam,Leeds'],
        ['noColumns', 'Date,Start time\n2026-05-20,18:00'],
        ['badExport', '{"formatVersion": 1, "entr'],
        ['badExport', '{"formatVersion": 1, "exportedAt": 0, "entries": 3}'],
        ['newerExport', '{"formatVersion": 99}'],
    ])('%s: %j', async (code, text) => expect((await read(text)).reason.code).toBe(code));

    test('legacy Windows text is not imported garbled', async () => {
        const { reason } = await read(Buffer.from(PLAIN, 'latin1'));
        expect(inEnglish(reason)).toMatch(/line 2 .*workbook.*“CSV UTF-8”/);
    });

    test('size', async () => {
        expect((await read(new Uint8Array(MAX_IMPORT_BYTES + 1))).reason.code).toBe('tooLarge');
        expect((await read(null)).reason.code).toBe('tooLarge');
    });

    test('rows', async () => {
        expect((await read(`Date,Minutes\n${row.repeat(200_000)}`)).plan.fresh).toHaveLength(200_000);
        expect((await read(`Date,Minutes\n${row.repeat(200_001)}`)).reason.code).toBe('tooManyRows');
        expect((await read(row + '\r'.repeat(4_000_000))).reason.code).toBe('tooManyRows');
    });
});

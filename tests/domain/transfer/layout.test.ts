import { CATALOGUE } from '@/src/domain/catalogue';
import { inEnglish, MAX_IMPORT_BYTES, readLog } from '@/src/domain/transfer';

import { brief, lines, read, TODAY } from './support';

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
        [
            'columns that only sound right',
            lines(
                'Day,endDate,startDate,Time,Goal minutes,durationSeconds,Comments,Notes',
                'Wed,2026-05-21,2026-05-20,23:50,20,2100,ok,"Ghost notes, légère"',
                'Thu,2026-05-21,2026-05-21,08:00,20,900,ok,Fills',
            ),
        ],
    ])('%s', (_, text) => expect(brief(read(text))).toEqual(TWO));

    test('UTF-16 in either byte order', () => {
        const bytes = Buffer.from(`\uFEFF${PLAIN}`, 'utf16le');
        expect(brief(readLog(bytes, TODAY))).toEqual(TWO);
        expect(brief(readLog(bytes.swap16(), TODAY))).toEqual(TWO);
    });

    test('a note of several lines in the first column', () => {
        const result = read('Note,Date,Minutes\n"one\ntwo",2026-05-20,35');
        expect(brief(result)).toEqual({ entries: ['2026-05-20 35 one\ntwo'], skipped: [] });
    });

    test('exercises are linked by name, and unknown names are reported', () => {
        const [{ id, name }] = CATALOGUE;
        expect(read(`Date,Minutes,Note,Rudiments\n2026-05-20,5,,"${name.toUpperCase()}, Kazoo"`)).toMatchObject({
            entries: [{ exerciseIds: [id], source: 'manual' }],
            unknownExercises: ['Kazoo'],
        });
    });
});

describe('bad rows', () => {
    test('each is listed by its spreadsheet row, with the reason', () => {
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
        expect(brief(read(text))).toEqual({
            entries: ['2026-05-20 35 two\nlines', `2026-06-30 600 ${'🥁'.repeat(500)}`],
            skipped: [
                '4 badDate',
                '5 futureDate',
                '6 missingDate',
                '7 missingDuration',
                '8 badDuration',
                '9 badMinutes',
                '10 badNote',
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
    ])('an unclosed quote followed by %s costs one row', (_, cell, note) => {
        const text = lines('Date,Minutes,Note', '2026-05-19,5,"oops', '2026-05-20,35,', `2026-05-21,15,${cell}`);
        expect(brief(read(text))).toEqual({
            entries: ['2026-05-20 35', `2026-05-21 15 ${note}`],
            skipped: ['2 brokenQuote'],
        });
    });
});

describe('unclear columns', () => {
    test('are asked about one at a time', () => {
        const text = lines('Lesson,Homework,Tempo,Spent,Piece,Mood', '2026-05-20,2026-05-27,90,35,Waltz,good');
        const answers = {};
        for (const [code, pick] of Object.entries({ dateColumn: 0, durationColumn: 1, noteColumn: 0 })) {
            const result = read(text, answers);
            expect(result.question.code).toBe(code);
            Object.assign(answers, result.choices[pick].answer);
        }
        expect(brief(read(text, answers)).entries).toEqual(['2026-05-20 35 Waltz']);
        expect(brief(read(text, { ...answers, noteColumn: null })).entries).toEqual(['2026-05-20 35']);
    });

    test.each([
        ['Date,BPM\n2026-05-20,90', 'BPM, such as “90”'],
        ['Date,Time\n2026-05-20,18:30', 'Time, such as “18:30”'],
    ])('a lone column that may be something else: %j', (text, label) => {
        expect(read(text).choices.map((choice) => inEnglish(choice.label))).toEqual([label]);
    });
});

describe('refusals', () => {
    const row = '2026-05-20,5\n';

    test.each([
        ['empty', ''],
        ['empty', ' \n,,\n'],
        ['empty', 'Date,Minutes\n'],
        ['notCsv', 'PK\x03\x04\x14\0\x06\0'],
        ['notCsv', '{"entries":[]}'],
        ['notCsv', '%PDF-1.7'],
        ['noColumns', 'Name,Town\nSam,Leeds'],
        ['noColumns', 'Date,Start time,End time\n2026-05-20,18:00,18:30'],
    ])('%s: %j', (code, text) => expect(read(text).reason.code).toBe(code));

    test('legacy Windows text is not imported garbled', () => {
        const { reason } = readLog(Buffer.from(PLAIN, 'latin1'), TODAY);
        expect(inEnglish(reason)).toMatch(/line 2 .*“CSV UTF-8”/);
    });

    test('size', () => {
        expect(readLog(new Uint8Array(MAX_IMPORT_BYTES + 1), TODAY).reason.code).toBe('tooLarge');
        expect(readLog(null, TODAY).reason.code).toBe('tooLarge');
    });

    test('rows', () => {
        expect(read(`Date,Minutes\n${row.repeat(200_000)}`).entries).toHaveLength(200_000);
        expect(read(`Date,Minutes\n${row.repeat(200_001)}`).reason.code).toBe('tooManyRows');
        expect(read(row + '\r'.repeat(4_000_000)).reason.code).toBe('tooManyRows');
    });
});

import fc from 'fast-check';
import Papa from 'papaparse';

import { sharesOf } from '@/src/domain/log/shares';
import { NO_CHOICES, withRole } from '@/src/domain/transfer/choices';
import { inEnglish } from '@/src/domain/transfer/messages';

import { brief, choices, lines, minutes, piece, read, say } from './support';

const [A, B, C] = ['2026-05-20', '2026-05-21', '2026-05-22'];
const roles = (result) => result.columns.map(({ role, reason }) => reason ?? role);

describe('layouts', () => {
    test.each([
        [
            'what was played, a tempo and other text',
            [
                'Date,What I played,Style,Tempo,Mins,Notes,Homework',
                `${A},Bossa,Latin,96,20,Loose,Slower`,
                `${B},Paradiddles,,120 bpm,10,,`,
            ],
            [`${A} 20 [Bossa @96] Loose\nStyle: Latin\nHomework: Slower`, `${B} 10 [Single Paradiddle @120]`],
        ],
        [
            'names of exercises as drummers write them',
            [
                'Date,Minutes,Rudiments',
                `${A},5,"Double Stroke Roll, 5-stroke rolls, Kazoo"`,
                `${B},5,"Three, three, two"`,
            ],
            [`${A} 5 [Double Stroke Open Roll] [Five Stroke Roll] [Kazoo]`, `${B} 5 [Three, Three, Two]`],
        ],
        [
            'topics beside other numbers',
            ['Week,Date,Pad,Kit,Page,Total', `21,${A},10,15,7,25`, `21,${B},20,20,8,40`],
            [`${A} 25 [Pad 10'] [Kit 15'] Week: 21\nPage: 7`, `${B} 40 [Pad 20'] [Kit 20'] Week: 21\nPage: 8`],
        ],
        ['a name that starts like a weekday', ['Date,Minutes,Teacher', `${A},5,Sam`], [`${A} 5 Teacher: Sam`]],
        ['a comma in a title', ['Date,Minutes,Song', `${A},5,"Stop, Look"`], [`${A} 5 [Stop, Look]`]],
        [
            'tempos that are lists, ranges or words',
            ['Date,Minutes,Songs,BPM', `${A},5,Jig; Reel,90; 110`, `${B},5,Jig,70-80`, `${C},5,Jig,fast`],
            [`${A} 5 [Jig @90] [Reel @110]`, `${B} 5 [Jig @80] BPM: 70-80`, `${C} 5 [Jig] BPM: fast`],
        ],
        [
            'a lowest and a highest tempo',
            ['Date,Piece,Time spent,Min tempo,Max tempo', `${A},Jig,30,80,110`, `${B},,20,90,120`],
            [`${A} 30 [Jig @110] Min tempo: 80`, `${B} 20 Min tempo: 90\nMax tempo: 120`],
        ],
        [
            'the date once for a day',
            ['Date,Piece,Minutes', `${A},Jig,20`, ',Total Eclipse of the Heart,15', `${B},,`, ',Jig,25'],
            [`${A} 20 [Jig]`, `${A} 15 [Total Eclipse of the Heart]`, `${B} 25 [Jig]`],
        ],
        [
            'a column for each topic',
            ['Date,Feet (min),Reading,Songs,Mood,Total', `${A},10,15,20,4,45`, `${B},,30,0,3,30`],
            [`${A} 45 [Feet 10'] [Reading 15'] [Songs 20']`, `${B} 30 [Reading 30']`],
        ],
        [
            'hours beside minutes',
            ['Date,Hrs,Mins', `${A},1,5`, `${B},,40`, `${C},2,`],
            [`${A} 65`, `${B} 40`, `${C} 120`],
        ],
        [
            'hours that repeat the minutes',
            ['Date,Hours,Minutes', `${A},1.25,75`, `${B},0.5,30`],
            [`${A} 75`, `${B} 30`],
        ],
        [
            'times of day',
            ['Date,From,To', `${A},6:05 PM,7pm`, `${B},23:40,00:15`, `${C},18.00,18.20`],
            [`${A} 55`, `${B} 35`, `${C} 20`],
        ],
        [
            'a clock of twelve hours',
            ['Date,Start,Finish', `${A},12:30,1:15`, `${B},11:45,12:30`],
            [`${A} 45`, `${B} 45`],
        ],
        [
            'tempos typed after a title, or after a note value',
            [
                'Date,Minutes,Exercise,Tempo',
                `${A},5,Paradiddles @ 90bpm,`,
                `${B},5,Jig at 100 BPM,`,
                `${C},5,Jig,16ths @ 80`,
            ],
            [`${A} 5 [Single Paradiddle @90]`, `${B} 5 [Jig @100]`, `${C} 5 [Jig @80] Tempo: 16ths @ 80`],
        ],
        [
            'a form’s questions and ticked boxes',
            [
                'Timestamp,How long did you play?,What did you work on?,How did it go?',
                `${A} 19:22:10,30 minutes,"Hands, Fills",4`,
                `${B} 20:01:55,1 hour,"Fills, Reading",`,
            ],
            [`${A} 30 [Hands] [Fills] How did it go? 4`, `${B} 60 [Fills] [Reading]`],
        ],
        [
            'several exercises side by side',
            [
                'Date,Song 1,BPM 1,Min 1,Song 2,BPM 2,Min 2,Notes',
                `${A},Jig,120,10,Reel,80,20,Loose`,
                `${B},,,,Reel,84,5,`,
            ],
            [`${A} 10 [Jig @120] Loose`, `${A} 20 [Reel @80]`, `${B} 5 [Reel @84]`],
        ],
        ['a start and an end with dates', ['Started,Ended', `${A} 23:30,${B} 00:45`], [`${A} 75`]],
        [
            'times where a duration is missing',
            ['Date,Start,End,Duration', `${A},18:00,19:00,50`, `${B},18:00,18:30,`],
            [`${A} 50`, `${B} 30`],
        ],
        [
            'columns that only sound right',
            [
                'Day,endDate,startDate,Time,Goal minutes,durationSeconds,Comments,Notes',
                `Wed,${B},${A},23:50,20,2100,ok,Fills`,
            ],
            [`${A} 35 Fills\nGoal minutes: 20\nComments: ok`],
        ],
    ])('%s', async (_, rows, entries) => expect(brief(await read(lines(...rows)))).toEqual({ entries, skipped: [] }));

    test('ids, flags and scores start as left out, and say why', async () => {
        const result = await read(
            lines('No,Title,Date,Minutes,Click,Focus,Spare', `7,Practice,${A},20,yes,4,`, `9,Practice,${B},25,no,5,`),
        );
        expect(roles(result)).toEqual(['ids', 'generic', 'date', 'minutes', 'flags', 'scores', 'empty']);
        expect(result.size).toEqual({ minutes: 45, first: A, last: B });
    });

    test('sentences that never repeat are notes, and make no pieces', async () => {
        const rows = Array.from({ length: 12 }, (_, i) => `${A},20,Worked on the left hand for bar ${i}`);
        expect(roles(await read(lines('Date,Minutes,What I did', ...rows)))).toEqual(['date', 'minutes', 'note']);
    });

    test('a total with no label is not carried into the last day', async () => {
        const result = await read(lines('Date,Piece,Minutes', `${A},Jig,20`, ',Reel,15', ',,35', `${B},Jig,5`, ',,40'));
        expect([minutes(result), brief(result).skipped]).toEqual([
            [20, 15, 5],
            ['4 total', '6 total'],
        ]);
    });

    test('a day’s total is no practice, though it has the day’s date', async () => {
        const rows = [`${A},Sum 41,20,Average`, `${A},Total Eclipse,15,`, `${A},Daily total,35,`];
        const result = await read(lines('Date,Piece,Minutes,Notes', ...rows));
        expect([minutes(result), brief(result).skipped]).toEqual([[20, 15], ['4 total']]);
    });

    test('a piece of the user’s comes before a nickname', async () => {
        const own = piece('paradiddles');
        const { plan } = await read(`Date,Minutes,Piece\n${A},5,Paradiddles`, {}, { held: { pieces: [own] } });
        expect([plan.fresh[0].exerciseIds, plan.records.pieces]).toEqual([[own.id], []]);
    });
});

describe('a chart with a row for each week', () => {
    const chart = lines(
        'Week of,Song,Mon,Tues,Weds,Thurs,Fri,Total,Parent',
        '2026-05-18,Jig,10,-,20,0,,30,JS',
        ',Reel,,,,ill,5,5,',
    );

    test('gives an entry for each day', async () => {
        const result = await read(chart);
        expect(brief(result)).toEqual({
            entries: ['2026-05-18 10 [Jig] Parent: JS', `${A} 20 [Jig]`, `${C} 5 [Reel]`],
            skipped: ['3 badDuration'],
        });
        expect(roles(result)).toEqual(['date', 'piece', ...Array(5).fill('minutes'), 'sums', 'detail']);
    });

    test('follows the user’s roles', async () => {
        const { columns } = await read(chart);
        const changed = async (index, role) =>
            minutes(await read(chart, {}, withRole(NO_CHOICES, columns, index, role)));
        expect(await changed(2, 'leftOut')).toEqual([20, 5]);
        expect(await changed(2, 'minutes')).toEqual([10, 20, 5]);
        expect(await changed(7, 'minutes')).toEqual([30, 5]);
    });

    test.each([
        ['weekFrom', ['2026-05-24 10', '2026-05-21 20', '2026-05-23 30']],
        ['weekUpTo', ['2026-05-17 10', '2026-05-14 20', '2026-05-16 30']],
        ['weekAround', ['2026-05-17 10', '2026-05-21 20', '2026-05-23 30']],
    ])('asks about a date that is not its first day: %s', async (weekDates, entries) => {
        const text = lines('Lesson,S,M,T,W,T,F,S', `${A},10,,,,20,,30`);
        expect((await read(text)).topic).toBe('weekDates');
        expect(brief(await read(text, { weekDates })).entries).toEqual(entries);
    });

    test('lists the days that have not come yet', async () => {
        const result = await read(lines('Week,Mon,Tue,Wed,Thu,Fri', '2026-06-29,10,20,30,,'));
        expect([minutes(result), brief(result).skipped]).toEqual([[10, 20], ['2 futureDate']]);
    });
});

describe('questions', () => {
    test('unclear columns are asked about one at a time', async () => {
        const text = lines('Lesson,Homework,Tempo,Spent,Piece', `${A},2026-05-27,90,35,Waltz`);
        const answers = {};
        for (const [topic, pick] of Object.entries({ dateColumn: 0, durationColumns: 1 })) {
            const result = await read(text, answers);
            expect(result.topic).toBe(topic);
            answers[topic] = choices(result)[pick];
        }
        const result = await read(text, answers);
        expect(brief(result).entries).toEqual([`${A} 35 [Waltz @90] Homework: 2026-05-27`]);
        expect(result.settled.map(({ topic }) => topic)).toEqual(['dateColumn', 'durationColumns']);
    });

    test.each([
        [`Date,BPM\n${A},90`, ['BPM, such as “90”'], [90]],
        [`Date,Total reps\n${A},90`, ['Total reps, such as “90”'], [90]],
        [
            `Date,Minutes,Hours\n${A},45,1`,
            ['Hours and Minutes together', 'Hours, such as “1”', 'Minutes, such as “45”'],
            [105],
        ],
        [
            `Date,Pad (min),Kit\n${A},20,15`,
            ['Pad (min), such as “20”', 'Add up the columns: Pad (min), Kit and any others', 'Kit, such as “15”'],
            [20],
        ],
        [`Date,Time\n${A},19.00`, ['Time, such as “19.00”'], [19]],
        [`Date,Time\n${A},18:30`, ['Time, such as “18:30”'], [18]],
        [
            `Date,Minutes so far,Length\n${A},20,20\n${B},50,30\n${C},60,10`,
            ['Length, such as “20”', 'Minutes so far, such as “20”'],
            [20, 30, 10],
        ],
        [
            `Date,Pad,Kit\n${A},20,15\n${B},,30`,
            ['Add up the columns: Pad, Kit and any others', 'Pad, such as “20”', 'Kit, such as “15”'],
            [35, 30],
        ],
    ])('which column is the duration of %j', async (text, labels, first) => {
        const question = await read(text);
        expect(question.choices.map(({ label }) => inEnglish(label))).toEqual(labels);
        expect(minutes(await read(text, { durationColumns: choices(question)[0] }))).toEqual(first);
    });

    test('which of a tracker’s activities are drumming', async () => {
        const text = lines(
            'Project,Start date,Duration',
            `Drums,${A},0:45:00`,
            `Gym,${A},1:00:00`,
            `Band,${B},2:00:00`,
        );
        expect(await read(text)).toMatchObject({ topic: 'activities', several: true, chosen: ['Drums'] });
        expect(brief(await read(text, { activities: 'Drums' }))).toEqual({
            entries: [`${A} 45`],
            skipped: ['3 otherActivity', '4 otherActivity'],
        });
        expect(brief(await read(text, { activities: ['Drums', 'Band'] })).entries).toEqual([
            `${A} 45 [Drums]`,
            `${B} 120 [Band]`,
        ]);
    });

    test('which of a calendar’s subjects are drumming, where one of them says so', async () => {
        const text = lines('Subject,Date,Minutes', `Drum practice,${A},45`, `Dentist,${B},60`);
        expect(await read(text)).toMatchObject({ topic: 'activities', chosen: ['Drum practice'] });
        expect(minutes(await read(text.replace('Drum practice', 'Drum fills')))).toEqual([45, 60]);
    });

    test('columns of one name go by the headings above them', async () => {
        const text = lines(',Hands,,Feet,', 'Date,Min,BPM,Min,BPM', `${A},10,120,15,90`);
        expect(brief(await read(text, { durationColumns: 'topics 1,3' })).entries).toEqual([
            `${A} 25 [Hands 10'] [Feet 15'] Hands BPM: 120\nFeet BPM: 90`,
        ]);
    });

    test('rows with no date, where the layout does not tell', async () => {
        const text = lines('Date,Minutes', `${A},20`, ',15', ',10');
        expect((await read(text)).topic).toBe('blankDates');
        expect(minutes(await read(text, { blankDates: 'dayAbove' }))).toEqual([20, 15, 10]);
        expect(brief(await read(text, { blankDates: 'skipRows' })).skipped).toEqual(['3 missingDate', '4 missingDate']);
    });

    test('a note that other columns would take past its limit', async () => {
        const text = lines('Date,Minutes,Note,Homework', `${A},20,${'🥁'.repeat(495)},Slower`, `${B},20,Short,`);
        expect(inEnglish((await read(text)).text)).toMatch(/row 2 would pass 500 characters/);
        expect(brief(await read(text, { longNotes: 'skipRows' })).skipped).toEqual(['2 longNote']);
        const cut = await read(text, { longNotes: 'shorten' });
        expect([cut.shortened, cut.plan.fresh[0].note]).toEqual([[2], `${'🥁'.repeat(495)}\nHom…`]);
        expect((await read(text, { longNotes: 'shorten' }, { roles: { 3: 'leftOut' } })).shortened).toEqual([]);
    });
});

describe('changing a role', () => {
    const text = lines('Date,Minutes,Song,Style,Mood', `${A},2,Bossa,Latin,4`, `${B},1,Flam,Rudiment,3`);
    const withRoles = async (...changes) => {
        let [chosen, result] = [NO_CHOICES, await read(text)];
        for (const [index, role] of changes) {
            chosen = withRole(chosen, result.columns, index, role);
            result = await read(text, {}, chosen);
        }
        return result;
    };

    test('changes the entries', async () => {
        const result = await withRoles([1, 'hours'], [3, 'folder'], [4, 'detail']);
        expect(brief(result).entries).toEqual([`${A} 120 [Bossa] Mood: 4`, `${B} 60 [Flam] Style: Rudiment\nMood: 3`]);
        expect(result.plan.records.pieces).toMatchObject([{ title: 'Bossa', folder: 'Latin' }]);
    });

    test('moves a role that only one column can have', async () => {
        expect(roles(await withRoles([4, 'minutes']))).toEqual(['date', 'detail', 'piece', 'detail', 'minutes']);
    });

    test('says what is missing', async () => {
        expect((await withRoles([0, 'leftOut'])).obstacle.code).toBe('needsDate');
        expect((await withRoles([1, 'note'])).obstacle.code).toBe('needsDuration');
    });
});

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

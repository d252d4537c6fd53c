import { NO_CHOICES, withRole } from '@/src/domain/transfer/choices';

import { A, B, brief, C, lines, minutes, piece, read } from './support';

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

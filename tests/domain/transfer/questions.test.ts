import { inEnglish } from '@/src/domain/transfer/messages';

import { A, B, brief, C, choices, lines, minutes, read } from './support';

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

    test('which of several tempos was played, where no name tells', async () => {
        const text = lines('Date,Minutes,Song,Original BPM,My BPM', `${A},30,Rosanna,86,70`);
        const question = await read(text);
        expect(question.choices.map(({ label }) => inEnglish(label))).toEqual([
            'Original BPM, such as “86”',
            'My BPM, such as “70”',
        ]);
        expect(brief(await read(text, { tempoColumn: choices(question)[1] })).entries).toEqual([
            `${A} 30 [Rosanna @70] Original BPM: 86`,
        ]);
        expect((await read(text.replace('Song', 'What I played'))).topic).toBe('tempoColumn');
        expect((await read(text.replace('Song', 'Notes'))).kind).toBe('preview');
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

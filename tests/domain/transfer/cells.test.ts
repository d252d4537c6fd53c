import { inEnglish } from '@/src/domain/transfer/messages';

import { brief, choices, lines, minutes, read } from './support';

const withDates = (cells, answers = {}) => read(lines('Date;Minutes', ...cells.map((cell) => `${cell};5`)), answers);
const withDurations = (header, cells, answers = {}) =>
    read(lines(`Date;${header}`, ...cells.map((cell) => `2026-05-20;${cell}`)), answers);
const dates = (result) => result.plan.fresh.map(({ date }) => date);

describe('dates', () => {
    test.each([
        '2026/3/24',
        '20260324',
        '2026年3月24日',
        '24.03.2026',
        '24. 3. 2026',
        '3/24/26',
        'Tue 24/03/2026',
        '2026-03-24T23:30:00.000-08:00',
        '2026-03-24T00:10:00Z',
        '3/24/2026 11:30:00 PM',
        '24 March 2026',
        '24-Mar-26',
        'Tuesday, March 24th, 2026 at 7pm',
        'Tue Mar 24 2026 23:30:00 GMT+0100 (Central European Time)',
        'Di., 24. März 2026, 18:00 Uhr',
        'martes, 24 de marzo de 2026',
        '46105',
        'March 24, 2026 6:00 PM → 6:20 PM',
    ])('%s', async (cell) => expect(dates(await withDates([cell]))).toEqual(['2026-03-24']));

    test.each(['24 March', 'March 2026', '29/02/2026', '2026-13-01', '1899-12-31', 'Week of 24 March 2026', '24'])(
        '%s is listed',
        async (cell) => expect(brief(await withDates(['2026-05-20', cell])).skipped).toEqual(['3 badDate']),
    );

    test('one telling date settles the order of all', async () => {
        expect(dates(await withDates(['01/02/2026', '13/02/2026']))).toEqual(['2026-02-01', '2026-02-13']);
        expect(dates(await withDates(['01/02/2026', '02/13/2026']))).toEqual(['2026-01-02', '2026-02-13']);
        expect(dates(await withDates(['02/02/2026']))).toEqual(['2026-02-02']);
    });

    test('an order that the file does not tell is asked', async () => {
        const cells = ['2026-05-20', '01/02/2026', '45/02/2026'];
        const result = await withDates(cells);
        expect(inEnglish(result.text)).toContain('Row 3 has the date “01/02/2026”');
        expect(choices(result)).toEqual(['dayFirst', 'monthFirst']);
        expect(dates(await withDates(cells, { dateOrder: 'monthFirst' }))).toEqual(['2026-05-20', '2026-01-02']);
        expect(choices(await withDates(['13/02/2026', '02/13/2026']))).toEqual(['dayFirst', 'monthFirst']);
        expect(choices(await withDates(['26-03-24']))).toEqual(['dayFirst', 'yearFirst']);
    });
});

describe('durations', () => {
    test.each([
        '75',
        '75,0',
        '75 min.',
        "75'",
        '1h 15m',
        '1h15',
        '1 hr and 15 mins',
        '1,25 Std',
        'PT1H15M',
        '1:15:40',
        '1:15:0',
        '７５',
        '~75 min',
        'About 1¼ hours',
        '1 1/4 hrs',
        '18:00-19:15',
        '11:30 – 12:45',
        '6 to 7:15pm',
    ])('%s', async (cell) => expect(minutes(await withDurations('Duration', [cell]))).toEqual([75]));

    test.each([
        ['Hours', ['0.33', '1,5', '2', '0:45', '20 min'], [20, 90, 120, 45, 20]],
        ['Time (s)', ['119', '1,500', '1500.5'], [1, 25, 25]],
        ['Time (h:mm)', ['1:30'], [90]],
        ['Length (mm:ss)', ['1:30'], [1]],
        ["Sam's minutes", ['90'], [90]],
        ['Duration', ['1:30', '0:45'], [90, 45]],
        ['Duration', ['1:30', '45:00'], [1, 45]],
    ])('under %s: %j', async (header, cells, expected) =>
        expect(minutes(await withDurations(header, cells))).toEqual(expected),
    );

    test.each(['0', '-5', '12.5', '1,000', '20-30', '15m 1h', '90 bpm', '1:75', '0:00:40', 'NaN'])(
        '%s is listed',
        async (cell) =>
            expect((await withDurations('Minutes', ['5', cell])).skipped.map(({ row }) => row)).toEqual([3]),
    );

    test.each([
        ['Minute(s)', ['1:30', '2:00'], 'clockFormat', 'hoursMinutes', [90, 120]],
        ['Duration', ['1:30', '2:00'], 'clockFormat', 'minutesSeconds', [1, 2]],
        ['Duration', ['1', '0.5'], 'durationUnit', 'hours', [60, 30]],
        ['Duration', ['2', '1', '3'], 'durationUnit', 'hours', [120, 60, 180]],
        ['Duration', ['300', '1500'], 'durationUnit', 'seconds', [5, 25]],
        ['Time (h.mm)', ['1.30', '0.5'], 'hourFractions', 'sixtieths', [90, 50]],
        ['Time (h.mm)', ['1.30', '0.5'], 'hourFractions', 'decimals', [78, 30]],
        ['Hours', ['1.15', '0.45'], 'hourFractions', 'sixtieths', [75, 45]],
        ['Minutes', ['20', '45', '55', '90', '130'], 'runningTotal', 'differences', [20, 25, 10, 35, 40]],
        ['Minutes', ['20', '45', '55', '90', '130'], 'runningTotal', 'ownLength', [20, 45, 55, 90, 130]],
        ['Time', ['45', '1', '30', '1.5'], 'smallNumbers', 'hours', [45, 60, 30, 90]],
        ['Time', ['45', '3', '30'], 'smallNumbers', 'minutes', [45, 3, 30]],
        ['Minutes left', ['500', '470', '450'], 'runningTotal', 'differences', [30, 20]],
    ])('under %s, %j raises %s and is read as %s', async (header, cells, topic, answer, expected) => {
        expect(await withDurations(header, cells)).toMatchObject({ kind: 'question', topic });
        expect(minutes(await withDurations(header, cells, { [topic]: answer }))).toEqual(expected);
    });

    test('parts of a minute are rounded where a file has them throughout, unless the user says otherwise', async () => {
        const cells = ['32.5', '25.18', '30'];
        expect(minutes(await withDurations('Minutes', cells))).toEqual([33, 25, 30]);
        expect(minutes(await withDurations('Minutes', cells, { partMinutes: 'skipRows' }))).toEqual([30]);
        expect(minutes(await withDurations('Minutes', ['1.5', '0.5', '30']))).toEqual([30]);
    });

    test('a running total with the newest day first', async () => {
        const text = lines('Date,Total minutes', '2026-05-03,75', '2026-05-02,50', '2026-05-01,30');
        expect(minutes(await read(text, { runningTotal: 'differences' }))).toEqual([25, 20, 30]);
    });
});

describe('dates with no year', () => {
    test.each([
        [
            ['28 Dec', '30 Dec', '2 Jan'],
            ['2024-12-28', '2024-12-30', '2025-01-02'],
        ],
        [
            ['1/2', '12/30', '12/28'],
            ['2025-01-02', '2024-12-30', '2024-12-28'],
        ],
        [
            ['24.03.', '20.03.', '25.03', '01.04'],
            ['2024-03-24', '2024-03-20', '2024-03-25', '2024-04-01'],
        ],
    ])('%j', async (cells, expected) => {
        expect(await withDates(cells)).toMatchObject({ kind: 'question', topic: 'year' });
        expect(dates(await withDates(cells, { year: '2024' }))).toEqual(expected);
    });

    test('are offered no year that would end in the future', async () => {
        expect(choices(await withDates(['30 June']))[0]).toBe('2026');
        expect(choices(await withDates(['1 July']))[0]).toBe('2025');
        expect(choices(await withDates(['30 Dec', '2 Jan']))[0]).toBe('2025');
    });
});

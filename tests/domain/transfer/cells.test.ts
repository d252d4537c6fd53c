import { inEnglish } from '@/src/domain/transfer';

import { brief, lines, read } from './support';

const withDates = (cells, answers = {}) => read(lines('Date;Minutes', ...cells.map((cell) => `${cell};5`)), answers);
const withDurations = (header, cells, answers = {}) =>
    read(lines(`Date;${header}`, ...cells.map((cell) => `2026-05-20;${cell}`)), answers);
const dates = (result) => result.entries.map(({ date }) => date);
const minutes = (result) => result.entries.map((entry) => entry.minutes);
const choices = (result) => result.choices.map(({ label }) => label.code);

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
    ])('%s', (cell) => expect(dates(withDates([cell]))).toEqual(['2026-03-24']));

    test.each(['24 March', 'March 2026', '29/02/2026', '2026-13-01', '1899-12-31', 'Week of 24 March 2026', '24'])(
        '%s is listed',
        (cell) => expect(brief(withDates(['2026-05-20', cell])).skipped).toEqual(['3 badDate']),
    );

    test('one telling date settles the order of all', () => {
        expect(dates(withDates(['01/02/2026', '13/02/2026']))).toEqual(['2026-02-01', '2026-02-13']);
        expect(dates(withDates(['01/02/2026', '02/13/2026']))).toEqual(['2026-01-02', '2026-02-13']);
        expect(dates(withDates(['02/02/2026']))).toEqual(['2026-02-02']);
    });

    test('an order that the file does not tell is asked', () => {
        const cells = ['2026-05-20', '01/02/2026', '45/02/2026'];
        const result = withDates(cells);
        expect(inEnglish(result.question)).toContain('Row 3 has the date “01/02/2026”');
        expect(choices(result)).toEqual(['dayFirst', 'monthFirst']);
        expect(dates(withDates(cells, result.choices[1].answer))).toEqual(['2026-05-20', '2026-01-02']);
        expect(choices(withDates(['13/02/2026', '02/13/2026']))).toEqual(['dayFirst', 'monthFirst']);
        expect(choices(withDates(['26-03-24']))).toEqual(['dayFirst', 'yearFirst']);
    });
});

describe('durations', () => {
    test.each(['75', '75,0', '75 min.', "75'", '1h 15m', '1h15', '1 hr and 15 mins', '1,25 Std', 'PT1H15M', '1:15:40'])(
        '%s',
        (cell) => expect(minutes(withDurations('Duration', [cell]))).toEqual([75]),
    );

    test.each([
        ['Hours', ['0.33', '1,5', '2', '0:45', '20 min'], [20, 90, 120, 45, 20]],
        ['Time (s)', ['119', '1,500', '1500.5'], [1, 25, 25]],
        ['Time (h:mm)', ['1:30'], [90]],
        ['Length (mm:ss)', ['1:30'], [1]],
        ["Sam's minutes", ['90'], [90]],
        ['Duration', ['1:30', '0:45'], [90, 45]],
        ['Duration', ['1:30', '45:00'], [1, 45]],
    ])('under %s: %j', (header, cells, expected) => expect(minutes(withDurations(header, cells))).toEqual(expected));

    test.each(['0', '-5', '12.5', '1,000', '20-30', '15m 1h', '90 bpm', '1:75', '0:00:40', 'NaN'])(
        '%s is listed',
        (cell) => expect(withDurations('Minutes', ['5', cell]).skipped.map(({ row }) => row)).toEqual([3]),
    );

    test.each([
        ['Minute(s)', ['1:30', '2:00'], 'hoursMinutes', [90, 120]],
        ['Duration', ['1:30', '2:00'], 'minutesSeconds', [1, 2]],
        ['Duration', ['1', '0.5'], 'hours', [60, 30]],
        ['Duration', ['300', '1500'], 'seconds', [5, 25]],
    ])('under %s, %j is asked about and read as %s', (header, cells, choice, expected) => {
        const { answer } = withDurations(header, cells).choices.find(({ label }) => label.code === choice);
        expect(minutes(withDurations(header, cells, answer))).toEqual(expected);
    });
});

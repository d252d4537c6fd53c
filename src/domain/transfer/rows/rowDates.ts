import { decideFormat, type Example } from './formats';
import { dateUpTo } from '../../contract/fields';
import { type DateKey, toDay, yearOf } from '../../dates/calendar';
import { DATE_ORDERS, type DateOrder, isReadable, readDate, readDayAndMonth, withoutTime } from '../cells/dates';
import type { Interview } from '../interview';
import { cellOf, type Column } from '../layout/columns';
import { type ImportMessage, message } from '../messages';
import type { Row } from '../types';
import { remembering } from '../words';
import { asPart, visitAll, type Work } from '../work';

export interface DatedRow {
    row: Row;
    /** Or what is wrong with it. Undefined where the cell is empty. */
    date: DateKey | ImportMessage | undefined;
}

const YEARS_OFFERED = 15;
const DAYS_IN_LEAP_YEAR = 366;
/** Rows are sometimes a little out of order. A longer step against the file's direction crosses a new year. */
const OUT_OF_ORDER_DAYS = 60;

/** For dates read in one leap year: how many years after the earliest each is, going by the order of the rows. */
function yearsOn(days: number[]): number[] {
    const steps = days.map((day, index) => day - (days[index - 1] ?? day));
    const shortWay = (step: number): number => Math.sign(step) * (Math.abs(step) > DAYS_IN_LEAP_YEAR / 2 ? -1 : 1);
    const direction = Math.sign(steps.reduce((sum, step) => sum + shortWay(step), 0)) || 1;
    let year = 0;
    const years = steps.map((step) => (year += step * direction < -OUT_OF_ORDER_DAYS ? direction : 0));
    return years.map((each) => each - Math.min(0, year));
}

/** Asks for the year of the earliest date that has none, and gives each such row its date. */
function* addYears(
    rows: Row[],
    texts: string[],
    order: DateOrder,
    today: DateKey,
    interview: Interview,
): Work<Map<number, DateKey>> {
    const read = remembering((text) => readDayAndMonth(text)[order]);
    const undated: { index: number; date: DateKey; day: number }[] = [];
    yield* visitAll(texts, [0, 1], (text, index) => {
        const date = read(text);
        if (date) undated.push({ index, date, day: toDay(date) });
    });
    if (undated.length === 0) return new Map();
    const years = yearsOn(undated.map(({ day }) => day));
    const place = (at: number): number => years[at] * DAYS_IN_LEAP_YEAR + undated[at].day;
    const first = years.reduce((best, _, at) => (place(at) < place(best) ? at : best), 0);
    const last = years.reduce((best, _, at) => (place(at) > place(best) ? at : best), 0);

    const newest = yearOf(today) - years[last] - Number(undated[last].date.slice(4) > today.slice(4));
    const choices = Array.from({ length: YEARS_OFFERED }, (_, back) => String(newest - back)).map((value) => ({
        value,
        label: message('text', { value }),
    }));
    const { index } = undated[first];
    const year = Number(interview.one('year', { value: texts[index], row: rows[index].number }, choices));
    return new Map(undated.map((each, at) => [each.index, `${year + years[at]}${each.date.slice(4)}`]));
}

export function* readRowDates(
    rows: Row[],
    column: Column | undefined,
    today: DateKey,
    interview: Interview,
): Work<DatedRow['date'][]> {
    const texts: string[] = [];
    const examples = new Map<string, Example>();
    const readFull = remembering(readDate);
    let [withYear, withoutYear] = [0, 0];
    yield* visitAll(rows, [0, 0.6], (row) => {
        const value = withoutTime(cellOf(row, column));
        texts.push(value);
        if (examples.has(value)) return;
        examples.set(value, { value, row: row.number });
        if (isReadable(readFull(value))) withYear++;
        else if (isReadable(readDayAndMonth(value))) withoutYear++;
    });

    // Among dates that have a year, one without is a slip, and is listed.
    const lacksYears = withoutYear > withYear;
    const read = (text: string): ReturnType<typeof readDate> =>
        lacksYears && !isReadable(readFull(text)) ? readDayAndMonth(text) : readFull(text);
    const order = yield* asPart(
        decideFormat('dateOrder', DATE_ORDERS, [...examples.values()], read, interview),
        [0.6, 0.7],
    );
    const completed = lacksYears
        ? yield* asPart(addYears(rows, texts, order, today, interview), [0.7, 0.8])
        : undefined;

    const rule = dateUpTo(() => today);
    const isAllowed = remembering((date) => rule.safeParse(date).success);
    const dates: DatedRow['date'][] = [];
    yield* visitAll(rows, [0.8, 1], (row, index) => {
        const value = cellOf(row, column);
        const date = completed?.get(index) ?? readFull(texts[index])[order] ?? '';
        if (!value) dates.push(undefined);
        else dates.push(isAllowed(date) ? date : message(date > today ? 'futureDate' : 'badDate', { value }));
    });
    return dates;
}

import { daysOf, kindOf, type Period, shiftPeriod } from './periods';
import { type DateKey, type Day, toDateKey, toDay } from '../dates/calendar';
import { type DayTotals, practiceBetween } from '../log/dayTotals';
import type { ItemHistory } from '../milestones/derive';
import type { Moment } from '../milestones/moments';

const LISTED_ITEMS = 5;

export interface LookBackFacts {
    totals: DayTotals;
    items: ReadonlyMap<string, ItemHistory>;
    /** Oldest first. */
    moments: readonly Moment[];
    today: DateKey;
}

export interface PeriodFigures {
    minutes: number;
    days: number;
    milestones: number;
}

export interface PlayedItem {
    id: string;
    minutes: number;
}

/** From the first tempo logged in the period to the best. */
export interface TempoGain {
    id: string;
    from: number;
    to: number;
}

export interface LookBack extends PeriodFigures {
    period: Period;
    /** A period that is under way is set against as many days of the one before. */
    underWay: boolean;
    before: PeriodFigures;
    /** The minutes of each day of a month, or each month of a year. */
    bars: { date: DateKey; minutes: number }[];
    mostPlayed: PlayedItem[];
    tempoGains: TempoGain[];
    moments: Moment[];
}

function momentsBetween(moments: readonly Moment[], first: Day, last: Day): Moment[] {
    const [from, to] = [toDateKey(first), toDateKey(last)];
    return moments.filter(({ date }) => date >= from && date <= to);
}

function barsOf(period: Period, totals: DayTotals, lastPlayed: Day): LookBack['bars'] {
    const { first, last } = daysOf(period);
    const spans =
        kindOf(period) === 'year'
            ? Array.from({ length: 12 }, (_, month) => daysOf(shiftPeriod(`${period}-01`, month)))
            : Array.from({ length: last - first + 1 }, (_, day) => ({ first: first + day, last: first + day }));
    return spans.map((span) => ({
        date: toDateKey(span.first),
        minutes: practiceBetween(totals, span.first, Math.min(span.last, lastPlayed)).minutes,
    }));
}

function topItems<Item extends { id: string }>(items: Item[], size: (item: Item) => number): Item[] {
    return items
        .filter((item) => size(item) > 0)
        .sort((a, b) => size(b) - size(a) || (a.id < b.id ? -1 : 1))
        .slice(0, LISTED_ITEMS);
}

export function lookBackAt(period: Period, { totals, items, moments, today }: LookBackFacts): LookBack {
    const { first, last: end } = daysOf(period);
    const last = Math.min(end, toDay(today));
    const underWay = last < end;
    const earlier = daysOf(shiftPeriod(period, -1));
    const earlierLast = underWay ? Math.min(earlier.last, earlier.first + last - first) : earlier.last;
    const figuresOf = (from: Day, to: Day): PeriodFigures => ({
        ...practiceBetween(totals, from, to),
        milestones: momentsBetween(moments, from, to).length,
    });

    const played = [...items.values()].map(({ id, days }) => {
        const within = days.filter(({ day }) => day >= first && day <= last);
        const tempos = within.flatMap(({ bpm }) => bpm || []);
        const minutes = within.reduce((sum, day) => sum + day.minutes, 0);
        return { id, minutes, from: tempos[0] ?? 0, to: Math.max(0, ...tempos) };
    });
    return {
        period,
        underWay,
        ...figuresOf(first, last),
        before: figuresOf(earlier.first, earlierLast),
        bars: barsOf(period, totals, last),
        mostPlayed: topItems(played, ({ minutes }) => minutes).map(({ id, minutes }) => ({ id, minutes })),
        tempoGains: topItems(played, ({ from, to }) => to - from).map(({ id, from, to }) => ({ id, from, to })),
        moments: momentsBetween(moments, first, last),
    };
}

/** The first day with any practice or milestone, and today if there is none. */
export function earliestDateOf({ totals, moments, today }: LookBackFacts): DateKey {
    const firstPractice = totals.days.length > 0 ? toDateKey(totals.days[0]) : today;
    return [today, firstPractice, moments.at(0)?.date ?? today].sort()[0];
}

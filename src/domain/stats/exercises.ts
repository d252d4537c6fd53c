import type { Span } from './periods';
import type { Entry } from '../contract/entries';
import type { Day } from '../dates/calendar';
import { countBefore, type DayTotals } from '../log/dayTotals';
import { sharesOf } from '../log/shares';
import type { ItemPractice } from '../pieces/itemPractice';

/** The items played in a span, most minutes first. */
export function minutesByItem(
    items: ReadonlyMap<string, Pick<ItemPractice, 'days'>>,
    { first, last }: Span,
): { id: string; minutes: number }[] {
    const sums: { id: string; minutes: number }[] = [];
    items.forEach(({ days }, id) => {
        let minutes = 0;
        for (let index = days.length - 1; index >= 0 && days[index].day >= first; index--) {
            if (days[index].day <= last) minutes += days[index].minutes;
        }
        if (minutes > 0) sums.push({ id, minutes });
    });
    return sums.sort((a, b) => b.minutes - a.minutes || (a.id < b.id ? -1 : 1));
}

type LinkedEntries = readonly Pick<Entry, 'minutes' | 'exerciseIds' | 'parts'>[];

/** The minutes of a span that count for no item: entries without a link, and what is left when every link is timed. */
export function unlinkedMinutes(
    { totals, byDay }: { totals: DayTotals; byDay: ReadonlyMap<Day, LinkedEntries> },
    { first, last }: Span,
): number {
    let unlinked = 0;
    const end = countBefore(totals, last + 1);
    for (let index = countBefore(totals, first); index < end; index++) {
        for (const entry of byDay.get(totals.days[index]) ?? []) {
            if (entry.exerciseIds.length > 0 && !entry.parts) continue;
            unlinked += Math.max(
                0,
                sharesOf(entry).reduce((left, { minutes }) => left - minutes, entry.minutes),
            );
        }
    }
    return unlinked;
}

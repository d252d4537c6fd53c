import { selectTotals } from '@/src/db/log/logIndex';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { type DateKey, toDay } from '@/src/domain/dates/calendar';
import { minutesOn } from '@/src/domain/log/dayTotals';
import { minutesText } from '@/src/modules/core/utils/formatting';
import type { DayMark } from '@/src/modules/shared/calendar/MonthCalendar';
import { shadeFor } from '@/src/modules/shared/calendar/shades';

/** Shades a calendar's days by their minutes, and dims those still to come. */
export function useDayShading(): (date: DateKey) => DayMark | undefined {
    const totals = useAccountState(selectTotals);
    const today = useAccountState(selectToday);
    return (date) => {
        const minutes = minutesOn(totals, toDay(date));
        if (minutes > 0) return { ...shadeFor(minutes), description: minutesText(minutes) };
        return date > today ? { text: 'softInk' } : undefined;
    };
}

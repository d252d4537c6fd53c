import { type Day, toDay } from '@/src/domain/dates/calendar';
import { middleOfWeek } from '@/src/domain/log/weeks';
import { newId } from '@/src/platform/ids';

import { selectFirstWeekday } from './goals';
import type { AccountThunk } from '../store/accountState';
import { commit } from '../store/commit';
import { liveRows } from '../store/tables';
import { newRows, retractedRows } from '../sync/edits';

/** Marks or unmarks the week that holds a day. Two devices can each have marked it. */
export function markBreak(day: Day, isBreak: boolean): AccountThunk<Promise<void>> {
    return (dispatch, getState) => {
        const firstWeekday = selectFirstWeekday(getState());
        const date = middleOfWeek(day, firstWeekday);
        const marks = liveRows(getState().breaks).filter(
            (mark) => middleOfWeek(toDay(mark.date), firstWeekday) === date,
        );
        const added = isBreak && marks.length === 0 ? [{ id: newId(), date }] : [];
        const removed = isBreak ? [] : marks.map(({ id }) => ({ id, deleted: true as const }));
        return dispatch(commit(dispatch(newRows('breaks', added)), dispatch(retractedRows('breaks', removed))));
    };
}

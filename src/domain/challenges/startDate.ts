import { addDays, type DateKey } from '../dates/calendar';

/**
 * The day on which one student starts, when the teacher picks `picked`. It is never in the student's past. A day that
 * is still to come for the teacher is still to come for the student too, whatever their zone.
 */
export function studentStartDate(picked: DateKey, teacherToday: DateKey, studentToday: DateKey): DateKey {
    const earliest = addDays(studentToday, picked > teacherToday ? 1 : 0);
    return picked > earliest ? picked : earliest;
}

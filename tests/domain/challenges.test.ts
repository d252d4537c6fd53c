import { challengeProgress, minutesTowards } from '../../src/domain/challenges/progress';
import { studentStartDate } from '../../src/domain/challenges/startDate';
import { toDateKey, toDay } from '../../src/domain/dates/calendar';

const plan = { exerciseId: null, minutesPerDay: 3, days: 3, startDate: '2026-12-30', cancelled: false };
const on = (date: string, minutes = 3, exerciseIds: string[] = []) => ({ date, minutes, exerciseIds });
const ALL_DAYS = [on('2026-12-30'), on('2026-12-31'), on('2027-01-01')];

function progress(challenge, entries, today, canonicalId?) {
    const entriesOn = (day) => entries.filter(({ date }) => date === toDateKey(day));
    return challengeProgress(
        challenge,
        (day) => minutesTowards(challenge.exerciseId, entriesOn(day), canonicalId),
        today,
    );
}

describe('a challenge', () => {
    it('checks off a day whose entries add up, and stays active', () => {
        expect(progress(plan, [on('2026-12-29'), on('2026-12-30', 1), on('2026-12-30', 2)], '2026-12-30')).toEqual({
            status: 'active',
            daysMet: 1,
            daysMissed: 0,
            checkOff: [
                { day: toDay('2026-12-30'), minutes: 3, state: 'met' },
                { day: toDay('2026-12-31'), minutes: 0, state: 'open' },
                { day: toDay('2027-01-01'), minutes: 0, state: 'open' },
            ],
        });
    });

    it.each([
        ['today is never missed', [ALL_DAYS[0]], '2026-12-31', 'active'],
        ['a past day was short', [ALL_DAYS[0], on('2026-12-31', 2)], '2027-01-01', 'failed'],
        ['the last day is met', ALL_DAYS, '2027-01-01', 'completed'],
        ['the days were filled in later', ALL_DAYS, '2027-03-01', 'completed'],
        ['a logged day has not arrived yet', ALL_DAYS, '2026-12-31', 'active'],
        ['it has not started', [], '2026-12-01', 'active'],
    ])('when %s', (_case, entries, today, status) => {
        expect(progress(plan, entries, today).status).toBe(status);
    });

    it('stays cancelled whatever is logged', () => {
        expect(progress({ ...plan, cancelled: true }, ALL_DAYS, '2027-01-01').status).toBe('cancelled');
    });

    it('counts only its exercise, and an entry with several in full', () => {
        const entries = [on('2026-12-30', 3, ['flam', 'drag']), on('2026-12-31', 30, ['drag'])];
        const { checkOff } = progress({ ...plan, exerciseId: 'flam' }, entries, '2026-12-31');
        expect(checkOff.map(({ minutes }) => minutes)).toEqual([3, 0, 0]);
    });
});

it.each([
    ['tomorrow, in the same zone', '2026-03-11', '2026-03-10', '2026-03-11'],
    ['tomorrow, where it is still yesterday', '2026-03-11', '2026-03-09', '2026-03-11'],
    ['tomorrow, where that day has begun', '2026-03-11', '2026-03-11', '2026-03-12'],
    ['today, in the same zone', '2026-03-10', '2026-03-10', '2026-03-10'],
    ['today, where that day is over', '2026-03-10', '2026-03-11', '2026-03-11'],
    ['next week, anywhere', '2026-03-17', '2026-03-11', '2026-03-17'],
])('a challenge assigned on 10 March for %s', (_case, picked, studentToday, start) => {
    expect(studentStartDate(picked, '2026-03-10', studentToday)).toBe(start);
});

import { challengeProgress } from '../../src/domain/challenges/progress';

const plan = { exerciseId: null, minutesPerDay: 3, days: 3, startDate: '2026-12-30', cancelled: false };
const on = (date: string, minutes = 3, exerciseIds: string[] = []) => ({ date, minutes, exerciseIds });
const ALL_DAYS = [on('2026-12-30'), on('2026-12-31'), on('2027-01-01')];

describe('a challenge', () => {
    it('checks off a day whose entries add up, and stays active', () => {
        expect(
            challengeProgress(plan, [on('2026-12-29'), on('2026-12-30', 1), on('2026-12-30', 2)], '2026-12-30'),
        ).toEqual({
            status: 'active',
            daysMet: 1,
            checkOff: [
                { date: '2026-12-30', minutes: 3, state: 'met' },
                { date: '2026-12-31', minutes: 0, state: 'open' },
                { date: '2027-01-01', minutes: 0, state: 'open' },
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
        expect(challengeProgress(plan, entries, today).status).toBe(status);
    });

    it('stays cancelled whatever is logged', () => {
        expect(challengeProgress({ ...plan, cancelled: true }, ALL_DAYS, '2027-01-01').status).toBe('cancelled');
    });

    it('counts only its exercise, and an entry with several in full', () => {
        const entries = [on('2026-12-30', 3, ['flam', 'drag']), on('2026-12-31', 30, ['drag'])];
        const { checkOff } = challengeProgress({ ...plan, exerciseId: 'flam' }, entries, '2026-12-31');
        expect(checkOff.map(({ minutes }) => minutes)).toEqual([3, 0, 0]);
    });
});

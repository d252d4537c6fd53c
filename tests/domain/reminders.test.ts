import { totalsOf } from '@/src/domain/log/dayTotals';
import { firstGoal } from '@/src/domain/log/goals';
import { reminderDates } from '@/src/domain/profile/reminders';

test('a day that westward travel left in the future is quiet too, if its goal is met', () => {
    const totals = totalsOf([{ date: '2027-01-01', minutes: 20 }]);
    expect(reminderDates(totals, firstGoal(20), '2026-12-31').slice(0, 2)).toEqual(['2026-12-31', '2027-01-02']);
});

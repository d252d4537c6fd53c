import fc from 'fast-check';

import { totalsOf } from '@/src/domain/log/dayTotals';
import { firstGoal } from '@/src/domain/log/goals';
import { reminderChanges, reminderDates } from '@/src/domain/profile/reminders';

test('a day that westward travel left in the future is quiet too, if its goal is met', () => {
    const totals = totalsOf([{ date: '2027-01-01', minutes: 20 }]);
    expect(reminderDates(totals, firstGoal(20), '2026-12-31').slice(0, 2)).toEqual(['2026-12-31', '2027-01-02']);
});

test('the changes leave exactly what is wanted and still to come, and touch nothing that is right', () => {
    const instant = fc.nat(15);
    fc.assert(
        fc.property(fc.array(instant), fc.uniqueArray(instant), instant, (held, wanted, now) => {
            const scheduled = held.map((at, index) => ({ id: String(index), at }));
            const { cancel, schedule } = reminderChanges(scheduled, wanted, now);
            const kept = scheduled.filter(({ id }) => !cancel.includes(id)).map(({ at }) => at);
            expect([...kept, ...schedule].sort()).toEqual(wanted.filter((at) => at > now).sort());
            expect(schedule.filter((at) => held.includes(at))).toEqual([]);
        }),
        { seed: 1 },
    );
});

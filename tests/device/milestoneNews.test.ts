import { gainsCounted, lookBackSeen } from '@/src/db/milestones/celebrationsSlice';
import { countUpdateGains, selectLookBackOffer } from '@/src/db/milestones/news';
import { selectMilestones } from '@/src/db/milestones/progress';
import { commit } from '@/src/db/store/commit';
import { putRows } from '@/src/db/store/tables';
import { addDays } from '@/src/domain/dates/calendar';

import released from './fixtures/format-1.json';
import { generateHistory } from '../support/history';
import { datesById } from '../support/milestoneReference';
import { TestDevice } from '../support/testDevice';

/** The store of the first release, with half an hour of flams on each day from 2 to 31 December added. */
async function openReleasedStore(): Promise<TestDevice> {
    const phone = new TestDevice('', () => Date.parse('2027-01-06T12:00Z'));
    phone.online = false;
    const rows = { ...released };
    const prefix = Object.keys(rows)
        .find((key) => key.endsWith('/cursor'))
        .replace('cursor', 'entries/');
    const december = generateHistory({ entries: 30, days: 1, today: '2026-12-01' }).map((entry, index) => ({
        ...entry,
        date: addDays('2026-12-02', index),
        minutes: 30,
        exerciseIds: ['flam'],
    }));
    for (const [bucket, entries] of Object.entries(putRows({}, december, (row) => row))) {
        rows[prefix + bucket] = [...(rows[prefix + bucket] ?? []), ...entries];
    }
    for (const [key, value] of Object.entries(rows)) phone.rows.set(key, JSON.stringify(value));
    return phone.start();
}

test('a store of the first release gains the new milestones on their true dates, with one quiet summary', async () => {
    const phone = await openReleasedStore();
    expect(datesById(selectMilestones(phone.state))).toMatchObject({
        'streak:30': '2026-12-31',
        'practiceDays:10': '2026-12-11',
        'practiceDays:25': '2026-12-26',
        'weekStreak:2': '2026-12-11',
        'weekStreak:4': '2026-12-25',
        'pieceMinutes:flam:300': '2026-12-11',
        'pieceMinutes:flam:600': '2026-12-21',
    });
    phone.dispatch(countUpdateGains);
    expect(phone.state.celebrated.gainedByUpdate).toBe(6);
    await phone.log({ minutes: 1 });
    expect(phone.state.celebrationQueue).toEqual([]);

    await phone.dispatch(commit(gainsCounted(0)));
    await phone.start();
    phone.dispatch(countUpdateGains);
    expect(phone.state.celebrated.gainedByUpdate).toBe(0);
});

test('the year that has just ended is offered until it has been seen', async () => {
    const phone = await openReleasedStore();
    expect(selectLookBackOffer(phone.state)).toEqual({ period: '2026', minutes: 900, days: 30 });
    await phone.dispatch(commit(lookBackSeen('2026')));
    await phone.start();
    expect(selectLookBackOffer(phone.state)).toBeUndefined();
});

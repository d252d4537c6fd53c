import { randomUUID } from 'node:crypto';

import { selectStreaks } from '@/src/db/milestones/progress';
import { changeSettings, selectProfile } from '@/src/db/profile/profile';
import { rowsWritten } from '@/src/db/store/tables';
import { selectRefusedCount, selectUnsentCount } from '@/src/db/sync/queue';
import { createScheduler } from '@/src/db/sync/scheduler';
import { addDays } from '@/src/domain/dates/calendar';

import { generateHistory } from '../support/history';
import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

let server, phone, tablet, username;

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    server.heal();
    username = randomUUID();
    phone = await new TestDevice(server.url).signIn(username);
    tablet = await new TestDevice(server.url).signIn(username);
});

async function syncBoth() {
    for (const device of [phone, tablet, phone]) {
        device.online = true;
        await device.account.sync();
    }
}

test('an edit made while a push is in flight stays queued', async () => {
    let release;
    server.delay(new Promise((resolve) => (release = resolve)), { path: '/sync', times: 1 });
    const id = await phone.log({ minutes: 10 });
    await phone.log({ id, minutes: 25 });
    release();
    await syncBoth();
    expect(tablet.entries).toMatchObject([{ id, minutes: 25 }]);
});

test('a refused row is marked, blocks nothing, and goes through once it is fixed', async () => {
    const { today } = phone.state.status;
    const id = await phone.log({ date: addDays(today, 5), note: 'wrong clock' });
    await phone.log({ minutes: 30 });
    await syncBoth();
    expect(tablet.entries).toMatchObject([{ minutes: 30 }]);
    expect(phone.entries[0]).toMatchObject({ id, note: 'wrong clock', refused: { field: 'date' } });
    expect(selectRefusedCount(phone.state)).toBe(1);

    await phone.log({ id, date: today });
    await syncBoth();
    expect(selectUnsentCount(phone.state)).toBe(0);
    expect(tablet.entries).toHaveLength(2);
});

test('more rows than one push holds all arrive', async () => {
    const entries = generateHistory({ entries: 1300, days: 400, today: phone.state.status.today });
    phone.dispatch(rowsWritten({ entries }));
    await syncBoth();
    expect(tablet.entries).toEqual(phone.entries);
    expect(tablet.entries).toHaveLength(1300);
});

test('an undone deletion comes back on every device', async () => {
    const id = await phone.log({ note: 'keep me' });
    const removal = await phone.remove(id);
    await syncBoth();
    expect(tablet.entries).toEqual([]);
    await removal.undo();
    await syncBoth();
    expect(tablet.entries).toMatchObject([{ id, note: 'keep me' }]);
});

describe('notes', () => {
    let id;
    beforeEach(async () => {
        id = await phone.log({ note: 'first' });
        await syncBoth();
    });

    test('of two changes the later wins, and the other can be seen and dismissed', async () => {
        phone.online = tablet.online = false;
        await phone.log({ id, note: 'from the phone' });
        tablet.clockSkew = 5000;
        await tablet.log({ id, note: 'from the tablet' });
        await syncBoth();
        expect(phone.entries).toMatchObject([{ note: 'from the tablet', otherNotes: ['from the phone'] }]);

        await phone.log({ id, dismissedNotes: ['from the phone'] });
        await syncBoth();
        expect(tablet.entries[0].otherNotes).toBeUndefined();
    });

    test('changing the minutes on one device and later the note on another is no conflict', async () => {
        tablet.online = false;
        await phone.log({ id, minutes: 44 });
        tablet.clockSkew = 5000;
        await tablet.log({ id, note: 'second' });
        await syncBoth();
        expect(phone.entries[0].note).toBe('second');
        expect(phone.entries[0].otherNotes).toBeUndefined();
    });

    test('a form left open does not put back the note that it opened with', async () => {
        const [shown] = phone.entries;
        await tablet.log({ id, note: 'newer' });
        await syncBoth();
        await phone.log({ id, minutes: 44, shown });
        await syncBoth();
        expect(tablet.entries).toMatchObject([{ minutes: 44, note: 'newer' }]);
    });
});

test('an old goal edit cannot switch a leaderboard back on', async () => {
    await phone.dispatch(changeSettings({ worldwideOptIn: true }));
    await syncBoth();
    tablet.online = false;
    await phone.dispatch(changeSettings({ worldwideOptIn: false }));
    await tablet.dispatch(changeSettings({ dailyGoalMin: 45 }));
    await syncBoth();
    for (const { state } of [phone, tablet])
        expect(selectProfile(state)).toMatchObject({ worldwideOptIn: false, dailyGoalMin: 45 });
});

test('the profile follows the device’s zone, and an unknown zone holds nothing up', async () => {
    phone.timeZone = 'Pacific/Auckland';
    await phone.device.wakeUp();
    await syncBoth();
    expect(selectProfile(tablet.state).timeZone).toBe('Pacific/Auckland');

    phone.timeZone = 'Mars/Olympus';
    await phone.log();
    await phone.device.wakeUp();
    await syncBoth();
    expect(selectUnsentCount(phone.state)).toBe(0);
    expect(selectStreaks(tablet.state).current).toBe(1);
});

test('a failing sync backs off, and a success returns to polling', async () => {
    await Promise.all([phone.device.close(), tablet.device.close()]);
    jest.useFakeTimers({ now: 0 });
    const seconds = [];
    const scheduler = createScheduler(async () => seconds.push(Date.now() / 1000) > 8);
    void scheduler.run();
    await jest.advanceTimersByTimeAsync(250_000);
    scheduler.stop();
    jest.useRealTimers();
    [1, 2, 4, 8, 16, 32, 60, 60, 60].forEach((longest, index) => {
        const wait = seconds[index + 1] - seconds[index];
        expect(wait / longest).toBeGreaterThan(0.74);
        expect(wait / longest).toBeLessThan(1.01);
    });
});

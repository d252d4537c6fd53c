import { randomUUID } from 'node:crypto';

import { changeSettings } from '@/src/db/profile/profile';
import { addDays } from '@/src/domain/dates/calendar';
import { REMINDER_DAYS } from '@/src/domain/profile/reminders';
import { keepReminders } from '@/src/modules/reminder/keepReminders';
import { localDate } from '@/src/utils/localDate';

import { type StandIn, startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

const TODAY = '2026-03-05';
const at = (date, time) => new Date(`${date}T${time}`).getTime();
const daily = (time, from = TODAY, count = REMINDER_DAYS) =>
    Array.from({ length: count }, (_, index) => at(addDays(from, index), time));

let server: StandIn;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());

/** A signed-in phone at noon, with a reminder at 17:30 that is not scheduled yet. */
async function phoneWithReminder() {
    const clock = { now: at(TODAY, '12:00') };
    const pending = new Map<string, number>();
    const notifier = {
        schedule: jest.fn(async (instant) => {
            const id = randomUUID();
            pending.set(id, instant);
            return id;
        }),
        cancel: jest.fn(async (id) => void pending.delete(id)),
        permission: jest.fn(async () => 'granted'),
    };
    const phone = new TestDevice(server.url, () => clock.now);
    jest.mocked(phone.host.cancelNotifications).mockImplementation(async () => pending.clear());
    const username = `drummer-${randomUUID().slice(0, 8)}`;
    await phone.signIn(username);
    const set = (settings) => phone.dispatch(changeSettings(settings));
    await set({ reminderTime: '17:30' });
    const keeper = () => {
        const { account } = phone;
        return keepReminders({ account, notifier, text: 'Drum', isSignedIn: () => phone.session?.account === account });
    };
    const instants = () => [...pending.values()].sort((a, b) => a - b);
    const keepers = new Map();
    async function update() {
        if (!keepers.has(phone.account)) keepers.set(phone.account, keeper());
        await keepers.get(phone.account)();
        return instants();
    }
    return { phone, username, clock, pending, notifier, set, keeper, instants, update };
}

test('each day gets one at the same time on the clock, and other alerts are left alone', async () => {
    const { pending, set, update } = await phoneWithReminder();
    expect(await update()).toEqual(daily('17:30'));
    pending.set('countdown', 1);
    await set({ reminderTime: '19:05' });
    expect(await update()).toEqual([1, ...daily('19:05')]);
    await set({ reminderTime: null });
    expect(await update()).toEqual([1]);
});

test('a time that has passed today starts tomorrow', async () => {
    const { set, update } = await phoneWithReminder();
    await set({ reminderTime: '08:00' });
    expect(await update()).toEqual(daily('08:00').slice(1));
});

test('today is quiet for as long as its goal is met', async () => {
    const { phone, set, update } = await phoneWithReminder();
    const id = await phone.log({ minutes: 19 });
    expect(await update()).toEqual(daily('17:30'));
    await phone.log({ id, minutes: 20 });
    expect(await update()).toEqual(daily('17:30').slice(1));
    await phone.log({ id, minutes: 15 });
    expect(await update()).toEqual(daily('17:30'));
    await set({ dailyGoalMin: 15 });
    expect(await update()).toEqual(daily('17:30').slice(1));
});

test.each([
    ['a force-stop, which drops them', true],
    ['an ordinary end, which does not', false],
])('each is there once after %s', async (_name, dropped) => {
    const { phone, pending, update } = await phoneWithReminder();
    await update();
    if (dropped) pending.clear();
    await phone.start();
    expect(await update()).toEqual(daily('17:30'));
});

test("today's is left for a system that delivers it late, and a new day adds just one", async () => {
    const { clock, notifier, update } = await phoneWithReminder();
    await update();
    notifier.schedule.mockClear();
    clock.now = at(TODAY, '17:40');
    expect(await update()).toEqual(daily('17:30'));
    expect(notifier.schedule).not.toHaveBeenCalled();

    clock.now = at(addDays(TODAY, 1), '12:00');
    expect(await update()).toEqual(daily('17:30', localDate(clock.now)));
    expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

test('with the reminder off, the system is asked nothing', async () => {
    const { notifier, set, update } = await phoneWithReminder();
    await set({ reminderTime: null });
    await update();
    for (const call of Object.values(notifier)) expect(call).not.toHaveBeenCalled();
});

test('they go and come with the permission', async () => {
    const { notifier, update } = await phoneWithReminder();
    await update();
    notifier.permission.mockResolvedValueOnce('denied');
    expect(await update()).toEqual([]);
    expect(await update()).toEqual(daily('17:30'));
});

test('overlapping updates schedule each once, and make up for one that failed', async () => {
    const { notifier, keeper, instants } = await phoneWithReminder();
    notifier.schedule.mockRejectedValueOnce(new Error('The system is busy.'));
    const update = keeper();
    await Promise.all([update(), update(), update()]);
    expect(instants()).toEqual(daily('17:30'));
});

test('one that is on its way during sign-out does not stay', async () => {
    const { phone, notifier, update } = await phoneWithReminder();
    const schedule = notifier.schedule.getMockImplementation();
    notifier.schedule.mockImplementationOnce(schedule).mockImplementationOnce(async (instant) => {
        await phone.device.signOut('discardAll');
        return schedule(instant);
    });
    expect(await update()).toEqual([]);
});

test.each([
    ['were cancelled', true],
    ['outlived it', false],
])('signing in after an ended session replaces those that %s', async (_name, swept) => {
    const { phone, username, update } = await phoneWithReminder();
    await update();
    if (!swept) jest.mocked(phone.host.cancelNotifications).mockResolvedValue();
    phone.online = false;
    await phone.log();
    await phone.device.signOut('keep');
    phone.online = true;
    await phone.signIn(username);
    expect(await update()).toEqual(daily('17:30'));
});

import { randomUUID } from 'node:crypto';

import { draftKept } from '@/src/db/log/drafts';
import { selectAttempts } from '@/src/db/milestones/progress';
import { selectRefusedRows } from '@/src/db/sync/queue';
import { resumeTimer, selectTimer, startTimer, stopTimer, timerDraftName } from '@/src/db/timer/timer';
import { ladderOf, selectLadders } from '@/src/db/trainer/ladders';
import { answerRun, checkpointRun, endRun, newRun, recoverRuns, selectWaitingRuns } from '@/src/db/trainer/trainerRun';
import { CATALOGUE } from '@/src/domain/catalogue';
import { DAY_MS } from '@/src/domain/dates/calendar';
import { readTimer } from '@/src/domain/timer/sessionTimer';
import { keepCountdownAlert } from '@/src/modules/timer/keepCountdownAlert';

import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

const MINUTE = 60_000;
const LATE_EVENING = new Date(2026, 2, 5, 23, 58).getTime();

const clock = { now: 0 };
let server;
beforeAll(async () => (server = await startStandIn({ now: () => clock.now })));
beforeEach(() => (clock.now = LATE_EVENING));
afterAll(() => server.close());

const signedIn = (username = `drummer-${randomUUID().slice(0, 8)}`) =>
    new TestDevice(server.url, () => clock.now).signIn(username);
const startRun = (phone) => phone.dispatch(newRun(CATALOGUE[0], 0, randomUUID));
const play = (phone, seconds) => phone.dispatch(endRun(startRun(phone), seconds));
const answer = (phone, rating) => phone.dispatch(answerRun(selectWaitingRuns(phone.state)[0], rating));
const unlockedIndex = (phone) => ladderOf(selectLadders(phone.state), CATALOGUE[0].id).unlockedIndex;

test.each([
    ['stopped', (phone, run) => phone.dispatch(endRun(run, 300))],
    ['cut short', async (phone) => (await phone.start()).dispatch(recoverRuns)],
])('a run that crosses midnight and is %s belongs to the day it started, on every device', async (_name, end) => {
    const username = `drummer-${randomUUID().slice(0, 8)}`;
    const phone = await signedIn(username);
    const started = startRun(phone);
    clock.now += 5 * MINUTE;
    phone.dispatch(checkpointRun(started, 300));
    await phone.account.flush();
    await end(phone, started);
    await answer(phone, 'ok');
    await phone.account.sync();

    const tablet = await signedIn(username);
    expect(tablet.state.status.today).toBe('2026-03-06');
    expect(tablet.entries).toMatchObject([{ date: '2026-03-05', minutes: 5, source: 'trainer' }]);
    expect(selectAttempts(tablet.state)).toMatchObject([{ date: '2026-03-05', seconds: 300 }]);
});

describe('a run whose question waits', () => {
    test('is in the log with its tempo, and unlocks the next one when it is answered days later', async () => {
        const phone = await signedIn();
        expect(await play(phone, 310)).toBe(5);
        clock.now += 3 * DAY_MS;
        expect(await (await phone.start()).dispatch(recoverRuns)).toBe(0);
        expect(phone.entries).toMatchObject([{ minutes: 5, parts: [{ exerciseId: CATALOGUE[0].id, bpm: 60 }] }]);
        expect(unlockedIndex(phone)).toBe(0);

        const [run] = selectWaitingRuns(phone.state);
        await Promise.all(['ok', 'hard'].map((rating) => phone.dispatch(answerRun(run, rating))));
        await phone.account.sync();
        expect(selectAttempts(phone.state)).toMatchObject([{ rating: 'ok', seconds: 310, date: '2026-03-05' }]);
        expect([unlockedIndex(phone), phone.entries.length, phone.state.trainerRun]).toEqual([1, 1, {}]);
        expect(selectRefusedRows(phone.state)).toEqual([]);
    });

    test('does not bring back an entry that its owner has deleted', async () => {
        const phone = await signedIn();
        await play(phone, 90);
        await phone.remove(phone.entries[0].id);
        await phone.account.sync();
        await (await phone.start()).dispatch(recoverRuns);
        await answer(phone, 'easy');
        expect(phone.entries).toEqual([]);
    });

    test.each([
        ['before it is asked again', false],
        ['after it has been answered otherwise', true],
    ])('takes the rating that synced during a failed write, %s', async (_name, answeredAgain) => {
        const phone = await signedIn();
        await play(phone, 90);
        phone.diskFails = 'writes';
        await expect(answer(phone, 'ok')).rejects.toThrow();
        await phone.account.sync().catch(() => undefined);
        const onDisk = new Map(phone.rows);
        Object.assign(phone, { diskFails: false, online: false });
        await phone.device.close();
        phone.rows.clear();
        onDisk.forEach((value, key) => phone.rows.set(key, value));
        await (await phone.start()).dispatch(recoverRuns);
        if (answeredAgain) await answer(phone, 'hard');
        expect(unlockedIndex(phone)).toBe(0);

        phone.online = true;
        await phone.account.sync();
        expect([unlockedIndex(phone), selectWaitingRuns(phone.state), phone.entries.length]).toEqual([1, [], 1]);
    });
});

test.each([365, 3, -3, -800])(
    'with the clock %i days out, a run and a timer are filed on the true day',
    async (days) => {
        const phone = await signedIn();
        phone.clockSkew = days * DAY_MS;
        await phone.account.sync();
        await phone.dispatch(startTimer(randomUUID()));
        await play(phone, 90);
        await answer(phone, 'ok');
        await phone.account.sync();
        const dates = [selectTimer(phone.state), ...phone.entries, ...selectAttempts(phone.state)].map(
            ({ date }) => date,
        );
        expect(dates).toEqual(Array(3).fill('2026-03-05'));
        expect(selectRefusedRows(phone.state)).toEqual([]);
    },
);

test('10 minutes, a 15-minute pause across a restart and 5 more are 15', async () => {
    const phone = await signedIn();
    await phone.dispatch(startTimer(randomUUID()));
    clock.now += 10 * MINUTE;
    await phone.dispatch(stopTimer);
    clock.now += 15 * MINUTE;
    await (await phone.start()).dispatch(resumeTimer);
    clock.now += 5 * MINUTE;
    await (await phone.start()).dispatch(stopTimer);
    expect(readTimer(selectTimer(phone.state), clock.now + DAY_MS).minutes).toBe(15);
});

describe("a countdown's notification", () => {
    async function countdown() {
        const username = `drummer-${randomUUID().slice(0, 8)}`;
        const phone = await signedIn(username);
        const pending = new Map();
        const notifier = {
            schedule: jest.fn(async (at) => {
                const id = randomUUID();
                pending.set(id, at);
                return id;
            }),
            cancel: async (id) => void pending.delete(id),
        };
        jest.mocked(phone.host.cancelNotifications).mockImplementation(async () => pending.clear());
        async function update() {
            const { account } = phone;
            const isSignedIn = () => phone.session?.account === account;
            await keepCountdownAlert({ account, notifier, text: 'Time is up', isSignedIn })();
            return [...pending.values()];
        }
        await phone.dispatch(startTimer(randomUUID(), 8));
        return { phone, username, notifier, update, end: clock.now + 8 * MINUTE };
    }

    test('is scheduled once, and can still be cancelled after a restart', async () => {
        const { phone, update, end } = await countdown();
        expect(await update()).toEqual([end]);
        await phone.start();
        expect(await update()).toEqual([end]);
        await phone.dispatch(stopTimer);
        expect(await update()).toEqual([]);
    });

    test('goes with a pause, and comes back that much later', async () => {
        const { phone, update, end } = await countdown();
        await update();
        clock.now += 3 * MINUTE;
        await phone.dispatch(stopTimer);
        expect(await update()).toEqual([]);
        clock.now += 15 * MINUTE;
        await (await phone.start()).dispatch(resumeTimer);
        expect(await update()).toEqual([end + 15 * MINUTE]);
    });

    test('is left for a system that delivers it late', async () => {
        const { update, end } = await countdown();
        await update();
        clock.now = end + MINUTE;
        expect(await update()).toEqual([end]);
    });

    test('comes once notifications are allowed', async () => {
        const { notifier, update, end } = await countdown();
        notifier.schedule.mockResolvedValueOnce(null);
        expect(await update()).toEqual([]);
        expect(await update()).toEqual([end]);
    });

    test('returns on signing in after an ended session', async () => {
        const { phone, username, update, end } = await countdown();
        await update();
        await phone.device.signOut('keep');
        await phone.signIn(username);
        expect(await update()).toEqual([end]);
    });
});

test('deleting the account removes its timer, its draft, its attempts and a run under way', async () => {
    const username = `drummer-${randomUUID().slice(0, 8)}`;
    const phone = await signedIn(username);
    const { dispatch } = phone;
    const [timerId, finished, underWay] = [randomUUID(), startRun(phone), startRun(phone)];
    await dispatch(startTimer(timerId, 8));
    dispatch(draftKept({ form: timerDraftName(selectTimer(phone.state)), draft: { note: 'half a note' } }));
    await dispatch(endRun(finished, 90));
    await answer(phone, 'ok');
    dispatch(checkpointRun(underWay, 130));
    await phone.account.flush();
    const marks = [timerId, 'half a note', finished.id, underWay.id];
    const traces = () => marks.filter((mark) => JSON.stringify([...phone.rows]).includes(mark));
    expect(traces()).toEqual(marks);

    expect(await phone.device.deleteAccount()).toBe('deleted');
    // The exercise screen ends its run as it closes, which is after the deletion.
    await dispatch(endRun(underWay, 135)).catch(() => undefined);
    expect(traces()).toEqual([]);

    await phone.signIn(username);
    expect([selectTimer(phone.state), await phone.dispatch(recoverRuns), phone.entries]).toEqual([undefined, 0, []]);
});

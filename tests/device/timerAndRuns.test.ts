import { randomUUID } from 'node:crypto';

import { draftKept } from '@/src/db/log/drafts';
import { selectAttempts } from '@/src/db/milestones/progress';
import { selectTimer, startTimer, stopTimer, timerDraftName } from '@/src/db/timer/timer';
import { keepRun, newRun, recordRun, recoverRuns } from '@/src/db/trainer/trainerRun';
import { CATALOGUE } from '@/src/domain/catalogue';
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

test.each([
    ['rated', (phone, run) => phone.dispatch(recordRun(run, 'ok'))],
    ['cut short', async (phone) => (await phone.start()).dispatch(recoverRuns)],
])('a run that crosses midnight and is %s belongs to the day it started, on every device', async (_name, end) => {
    const username = `drummer-${randomUUID().slice(0, 8)}`;
    const phone = await signedIn(username);
    const started = startRun(phone);
    clock.now += 5 * MINUTE;
    const run = phone.dispatch(keepRun(started, 300));
    await phone.account.flush();
    await end(phone, run);
    await phone.account.sync();

    const tablet = await signedIn(username);
    expect(tablet.state.status.today).toBe('2026-03-06');
    expect(tablet.entries).toMatchObject([{ date: '2026-03-05', minutes: 5, source: 'trainer' }]);
    expect(selectAttempts(tablet.state)).toMatchObject([{ date: '2026-03-05', seconds: 300 }]);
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
        await phone.device.setPresence('parked', 'sessionEnded');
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
    await dispatch(recordRun(dispatch(keepRun(finished, 90)), 'ok'));
    dispatch(keepRun(underWay, 130));
    await phone.account.flush();
    const marks = [timerId, 'half a note', finished.id, underWay.id];
    const traces = () => marks.filter((mark) => JSON.stringify([...phone.rows]).includes(mark));
    expect(traces()).toEqual(marks);

    expect(await phone.device.deleteAccount([])).toBe('deleted');
    // The exercise screen records its run as it closes, which is after the deletion.
    await dispatch(recordRun(dispatch(keepRun(underWay, 135)), null)).catch(() => undefined);
    expect(traces()).toEqual([]);

    await phone.signIn(username);
    expect([selectTimer(phone.state), await phone.dispatch(recoverRuns), phone.entries]).toEqual([undefined, 0, []]);
});

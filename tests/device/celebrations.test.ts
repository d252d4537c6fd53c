import { randomUUID } from 'node:crypto';

import { deleteEntries } from '@/src/db/log/entries';
import { celebrationEnded, commitPractice } from '@/src/db/milestones/celebrations';
import { selectMilestones } from '@/src/db/milestones/progress';
import { changeSettings } from '@/src/db/profile/profile';
import { rowsWritten } from '@/src/db/store/tables';
import { CATALOGUE } from '@/src/domain/catalogue';
import { addDays, DAY_MS } from '@/src/domain/dates/calendar';
import { eventsOf } from '@/src/domain/milestones/celebrations';

import { climbs, passAt } from '../support/climbs';
import { generateHistory } from '../support/history';
import { type StandIn, startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

let server: StandIn;
let username: string;
let phone: TestDevice;
let now: number;

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    username = `drummer-${randomUUID().slice(0, 8)}`;
    // Noon, a month ago: no test meets midnight, and each can move on without reaching the future.
    now = (Math.floor(Date.now() / DAY_MS) - 29.5) * DAY_MS;
    phone = await new TestDevice(server.url, () => now).signIn(username);
});

const ago = (days: number): string => addDays(phone.state.status.today, -days);

/** Empties the queue, and gives the events of each celebration. */
function played(device = phone): string[][] {
    const queue = device.state.celebrationQueue;
    queue.forEach(() => device.dispatch(celebrationEnded()));
    return queue.map((celebration) =>
        eventsOf(celebration).map((event) => ('milestone' in event ? event.milestone.id : event.kind)),
    );
}

async function waitDays(days: number): Promise<void> {
    now += days * DAY_MS;
    await phone.account.wakeUp();
}

test('several events from one save share one celebration, biggest first', async () => {
    await phone.log({ minutes: 300 });
    expect(played()).toEqual([['totalMinutes:300', 'totalMinutes:60', 'goalDays:1', 'goal', 'streak']]);
});

test('the streak and the goal are each celebrated once a day', async () => {
    for (let i = 0; i < 3; i++) await phone.log({ minutes: 10 });
    expect(played()).toEqual([['streak'], ['goalDays:1', 'goal']]);
    await waitDays(1);
    await phone.log({ minutes: 20 });
    expect(played()).toEqual([['goal', 'streak']]);
});

test('a streak that is a milestone is named once', async () => {
    for (const days of [2, 1]) await phone.log({ date: ago(days), minutes: 1 });
    played();
    await phone.log({ minutes: 1 });
    expect(played()).toEqual([['streak:3']]);
});

test('filling in yesterday never says that the goal was met today', async () => {
    await phone.log({ date: ago(1), minutes: 25 });
    expect(played()).toEqual([['goalDays:1', 'streak']]);
});

test('deleting and re-adding replays nothing, nor does Undo, even after a restart', async () => {
    await phone.log({ minutes: 60 });
    played();
    const [entry] = phone.entries;
    await (await phone.dispatch(deleteEntries([entry.id]))).undo();
    await phone.dispatch(deleteEntries([entry.id]));
    await phone.start();
    await phone.log({ minutes: 60 });
    expect(played()).toEqual([]);
});

test('a restart drops a celebration that was waiting', async () => {
    await phone.log({ minutes: 60 });
    await phone.start();
    expect(played()).toEqual([]);
});

test('what a sync brings is not celebrated, then or at the next save', async () => {
    const tablet = await new TestDevice(server.url, () => now).signIn(username);
    await phone.log({ minutes: 60 });
    await phone.account.sync();
    await tablet.account.sync();
    expect(selectMilestones(tablet.state)).toHaveLength(2);
    await tablet.log({ minutes: 5 });
    expect(played(tablet)).toEqual([]);
});

test('what another device earned and deleted is not celebrated when it is added again here', async () => {
    const tablet = await new TestDevice(server.url, () => now).signIn(username);
    const handOver = () => phone.account.sync().then(tablet.account.sync);
    const id = await phone.log({ minutes: 60 });
    await handOver();
    await phone.remove(id);
    await handOver();
    await tablet.log({ minutes: 60 });
    expect(played(tablet)).toEqual([]);
});

test('a quiet save, as an import is, reports its milestones on their true dates and queues nothing', async () => {
    const entries = generateHistory({ entries: 1, days: 1, today: ago(400) }).map((row) => ({ ...row, minutes: 60 }));
    const achieved = await phone.dispatch(commitPractice([rowsWritten({ entries })], { quiet: true }));
    expect(achieved.milestones.map(({ date }) => date)).toEqual([ago(400), ago(400)]);
    expect(played()).toEqual([]);
});

test('lowering the goal celebrates nothing, and raising it does not replay the day', async () => {
    await phone.log({ minutes: 10 });
    played();
    await phone.dispatch(changeSettings({ dailyGoalMin: 10 }));
    await phone.dispatch(changeSettings({ dailyGoalMin: 30 }));
    await phone.log({ minutes: 25 });
    expect(played()).toEqual([]);
});

test('a milestone withdrawn as a typing mistake is celebrated when it is really earned', async () => {
    const id = await phone.log({ minutes: 600 });
    await phone.log({ id, minutes: 60 });
    played();
    await waitDays(2);
    await phone.log({ minutes: 240 });
    expect(played()).toEqual([['totalMinutes:300', 'goal', 'streak']]);
});

test('a milestone that is re-added on the next day is not celebrated again', async () => {
    const id = await phone.log({ minutes: 60 });
    played();
    await waitDays(1);
    await phone.remove(id);
    await phone.log({ date: ago(1), minutes: 60 });
    expect(played()).toEqual([]);
});

test('the last tempo of a level is led by the level', async () => {
    const attempts = climbs(
        CATALOGUE.filter(({ level }) => level === 'foundation'),
        ago(0),
        1,
    );
    const last = attempts.pop();
    await phone.dispatch(commitPractice([rowsWritten({ attempts })], { quiet: true }));
    await phone.dispatch(commitPractice([rowsWritten({ attempts: [last] })]));
    await phone.dispatch(commitPractice([rowsWritten({ attempts: [passAt(last.exerciseId, 5, ago(0))] })]));
    expect(played()).toEqual([['levelUp:1', expect.stringContaining(`tempoUnlocked:${last.exerciseId}`)]]);
});

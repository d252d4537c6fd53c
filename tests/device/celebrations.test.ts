import { randomUUID } from 'node:crypto';

import { Unreachable } from '@/src/api/errors';
import { startChallenge } from '@/src/db/challenges/challenges';
import { deleteEntries } from '@/src/db/log/entries';
import { celebrating, commitPractice } from '@/src/db/milestones/celebrations';
import { celebrationEnded } from '@/src/db/milestones/celebrationsSlice';
import { saveOwnMilestone } from '@/src/db/milestones/ownMilestones';
import { selectMilestones } from '@/src/db/milestones/progress';
import { addPiece, editPiece } from '@/src/db/pieces/editPieces';
import { changeSettings } from '@/src/db/profile/profile';
import { rowsWritten } from '@/src/db/store/tables';
import { CATALOGUE } from '@/src/domain/catalogue';
import { addDays, DAY_MS } from '@/src/domain/dates/calendar';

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

/** Empties the queue, and gives the feats of each celebration. */
function played(device = phone): string[][] {
    const queue = device.state.celebrationQueue;
    queue.forEach(() => device.dispatch(celebrationEnded()));
    return queue.map((feats) => feats.map((feat) => ('milestone' in feat ? feat.milestone.id : feat.kind)));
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
    expect(phone.state.celebrationQueue[0].at(-1)).toMatchObject({ kind: 'streak', playedToday: false });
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

test('what a lower goal earns is celebrated, and raising it does not replay the day', async () => {
    await phone.log({ minutes: 10 });
    played();
    await phone.dispatch(celebrating(changeSettings({ dailyGoalMin: 10 })));
    expect(played()).toEqual([['goalDays:1', 'goal']]);
    await phone.dispatch(celebrating(changeSettings({ dailyGoalMin: 30 })));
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

test.each([
    ['edited', (id) => phone.log({ id, minutes: 60 })],
    ['deleted and typed again', (id) => phone.remove(id).then(() => phone.log({ minutes: 60 }))],
])('a milestone really reached on the day that its typo was %s is celebrated, once', async (_how, correct) => {
    const typo = await phone.log({ minutes: 600 });
    played();
    await correct(typo);
    expect(played()).toEqual([]);
    const id = await phone.log({ minutes: 240 });
    expect(played()).toEqual([['totalMinutes:300']]);
    await phone.log({ id, minutes: 10 });
    await phone.log({ id, minutes: 240 });
    expect(played()).toEqual([]);
});

test('a milestone reached today is celebrated after correcting a typo of yesterday', async () => {
    const id = await phone.log({ date: ago(1), minutes: 100 });
    await phone.log({ id, minutes: 10 });
    played();
    await phone.log({ minutes: 50 });
    expect(played()[0]).toContain('totalMinutes:60');
});

test('practice saved before the first sync ends is celebrated against the whole history', async () => {
    await phone.log({ date: ago(1), minutes: 280 });
    await phone.account.sync();
    const tablet = new TestDevice(server.url, () => now);
    const { transport } = tablet.host;
    let syncs = false;
    tablet.host.transport = (call, token) =>
        call.path === '/sync' && !syncs ? Promise.reject(new Unreachable()) : transport(call, token);
    await tablet.signIn(username);
    await tablet.log({ minutes: 60 });
    expect(played(tablet)).toEqual([]);
    syncs = true;
    await tablet.account.sync();
    expect(played(tablet)).toEqual([['totalMinutes:300', 'goal', 'streak']]);
    await tablet.account.sync();
    expect(played(tablet)).toEqual([]);
});

test('finishing a challenge is celebrated, and not again when its last day is put back', async () => {
    await phone.dispatch(startChallenge({ id: randomUUID(), exerciseId: null, minutesPerDay: 3, days: 2 }));
    await phone.log({ minutes: 3 });
    expect(played()).toEqual([['streak']]);
    await waitDays(1);
    await phone.remove(await phone.log({ minutes: 3 }));
    await phone.log({ minutes: 3 });
    expect(played()).toEqual([['challenge', 'streak']]);
});

test('a new best tempo is celebrated, but not a first, an equal or a re-added one, and a target is named once', async () => {
    const exerciseId = await phone.dispatch(addPiece({ title: 'Rosanna', targetBpm: 120 }));
    const play = (bpm) => phone.log({ minutes: 1, exerciseIds: [exerciseId], parts: [{ exerciseId, bpm }] });
    for (const bpm of [90, 90, 80]) await play(bpm);
    expect(played()).toEqual([['streak']]);
    await phone.remove(await play(100));
    await play(100);
    expect(played()).toEqual([['best']]);
    await play(120);
    await phone.dispatch(editPiece(exerciseId, { targetBpm: 140 }));
    expect(played()).toEqual([[`pieceTempo:${exerciseId}:120`]]);
    expect(selectMilestones(phone.state)).toMatchObject([{ type: 'pieceTempo', value: 120 }]);
});

test('mastering a tempo is celebrated', async () => {
    for (let run = 0; run < 3; run++) {
        const attempts = [passAt('flam', 0, ago(0), { rating: 'easy', seconds: 10 })];
        await phone.dispatch(commitPractice([rowsWritten({ attempts })]));
    }
    expect(played()).toEqual([['mastered']]);
});

test('a small step is celebrated lightly', async () => {
    for (let day = 25; day > 0; day--) await phone.log({ date: ago(2 * day), minutes: 1 });
    expect(phone.state.celebrationQueue.at(-1)).toMatchObject([{ kind: 'step', id: 'practiceDays:25' }]);
});

test('an own milestone is celebrated when it is news, and not when it is edited or filed from long ago', async () => {
    const [id, values] = [randomUUID(), { title: 'First gig', date: ago(1), badge: 'gig', exerciseId: null }];
    await phone.dispatch(saveOwnMilestone(id, values));
    await phone.dispatch(saveOwnMilestone(id, { ...values, title: 'Our first gig' }, values));
    await phone.dispatch(saveOwnMilestone(randomUUID(), { ...values, date: ago(300) }));
    expect(played()).toEqual([[id]]);
});

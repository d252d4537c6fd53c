import { setTimeout as sleep } from 'node:timers/promises';

import { Unreachable } from '@/src/api/errors';
import { boardCall, groupCalls } from '@/src/api/groupCalls';
import { selectActiveChallenges, selectChallenges } from '@/src/db/challenges/challenges';
import { recordedFaults } from '@/src/db/faults';
import { changeSettings } from '@/src/db/profile/profile';
import { accessLost } from '@/src/db/remote/offlineCopySlice';
import { remoteApi } from '@/src/db/remote/remoteApi';
import { changeServer, readServer, rereadServer, selectReadFailure, selectReply } from '@/src/db/remote/replies';
import { startTimer } from '@/src/db/timer/timer';

import { signUp, startGroup, TERMS } from './groupSupport';
import { startStandIn } from '../support/standIn';

let server, teacher, student, group;

async function read(phone, call) {
    await phone.dispatch(readServer(call));
    return selectReply(phone.state, call);
}

async function openEverything(phone) {
    const feeds = ['posts', 'awards', 'cheers', 'challenges'].map((feed) => groupCalls.feed(group.id, feed));
    for (const call of [groupCalls.list(), groupCalls.detail(group.id), ...feeds]) await read(phone, call);
}

/** All that the device has, in memory and in storage. */
async function heldText(phone) {
    await phone.account.flush();
    return JSON.stringify([phone.state, [...phone.rows]]);
}

/** The cache is tidied after a sync, without holding it up. */
async function eventually(holds) {
    for (let i = 0; i < 500 && !(await holds()); i++) await sleep(20);
}

/** Reads as a screen in front does. */
const watch = (phone, { path }) => phone.dispatch(remoteApi.endpoints.read.initiate(path, { forceRefetch: true }));

async function expectGoneAfterSync(phone, pattern) {
    expect(await heldText(phone)).toMatch(pattern);
    await phone.device.wakeUp();
    await eventually(async () => !pattern.test(await heldText(phone)));
    expect(await heldText(phone)).not.toMatch(pattern);
}

const add = (phone, kind, body) => phone.account.call(groupCalls.add(group.id, kind, body));

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    server.heal();
    ({ teacher, student, group } = await startGroup(server));
});

test('a teacher deletes their account: the group goes, its challenge is cancelled, and the log is whole', async () => {
    await student.log({ note: 'Flams' });
    await add(teacher, 'challenges', TERMS);
    await openEverything(student);
    await student.account.sync();
    expect(selectActiveChallenges(student.state)).toMatchObject([{ groupId: group.id, daysMet: 1 }]);
    const traces = new RegExp(['Tess', 'Tuesday', 'Bring sticks', group.id, teacher.account.userId].join('|'));

    expect(await teacher.device.deleteAccount({ groupIds: [group.id] })).toBe('deleted');
    await expectGoneAfterSync(student, traces);
    expect(selectChallenges(student.state)).toMatchObject([{ status: 'cancelled', assignedBy: null }]);
    expect(student.entries).toMatchObject([{ minutes: 10, note: 'Flams' }]);
});

test.each([
    ['at the next sync', false],
    ['at the next start, if another student has taken the place', true],
])("a deleted student leaves the teacher's device %s", async (_when, replaced) => {
    const { userId } = student.account;
    await add(student, 'cheers', { presetId: 'onFire' });
    await add(teacher, 'awards', { userId, title: 'Best rolls' });
    await add(teacher, 'challenges', TERMS);
    await openEverything(teacher);
    await teacher.account.flush();

    await student.device.deleteAccount();
    if (replaced) {
        await (await signUp(server, 'Noah')).account.call(groupCalls.join(group.inviteCode));
        await teacher.start();
    }
    await expectGoneAfterSync(teacher, new RegExp(`Mirabel|Best rolls|${userId}`));
    expect(await heldText(teacher)).toContain('Bring sticks');
});

test('the cache outlasts a restart offline, and a removal empties it at the next contact', async () => {
    await openEverything(student);
    await student.account.flush();
    student.online = false;
    await student.start();
    expect(await student.dispatch(readServer(groupCalls.detail(group.id)))).toBe(false);
    expect(selectReply(student.state, groupCalls.detail(group.id)).members).toHaveLength(2);

    await teacher.account.call(groupCalls.removeStudent(group.id, student.account.userId, false));
    student.online = true;
    await expectGoneAfterSync(student, /Tess|Tuesday|Bring sticks/);
});

test('a reply that was on its way while the user left is not kept', async () => {
    await openEverything(student);
    const { transport } = student.host;
    let deliver;
    const answered = new Promise((onAnswer) => {
        student.host.transport = async (call, token) => {
            student.host.transport = transport;
            const reply = await transport(call, token);
            await new Promise((resolve) => onAnswer((deliver = resolve)));
            return reply;
        };
    });
    const posts = groupCalls.feed(group.id, 'posts');
    const late = read(student, posts);
    await answered;
    await student.dispatch(changeServer(groupCalls.leave(group.id)));
    student.dispatch(accessLost(posts));
    deliver();
    await late;
    expect(await heldText(student)).not.toMatch(/Bring sticks/);
});

test('a read that hangs is given up for a retry, and its failure is not a fault', async () => {
    const posts = groupCalls.feed(group.id, 'posts');
    server.delay(new Promise(() => {}), { path: /posts$/, times: 1 });
    void watch(student, posts);
    await student.account.call(groupCalls.list());
    student.dispatch(rereadServer);
    await eventually(() => selectReply(student.state, posts));
    expect(selectReply(student.state, posts).items).toMatchObject([{ text: 'Bring sticks' }]);

    student.online = false;
    await read(student, posts);
    expect(selectReadFailure(student.state, posts.path)).toBeInstanceOf(Unreachable);
    expect(recordedFaults()).toEqual([]);

    student.host.transport = () => Promise.reject(new TypeError('broken'));
    await read(student, posts);
    expect(recordedFaults()).toMatchObject([{ where: 'reading a group or board' }]);
});

test('a group on screen is read again after each sync, and says so when it is lost', async () => {
    const detail = groupCalls.detail(group.id);
    await watch(student, detail);
    await student.log({ minutes: 25 });
    await eventually(() => selectReply(student.state, detail).members[1].minutesLast7Days);
    expect(selectReply(student.state, detail).members[1].minutesLast7Days).toBe(25);

    await teacher.account.call(groupCalls.delete(group.id));
    await expectGoneAfterSync(student, /Tess|Tuesday/);
    expect(selectReply(student.state, detail)).toBeNull();
});

test('a stored reply in a shape that is no longer read counts as absent, and the rest still shows', async () => {
    await openEverything(student);
    await student.account.flush();
    const key = [...student.rows.keys()].find((name) => name.endsWith('/serverCache'));
    const challenges = groupCalls.feed(group.id, 'challenges');
    const old = { items: [{ id: 'a', ...TERMS, at: 1, students: [] }], next: null };
    student.rows.set(
        key,
        JSON.stringify({ ...JSON.parse(student.rows.get(key)), [challenges.path]: { reply: old, size: 99 } }),
    );
    student.online = false;
    await student.start();
    expect(selectReply(student.state, challenges)).toBeUndefined();
    expect(selectReply(student.state, groupCalls.feed(group.id, 'posts')).items).toHaveLength(1);
});

test('a board leaves the device with its switch, and no note reaches the teacher', async () => {
    await student.log({ minutes: 25, note: 'Private' });
    await student.dispatch(changeSettings({ worldwideOptIn: true }));
    await student.account.sync();
    expect((await read(student, boardCall('worldwide'))).me).toMatchObject({ value: 1 });
    expect((await read(teacher, groupCalls.detail(group.id))).members[1]).toMatchObject({ minutesLast7Days: 25 });
    await openEverything(teacher);
    expect(await heldText(teacher)).not.toContain('Private');

    await student.dispatch(changeSettings({ worldwideOptIn: false }));
    await student.account.sync();
    expect(selectReply(student.state, boardCall('worldwide'))).toBeUndefined();
});

test('signing out with unsent changes kept leaves nothing of any group', async () => {
    await openEverything(student);
    await student.dispatch(startTimer('timer'));
    await student.device.signOut('keep');
    expect([...student.rows].join()).not.toMatch(/Tess|Tuesday|Bring sticks/);
});

test('a deleted drummer leaves a board that another device holds, at its next start', async () => {
    for (const phone of [teacher, student]) {
        await phone.log();
        await phone.dispatch(changeSettings({ worldwideOptIn: true }));
        await phone.account.sync();
    }
    await student.dispatch(changeSettings({ firstName: 'Zebedee' }));
    await student.account.sync();
    await read(teacher, boardCall('worldwide'));
    await teacher.account.flush();
    await student.device.deleteAccount();
    await expectGoneAfterSync(await teacher.start(), /Zebedee/);
});

test('the stored cache keeps the list and the latest replies that fit, and a huge one still shows', async () => {
    await openEverything(student);
    const pageAt = (before) => groupCalls.feed(group.id, 'posts', before);
    const [post] = selectReply(student.state, pageAt(undefined)).items;
    const readLong = (before, text) => {
        student.host.transport = async () => ({ items: [{ ...post, text }], next: null });
        return read(student, pageAt(before));
    };
    for (let before = 0; before < 50; before++) await readLong(before, '鼓'.repeat(9000));
    expect((await readLong(50, 'x'.repeat(600_000))).items[0].text).toHaveLength(600_000);
    student.host.transport = () => Promise.reject(new Unreachable());
    await student.account.flush();
    expect(Math.max(...[...student.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(300_000);

    await student.start();
    const held = (call) => selectReply(student.state, call) !== undefined;
    expect([groupCalls.list(), groupCalls.detail(group.id), pageAt(49), pageAt(0), pageAt(50)].map(held)).toEqual([
        true,
        true,
        true,
        false,
        false,
    ]);
});

test('a device that never opened Groups learns who set a challenge', async () => {
    await add(teacher, 'challenges', TERMS);
    await student.account.sync();
    await eventually(() => selectReply(student.state, groupCalls.list()));
    expect(selectReply(student.state, groupCalls.list()).groups).toMatchObject([{ teacherName: 'Tess' }]);
});

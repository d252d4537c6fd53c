import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { boardCall, groupCalls } from '@/src/api/groupCalls';
import {
    cancelChallenge,
    selectActiveChallenges,
    selectChallenges,
    startChallenge,
} from '@/src/db/challenges/challenges';
import { changeSettings } from '@/src/db/profile/profile';
import { repliesChanged, selectHeldPaths, selectReply } from '@/src/db/remote/serverCache';
import { changeServer, forgetGroups, readServer } from '@/src/db/remote/serverData';
import { startTimer } from '@/src/db/timer/timer';
import { addDays } from '@/src/domain/dates/calendar';

import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

const TERMS = { exerciseId: null, minutesPerDay: 5, days: 7 };

let server, teacher, student, group;

async function signUp(firstName) {
    const phone = await new TestDevice(server.url).signIn(randomUUID());
    await phone.dispatch(changeSettings({ firstName }));
    await phone.account.sync();
    return phone;
}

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
async function expectGoneAfterSync(phone, pattern) {
    expect(await heldText(phone)).toMatch(pattern);
    await phone.device.wakeUp();
    for (let i = 0; i < 500 && pattern.test(await heldText(phone)); i++) await sleep(20);
    expect(await heldText(phone)).not.toMatch(pattern);
}

const add = (phone, kind, body) => phone.account.call(groupCalls.add(group.id, kind, body));

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    server.heal();
    [teacher, student] = [await signUp('Tess'), await signUp('Mirabel')];
    group = await teacher.account.call(groupCalls.create({ name: 'Tuesday drums' }));
    await student.account.call(groupCalls.join(group.inviteCode));
    await add(teacher, 'posts', { text: 'Bring sticks' });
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
        await (await signUp('Noah')).account.call(groupCalls.join(group.inviteCode));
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
    await expect(read(student, groupCalls.detail(group.id))).rejects.toThrow();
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
    const late = read(student, groupCalls.feed(group.id, 'posts'));
    await answered;
    await student.dispatch(changeServer(groupCalls.leave(group.id)));
    student.dispatch(forgetGroups((id) => id === group.id));
    deliver();
    expect(await late).toBeUndefined();
});

test('unsent practice and settings reach the server before a group or board is read', async () => {
    student.online = false;
    await student.log({ minutes: 25, note: 'Private' });
    await student.dispatch(changeSettings({ worldwideOptIn: true }));
    await student.account.sync();
    student.online = true;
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
    student.online = false;
    const pathOf = (page) => groupCalls.feed(group.id, 'posts', page).path;
    for (let page = 0; page < 50; page++) student.dispatch(repliesChanged({ [pathOf(page)]: '鼓'.repeat(9000) }));
    student.dispatch(repliesChanged({ '/huge': 'x'.repeat(600_000) }));
    expect(selectReply(student.state, { path: '/huge' })).toHaveLength(600_000);
    await student.account.flush();
    expect(Math.max(...[...student.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(300_000);

    await student.start();
    const paths = selectHeldPaths(student.state);
    expect(paths).toEqual(expect.arrayContaining(['/groups', pathOf(49)]));
    expect(paths).not.toContain(pathOf(0));
});

test('an own challenge is started and cancelled offline, and reaches the server later', async () => {
    student.online = false;
    const [kept, dropped] = [randomUUID(), randomUUID()];
    for (const id of [kept, dropped]) await student.dispatch(startChallenge({ ...TERMS, id }));
    await student.dispatch(cancelChallenge(dropped));
    await student.log({ minutes: 5 });
    await student.log({ minutes: 50, date: addDays(student.state.status.today, -1) });
    await student.start();
    expect(selectActiveChallenges(student.state)).toMatchObject([{ id: kept, daysMet: 1 }]);

    student.online = true;
    await student.account.sync();
    const tablet = await new TestDevice(server.url).signIn(student.session.username);
    expect(
        selectChallenges(tablet.state)
            .map(({ status }) => status)
            .sort(),
    ).toEqual(['active', 'cancelled']);
});

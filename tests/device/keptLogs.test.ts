import { randomUUID } from 'node:crypto';

import { authCalls } from '@/src/api/authCalls';
import { changeSettings, selectProfile } from '@/src/db/profile/profile';
import { liveRows } from '@/src/db/store/tables';
import { startTimer } from '@/src/db/timer/timer';

import { startStandIn } from '../support/standIn';
import { PASSWORD, TestDevice } from '../support/testDevice';

const OTHER_PASSWORD = 'otter violin puddle';

let first, second, tablet, mia, oldId;

beforeAll(async () => ([first, second] = await Promise.all([startStandIn(), startStandIn()])));
afterAll(() => Promise.all([first.close(), second.close()]));
beforeEach(async () => {
    mia = `mia-${randomUUID()}`;
    tablet = await new TestDevice(first.url).signIn(mia);
    oldId = tablet.account.userId;
    await tablet.log({ minutes: 25, note: 'private words' });
    await tablet.dispatch(changeSettings({ dailyGoalMin: 45, soundsOn: false }));
    await tablet.dispatch(startTimer('timer'));
    await tablet.account.sync();
});

const storedText = () => [...tablet.rows].join();
const entriesOf = async (username) => (await new TestDevice(second.url).signIn(username)).entries;

async function loseTheAccount() {
    tablet.url = second.url;
    await tablet.device.wakeUp();
    await tablet.start();
}

test('it is listed by its initial alone, and can be erased, offline too', async () => {
    await loseTheAccount();
    expect(await tablet.device.keptLogs.list()).toEqual([{ userId: oldId, initial: 'm', opensWith: 'password' }]);
    tablet.online = false;
    await tablet.device.keptLogs.erase(oldId);
    expect(await tablet.device.keptLogs.list()).toEqual([]);
    expect(tablet.device.store.getState().settings.notice).toBeNull();
    expect(storedText()).not.toMatch(new RegExp(`private words|${mia}|verifier`));

    tablet.online = true;
    await tablet.device.wakeUp();
    expect(storedText()).not.toContain(oldId);
});

test('the same name and password bring it whole into a new account', async () => {
    const { goals } = selectProfile(tablet.state);
    await loseTheAccount();
    await tablet.device.signIn({ username: mia.toUpperCase(), password: PASSWORD, create: true });
    await tablet.device.wakeUp();
    expect(tablet.state.timer.current.id).toBe('timer');
    expect(await tablet.device.keptLogs.list()).toEqual([]);
    expect([...tablet.rows.keys()].join()).not.toContain(oldId);

    const phone = await new TestDevice(second.url).signIn(mia);
    expect(phone.entries).toMatchObject([{ minutes: 25, note: 'private words' }]);
    expect(selectProfile(phone.state)).toMatchObject({ firstName: 'Sam', dailyGoalMin: 45, soundsOn: false, goals });
});

test('someone who takes the name with another password gets nothing, and the owner moves it to another name', async () => {
    await loseTheAccount();
    await tablet.device.signIn({ username: mia, password: OTHER_PASSWORD, create: true });
    expect([tablet.entries, tablet.state.profile.confirmed]).toEqual([[], null]);
    await tablet.device.signOut();

    const log = await tablet.device.keptLogs.open(oldId, PASSWORD);
    await tablet.device.signIn({ username: `${mia}-2`, password: PASSWORD, create: true }, log);
    await tablet.account.sync();
    expect(await entriesOf(`${mia}-2`)).toMatchObject([{ note: 'private words' }]);
});

test('a second device adds what only it holds to the account that the first started again', async () => {
    const phone = await new TestDevice(first.url).signIn(mia);
    phone.url = second.url;
    await phone.log({ note: 'only on the phone' });
    await phone.device.wakeUp();
    await loseTheAccount();
    await tablet.signIn(mia);
    await phone.signIn(mia);
    expect((await entriesOf(mia)).map(({ note }) => note).sort()).toEqual(['only on the phone', 'private words']);
});

test('it opens without a server, with the latest password, and allows ten wrong tries in a quarter of an hour', async () => {
    await tablet.device.changePassword({ currentPassword: PASSWORD, password: OTHER_PASSWORD });
    await loseTheAccount();
    tablet.online = false;
    const open = (password) => tablet.device.keptLogs.open(oldId, password);
    for (let i = 0; i < 10; i++) await expect(open(PASSWORD)).rejects.toMatchObject({ field: 'password' });
    await tablet.start();
    await expect(open(OTHER_PASSWORD)).rejects.toMatchObject({ status: 429 });

    tablet.clockSkew = 15 * 60_000;
    const state = await tablet.device.keptLogs.read(await open(OTHER_PASSWORD));
    expect(liveRows(state.entries)).toMatchObject([{ note: 'private words' }]);
    expect(storedText()).not.toContain(OTHER_PASSWORD);
});

test('the log of a deleted account never moves into the next one of that name', async () => {
    const phone = await new TestDevice(first.url).signIn(mia);
    await phone.account.call(authCalls.signOutOthers());
    await tablet.device.wakeUp();
    await phone.device.deleteAccount();
    await tablet.signIn(mia);
    expect(tablet.entries).toEqual([]);
    expect(storedText()).not.toMatch(new RegExp(`private words|${oldId}`));
});

test('a kill after any write of the move loses nothing', async () => {
    await loseTheAccount();
    const disks = [];
    const { write } = tablet.host.disk;
    tablet.host.disk.write = (rows) => write(rows).then(() => void disks.push(new Map(tablet.rows)));
    await tablet.device.signIn({ username: mia, password: PASSWORD, create: true });
    await tablet.device.close();
    expect(disks.length).toBeGreaterThan(3);
    for (const disk of disks) {
        const restarted = new TestDevice(second.url);
        disk.forEach((value, key) => restarted.rows.set(key, value));
        await restarted.signIn(mia);
        expect([restarted.entries.length, restarted.state.timer.current.id]).toEqual([1, 'timer']);
    }
});

describe('from a sign-in made with version 0.1.0', () => {
    const open = (details = {}) =>
        tablet.device.keptLogs.openByDetails(oldId, { username: mia, birthYear: 1990, ...details });
    const WRONG = { code: 'wrong_details' };

    function forgetVerifier() {
        const { token, username } = tablet.session;
        tablet.rows.set(`secret/account.${oldId}`, JSON.stringify({ token, username }));
    }

    test('it opens for the username and birth year once the server has lost the account', async () => {
        forgetVerifier();
        await loseTheAccount();
        await expect(open({ birthYear: 1991 })).rejects.toMatchObject(WRONG);
        await expect(open({ username: 'mia' })).rejects.toMatchObject(WRONG);
        expect(await tablet.device.keptLogs.find(mia, OTHER_PASSWORD)).toBeUndefined();
        await tablet.device.signIn({ username: mia, password: PASSWORD, create: true }, await open());
        await tablet.account.sync();
        expect(await entriesOf(mia)).toMatchObject([{ note: 'private words' }]);
    });

    test('it stays shut when it was signed out from another device', async () => {
        forgetVerifier();
        await (await new TestDevice(first.url).signIn(mia)).account.call(authCalls.signOutOthers());
        await tablet.device.wakeUp();
        await expect(open()).rejects.toMatchObject({ code: 'still_known' });
    });

    test('it stays shut when its owner signed out', async () => {
        forgetVerifier();
        tablet.online = false;
        await tablet.device.signOut('keep');
        tablet.online = true;
        await loseTheAccount();
        await expect(open()).rejects.toMatchObject(WRONG);
    });

    test('details never open a log that has a password', async () => {
        await loseTheAccount();
        await expect(open()).rejects.toMatchObject(WRONG);
    });
});

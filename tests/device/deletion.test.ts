import { accountCalls } from '@/src/api/accountCalls';
import { authCalls } from '@/src/api/authCalls';
import { groupCalls } from '@/src/api/groupCalls';
import { selectHoldings } from '@/src/db/profile/holdings';

import { beforeDelete, drummer, NOTE, settings } from './deletionSupport';
import { startStandIn } from '../support/standIn';
import { PASSWORD, TestDevice } from '../support/testDevice';

let server;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());

const createGroup = (phone, name) => phone.account.call(groupCalls.create({ name }));

test('a deletion leaves nothing here, and the name starts afresh', async () => {
    const { phone, username, userId, onServer, traces } = await drummer(server);
    let storedAtRequest;
    beforeDelete(phone, () => (storedAtRequest = JSON.parse(phone.rows.get('device/settings')).accounts[userId]));

    expect(await Promise.all([phone.device.deleteAccount(), phone.device.deleteAccount()])).toEqual([
        'deleted',
        'deleted',
    ]);
    expect(storedAtRequest).toBe('deleting');
    expect(await onServer()).toBe('account_deleted');
    expect([phone.session, settings(phone).notice, traces()]).toEqual([null, 'deleted', []]);
    expect(phone.host.cancelNotifications).toHaveBeenCalled();
    expect(phone.host.clearExportFiles).toHaveBeenCalledWith(userId);

    await phone.signIn(username);
    expect(phone.account.userId).not.toBe(userId);
    expect(phone.entries).toEqual([]);
});

test('offline, nothing changes and nothing is queued', async () => {
    const { phone, onServer } = await drummer(server);
    await phone.account.flush();
    const before = new Map(phone.rows);
    phone.online = false;
    expect(await phone.device.deleteAccount()).toBe('offline');
    expect(phone.rows).toEqual(before);
    phone.online = true;
    await phone.device.wakeUp();
    expect(await onServer()).toBe(1);
});

test('a teacher confirms each group, also one that is made at the last moment', async () => {
    const { phone, userId, onServer } = await drummer(server);
    let first;
    beforeDelete(phone, async () => (first = await createGroup(phone, 'Monday')));
    expect(await phone.device.deleteAccount()).toBe('groupsChanged');
    const second = await createGroup(phone, 'Tuesday');
    expect(await phone.device.deleteAccount({ groupIds: [first.id] })).toBe('groupsChanged');
    expect([await onServer(), settings(phone).accounts[userId]]).toEqual([1, 'active']);
    expect(await phone.device.deleteAccount({ groupIds: [first.id, second.id] })).toBe('deleted');
});

test.each(['signed in', 'parked'])(
    'another device, %s with unsent changes, wipes and uploads nothing',
    async (state) => {
        const { phone, username, traces } = await drummer(server);
        const tablet = await new TestDevice(server.url).signIn(username);
        tablet.online = false;
        await tablet.log({ note: NOTE });
        if (state === 'parked') await tablet.device.signOut('keep');
        await phone.device.deleteAccount();
        await phone.signIn(username);

        tablet.online = true;
        await tablet.device.wakeUp();
        expect([tablet.session, traces(tablet)]).toEqual([null, []]);
        await phone.account.sync();
        expect(phone.entries).toEqual([]);
    },
);

test('another account on the device is untouched', async () => {
    const { phone, username, userId } = await drummer(server);
    phone.online = false;
    await phone.log({ note: 'unsent' });
    await phone.device.signOut('keep');
    phone.online = true;
    const siblingRows = () => [...phone.rows].filter(([key]) => key.includes(userId));
    const before = siblingRows();

    await phone.signIn(`${username}-sibling`);
    expect(await phone.device.deleteAccount()).toBe('deleted');
    await (await phone.start()).device.wakeUp();
    expect(siblingRows()).toEqual(before);
    await phone.signIn(username);
    expect(phone.entries.map(({ note }) => note)).toEqual(['unsent', NOTE]);
});

test('the counts include what is unsent, and what has not arrived', async () => {
    const { phone } = await drummer(server);
    const { counts } = await phone.account.call(accountCalls.overview());
    phone.online = false;
    await phone.log({ minutes: 55 });
    expect(selectHoldings(phone.state, counts)).toMatchObject({ entries: 2, notes: 1, minutes: 65, milestones: 2 });
    expect(selectHoldings(phone.state, { ...counts, entries: 900, memberships: 2 })).toMatchObject({
        entries: 900,
        memberships: 2,
    });
});

test.each(['the password', 'the recovery code'])('an old sign-in deletes only with %s', async (proof) => {
    let age = 0;
    const later = await startStandIn({ now: () => Date.now() + age });
    const { phone, username, userId, onServer } = await drummer(later);
    const secret = proof === 'the password' ? PASSWORD : phone.session.recoveryCode;
    age = 11 * 60_000;
    expect(await phone.device.deleteAccount()).toBe('notProven');
    expect(await phone.device.deleteAccount({ secret: 'a guess' })).toBe('notProven');
    expect([await onServer(), settings(phone).accounts[userId]]).toEqual([1, 'active']);

    expect(await phone.device.deleteAccount({ secret })).toBe('deleted');
    await phone.device.signIn({ username, password: PASSWORD, create: true });
    expect([phone.state.profile.confirmed, phone.entries]).toEqual([null, []]);
    await phone.device.close();
    await later.close();
});

test('a device whose session had ended stops saying that its log is kept', async () => {
    const { phone, username } = await drummer(server);
    const tablet = await new TestDevice(server.url).signIn(username);
    await phone.account.call(authCalls.signOutOthers());
    await tablet.device.wakeUp();
    expect(settings(tablet).notice).toBe('sessionEnded');
    await phone.device.deleteAccount();
    await tablet.device.wakeUp();
    expect(settings(tablet)).toMatchObject({ notice: 'deletedWhileKept', accounts: {} });
});

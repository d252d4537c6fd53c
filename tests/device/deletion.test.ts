import { randomUUID } from 'node:crypto';

import { accountCalls } from '@/src/api/accountCalls';
import { Refusal, Unreachable } from '@/src/api/errors';
import { createTransport } from '@/src/api/transport';
import { importMade } from '@/src/db/device/deviceState';
import { selectHoldings } from '@/src/db/holdings';
import { groupSchema } from '@/src/domain/groups';

import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

const DELETE = { method: 'DELETE', path: '/account' };
const NOTE = 'a private marker note';

let server;
beforeAll(async () => (server = await startStandIn()));
afterEach(() => server.heal());
afterAll(() => server.close());

async function drummer() {
    const username = `user-${randomUUID().slice(0, 8)}`;
    const phone = await new TestDevice(server.url).signIn(username);
    await phone.log({ note: NOTE });
    await phone.account.sync();
    const { userId } = phone.account;
    const { token } = phone.session;
    phone.device.store.dispatch(importMade({ userId, receipt: { from: 1, at: 2 } }));
    await phone.device.setPresence('active');
    return {
        phone,
        username,
        userId,
        /** The server's own word: its count of entries, or the code of its refusal. */
        onServer: () =>
            createTransport(server.url)(accountCalls.overview(), token).then(
                ({ counts }) => counts.entries,
                ({ code }) => code,
            ),
        traces: (device = phone) =>
            [userId, username, token, NOTE].filter((text) => JSON.stringify([...device.rows]).includes(text)),
    };
}

const settings = (phone) => phone.device.store.getState().settings;
const createGroup = (phone, name) =>
    phone.account.call({ method: 'POST', path: '/groups', body: { name }, reply: groupSchema });

/** Runs `act` just before the next DELETE leaves the device. */
function beforeDelete(phone, act) {
    const { transport } = phone.host;
    phone.host.transport = async (call, token) => {
        if (call.method === 'DELETE') {
            phone.host.transport = transport;
            await act();
        }
        return transport(call, token);
    };
}

test('a deletion leaves nothing here, and the name starts afresh', async () => {
    const { phone, username, userId, onServer, traces } = await drummer();
    let storedAtRequest;
    beforeDelete(phone, () => (storedAtRequest = JSON.parse(phone.rows.get('device/settings')).accounts[userId]));

    expect(await Promise.all([phone.device.deleteAccount([]), phone.device.deleteAccount([])])).toEqual([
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
    const { phone, onServer } = await drummer();
    await phone.account.flush();
    const before = new Map(phone.rows);
    phone.online = false;
    expect(await phone.device.deleteAccount([])).toBe('offline');
    expect(phone.rows).toEqual(before);
    phone.online = true;
    await phone.device.wakeUp();
    expect(await onServer()).toBe(1);
});

test.each([
    ['a refusal', () => server.refuse(422, 'invalid', DELETE)],
    ['a server fault', () => server.refuse(500, 'server_error', DELETE)],
    ['a request that never arrives', () => server.fail(DELETE)],
])('%s leaves everything in place, and says so', async (_name, inject) => {
    const { phone, userId, onServer } = await drummer();
    inject();
    expect(await phone.device.deleteAccount([])).toBe('failed');
    expect([await onServer(), phone.entries.length, settings(phone).accounts[userId]]).toEqual([1, 1, 'active']);
});

test('a lost reply is followed up at once', async () => {
    const { phone, traces } = await drummer();
    server.loseReply(DELETE);
    expect(await phone.device.deleteAccount([])).toBe('deleted');
    expect([settings(phone).notice, traces()]).toEqual(['deleted', []]);
});

test('a 5xx that came after the deletion counts as deleted', async () => {
    const { phone, traces } = await drummer();
    const { transport } = phone.host;
    phone.host.transport = async (call, token) => {
        const reply = await transport(call, token);
        if (call.method === 'DELETE') throw new Refusal(503, { code: 'unavailable', message: 'Try later.' });
        return reply;
    };
    expect(await phone.device.deleteAccount([])).toBe('deleted');
    expect(traces()).toEqual([]);
});

describe.each(['reconnect', 'restart'])('an unknown outcome is settled at the next %s', (moment) => {
    async function leaveInDoubt(requestArrives) {
        const user = await drummer();
        const { phone } = user;
        const { transport } = phone.host;
        phone.host.transport = async (call, token) => {
            if (call.method !== 'DELETE') return transport(call, token);
            if (requestArrives) await transport(call, token);
            phone.online = false;
            throw new Unreachable();
        };
        expect(await phone.device.deleteAccount([])).toBe('unknown');
        await phone.device.wakeUp();
        expect(settings(phone)).toMatchObject({ accounts: { [user.userId]: 'deleting' }, notice: null });
        expect([settings(phone).notDeleted, phone.entries.length]).toEqual([undefined, 1]);
        if (moment === 'restart') await phone.start();
        phone.online = true;
        await phone.device.wakeUp();
        return user;
    }

    test('as deleted', async () => {
        const { phone, traces } = await leaveInDoubt(true);
        expect([settings(phone).notice, traces()]).toEqual(['deleted', []]);
    });

    test('as not deleted, which the user is told', async () => {
        const { phone, userId, onServer } = await leaveInDoubt(false);
        expect(await onServer()).toBe(1);
        await phone.start();
        expect(settings(phone)).toMatchObject({ accounts: { [userId]: 'active' }, notDeleted: userId });
    });
});

/** Numbers every effect that the device has from now on, and lets `around` decide what becomes of each. */
function intercept({ host }, around) {
    const effects = [
        [host, 'transport'],
        [host, 'cancelNotifications'],
        [host, 'clearExportFiles'],
        [host.disk, 'write'],
        [host.disk, 'erase'],
        [host.secrets, 'remove'],
    ];
    let count = 0;
    for (const [owner, name] of effects) {
        const effect = owner[name];
        owner[name] = (...args) => around(count++, () => effect(...args));
    }
}

test.each([
    ['fault', 'before'],
    ['fault', 'after'],
    ['kill', 'before'],
    ['kill', 'after'],
])('a %s %s each step leaves the account whole or gone', async (kind, when) => {
    const ends = new Set();
    let step = 0;
    for (let struck = true; struck; step++) {
        const { phone, userId, onServer, traces } = await drummer();
        await phone.account.flush();
        let killed;
        const kill = new Promise((resolve) => (killed = resolve));
        const target = step;
        struck = false;
        intercept(phone, async (index, effect) => {
            if (index < target || (index > target && kind === 'fault')) return effect();
            if (index === target) {
                struck = true;
                if (when === 'after') await effect();
                if (kind === 'kill') killed(new Map(phone.rows));
            }
            throw new Unreachable();
        });
        const deletion = phone.device.deleteAccount([]);
        const atKill = await Promise.race([kill, deletion.then(() => undefined)]);
        const outcome = await deletion;
        await phone.device.close();

        const restarted = new TestDevice(server.url);
        for (const [key, value] of atKill ?? phone.rows) restarted.rows.set(key, value);
        await (await restarted.start()).device.wakeUp();

        const gone = (await onServer()) === 'account_deleted';
        ends.add(gone);
        if (kind === 'fault') expect(outcome === 'deleted').toBe(gone);
        if (gone) {
            expect([step, restarted.session, traces(restarted)]).toEqual([step, null, []]);
            expect(settings(restarted).notice).toMatch(/^deleted/);
        } else {
            expect([step, await onServer(), restarted.entries[0].note]).toEqual([step, 1, NOTE]);
            expect(settings(restarted).accounts[userId]).toBe('active');
        }
    }
    expect(step).toBeGreaterThan(8);
    expect(ends).toEqual(new Set([true, false]));
});

test('a full disk does not prevent it', async () => {
    const { phone, onServer, traces } = await drummer();
    await phone.account.flush();
    phone.diskFails = 'writes';
    expect(await phone.device.deleteAccount([])).toBe('deleted');
    expect([await onServer(), phone.session, settings(phone).notice]).toEqual(['account_deleted', null, 'deleted']);
    expect([...phone.rows.keys()].filter((key) => !key.startsWith('device/'))).toEqual([]);

    phone.diskFails = false;
    await phone.device.wakeUp();
    expect([traces(), settings(phone).notice]).toEqual([[], 'deleted']);
});

test('a teacher confirms each group, also one that is made at the last moment', async () => {
    const { phone, userId, onServer } = await drummer();
    let first;
    beforeDelete(phone, async () => (first = await createGroup(phone, 'Monday')));
    expect(await phone.device.deleteAccount([])).toBe('groupsChanged');
    const second = await createGroup(phone, 'Tuesday');
    expect(await phone.device.deleteAccount([first.id])).toBe('groupsChanged');
    expect([await onServer(), settings(phone).accounts[userId]]).toEqual([1, 'active']);
    expect(await phone.device.deleteAccount([first.id, second.id])).toBe('deleted');
});

test.each(['signed in', 'parked'])(
    'another device, %s with unsent changes, wipes and uploads nothing',
    async (state) => {
        const { phone, username, traces } = await drummer();
        const tablet = await new TestDevice(server.url).signIn(username);
        tablet.online = false;
        await tablet.log({ note: NOTE });
        if (state === 'parked') await tablet.device.setPresence('parked');
        await phone.device.deleteAccount([]);
        await phone.signIn(username);

        tablet.online = true;
        await tablet.device.wakeUp();
        expect([tablet.session, traces(tablet)]).toEqual([null, []]);
        await phone.account.sync();
        expect(phone.entries).toEqual([]);
    },
);

test('another account on the device is untouched', async () => {
    const { phone, username, userId } = await drummer();
    phone.online = false;
    await phone.log({ note: 'unsent' });
    await phone.device.setPresence('parked');
    phone.online = true;
    const siblingRows = () => [...phone.rows].filter(([key]) => key.includes(userId));
    const before = siblingRows();

    await phone.signIn(`${username}-sibling`);
    expect(await phone.device.deleteAccount([])).toBe('deleted');
    await (await phone.start()).device.wakeUp();
    expect(siblingRows()).toEqual(before);
    await phone.signIn(username);
    expect(phone.entries.map(({ note }) => note)).toEqual(['unsent', NOTE]);
});

test.each([
    [401, 'unauthorized'],
    [401, 'wrong_password'],
    [403, 'account_deleted'],
    [404, 'not_found'],
    [410, 'gone'],
    [500, 'account_deleted'],
    [200, 'account_deleted'],
])('%s %s makes no device wipe itself', async (status, code) => {
    for (const act of ['sync', 'delete', 'park']) {
        const { phone, traces } = await drummer();
        phone.online = false;
        await phone.log({ note: NOTE });
        if (act === 'park') await phone.device.setPresence('parked');
        const inject = () => server.refuse(status, code);
        if (act === 'delete') beforeDelete(phone, inject);
        else inject();
        phone.online = true;
        if (act === 'delete') expect(await phone.device.deleteAccount([])).not.toBe('deleted');
        await phone.device.wakeUp();
        expect([act, traces()]).toEqual([act, expect.arrayContaining([NOTE])]);
        await phone.device.close();
        server.heal();
    }
});

test('the counts include what is unsent, and what has not arrived', async () => {
    const { phone } = await drummer();
    const { counts } = await phone.account.call(accountCalls.overview());
    phone.online = false;
    await phone.log({ minutes: 55 });
    expect(selectHoldings(phone.state, counts)).toMatchObject({ entries: 2, notes: 1, minutes: 65, milestones: 2 });
    expect(selectHoldings(phone.state, { ...counts, entries: 900, memberships: 2 })).toMatchObject({
        entries: 900,
        memberships: 2,
    });
});

import { Refusal, Unreachable } from '@/src/api/errors';

import { beforeDelete, drummer, NOTE, settings } from './deletionSupport';
import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

const DELETE = { method: 'DELETE', path: '/account' };

let server;
beforeAll(async () => (server = await startStandIn()));
afterEach(() => server.heal());
afterAll(() => server.close());

test.each([
    ['a refusal', () => server.refuse(422, 'invalid', DELETE)],
    ['a server fault', () => server.refuse(500, 'server_error', DELETE)],
    ['a request that never arrives', () => server.fail(DELETE)],
])('%s leaves everything in place, and says so', async (_name, inject) => {
    const { phone, userId, onServer } = await drummer(server);
    inject();
    expect(await phone.device.deleteAccount()).toBe('failed');
    expect([await onServer(), phone.entries.length, settings(phone).accounts[userId]]).toEqual([1, 1, 'active']);
});

test('a lost reply is followed up at once', async () => {
    const { phone, traces } = await drummer(server);
    server.loseReply(DELETE);
    expect(await phone.device.deleteAccount()).toBe('deleted');
    expect([settings(phone).notice, traces()]).toEqual(['deleted', []]);
});

test('a 5xx that came after the deletion counts as deleted', async () => {
    const { phone, traces } = await drummer(server);
    const { transport } = phone.host;
    phone.host.transport = async (call, token) => {
        const reply = await transport(call, token);
        if (call.method === 'DELETE') throw new Refusal(503, { code: 'unavailable', message: 'Try later.' });
        return reply;
    };
    expect(await phone.device.deleteAccount()).toBe('deleted');
    expect(traces()).toEqual([]);
});

describe.each(['reconnect', 'restart'])('an unknown outcome is settled at the next %s', (moment) => {
    async function leaveInDoubt(requestArrives) {
        const user = await drummer(server);
        const { phone } = user;
        const { transport } = phone.host;
        phone.host.transport = async (call, token) => {
            if (call.method !== 'DELETE') return transport(call, token);
            if (requestArrives) await transport(call, token);
            phone.online = false;
            throw new Unreachable();
        };
        expect(await phone.device.deleteAccount()).toBe('unknown');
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
        const { phone, userId, onServer, traces } = await drummer(server);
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
        const deletion = phone.device.deleteAccount();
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
    const { phone, onServer, traces } = await drummer(server);
    await phone.account.flush();
    phone.diskFails = 'writes';
    expect(await phone.device.deleteAccount()).toBe('deleted');
    expect([await onServer(), phone.session, settings(phone).notice]).toEqual(['account_deleted', null, 'deleted']);
    expect([...phone.rows.keys()].filter((key) => !key.startsWith('device/'))).toEqual([]);

    phone.diskFails = false;
    await phone.device.wakeUp();
    expect([traces(), settings(phone).notice]).toEqual([[], 'deleted']);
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
        const { phone, traces } = await drummer(server);
        phone.online = false;
        await phone.log({ note: NOTE });
        if (act === 'park') await phone.device.signOut('keep');
        const inject = () => server.refuse(status, code);
        if (act === 'delete') beforeDelete(phone, inject);
        else inject();
        phone.online = true;
        if (act === 'delete') expect(await phone.device.deleteAccount()).not.toBe('deleted');
        await phone.device.wakeUp();
        expect([act, traces()]).toEqual([act, expect.arrayContaining([NOTE])]);
        await phone.device.close();
        server.heal();
    }
});

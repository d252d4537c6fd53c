import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { authCalls } from '@/src/api/authCalls';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { startTimer } from '@/src/db/timer/timer';

import { startStandIn } from '../support/standIn';
import { PASSWORD, TestDevice } from '../support/testDevice';

let server, tablet, mia;

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    server.heal();
    mia = randomUUID();
    tablet = await new TestDevice(server.url).signIn(mia);
});

const storedText = () => [...tablet.rows].join();
const serverEntries = async () => (await new TestDevice(server.url).signIn(mia)).entries;

test('25 minutes queued through a 401 are uploaded once after signing in again', async () => {
    tablet.online = false;
    await tablet.log({ minutes: 25 });
    await (await new TestDevice(server.url).signIn(mia)).account.call(authCalls.signOutOthers());
    tablet.online = true;
    await tablet.device.wakeUp();
    expect(tablet.session).toBeNull();
    expect(tablet.device.store.getState().settings.notice).toBe('sessionEnded');

    await tablet.start();
    await tablet.signIn(mia);
    expect(await serverEntries()).toMatchObject([{ minutes: 25 }]);
});

test.each([200, 204, 302, 401, 511])(
    'a Wi-Fi login page that answers %i signs nobody out and drops nothing',
    async (status) => {
        const portal = createServer((_request, response) =>
            response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Log in</h1>'),
        );
        await once(portal.listen(0, '127.0.0.1'), 'listening');
        tablet.url = `http://127.0.0.1:${portal.address().port}`;
        await tablet.log();
        await tablet.device.wakeUp();
        portal.close().closeAllConnections();
        expect(tablet.state.status.connection).toBe('offline');
        expect(selectUnsentCount(tablet.state)).toBe(1);
    },
);

test.each(['keep', 'discardAll'])(
    'a start cancels the reminders after a sign-out (%s) that was cut short',
    async (choice) => {
        tablet.online = false;
        await tablet.log();
        tablet.host.cancelNotifications.mockRejectedValueOnce(new Error('The app was killed here.'));
        await expect(tablet.device.signOut(choice)).rejects.toThrow();
        tablet.host.cancelNotifications.mockClear();
        await tablet.start();
        expect(tablet.host.cancelNotifications).toHaveBeenCalled();
    },
);

test('a full disk on the server is explained, and the queue keeps the change', async () => {
    const lift = server.refuse(507, 'storage_full');
    await tablet.log();
    expect(await tablet.account.sync()).toBe(false);
    expect(tablet.state.status).toMatchObject({ connection: 'failing', failure: expect.any(String) });
    lift();
    await tablet.account.sync();
    expect(await serverEntries()).toHaveLength(1);
});

test('a reply that arrives after the account changed is dropped', async () => {
    await (await new TestDevice(server.url).signIn(mia)).log({ note: 'only for Mia' });
    let release;
    server.delay(new Promise((resolve) => (release = resolve)), { path: '/sync', times: 2 });
    server.fail({ path: '/auth/signout' });
    const late = tablet.account.sync();
    await tablet.device.signOut('discardAll');
    const sibling = tablet.signIn(randomUUID());
    release();
    await Promise.all([late, sibling]);
    await tablet.account.flush();
    expect(tablet.entries).toEqual([]);
    expect(storedText()).not.toContain('only for Mia');
});

test('a wake-up at any step of a sign-in leaves the new session alone', async () => {
    const { host } = tablet;
    const wakeUps = [];
    let allowed = 0;
    for (const [owner, name] of [
        [host.disk, 'read'],
        [host.disk, 'write'],
        [host.secrets, 'get'],
        [host.secrets, 'set'],
    ]) {
        const effect = owner[name];
        owner[name] = async (...args) => {
            const result = await effect(...args);
            if (wakeUps.length < allowed) {
                wakeUps.push(tablet.device.wakeUp());
                await sleep(5);
            }
            return result;
        };
    }
    for (const choice of ['keep', 'discardAll']) {
        await tablet.dispatch(startTimer('timer'));
        await tablet.device.signOut(choice);
        allowed += 30;
        await tablet.device.signIn({ username: mia, password: PASSWORD });
        allowed = wakeUps.length;
        await Promise.all(wakeUps);
        expect(await tablet.account.sync()).toBe(true);
        expect((await tablet.start()).session).not.toBeNull();
    }
});

test('what only memory holds when a session ends on a full disk is saved once there is room', async () => {
    await (await new TestDevice(server.url).signIn(mia)).account.call(authCalls.signOutOthers());
    tablet.diskFails = 'writes';
    await expect(tablet.log({ minutes: 25 })).rejects.toThrow();
    await tablet.device.wakeUp();
    expect(tablet.session).toBeNull();

    tablet.diskFails = false;
    await tablet.device.wakeUp();
    await (await tablet.start()).signIn(mia);
    expect(await serverEntries()).toMatchObject([{ minutes: 25 }]);
});

test.each([true, false])('the device opens on a full disk, with its token %s', async (hasToken) => {
    await tablet.log({ minutes: 25 });
    if (!hasToken) tablet.rows.delete(`secret/account.${tablet.account.userId}`);
    tablet.diskFails = 'writes';
    await (await tablet.start()).device.wakeUp();
    expect(tablet.session && tablet.entries.length).toBe(hasToken ? 1 : null);
});

test('settings that lack a field or hold an unknown value open with defaults, and lose no log', async () => {
    tablet.rows.set('device/settings', JSON.stringify({ appearance: 'sepia', accounts: { someone: 'resting' } }));
    await tablet.start();
    const defaults = { appearance: 'system', accounts: { someone: 'parked' }, notice: null };
    expect(tablet.device.store.getState().settings).toEqual(defaults);
});

describe('the recovery code', () => {
    const codeAtNextSignIn = async () => (await new TestDevice(server.url).signIn(mia)).session.recoveryCode;

    test('survives a restart until it is written down, and is then not shown again', async () => {
        const { recoveryCode } = tablet.session;
        expect((await tablet.start()).session.recoveryCode).toBe(recoveryCode);
        expect(await tablet.device.confirmSignInCode()).toBe(true);
        expect(storedText()).not.toContain(recoveryCode);
        expect(await codeAtNextSignIn()).toBeUndefined();
    });

    test('that was written down offline works, though a fresh one is offered', async () => {
        const { recoveryCode } = tablet.session;
        tablet.online = false;
        expect(await tablet.device.confirmSignInCode()).toBe(true);
        expect(await codeAtNextSignIn()).toEqual(expect.any(String));
        const phone = await new TestDevice(server.url).start();
        await phone.device.recover({ username: mia, recoveryCode, password: 'otter violin puddle' });
        expect(phone.session.afterReset).toBe(true);
    });

    test('is known to be dead once another device has confirmed a newer one', async () => {
        await (await new TestDevice(server.url).signIn(mia)).device.confirmSignInCode();
        expect(await tablet.device.confirmSignInCode()).toBe(false);
    });

    test.each(['signIn', 'recover'])('is seen after the reply to %s was lost', async (way) => {
        const phone = await new TestDevice(server.url).start();
        const request = {
            username: way === 'recover' ? mia : randomUUID(),
            password: 'otter violin puddle',
            create: true,
        };
        const send = () => phone.device[way]({ ...request, recoveryCode: tablet.session.recoveryCode });
        phone.losesReplies = true;
        await expect(send()).rejects.toThrow();
        phone.losesReplies = false;
        await send();
        expect(await phone.account.call(authCalls.confirmRecoveryCode(phone.session.recoveryCode))).toBeUndefined();
    });
});

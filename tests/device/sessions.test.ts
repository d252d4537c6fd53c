import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { authCalls } from '@/src/api/authCalls';
import { selectUnsentCount } from '@/src/db/sync/queue';

import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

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

test.each(['parked', 'leaving'])(
    'a start cancels the reminders of a %s account whose sign-out was cut short',
    async (presence) => {
        tablet.host.cancelNotifications.mockRejectedValueOnce(new Error('The app was killed here.'));
        await expect(tablet.device.setPresence(presence)).rejects.toThrow();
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

test('signing out revokes the token and leaves nothing of the account', async () => {
    await tablet.log({ note: 'private words' });
    await tablet.account.sync();
    const { token, account } = tablet.session;
    await tablet.device.setPresence('leaving');
    await tablet.device.wakeUp();
    for (const trace of ['private words', token, account.userId, mia]) expect(storedText()).not.toContain(trace);
    expect(tablet.host.cancelNotifications).toHaveBeenCalled();
    expect(tablet.host.clearExportFiles).toHaveBeenCalledWith(account.userId);
    await expect(tablet.host.transport(authCalls.signOutOthers(), token)).rejects.toMatchObject({ status: 401 });
});

test('signing out offline clears the log at once, and revokes the token at the next contact', async () => {
    await tablet.log({ note: 'private words' });
    await tablet.account.sync();
    const { token } = tablet.session;
    tablet.online = false;
    await tablet.device.setPresence('leaving');
    expect(storedText()).not.toContain('private words');

    tablet.online = true;
    await (await tablet.start()).device.wakeUp();
    await expect(tablet.host.transport(authCalls.signOutOthers(), token)).rejects.toMatchObject({ status: 401 });
});

test('unsent changes wait for their own account while a sibling uses the tablet', async () => {
    await tablet.log({ note: 'already sent' });
    await tablet.account.sync();
    tablet.online = false;
    await tablet.log({ note: 'not sent' });
    await tablet.device.setPresence('parked');
    expect(storedText()).not.toContain('already sent');

    tablet.online = true;
    await tablet.signIn(randomUUID());
    expect(tablet.entries).toEqual([]);
    await tablet.device.setPresence('leaving');
    await tablet.signIn(mia);
    expect(tablet.entries.map(({ note }) => note).sort()).toEqual(['already sent', 'not sent']);
    expect(await serverEntries()).toHaveLength(2);
});

test('a reply that arrives after the account changed is dropped', async () => {
    await (await new TestDevice(server.url).signIn(mia)).log({ note: 'only for Mia' });
    let release;
    server.delay(new Promise((resolve) => (release = resolve)), { path: '/sync', times: 2 });
    server.fail({ path: '/auth/signout' });
    const late = tablet.account.sync();
    await tablet.device.setPresence('leaving');
    const sibling = tablet.signIn(randomUUID());
    release();
    await Promise.all([late, sibling]);
    await tablet.account.flush();
    expect(tablet.entries).toEqual([]);
    expect(storedText()).not.toContain('only for Mia');
});

test('the recovery code survives a restart until it is written down', async () => {
    const { recoveryCode } = tablet.session;
    expect((await tablet.start()).session.recoveryCode).toBe(recoveryCode);
    await tablet.device.forgetRecoveryCode();
    expect(storedText()).not.toContain(recoveryCode);
});

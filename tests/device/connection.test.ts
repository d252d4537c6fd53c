import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { Unreachable } from '@/src/api/errors';
import { createTransport, SILENCE_MS } from '@/src/api/transport';
import { keepFaultsOn, recordedFaults, recordFault } from '@/src/db/faults';
import { rowsWritten } from '@/src/db/store/tables';

import { generateHistory } from '../support/history';
import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

let server, phone, username;

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    server.heal();
    username = randomUUID();
    phone = await new TestDevice(server.url).signIn(username);
});

/** A device on a link of 64 kbit/s, whose clock moves by the time that each call's bytes would take. */
async function slowDevice() {
    const device = new TestDevice(server.url);
    const { transport } = device.host;
    const timeouts = [];
    device.host.transport = async (call, token) => {
        const reply = await transport(call, token);
        const times = [JSON.stringify(call.body ?? ''), gzipSync(JSON.stringify(reply ?? ''))].map(
            ({ length }) => length / 8,
        );
        device.clockSkew += Math.min(times[0] + times[1], 2 * SILENCE_MS);
        if (times.every((time) => time < SILENCE_MS)) return reply;
        timeouts.push(call.path);
        throw new Unreachable(true);
    };
    return { device: await device.start(), timeouts };
}

test('at 64 kbit/s a long log goes up and comes down, with rising progress', async () => {
    const { device: sender, timeouts } = await slowDevice();
    await sender.signIn(username);
    const entries = generateHistory({ entries: 2500, days: 1200, today: phone.state.status.today, noteLength: 300 });
    sender.dispatch(rowsWritten({ entries }));
    while (!(await sender.account.sync())) expect(timeouts.length).toBeLessThan(3);

    const { device } = await slowDevice();
    await device.device.signIn({ username, password: 'paradiddle-88' });
    const percents = new Set();
    device.account.store.subscribe(() => percents.add(device.state.status.percentFetched));
    expect(await device.account.sync()).toBe(true);
    expect(device.entries).toHaveLength(2500);
    const shown = [...percents].filter((percent) => percent !== undefined);
    expect(shown.length).toBeGreaterThan(2);
    expect(shown).toEqual([...shown].sort((a, b) => a - b));
});

test('a silent server shows as offline, and a tap does not wait for the call that hangs', async () => {
    let silenceMs = 50;
    phone.host.transport = (call, token) => createTransport(server.url, fetch, silenceMs)(call, token);
    await phone.start();
    const lift = server.delay(new Promise(() => {}));
    expect(await phone.account.sync()).toBe(false);
    expect(phone.state.status.connection).toBe('offline');

    silenceMs = 600_000;
    lift();
    const arrived = new Promise((resolve) => server.delay({ then: resolve }, { times: 1 }));
    const hanging = phone.account.sync();
    await arrived;
    expect([await phone.account.wakeUp(), await hanging]).toEqual([true, false]);
    expect(phone.state.status.connection).toBe('online');
});

test('a fault in a sync is not called offline, and is recorded without the text that it quotes', async () => {
    phone.host.transport = async () => {
        'a private note'.field = 1;
    };
    await phone.start();
    expect(await phone.account.sync()).toBe(false);
    expect(phone.state.status.connection).toBe('failing');
    expect(recordedFaults().at(-1)).toMatchObject({
        where: 'sync',
        what: expect.stringMatching(/^TypeError.*\n +at /),
    });

    await keepFaultsOn(phone.host.disk);
    recordFault('a test', new SyntaxError('a private note\n    at Sam:1:1'));
    expect(phone.rows.get('faults/log')).toContain('SyntaxError');
    expect(phone.rows.get('faults/log')).not.toMatch(/private|Sam/);
});

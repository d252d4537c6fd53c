import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { bundledCommand, failure } from './command';
import { entry, signUpWith, withToken } from './harness';
import { version } from '../../package.json';
import { onBothDatabases, onSqlite } from '../support/databases';

const { run, serve } = bundledCommand();

onSqlite((newDatabase) => {
    it('explains itself, and names what is wrong with a command or a setting', async () => {
        const location = await newDatabase();
        expect(run(location, ['--version'])).toMatchObject({ status: 0, stdout: `${version}\n` });
        expect(run(location, ['--help'])).toMatchObject({ status: 0, stdout: expect.stringContaining('DATA_DIR') });
        expect(run(location, ['backup'])).toMatchObject(failure('--help'));
        expect(run(location, [], { PORT: 'eighty' })).toMatchObject(failure('PORT: Give a port'));
        expect(run(location, [], { TRUST_PROXY: '1' })).toMatchObject(failure('"loopback"'));
        expect(run(location, ['--help']).stdout).toContain(path.dirname(location.file));
        const { port } = new URL((await serve(await newDatabase())).url);
        expect(run(location, [], { PORT: port })).toMatchObject(failure('Set PORT'));
    });
});

onBothDatabases((newDatabase) => {
    it('finishes a call that is under way at SIGTERM, having printed no name or note', async () => {
        const server = await serve(await newDatabase());
        const { token } = await signUpWith(server.call, { firstName: 'Zebedee' }, 'Zebedee');
        const row = entry({ note: 'Zebedee' });
        const headers = {
            authorization: `Bearer ${token}`,
            'content-type': 'application/json',
            expect: '100-continue',
        };
        const call = request(`${server.url}/sync`, { method: 'POST', headers });
        await once(call, 'continue');

        const exitCode = server.stop('SIGTERM');
        const isListening = () =>
            server.call('GET', '/health').then(
                ({ status }) => status === 200,
                () => false,
            );
        while (await isListening()) await sleep(10);
        call.end(JSON.stringify({ since: 0, entries: [row] }));
        const [reply] = await once(call, 'response');
        expect(JSON.parse(await text(reply)).entries).toEqual([row]);
        expect(await exitCode).toBe(0);
        expect(server.output()).not.toContain('Zebedee');
    });

    it('loses no acknowledged write when killed 30 times under load', async () => {
        const location = await newDatabase();
        let server = await serve(location);
        const { token } = await signUpWith(server.call);
        const acknowledged: string[] = [];
        for (let round = 0; round < 30; round++) {
            const { call, stop } = server;
            const killAt = acknowledged.length + 5 + round;
            const write = async () => {
                for (;;) {
                    const row = entry({ note: 'x'.repeat(500) });
                    await withToken(call, token).sync({ entries: [row], limit: 1 });
                    if (acknowledged.push(row.id) === killAt) await stop();
                }
            };
            await Promise.allSettled(Array.from({ length: 6 }, write));
            expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
            server = await serve(location);
        }
        const user = withToken(server.call, token);
        const { entries } = await user.sync({ limit: 10_000 });
        const stored = new Set(entries.map(({ id }) => id));
        expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
        expect((await user.ok('GET', '/account')).counts).toMatchObject({
            notes: stored.size,
            minutes: stored.size * 25,
        });
    }, 600_000);
});

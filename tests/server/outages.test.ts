import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { sql } from 'kysely';
import { Client } from 'pg';

import { bundledCommand } from './command';
import { until } from './files';
import { entry, refused, signUpWith, startServer } from './harness';
import { onPostgres } from '../support/databases';

const UNAVAILABLE = refused(503, { code: 'unavailable' });
const { serve } = bundledCommand();

/** A way to the test's PostgreSQL whose connections can fall silent for good, as in a failover, or be cut. */
async function startLink(url: string) {
    const { host, port } = new Client(url);
    const sockets = new Set<Socket>();
    const dead = new WeakSet<Socket>();
    const link = { silent: false, onSend: (_text: string) => {} };
    const silence = () => {
        link.silent = true;
        for (const socket of sockets) dead.add(socket);
    };
    const cut = () => sockets.forEach((socket) => socket.destroy());

    const proxy = createServer({ allowHalfOpen: true }, (near) => {
        const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
        near.on('data', (chunk) => link.onSend(String(chunk)));
        for (const [from, to] of [
            [near, far],
            [far, near],
        ]) {
            sockets.add(from.on('error', () => {}));
            if (link.silent) dead.add(from);
            from.on('data', (chunk) => dead.has(from) || to.write(chunk)).on('end', () => dead.has(from) || to.end());
        }
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    const address = { hostname: '127.0.0.1', port: (proxy.address() as AddressInfo).port, search: '' };
    const close = () => Promise.all([once(proxy.close(), 'close'), cut()]);
    return Object.assign(link, { url: Object.assign(new URL(url), address).href, silence, cut, close });
}

onPostgres((newDatabase) => {
    let link: Awaited<ReturnType<typeof startLink>>;
    beforeEach(async () => void (link = await startLink((await newDatabase()).url)));
    afterEach(() => link.close());

    const push = (user, row = entry()) => user.call('POST', '/sync', { since: 0, entries: [row] });
    const duringPush = (act: () => void) => {
        link.onSend = (text) => text.includes('insert into "entries"') && act();
    };

    describe('a server', () => {
        let server;
        beforeEach(async () => void (server = await startServer({ url: link.url, timeoutMs: 2000 })));
        afterEach(() => server.close());

        it('answers 503 when its connections fall silent in a transaction, and recovers unaided', async () => {
            const [user, row] = [await server.signUp(), entry()];
            duringPush(link.silence);
            expect(await push(user, row)).toMatchObject(UNAVAILABLE);
            const health = await Promise.all(Array.from({ length: 15 }, () => server.call('GET', '/health')));
            expect(health).toMatchObject(Array(15).fill(UNAVAILABLE));

            // The silent connection that locked the user is still open.
            Object.assign(link, { silent: false, onSend: () => {} });
            await until(async () => (await push(user, row)).status === 200);
            expect((await user.sync()).entries).toEqual([row]);
        });

        it('answers 503 to a call whose connection is cut, and keeps none of it', async () => {
            const user = await server.signUp();
            duringPush(link.cut);
            expect(await push(user)).toMatchObject(UNAVAILABLE);
            await until(async () => (await server.call('GET', '/health')).status === 200);
            expect((await user.sync()).entries).toEqual([]);
        });

        it('answers 503 to a call that the database ends, as it does when it restarts', async () => {
            const user = await server.signUp();
            await server.db.transaction().execute(async (trx) => {
                await trx.selectFrom('users').selectAll().forUpdate().execute();
                const waiting = push(user);
                const endWaiter = sql`select pg_terminate_backend(pid) from pg_stat_activity
                    where datname = current_database() and wait_event_type = 'Lock'`;
                await until(async () => (await endWaiter.execute(server.db)).rows.length > 0);
                expect(await waiting).toMatchObject(UNAVAILABLE);
            });
            expect((await push(user)).status).toBe(200);
        });
    });

    it('ends at SIGTERM while its connections are silent', async () => {
        const { call, stop } = await serve({ url: link.url }, { DATABASE_TIMEOUT: '2' });
        const user = await signUpWith(call);
        await Promise.all(Array.from({ length: 5 }, () => user.sync()));
        const silent = new Promise((resolve) => duringPush(() => resolve(link.silence())));
        const waiting = push(user);
        await silent;
        expect(await stop('SIGTERM')).toBe(0);
        expect(await waiting).toMatchObject(UNAVAILABLE);
    });
});

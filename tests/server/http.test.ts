import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addStudents, startClass } from './classes';
import { entry, overHttp, refused, sharedServer, signUpWith, withToken } from './harness';
import { IN_MEMORY } from '../../server/db/sqlite';
import { startStandIn } from '../support/standIn';

const inMemory = async () => ({ file: IN_MEMORY });

describe('the web app', () => {
    const webDir = mkdtempSync(path.join(tmpdir(), 'drum-web-'));
    const script = `_expo/entry-${'0a'.repeat(16)}.js`;
    mkdirSync(path.join(webDir, '_expo'));
    writeFileSync(path.join(webDir, 'index.html'), '<title>Drum Practice Log</title>');
    writeFileSync(path.join(webDir, script), 'run();'.repeat(5000));
    const server = sharedServer(inMemory, { webDir });
    afterAll(() => rmSync(webDir, { recursive: true }));

    it.each(['/', '/app'])('is reached from %s', async (url) => {
        expect(await server.call('GET', url)).toMatchObject({ status: 302, headers: { location: '/app/' } });
    });

    it.each(['/app/', '/app/settings/delete-account?from=a.b'])(
        'answers %s with a page that keeps to its origin',
        async (url) => {
            const { status, text, headers } = await server.call('GET', url);
            expect([status, text, headers['cache-control']]).toEqual([
                200,
                '<title>Drum Practice Log</title>',
                'no-cache',
            ]);
            expect(headers['content-security-policy']).toMatch(/^default-src 'self';/);
        },
    );

    it('sends a hashed file compressed and for keeps, and no page in place of a missing one', async () => {
        const { headers } = await server.call('GET', `/app/${script}`, undefined, { 'accept-encoding': 'gzip' });
        expect(headers).toMatchObject({
            'content-encoding': 'gzip',
            'cache-control': expect.stringContaining('immutable'),
            'x-content-type-options': 'nosniff',
        });
        expect(await server.call('GET', '/app/_expo/old.js')).toMatchObject(refused(404));
    });
});

describe('the API alone', () => {
    const server = sharedServer(inMemory, { webDir: path.join(tmpdir(), 'drum-no-such-folder') });

    it('is healthy, and has no web app', async () => {
        expect(await server.call('GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
        expect(await server.call('GET', '/app/')).toMatchObject(refused(404));
    });

    it('describes bodies and replies', async () => {
        const { post } = (await server.call('GET', '/openapi.json')).body.paths['/sync'];
        const fieldsOf = ({ content }) => Object.keys(content['application/json'].schema.properties);
        expect(fieldsOf(post.requestBody)).toContain('since');
        expect(fieldsOf(post.responses[200])).toContain('milestones');
        expect(fieldsOf(post.responses.default)).toEqual(['code', 'message', 'field']);
    });

    it('logs nothing when a client hangs up before a long reply is sent', async () => {
        const { teacher, group, path: url } = await startClass(server);
        await addStudents(server, group.id, 200);
        const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
        server.app.server.once('request', (call) => call.once('end', () => call.socket.destroy()));
        const overSocket = withToken(overHttp(origin), teacher.token);
        await expect(overSocket.call('POST', `${url}/challenges`, { minutesPerDay: 5, days: 5 })).rejects.toThrow();
        const { items } = await overSocket.ok('GET', `${url}/challenges`);
        server.app.server.closeAllConnections();
        expect(items).toHaveLength(1);
        expect(server.logged).toEqual([]);
    });

    it('lets a development build on another origin call it', async () => {
        const asking = { origin: 'http://localhost:8081', 'access-control-request-method': 'DELETE' };
        const { headers } = await server.call('OPTIONS', '/account', undefined, asking);
        expect(headers['access-control-allow-methods']).toContain('DELETE');
    });
});

describe('the stand-in', () => {
    it('fails, loses, refuses and delays the calls that it is told to', async () => {
        const standIn = await startStandIn();
        try {
            const user = await signUpWith(overHttp(standIn.url));
            const push = () => user.call('POST', '/sync', { since: 0, entries: [entry()] });
            const stored = async () => (await user.ok('GET', '/account')).counts.entries;
            const once = { path: '/sync', times: 1 };

            standIn.fail(once);
            await expect(push()).rejects.toThrow();
            standIn.refuse(507, 'storage_full', once);
            expect(await push()).toMatchObject(refused(507, { code: 'storage_full' }));
            expect(await stored()).toBe(0);

            standIn.loseReply(once);
            await expect(push()).rejects.toThrow();
            expect(await stored()).toBe(1);

            let release;
            standIn.delay(new Promise((resolve) => (release = resolve)), once);
            const delayed = push();
            expect(await stored()).toBe(1);
            release();
            expect((await delayed).body.entries).toHaveLength(2);
        } finally {
            await standIn.close();
        }
    });
});

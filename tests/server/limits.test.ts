import { startClass } from './classes';
import { PASSWORD, refused, serverPerTest } from './harness';
import { onSqlite } from '../support/databases';

async function statusesOf(count: number, call: (index: number) => Promise<{ status: number }>) {
    const replies = await Promise.all(Array.from({ length: count }, (_, index) => call(index)));
    return replies.map(({ status }) => status).sort();
}

const tenThenLimited = (status: number) => [...Array(10).fill(status), 429, 429];

// Limits are counted in memory, whatever the database.
onSqlite((newDatabase) => {
    describe('rate limits', () => {
        const server = serverPerTest(newDatabase, { rateLimitScale: 1 });
        const signIn = (body: object, headers?: object) => server.call('POST', '/auth/signin', body, headers);

        it('stops guesses at one password, and lets a class of 40 in from the same address', async () => {
            const { username } = await server.signUp();
            const guess = (index: number) =>
                signIn({ username, password: 'guess' }, { 'x-forwarded-for': `192.0.2.${index}` });
            expect(await statusesOf(12, guess)).toEqual(tenThenLimited(401));
            expect(await signIn({ username, password: PASSWORD })).toMatchObject({
                ...refused(429, { code: 'rate_limited' }),
                headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
            });
            const classStatuses = await statusesOf(40, async (index) => {
                const pupil = { username: `pupil ${index}`, password: PASSWORD };
                await signIn(pupil);
                return signIn({ ...pupil, create: true });
            });
            expect(classStatuses).toEqual(Array(40).fill(200));
        });

        it('counts only guesses that fail', async () => {
            const { student, group } = await startClass(server);
            const join = (code: string) => student.call('POST', '/groups/join', { code });
            for (let i = 0; i < 12; i++) expect((await join(group.inviteCode)).status).toBe(200);
            expect(await statusesOf(12, () => join('ZZZZZZ'))).toEqual(tenThenLimited(404));
        });

        it('limits cheers, and guesses at the current password, for each user', async () => {
            const { teacher, student, path } = await startClass(server);
            const cheer = (user) => user.call('POST', `${path}/cheers`, { presetId: 'onFire' });
            expect(await statusesOf(12, () => cheer(student))).toEqual(tenThenLimited(200));
            expect((await cheer(teacher)).status).toBe(200);
            const change = () =>
                student.call('POST', '/auth/password', { currentPassword: 'guess', password: PASSWORD });
            expect(await statusesOf(12, change)).toEqual(tenThenLimited(422));
        });
    });

    describe('behind a trusted proxy', () => {
        const server = serverPerTest(newDatabase, { rateLimitScale: 0.1, trustProxy: 'loopback' });
        const guess = async (forwardedFor: string) => {
            const body = { username: 'nobody', password: 'guess' };
            return (await server.call('POST', '/auth/signin', body, { 'x-forwarded-for': forwardedFor })).status;
        };

        it('counts the client that the proxy saw', async () => {
            expect(await guess('192.0.2.1')).toBe(404);
            expect(await guess('192.0.2.99, 192.0.2.1')).toBe(429);
            expect(await guess('192.0.2.2')).toBe(404);
        });

        it('counts an IPv6 client by its /64, and an IPv4 one alike in both its forms', async () => {
            expect(await guess('2001:db8:0:1::1')).toBe(404);
            expect(await guess('2001:DB8::1:aaaa:bbbb:cccc:dddd')).toBe(429);
            expect(await guess('2001:db8:0:2::1')).toBe(404);
            expect(await guess('::ffff:192.0.2.1')).toBe(404);
            expect(await guess('192.0.2.1')).toBe(429);
            expect(await guess('::ffff:192.0.2.2')).toBe(404);
        });
    });
});

import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { startClass } from './classes';
import { ADULT, attempt, challenge, entry, NOON, PASSWORD, refused, routesOf, sharedServer, TODAY } from './harness';
import { onBothDatabases } from '../support/databases';

const AWKWARD = [
    null,
    true,
    '',
    ' ',
    '\0',
    '\ud800',
    '__proto__',
    'x'.repeat(2000),
    -1,
    0,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
];
const junk = fc.oneof(
    fc.constantFrom(...AWKWARD, [], {}, [null], '0000-00-00', '9999-12-31', Date.UTC(9999, 0, 1)),
    fc.jsonValue({ maxDepth: 2 }),
);

/** `value` with one part of it, at any depth, replaced by junk. */
function mangled(value: unknown): fc.Arbitrary<unknown> {
    if (typeof value !== 'object' || value === null || Object.keys(value).length === 0) return junk;
    const withPart = (key: string) => (part: unknown) =>
        Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part });
    return fc.oneof(
        junk,
        ...Object.entries(value).map(([key, part]) => ({ weight: 3, arbitrary: mangled(part).map(withPart(key)) })),
    );
}

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);
    const JSON_TYPE = { 'content-type': 'application/json' };

    it('never fails on a mangled body, id or query, on any route', async () => {
        const { teacher, student, group } = await startClass(server);
        const secrets = { username: 'nobody', password: PASSWORD };
        const terms = { id: randomUUID(), userId: student.id };
        const bodies = {
            '/auth/signin': { ...secrets, create: false },
            '/auth/recover': { ...secrets, recoveryCode: 'X' },
            '/auth/password': { currentPassword: 'wrong', password: PASSWORD },
            '/profile': { ...ADULT, reminderTime: '17:30', goalDay: { date: TODAY, minutes: 5 }, updatedAt: NOON },
            '/groups': { id: randomUUID(), name: 'Group' },
            '/groups/join': { code: 'ZZZZZZ' },
            '/groups/{id}/posts': { ...terms, text: 'Text' },
            '/groups/{id}/awards': { ...terms, title: 'Title' },
            '/groups/{id}/cheers': { ...terms, presetId: 'onFire' },
            '/groups/{id}/events': { title: 'Title', startsAt: NOON, endsAt: null },
            '/groups/{id}/challenges': { userId: student.id, exerciseId: null, minutesPerDay: 5, days: 5 },
            '/account': { confirm: 'no', deleteGroups: false },
        };
        const syncBody = () => ({
            since: 0,
            epoch: '',
            limit: 5,
            entries: [entry({ exerciseIds: ['flam'], otherNotes: ['old'], replacedNotes: [1] })],
            attempts: [attempt({ date: TODAY, updatedAt: NOON })],
            challenges: [challenge()],
        });
        // These two succeed with any body, and would end the run for the routes after them.
        const last = ['DELETE /groups/{id}', 'POST /auth/signout'];
        for (const route of [...routesOf(server).filter((other) => !last.includes(other)), ...last]) {
            const [method, pattern] = route.split(' ');
            const runs = pattern === '/sync' ? 400 : bodies[pattern] ? 50 : 10;
            for (let seed = 0; seed < runs; seed++) {
                const body = mangled(pattern === '/sync' ? syncBody() : bodies[pattern]);
                const [[payload, value]] = fc.sample(fc.tuple(body, junk), { seed, numRuns: 1 });
                const word = encodeURIComponent(
                    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
                );
                const url = pattern.replace('{id}', seed % 5 ? group.id : word).replace(/{\w+}/, word);
                const query = seed % 2 ? `?before=${word}&from=${word}&to=${seed}` : '';
                const reply = await teacher.call(method, url + query, JSON.stringify(payload), JSON_TYPE);
                expect(server.logged).toEqual([]);
                if (reply.status >= 400) expect(reply).toMatchObject(refused(reply.status));
            }
        }
    });

    it('refuses what is not JSON, without quoting it', async () => {
        const user = await server.signUp();
        const cases = [
            ['{"since":0,"note":"private', JSON_TYPE, 400],
            ['{"__proto__":{"since":0}}', JSON_TYPE, 400],
            [`{"since":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, JSON_TYPE, 422],
            ['', JSON_TYPE, 422],
            ['since=0', { 'content-type': 'text/plain' }, 415],
        ] as const;
        for (const [payload, headers, status] of cases) {
            const reply = await user.call('POST', '/sync', payload, headers);
            expect(reply).toMatchObject(refused(status));
            expect(reply.text).not.toContain('private');
        }
        expect(await user.call('GET', '/groups/%E0%A4%A')).toMatchObject(refused(400));
        expect(await user.call('POST', '/groups', { name: 'x'.repeat(70_000) })).toMatchObject(refused(413));
    });
});

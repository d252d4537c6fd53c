import { entry, NOON, PASSWORD, refused, startServer, withToken } from './harness';
import { loadFixture, RELEASED_ROWS, releasedServer } from './released';
import { onBothDatabases } from '../support/databases';

const byId = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));

onBothDatabases((newDatabase) => {
    it('opens a database of migration 1', async () => {
        const { location } = await loadFixture(await newDatabase(), '0001-initial');
        const server = await startServer(location);
        try {
            const { body } = await server.call('POST', '/auth/signin', { username: 'Student', password: PASSWORD });
            const student = withToken(server.call, body.token);
            const { since, entries, points, challenges } = await student.sync();
            expect(entries.map(({ note }) => note)).toEqual(['Flams 🥁', '', 'Singles']);
            expect(points.allTimePoints).toBe(3);
            expect((await student.ok('GET', `/groups/${challenges[0].groupId}`)).members).toMatchObject([
                { role: 'teacher' },
                { streak: 3, minutesLast7Days: 75 },
            ]);
            expect((await student.ok('GET', '/boards/allTime')).me).toMatchObject({ rank: 1, value: 3 });
            const next = await student.sync({ since, entries: [entry({ minutes: 225 })] });
            expect(next.milestones).toContainEqual(expect.objectContaining({ id: 'totalMinutes:300' }));
            expect(await server.db.selectFrom('attempts').select('at').execute()).toEqual([{ at: NOON }]);
        } finally {
            await server.close();
        }
    });

    describe('a database of version 0.1.0', () => {
        const server = releasedServer(newDatabase);

        it('keeps the whole log, with its points, ladders and milestones', async () => {
            const { entries, attempts, challenges, points, progress, milestones } = await server.student.sync();
            expect({ entries: byId(entries), attempts: byId(attempts) }).toMatchObject(RELEASED_ROWS);
            expect(challenges).toHaveLength(2);
            expect(points.allTimePoints).toBe(7);
            expect(progress).toContainEqual(expect.objectContaining({ unlockedIndex: 2, masteredIndexes: [0] }));
            expect(milestones).toContainEqual(expect.objectContaining({ id: 'streak:50', date: '2025-06-05' }));
        });

        it('keeps its groups and boards', async () => {
            const { teacher, student } = server;
            const [group] = (await teacher.ok('GET', '/groups')).groups;
            const read = (part: string) => teacher.ok('GET', `/groups/${group.id}${part}`);
            expect((await read('')).members[1]).toMatchObject({ firstName: 'Stu', streak: 60, minutesLast7Days: 210 });
            expect((await read('/challenges')).items).toMatchObject([{ students: [{ status: 'active', daysMet: 4 }] }]);
            expect((await read('/posts')).items).toMatchObject([{ text: 'Bring brushes.' }]);
            expect((await student.ok('GET', '/boards/worldwide')).me).toMatchObject({ rank: 1, value: 60 });
        });

        it('keeps its passwords, sessions and cursors', async () => {
            const { call, student, since, epoch } = server;
            for (const username of ['Student', 'Teacher', 'Newcomer']) {
                expect((await call('POST', '/auth/signin', { username, password: PASSWORD })).status).toBe(200);
            }
            expect(await student.sync({ since, epoch })).toMatchObject({ resend: false, entries: [] });
            const answerTo = (token: string) => withToken(call, token).call('GET', '/profile');
            expect(await answerTo(server.signedOutToken)).toMatchObject(refused(401, { code: 'unauthorized' }));
            expect(await answerTo(server.deletedToken)).toMatchObject(refused(401, { code: 'account_deleted' }));
        });
    });
});

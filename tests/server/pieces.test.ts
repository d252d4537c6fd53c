import { randomUUID } from 'node:crypto';

import { startClass } from './classes';
import { challenge, entry, NOON, records, refused, sharedServer, TODAY } from './harness';
import { onBothDatabases } from '../support/databases';

const piece = (fields: object = {}) => ({ id: randomUUID(), title: 'Rosanna', updatedAt: NOON, ...fields });

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);

    it('refuses a bad piece or entry by its field, and takes the rest', async () => {
        const user = await server.signUp();
        const good = piece({ title: '🥁'.repeat(80), targetBpm: 400 });
        const bad = [{ title: '  ' }, { title: 'x'.repeat(81) }, { targetBpm: 19 }, { targetBpm: 401 }, { folder: '' }];
        const linked = (part) =>
            entry({ minutes: 10, exerciseIds: [good.id], parts: [{ exerciseId: good.id, ...part }] });
        const reply = await user.sync({
            pieces: [good, ...bad.map(piece)],
            entries: [linked({ minutes: 11 }), linked({ bpm: 401 }), linked({ minutes: 10, bpm: 20 })],
        });
        expect(reply.rejected.map(({ field }) => field)).toEqual([
            ...['title', 'title', 'targetBpm', 'targetBpm', 'folder'],
            ...['parts', 'parts'],
        ]);
        expect([reply.pieces, reply.entries.length]).toMatchObject([[good], 1]);
    });

    it('takes an entry and an own challenge before their piece, and no teacher’s challenge on a piece', async () => {
        const { teacher, path } = await startClass(server);
        const exerciseId = randomUUID();
        const rows = { entries: [entry({ exerciseIds: [exerciseId] })], challenges: [challenge({ exerciseId })] };
        expect(await teacher.sync(rows)).toMatchObject({ rejected: [], challenges: [{ exerciseId }] });
        expect(
            await teacher.call('POST', `${path}/challenges`, { exerciseId, minutesPerDay: 5, days: 5 }),
        ).toMatchObject(refused(422, { field: 'exerciseId' }));
    });

    it('keeps the pieces, pins, breaks and own milestones of two users apart when their ids are the same', async () => {
        const [owner, other] = [await server.signUp(), await server.signUp()];
        const own = records('Rosanna');
        await owner.sync(own);
        for (const change of [{}, { title: 'Mine', text: 'Mine', date: TODAY }, { deleted: true }]) {
            const updatedAt = ++server.clock.now;
            const lists = Object.entries(own).map(([kind, [{ id }]]) => [kind, [{ id, ...change, updatedAt }]]);
            expect(JSON.stringify(await other.sync(Object.fromEntries(lists)))).not.toContain('Rosanna');
        }
        expect(await owner.sync()).toMatchObject(own);
    });

    it('dates a weekly goal by the user’s own week when the change names none, or one that is still to come', async () => {
        const user = await server.signUp();
        await user.ok('PATCH', '/profile', { firstWeekday: 0, updatedAt: NOON - 1 });
        const goalWeek = { date: '2031-01-01', days: 0 };
        const profile = await user.ok('PATCH', '/profile', { weeklyGoalDays: 3, goalWeek, updatedAt: NOON });
        // TODAY is a Sunday, so the middle of its week is three days on.
        expect([TODAY, profile.weeklyGoals.at(-1)]).toMatchObject(['2025-06-15', { from: '2025-06-18', days: 3 }]);
        for (const bad of [{ weeklyGoalDays: 0 }, { weeklyGoalDays: 8 }, { firstWeekday: 7 }]) {
            expect(await user.call('PATCH', '/profile', { ...bad, updatedAt: NOON })).toMatchObject(
                refused(422, { field: Object.keys(bad)[0] }),
            );
        }
    });
});

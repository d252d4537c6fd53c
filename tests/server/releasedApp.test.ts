import { randomUUID } from 'node:crypto';

import * as z from 'zod';

import { startClass } from './classes';
import accepted from './fixtures/replies-0.1.0.json';
import { attempt, challenge, entry, EXERCISE, NOON, PASSWORD, sharedServer, TODAY } from './harness';
import { fingerprint } from '../../src/domain/text/fingerprint';
import { onBothDatabases } from '../support/databases';

// The calls as the app of version 0.1.0 makes them. The fixture holds the schemas by which it checks replies:
// it takes one that fails for a Wi-Fi login page, and stays offline.

function expectAccepted(name: keyof typeof accepted, reply: unknown) {
    expect(z.fromJSONSchema(accepted[name] as never).safeParse(reply).error?.issues).toBeUndefined();
}

const ON_BOARDS = { birthYear: 2012, drumPointsEnabled: true, worldwideOptIn: true };

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);

    it('reads and edits a profile with settings that it does not know, and leaves those alone', async () => {
        const user = await server.signUp(ON_BOARDS);
        const newer = { weeklyGoalDays: 3, firstWeekday: 0 };
        await user.ok('PATCH', '/profile', { ...newer, updatedAt: NOON + 1 });
        const edit = { dailyGoalMin: 30, goalDay: { date: TODAY, minutes: 25 }, updatedAt: NOON + 2 };
        const profile = await user.ok('PATCH', '/profile', edit);
        expect(profile).toMatchObject({ ...newer, dailyGoalMin: 30 });
        expectAccepted('profile', profile);
        expect(accepted.profile.properties.stamps.propertyNames.enum).toEqual(
            expect.arrayContaining(Object.keys(profile.stamps)),
        );
        const { body } = await server.call('POST', '/auth/signin', { username: user.username, password: PASSWORD });
        expectAccepted('session', body);
    });

    it('pushes every kind that it knows, and gets both texts of a conflict', async () => {
        const user = await server.signUp();
        const row = entry({ note: 'first' });
        const rows = { entries: [row], attempts: [attempt({ date: TODAY })], challenges: [challenge()] };
        const first = await user.sync({ limit: 10_000, ...rows });
        expect(first).toMatchObject({ ...rows, rejected: [], more: false, resend: false, serverTime: NOON });

        const cursor = { since: first.since, epoch: first.epoch, limit: 10_000 };
        const rewrite = (note: string, updatedAt: number) =>
            user.sync({ ...cursor, entries: [{ ...row, note, updatedAt, replacedNotes: [fingerprint('first')] }] });
        await rewrite('later', NOON);
        expect((await rewrite('earlier', NOON - 1)).entries).toMatchObject([
            { note: 'later', otherNotes: ['earlier'] },
        ]);
        const deletion = { id: row.id, deleted: true, updatedAt: ++server.clock.now };
        expect((await user.sync({ ...cursor, entries: [deletion] })).entries).toEqual([deletion]);
    });

    it('uses groups and boards, and deletes an account', async () => {
        const { teacher, group, path, join } = await startClass(server);
        const student = await join(ON_BOARDS);
        await student.sync({ entries: [entry()], attempts: [attempt()] });
        expectAccepted('group', group);
        expectAccepted('groupDetail', await student.ok('GET', path));
        const items = {
            posts: { text: 'Bring brushes.' },
            awards: { userId: student.id, title: 'Cleanest flams' },
            cheers: { presetId: 'onFire' },
            challenges: { exerciseId: EXERCISE.id, minutesPerDay: 5, days: 7 },
            events: { title: 'Concert', startsAt: NOON, endsAt: null },
        };
        for (const [list, item] of Object.entries(items)) {
            const added = await teacher.ok('POST', `${path}/${list}`, { id: randomUUID(), ...item });
            expectAccepted(list as keyof typeof items, added);
            const page = list === 'events' ? { events: [added] } : { items: [added], next: null };
            expect(await teacher.ok('GET', `${path}/${list}`)).toMatchObject(page);
        }
        for (const board of ['yearly', 'allTime', 'worldwide']) {
            expectAccepted('board', await student.ok('GET', `/boards/${board}`));
        }
        expectAccepted('account', await teacher.ok('GET', '/account'));
        await teacher.ok('DELETE', '/account', { confirm: 'DELETE', deleteGroups: true });
    });
});

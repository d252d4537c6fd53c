import { randomUUID } from 'node:crypto';

import { addStudents, startClass } from './classes';
import { entry, NOON, refused, sharedServer, TODAY } from './harness';
import { MAX_GROUP_AWARDS, MAX_GROUP_POSTS, MAX_MEMBER_CHEERS } from '../../src/domain/contract/groupFeeds';
import { addDays, DAY_MS } from '../../src/domain/dates/calendar';
import { onBothDatabases } from '../support/databases';

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);
    const TERMS = { minutesPerDay: 10, days: 2 };

    it('shows members a first name, a streak and recent minutes, as of the day of viewing', async () => {
        const { teacher, student, path } = await startClass(server);
        await student.sync({ entries: [0, 1, 6, 7].map((ago) => entry({ date: addDays(TODAY, -ago) })) });
        expect((await teacher.ok('GET', path)).members).toEqual([
            { userId: teacher.id, firstName: 'Teach', role: 'teacher', streak: 0, minutesLast7Days: 0 },
            { userId: student.id, firstName: 'Stu', role: 'student', number: 1, streak: 2, minutesLast7Days: 75 },
        ]);
        server.clock.now += 6 * DAY_MS;
        expect((await teacher.ok('GET', path)).members[1]).toMatchObject({ streak: 0, minutesLast7Days: 25 });
    });

    it('joins by a code however it is typed, once, and never changes a role', async () => {
        const { teacher, student, group } = await startClass(server);
        const code = ` ${group.inviteCode.toLowerCase().split('').join(' ')}`;
        expect(group.inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
        expect(await teacher.ok('POST', '/groups/join', { code })).toEqual({ ...group, memberCount: 2 });
        const seen = { ...group, role: 'student', memberCount: 2, inviteCode: undefined };
        expect(await student.ok('POST', '/groups/join', { code })).toEqual(seen);
        expect(await student.ok('GET', '/groups')).toEqual({ groups: [seen] });
        expect(await student.call('POST', '/groups/join', { code: 'ZZZZZZ' })).toMatchObject(
            refused(404, { message: 'Code not found', field: 'code' }),
        );
    });

    it('needs a profile to create or join', async () => {
        const { group } = await startClass(server);
        const newcomer = await server.signUp(null);
        expect((await newcomer.call('POST', '/groups', { name: 'Mine' })).status).toBe(409);
        expect((await newcomer.call('POST', '/groups/join', { code: group.inviteCode })).status).toBe(409);
    });

    it('ends the old code with a new one', async () => {
        const { teacher, student, group, path } = await startClass(server);
        await teacher.ok('DELETE', `${path}/members/${student.id}`);
        const { inviteCode } = await teacher.ok('POST', `${path}/code`);
        expect((await student.call('POST', '/groups/join', { code: group.inviteCode })).status).toBe(404);
        expect((await student.call('POST', '/groups/join', { code: inviteCode })).status).toBe(200);
        expect((await teacher.call('DELETE', `${path}/members/${teacher.id}`)).status).toBe(409);
    });

    it('removes a student and changes the code in one step, or does neither', async () => {
        const { teacher, student, group, path } = await startClass(server);
        const state = async () =>
            (({ inviteCode, memberCount }) => [inviteCode, memberCount])(await teacher.ok('GET', path));
        expect((await teacher.call('DELETE', `${path}/members/${teacher.id}?newCode=true`)).status).toBe(409);
        expect(await state()).toEqual([group.inviteCode, 2]);
        await teacher.ok('DELETE', `${path}/members/${student.id}?newCode=true`);
        expect(await state()).toEqual([expect.not.stringContaining(group.inviteCode), 1]);
    });

    it('numbers students as they join, and a removal renumbers nobody', async () => {
        const { teacher, student, path, join } = await startClass(server);
        await join({ firstName: 'Stu' });
        await teacher.ok('DELETE', `${path}/members/${student.id}`);
        await join({ firstName: 'Stu' });
        expect((await teacher.ok('GET', path)).members.map(({ number }) => number)).toEqual([undefined, 2, 3]);
    });

    it.each([
        ['posts', MAX_GROUP_POSTS, /board is full/],
        ['awards', MAX_GROUP_AWARDS, /Hall of Fame is full/],
        ['cheers', MAX_MEMBER_CHEERS, /as many cheers/],
    ])('takes %s up to their limit, and still answers a retry of the last', async (feed, most, message) => {
        const { teacher, student, group, path } = await startClass(server);
        const rows = Array.from({ length: most - 1 }, (_, at) => {
            return { group_id: group.id, id: `old-${at}`, user_id: teacher.id, at, content: 'respect' };
        });
        await server.db.insertInto(feed).values(rows).execute();
        const body = { text: 'Hello', title: 'Best', userId: student.id, presetId: 'onFire' };
        const last = await teacher.ok('POST', `${path}/${feed}`, body);
        expect(await teacher.call('POST', `${path}/${feed}`, body)).toMatchObject(
            refused(409, { code: 'limit_reached', message: expect.stringMatching(message) }),
        );
        expect(await teacher.ok('POST', `${path}/${feed}`, { ...body, id: last.id })).toEqual(last);
        expect((await student.call('POST', `${path}/cheers`, body)).status).toBe(200);
    });

    it('adds once on a double tap', async () => {
        const { teacher, student, path } = await startClass(server);
        const text = '<script>"x"</script>\'; drop table posts; --';
        const calls = {
            '/groups': { name: 'Twice' },
            [`${path}/posts`]: { text },
            [`${path}/awards`]: { userId: student.id, title: text },
            [`${path}/cheers`]: { presetId: 'onFire' },
            [`${path}/events`]: { title: text, startsAt: NOON },
            [`${path}/challenges`]: TERMS,
        };
        for (const [url, fields] of Object.entries(calls)) {
            const body = { id: randomUUID(), ...fields };
            const [first, second] = await Promise.all([teacher.ok('POST', url, body), teacher.ok('POST', url, body)]);
            const { items, events, groups } = await teacher.ok('GET', url);
            expect(first).toMatchObject(body);
            expect(second).toEqual(first);
            expect(items ?? events ?? groups.filter(({ name }) => name === 'Twice')).toEqual([first]);
        }
    });

    it("does not hand over another teacher's group for its id", async () => {
        const { student, group } = await startClass(server);
        expect(await student.call('POST', '/groups', { id: group.id, name: 'Mine' })).toMatchObject(refused(422));
    });

    it('names the field that breaks a limit', async () => {
        const { teacher, path } = await startClass(server);
        const outsider = await server.signUp();
        const cases = [
            ['/groups', { name: 'x'.repeat(41) }, 'name'],
            [`${path}/posts`, { text: 'x'.repeat(1001) }, 'text'],
            [`${path}/cheers`, { presetId: 'free text' }, 'presetId'],
            [`${path}/events`, { title: 'Gig', startsAt: 2, endsAt: 1 }, 'endsAt'],
            [`${path}/awards`, { title: 'Best', userId: outsider.id }, 'userId'],
            [`${path}/challenges`, { ...TERMS, userId: outsider.id }, 'userId'],
            [`${path}/challenges`, { ...TERMS, days: 91 }, 'days'],
            [`${path}/challenges`, { ...TERMS, startDate: addDays(TODAY, -1) }, 'startDate'],
            [`${path}/challenges`, { ...TERMS, startDate: addDays(TODAY, 366) }, 'startDate'],
            [`${path}/challenges`, { ...TERMS, exerciseId: randomUUID() }, 'exerciseId'],
        ] as const;
        for (const [url, body, field] of cases) {
            expect(await teacher.call('POST', url, body)).toMatchObject(refused(422, { field }));
        }
    });

    it.each([
        ['posts', { text: 'Hello' }, [30, 5]],
        ['challenges', TERMS, [10, 10, 10, 5]],
    ])('pages %s, newest first, within one millisecond too', async (feed, body, sizes) => {
        const { teacher, student, path } = await startClass(server);
        const ids = [];
        for (let i = 0; i < 35; i++) ids.unshift((await teacher.ok('POST', `${path}/${feed}`, body)).id);
        const pages = [await student.ok('GET', `${path}/${feed}`)];
        while (pages.at(-1).next) pages.push(await student.ok('GET', `${path}/${feed}?before=${pages.at(-1).next}`));
        expect(pages.map(({ items }) => items.length)).toEqual(sizes);
        expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(ids);
    });

    it('lists the events that touch a month, and removes one', async () => {
        const { teacher, student, path } = await startClass(server);
        const times = { before: [1, 10], into: [5, 15], within: [10, null], after: [20, 30] };
        for (const [title, [startsAt, endsAt]] of Object.entries(times)) {
            await teacher.ok('POST', `${path}/events`, { title, startsAt, endsAt });
        }
        const month = async () => (await student.ok('GET', `${path}/events?from=10&to=20`)).events;
        expect(await month()).toMatchObject([{ title: 'into' }, { title: 'within' }]);
        await teacher.ok('DELETE', `${path}/events/${(await month())[0].id}`);
        expect(await month()).toMatchObject([{ title: 'within' }]);
    });

    it('takes as many queries for a group of 200 as for a group of 2', async () => {
        const counts = [];
        for (const extra of [0, 198]) {
            const { teacher, group, path } = await startClass(server);
            await addStudents(server, group.id, extra);
            const statements = await server.statementsOf(async () => {
                expect((await teacher.ok('POST', `${path}/challenges`, TERMS)).students).toHaveLength(extra + 1);
                expect((await teacher.ok('GET', path)).members).toHaveLength(extra + 2);
                await teacher.ok('GET', `${path}/challenges`);
                await teacher.ok('DELETE', path);
            });
            counts.push(statements.length);
        }
        expect(counts[1]).toBe(counts[0]);
    });

    it('refuses a 501st member', async () => {
        const { group } = await startClass(server);
        await addStudents(server, group.id, 498);
        const late = await server.signUp();
        expect(await late.call('POST', '/groups/join', { code: group.inviteCode })).toMatchObject(
            refused(409, { code: 'limit_reached' }),
        );
    });
});

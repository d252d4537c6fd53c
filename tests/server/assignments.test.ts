import { randomUUID } from 'node:crypto';

import { startClass } from './classes';
import { entry, EXERCISE, NOON, OTHER_EXERCISE, refused, sharedServer, TODAY } from './harness';
import { releasedServer } from './released';
import { MAX_GROUP_CHALLENGES } from '../../src/domain/contract/assignments';
import { addDays, DAY_MS } from '../../src/domain/dates/calendar';
import { onBothDatabases } from '../support/databases';

const TERMS = { minutesPerDay: 10, days: 2 };
const TOMORROW = addDays(TODAY, 1);
const HOUR_MS = DAY_MS / 24;

const assignmentsOf = async (viewer, path) => (await viewer.ok('GET', `${path}/challenges`)).items;

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);

    it('gives each student a challenge from their own today if no day is named, and shows how each is doing', async () => {
        const { teacher, student, group, path, join } = await startClass(server);
        const east = await join({ firstName: 'East', timeZone: 'Pacific/Kiritimati' });
        const { since } = await student.sync();
        const { id } = await teacher.ok('POST', `${path}/challenges`, { ...TERMS, exerciseId: EXERCISE.id });
        const [given] = (await student.sync({ since })).challenges;
        expect(given).toMatchObject({ id, ...TERMS, startDate: TODAY, assignedBy: teacher.id, groupId: group.id });

        const eased = { ...given, minutesPerDay: 1, groupId: null, updatedAt: NOON + 1 };
        const reply = await student.sync({ challenges: [eased], entries: [entry({ exerciseIds: [EXERCISE.id] })] });
        expect(reply.challenges).toEqual([given]);

        const lines = async (viewer) => (await viewer.ok('GET', `${path}/challenges`)).items[0].students;
        const line = { challengeId: id, daysMissed: 0 };
        const own = { ...line, userId: student.id, firstName: 'Stu', startDate: TODAY, status: 'active', daysMet: 1 };
        const other = {
            ...line,
            userId: east.id,
            firstName: 'East',
            startDate: addDays(TODAY, 1),
            status: 'active',
            daysMet: 0,
        };
        expect(await lines(teacher)).toEqual(expect.arrayContaining([own, other]));
        expect(await lines(student)).toEqual([own]);

        await student.sync({ challenges: [{ ...given, cancelled: true }] });
        expect(await lines(teacher)).toContainEqual({ ...own, status: 'cancelled' });
        expect((await teacher.ok('POST', `${path}/challenges`, { ...TERMS, userId: east.id })).students).toEqual([
            { ...other, challengeId: expect.any(String) },
        ]);
    });

    it.each(['leaves', 'is removed', 'loses the group', 'loses the teacher'])(
        'cancels active challenges and unlinks finished ones when a student %s',
        async (how) => {
            const { teacher, student, path } = await startClass(server);
            const done = await teacher.ok('POST', `${path}/challenges`, { ...TERMS, days: 1 });
            const active = await teacher.ok('POST', `${path}/challenges`, TERMS);
            const before = await student.sync({ entries: [entry({ note: 'mine' })] });
            if (how === 'leaves') await student.ok('POST', `${path}/leave`);
            if (how === 'is removed') await teacher.ok('DELETE', `${path}/members/${student.id}`);
            if (how === 'loses the group') await teacher.ok('DELETE', path);
            if (how === 'loses the teacher')
                await teacher.ok('DELETE', '/account', { confirm: 'DELETE', deleteGroups: true });

            const first = await student.sync({ since: before.since, limit: 1 });
            const second = await student.sync({ since: first.since, limit: 1 });
            const unlinked = { assignedBy: null, groupId: null };
            expect([...first.challenges, ...second.challenges]).toEqual(
                expect.arrayContaining([
                    expect.objectContaining({ id: done.id, cancelled: false, ...unlinked }),
                    expect.objectContaining({ id: active.id, cancelled: true, ...unlinked }),
                ]),
            );
            expect(await student.sync()).toMatchObject({ entries: before.entries, milestones: before.milestones });
            expect(await student.ok('GET', '/groups')).toEqual({ groups: [] });
        },
    );

    it('assigned at 21:30 for tomorrow, is failed by nobody in the morning, whatever their zone', async () => {
        const { teacher, path, join } = await startClass(server);
        for (const timeZone of ['Europe/Berlin', 'Asia/Tokyo', 'Pacific/Honolulu']) await join({ timeZone });
        server.clock.now += 9.5 * HOUR_MS;
        await teacher.ok('POST', `${path}/challenges`, { ...TERMS, startDate: TOMORROW });
        server.clock.now += 20 * HOUR_MS;
        const [{ startDate, students }] = await assignmentsOf(teacher, path);
        expect(startDate).toBe(TOMORROW);
        expect(students.map((line) => [line.startDate, line.status])).toEqual(
            [TOMORROW, TOMORROW, addDays(TODAY, 2), TOMORROW].map((date) => [date, 'active']),
        );
    });

    it("counts an exercise's own share of each entry, and the days missed", async () => {
        const { teacher, student, path } = await startClass(server);
        await teacher.ok('POST', `${path}/challenges`, { ...TERMS, days: 7, exerciseId: EXERCISE.id });
        server.clock.now += 3 * DAY_MS;
        const exerciseIds = [EXERCISE.id, OTHER_EXERCISE.id];
        const on = (day, minutes) =>
            entry({ date: addDays(TODAY, day), exerciseIds, parts: [{ exerciseId: OTHER_EXERCISE.id, minutes }] });
        await student.sync({ entries: [on(0, 15), on(1, 16), on(2, 20), on(2, 20)] });
        expect((await assignmentsOf(teacher, path))[0].students).toMatchObject([
            { status: 'failed', daysMet: 2, daysMissed: 1 },
        ]);
    });

    it('is withdrawn: cancelled even if failed by then, and kept by a student who completed it', async () => {
        const { teacher, student, path, join } = await startClass(server);
        const quick = await join();
        const kept = await teacher.ok('POST', `${path}/challenges`, TERMS);
        const { id } = await teacher.ok('POST', `${path}/challenges`, { minutesPerDay: 100, days: 1 });
        await quick.sync({ entries: [entry({ minutes: 100 })] });
        const { since } = await student.sync();
        server.clock.now += DAY_MS;
        for (let tap = 0; tap < 2; tap++) await teacher.ok('DELETE', `${path}/challenges/${id}`);

        expect((await student.sync({ since })).challenges).toMatchObject([{ id, cancelled: true, groupId: null }]);
        expect((await quick.sync()).challenges).toContainEqual(expect.objectContaining({ id, cancelled: false }));
        for (const viewer of [teacher, student])
            expect(await assignmentsOf(viewer, path)).toMatchObject([{ id: kept.id }]);
    });

    it("gives late joiners the whole group's running and coming challenges, once, from tomorrow", async () => {
        const { teacher, student, group, path, join } = await startClass(server);
        const give = (terms) => teacher.ok('POST', `${path}/challenges`, { ...TERMS, ...terms });
        const nextWeek = addDays(TODAY, 7);
        await give({ days: 2 });
        await give({ days: 3 });
        await give({ days: 4, startDate: nextWeek });
        await give({ days: 5, userId: student.id });
        server.clock.now += 2 * DAY_MS;
        const late = await join();
        await student.ok('POST', `${path}/leave`);
        await student.ok('POST', '/groups/join', { code: group.inviteCode });
        expect((await teacher.ok('GET', path)).lateJoinerIds).toEqual([late.id, student.id]);
        expect((await late.ok('GET', path)).lateJoinerIds).toBeUndefined();
        expect(await assignmentsOf(late, path)).toEqual([]);

        await Promise.all([1, 2].map(() => teacher.ok('POST', `${path}/late-joiners`)));
        expect((await teacher.ok('GET', path)).lateJoinerIds).toEqual([]);
        for (const user of [late, student]) {
            const linked = (await user.sync()).challenges.filter(({ groupId }) => groupId === group.id);
            expect(linked.sort((a, b) => a.days - b.days)).toMatchObject([
                { days: 3, startDate: addDays(TODAY, 3), cancelled: false },
                { days: 4, startDate: nextWeek, cancelled: false },
            ]);
            expect((await assignmentsOf(user, path))[0].students).toMatchObject([{ challengeId: linked[1].id }]);
        }
    });

    it('is refused in a group that holds its limit, until one is withdrawn', async () => {
        const { teacher, student, group, path } = await startClass(server);
        for (let start = 1; start < MAX_GROUP_CHALLENGES; start += 5000) {
            const rows = Array.from({ length: Math.min(5000, MAX_GROUP_CHALLENGES - start) }, (_, index) => {
                return { user_id: student.id, id: randomUUID(), stamp: -start - index, body: '{}', group_id: group.id };
            });
            await server.db.insertInto('challenges').values(rows).execute();
        }
        const { id } = await teacher.ok('POST', `${path}/challenges`, TERMS);
        expect(await teacher.call('POST', `${path}/challenges`, TERMS)).toMatchObject(
            refused(409, { code: 'limit_reached' }),
        );
        expect(await assignmentsOf(teacher, path)).toHaveLength(1);
        await teacher.ok('DELETE', `${path}/challenges/${id}`);
        expect((await teacher.call('POST', `${path}/challenges`, TERMS)).status).toBe(200);
    });
});

onBothDatabases((newDatabase) => {
    const server = releasedServer(newDatabase);

    it('lists, extends and withdraws an assignment that version 0.1.0 stored', async () => {
        const { teacher, student } = server;
        const [{ id: groupId, inviteCode }] = (await teacher.ok('GET', '/groups')).groups;
        const path = `/groups/${groupId}`;
        const { id, exerciseId, minutesPerDay, days, startDate } = (await student.sync()).challenges.find(
            (challenge) => challenge.groupId === groupId,
        );
        expect(await assignmentsOf(teacher, path)).toMatchObject([
            { id, exerciseId, minutesPerDay, days, startDate, students: [{ challengeId: id }] },
        ]);
        const late = await server.signUp();
        await late.ok('POST', '/groups/join', { code: inviteCode });
        expect(await teacher.ok('GET', path)).toMatchObject({
            members: [{ role: 'teacher' }, { number: 1 }, { number: 2 }],
            lateJoinerIds: [late.id],
        });
        await teacher.ok('DELETE', `${path}/challenges/${id}`);
        expect(await assignmentsOf(student, path)).toEqual([]);
    });
});

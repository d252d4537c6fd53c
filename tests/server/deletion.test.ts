import { startClass } from './classes';
import {
    attempt,
    challenge,
    dump,
    entry,
    EXERCISE,
    NOON,
    records,
    refused,
    type Server,
    serverPerTest,
} from './harness';
import { onBothDatabases } from '../support/databases';

const CONFIRMED = { confirm: 'DELETE', deleteGroups: true };
const DELETED = refused(401, { code: 'account_deleted' });

/** An account with a row in every table. All its texts hold `mark`. */
async function fillAccount(server: Server, mark: string, seconds = 90) {
    const profile = { firstName: mark, birthYear: 2012, drumPointsEnabled: true, worldwideOptIn: true };
    const user = await server.signUp(profile, `${mark}-username`);
    const [kept, removed] = [
        entry({ note: `${mark} first draft`, exerciseIds: [EXERCISE.id] }),
        entry({ note: `${mark} removed` }),
    ];
    await user.sync({ entries: [kept, removed], attempts: [attempt({ seconds })], challenges: [challenge()] });
    await user.sync(records(mark));
    const edited = { ...kept, note: `${mark} note`, otherNotes: [`${mark} other`], updatedAt: NOON };
    await user.sync({ entries: [edited, { id: removed.id, deleted: true, updatedAt: NOON }] });

    const group = await user.ok('POST', '/groups', { name: `${mark} group` });
    await user.ok('POST', `/groups/${group.id}/posts`, { text: `${mark} post` });
    await user.ok('POST', `/groups/${group.id}/awards`, { userId: user.id, title: `${mark} award` });
    await user.ok('POST', `/groups/${group.id}/events`, { title: `${mark} event`, startsAt: NOON });
    await user.ok('POST', `/groups/${group.id}/cheers`, { presetId: 'onFire' });
    return { ...user, group };
}

onBothDatabases((newDatabase) => {
    const server = serverPerTest(newDatabase);

    it("leaves only the hashes of its tokens, and changes nobody else's rows", async () => {
        const other = await fillAccount(server, 'Bystander');
        const before = await dump(server);

        const user = await fillAccount(server, 'Zebedee', 600);
        await user.ok('POST', '/groups/join', { code: other.group.inviteCode });
        await user.ok('POST', `/groups/${other.group.id}/cheers`, { presetId: 'respect' });
        await other.ok('POST', `/groups/${other.group.id}/awards`, { userId: user.id, title: 'Well done, Zebedee' });
        await other.ok('POST', `/groups/${other.group.id}/challenges`, { userId: user.id, minutesPerDay: 5, days: 5 });
        const filled = await dump(server);
        // A new table fails here until fillAccount gives it a row.
        expect(Object.keys(filled).filter((table) => filled[table].length === before[table].length)).toEqual(['meta']);

        expect((await user.call('DELETE', '/account', CONFIRMED)).status).toBe(204);
        const after = await dump(server);
        expect(JSON.stringify(after)).not.toMatch(new RegExp(`${user.id}|${user.group.id}|zebedee`, 'i'));
        const orphans = after.tokens.filter((row) => !before.tokens.includes(row));
        expect(orphans).toEqual([expect.stringMatching(/^[\w-]{43}\|null\|1\|0\|0$/)]);
        expect({ ...after, tokens: before.tokens }).toEqual(before);
    });

    it("leaves a teacher's id in no student's rows", async () => {
        const { teacher, group, path } = await startClass(server);
        await teacher.ok('POST', `${path}/challenges`, { minutesPerDay: 5, days: 5 });
        await teacher.ok('DELETE', '/account', CONFIRMED);
        expect(JSON.stringify(await dump(server))).not.toMatch(new RegExp(`${teacher.id}|${group.id}`));
    });

    it('counts what would go', async () => {
        const user = await fillAccount(server, 'Zebedee', 230);
        expect(await user.ok('GET', '/account')).toEqual({
            username: 'Zebedee-username',
            passwordNeeded: false,
            counts: {
                entries: 1,
                notes: 1,
                minutes: 25,
                milestones: 2,
                attempts: 1,
                challenges: 1,
                pieces: 1,
                pins: 1,
                breaks: 1,
                ownMilestones: 1,
                points: 3,
                memberships: 1,
            },
            taughtGroups: [{ id: user.group.id, name: 'Zebedee group', memberCount: 1 }],
        });
    });

    it('changes nothing until it is confirmed, groups included', async () => {
        const { teacher, group } = await startClass(server);
        const before = await dump(server);
        for (const body of [{}, { confirm: 'yes', deleteGroups: true }]) {
            expect(await teacher.call('DELETE', '/account', body)).toMatchObject(refused(422, { field: 'confirm' }));
        }
        expect(await teacher.call('DELETE', '/account', { confirm: 'DELETE' })).toMatchObject(
            refused(409, { groups: [{ id: group.id, name: group.name, memberCount: 2 }] }),
        );
        expect(await dump(server)).toEqual(before);
    });

    it('tells every device, signed out or not, and frees the name', async () => {
        const user = await server.signUp(null, 'again');
        const [other, signedOut] = [await user.signInAgain(), await user.signInAgain()];
        await signedOut.ok('POST', '/auth/signout');
        await user.sync({ entries: [entry()] });
        expect(await user.ok('GET', '/account')).toMatchObject({ username: 'again' });
        await user.ok('DELETE', '/account', { confirm: 'DELETE' });

        const successor = await server.signUp(null, 'again');
        expect(successor.id).not.toBe(user.id);
        for (const device of [user, other, signedOut]) {
            expect(await device.call('POST', '/sync', { since: 0, entries: [entry()] })).toMatchObject(DELETED);
        }
        expect(await user.call('DELETE', '/account', CONFIRMED)).toMatchObject(DELETED);
        expect(await successor.sync()).toMatchObject({ profile: null, entries: [], milestones: [] });
    });

    it('stays whole after a fault at any step, and logs no name or note', async () => {
        const user = await fillAccount(server, 'Zebedee');
        const student = await server.signUp();
        await student.ok('POST', '/groups/join', { code: user.group.inviteCode });
        await user.ok('POST', `/groups/${user.group.id}/challenges`, { minutesPerDay: 5, days: 5 });
        const whole = await dump(server);
        let step = 0;
        for (; ; step++) {
            let left = step;
            server.hooks.afterQuery = () => {
                if (left-- === 0) throw new Error('Failing row has\n    at Zebedee');
            };
            const { status } = await user.call('DELETE', '/account', CONFIRMED);
            if (status === 204) break;
            expect(status).toBe(500);
            expect(await dump(server)).toEqual(whole);
        }
        expect(step).toBeGreaterThan(10);
        expect(server.logged).toHaveLength(step);
        expect(JSON.stringify([server.logged, await dump(server)])).not.toContain('Zebedee');
    });

    it('leaves nothing of calls that race it', async () => {
        const { teacher, group, path, join } = await startClass(server);
        for (let round = 0; round < 8; round++) {
            const user = await join();
            const races = [
                () =>
                    user.call('POST', '/sync', {
                        since: 0,
                        entries: [entry({ note: 'racing' })],
                        attempts: [attempt()],
                    }),
                () => user.call('POST', '/groups', { name: 'racing' }),
                () => user.call('POST', `${path}/cheers`, { presetId: 'onFire' }),
                () => user.call('PATCH', '/profile', { worldwideOptIn: true, updatedAt: NOON }),
                () => teacher.call('POST', `${path}/challenges`, { minutesPerDay: 5, days: 5 }),
                () => teacher.call('POST', `${path}/awards`, { userId: user.id, title: 'racing' }),
                () => user.call('POST', '/groups/join', { code: group.inviteCode }),
            ];
            races.splice(round, 0, () => user.call('DELETE', '/account', CONFIRMED));
            const statuses = (await Promise.all(races.map((race) => race()))).map(({ status }) => status);
            expect(statuses[round]).toBe(204);
            expect(server.logged).toEqual([]);
            expect(JSON.stringify(await dump(server))).not.toMatch(new RegExp(`${user.id}|racing`));
        }
    });
});

import { randomUUID } from 'node:crypto';

import { CompiledQuery } from 'kysely';

import { startClass } from './classes';
import { attempt, challenge, entry, EXERCISE, NOON, records, type Server, serverPerTest } from './harness';
import { DAY_MS } from '../../src/domain/dates/calendar';
import { onBothDatabases, onSqlite } from '../support/databases';

const TERMS = { exerciseId: EXERCISE.id, minutesPerDay: 5, days: 7 };

/** A student whose ten hours today are spread over `rows` entries, and calls that touch their account. */
async function callsOn(server: Server, rows: number): Promise<Record<string, () => Promise<unknown>>> {
    const { teacher, group, path, join } = await startClass(server);
    const student = await join({ birthYear: 2012, drumPointsEnabled: true, worldwideOptIn: true });
    const own = records('Own');
    const [piece] = own.pieces;
    const exerciseIds = [EXERCISE.id, piece.id];
    let since = 0;
    const sync = async (request: object) => (since = (await student.sync({ since, ...request })).until);
    const many = (make: () => object) => Array.from({ length: rows }, make);
    await sync(own);
    await sync({ entries: many(() => entry({ minutes: 600 / rows, note: 'Even', exerciseIds })) });
    await sync({ attempts: many(() => attempt({ rating: 'hard', at: NOON - 30 * DAY_MS })) });
    await sync({ challenges: many(challenge) });
    await sync({ ownMilestones: many(() => ({ ...own.ownMilestones[0], id: randomUUID() })) });

    const row = entry({ exerciseIds });
    return {
        save: () => sync({ entries: [row] }),
        edit: () => sync({ entries: [{ id: row.id, minutes: 5, updatedAt: NOON - 1 }] }),
        remove: () => sync({ entries: [{ id: row.id, deleted: true, updatedAt: NOON }] }),
        run: () => sync({ attempts: [attempt()] }),
        target: () => sync({ pieces: [{ id: piece.id, targetBpm: 130, updatedAt: NOON }] }),
        poll: () => sync({}),
        page: () => student.sync({ limit: 3 }),
        oneKind: () => student.sync({ only: ['pins'] }),
        signIn: () => student.signInAgain(),
        profile: () => student.ok('GET', '/profile'),
        board: () => student.ok('GET', '/boards/worldwide'),
        optOut: () => student.ok('PATCH', '/profile', { drumPointsEnabled: false, updatedAt: NOON }),
        account: () => student.ok('GET', '/account'),
        assign: () => teacher.ok('POST', `${path}/challenges`, TERMS),
        group: () => teacher.ok('GET', path),
        challenges: () => teacher.ok('GET', `${path}/challenges`),
        ownChallenges: () => student.ok('GET', `${path}/challenges`),
        cheer: () => student.ok('POST', `${path}/cheers`, { presetId: 'onFire' }),
        cheers: () => student.ok('GET', `${path}/cheers`),
        events: () => student.ok('GET', `${path}/events`),
        leave: () => student.ok('POST', `${path}/leave`),
        join: () => student.ok('POST', '/groups/join', { code: group.inviteCode }),
        lateJoiners: () => teacher.ok('POST', `${path}/late-joiners`),
        deleteGroup: () => teacher.ok('DELETE', path),
        deleteAccount: () => student.ok('DELETE', '/account', { confirm: 'DELETE' }),
    };
}

onBothDatabases((newDatabase) => {
    const server = serverPerTest(newDatabase);

    async function rowsRead(rows: number): Promise<Record<string, number>> {
        const read = {};
        for (const [name, call] of Object.entries(await callsOn(server, rows))) {
            let count = 0;
            server.hooks.afterQuery = ({ length }) => void (count += length);
            await call();
            read[name] = count;
        }
        return read;
    }

    it('reads as many rows for an account with 300 of each kind as for one with 3', async () => {
        const few = await rowsRead(3);
        expect(few.save).toBeGreaterThan(few.poll);
        expect(await rowsRead(300)).toEqual(few);
    });
});

onSqlite((newDatabase) => {
    const server = serverPerTest(newDatabase);

    it('finds the rows of every statement through an index', async () => {
        const tables = (await server.db.introspection.getTables()).map(({ name }) => name);
        const scan = new RegExp(`^SCAN (${tables.filter((name) => name !== 'erasures').join('|')})\\b`);
        const scans = [];
        for (const call of Object.values(await callsOn(server, 3))) {
            for (const statement of await server.statementsOf(call)) {
                const nulls = [...statement.matchAll(/\?/g)].map(() => null);
                const plan = CompiledQuery.raw(`explain query plan ${statement}`, nulls);
                const { rows } = await server.db.executeQuery<{ detail: string }>(plan);
                if (rows.some(({ detail }) => scan.test(detail))) scans.push(statement);
            }
        }
        expect(scans).toEqual([]);
    });
});

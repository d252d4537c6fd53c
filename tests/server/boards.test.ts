import fc from 'fast-check';

import { addUsers } from './classes';
import { attempt, entry, NOON, refused, serverPerTest, TODAY } from './harness';
import { earnerOf } from '../../server/modules/derived/points';
import { MAX_HISTORY_LENGTH } from '../../server/modules/profile/changes';
import { addDays, DAY_MS } from '../../src/domain/dates/calendar';
import { creditPoints } from '../../src/domain/trainer/points';
import { onBothDatabases } from '../support/databases';

const YOUNG = { birthYear: 2011, drumPointsEnabled: true };
const CLOSED = refused(403, { code: 'not_on_board' });
const minutes = (count: number, fields = {}) => ({ attempts: [attempt({ seconds: count * 60 + 50, ...fields })] });

onBothDatabases((newDatabase) => {
    const server = serverPerTest(newDatabase);

    it('credits a run once, rated or not, and whatever becomes of its entry', async () => {
        const user = await server.signUp(YOUNG);
        const push = { ...minutes(3, { rating: null }), entries: [entry({ source: 'trainer', minutes: 3 })] };
        await Promise.all([user.sync(push), user.sync(push)]);
        const reply = await user.sync({
            ...push,
            entries: [{ id: push.entries[0].id, deleted: true, updatedAt: NOON }],
        });
        expect(reply.points).toEqual({ year: 2025, points: 3, allTimePoints: 3 });
    });

    it('counts shared time once, at most 600 a day, and nothing from before sign-up', async () => {
        const user = await server.signUp(YOUNG);
        server.clock.now += 3 * DAY_MS;
        const total = async (attempts) => (await user.sync({ attempts })).points.allTimePoints;
        for (let device = 0; device < 3; device++) expect(await total([attempt({ seconds: 60 })])).toBe(1);
        expect(await total([attempt({ date: '1900-01-01' }), attempt({ at: NOON - DAY_MS })])).toBe(1);
        const long = (_, index) => attempt({ at: NOON + DAY_MS + index * 1000, seconds: 36_000 });
        expect(await total(Array.from({ length: 500 }, long))).toBe(601);
        expect(await total([attempt({ at: NOON + DAY_MS - 3_600_000 })])).toBe(601);
    });

    it('keeps points that earlier rules gave, through a rebuild, new runs and the switch', async () => {
        const user = await server.signUp(YOUNG);
        const overlapping = [1, 2, 3].map(() => attempt({ seconds: 600 }));
        const attempts = [...overlapping, attempt({ at: NOON - 200 * DAY_MS, seconds: 300 })];
        await user.sync({ attempts });
        // Version 0.1.0 credited each of these in full.
        const points = JSON.stringify({ 2024: 5, 2025: 30 });
        await server.db.updateTable('users').set({ points, derived_by: 0 }).execute();
        expect((await user.ok('GET', '/boards/allTime')).me.value).toBe(35);

        server.clock.now += DAY_MS;
        for (const on of [false, true]) {
            await user.ok('PATCH', '/profile', { drumPointsEnabled: on, updatedAt: ++server.clock.now });
        }
        await user.ok('PATCH', '/profile', { timeZone: 'Asia/Tokyo', updatedAt: ++server.clock.now });
        const later = [attempt({ seconds: 600 }), attempt({ at: server.clock.now, seconds: 120 })];
        expect((await user.sync({ attempts: [...attempts, ...later] })).points).toEqual({
            year: 2025,
            points: 32,
            allTimePoints: 37,
        });
    });

    it('bounds the history of the switch, and still lets its owner leave the boards', async () => {
        const user = await server.signUp(YOUNG);
        const pointsSwitches = Array.from({ length: MAX_HISTORY_LENGTH }, (_, at) => ({ at, on: true }));
        const profile = JSON.stringify({ ...(await user.sync()).profile, pointsSwitches });
        await server.db.updateTable('users').set({ profile }).execute();
        const flip = (on) => user.call('PATCH', '/profile', { drumPointsEnabled: on, updatedAt: ++server.clock.now });
        expect(await flip(false)).toMatchObject({ status: 200, body: { drumPointsEnabled: false } });
        for (const on of [true, false])
            expect(await flip(on)).toMatchObject(refused(422, { field: 'drumPointsEnabled' }));
    });

    it('gives an adult no points and no switch', async () => {
        const user = await server.signUp({ birthYear: 2005 });
        expect(await user.call('PATCH', '/profile', { drumPointsEnabled: true, updatedAt: 1 })).toMatchObject(
            refused(422, { field: 'drumPointsEnabled' }),
        );
        expect((await user.sync(minutes(3))).points.allTimePoints).toBe(0);
        for (const board of ['yearly', 'allTime', 'worldwide']) {
            expect(await user.call('GET', `/boards/${board}`)).toMatchObject(CLOSED);
        }
    });

    it('follows the switch at the time of practice, whichever arrives first', async () => {
        const user = await server.signUp({ birthYear: 2011 });
        server.clock.now += DAY_MS;
        const flip = (on: boolean, at: number) =>
            user.ok('PATCH', '/profile', { drumPointsEnabled: on, updatedAt: at });
        await user.sync(minutes(1, { at: NOON + 50 * 60_000 }));
        await user.sync(minutes(2, { at: NOON + 150 * 60_000 }));
        await flip(false, NOON + 200 * 60_000);
        await flip(true, NOON + 100 * 60_000);
        await user.sync(minutes(4, { at: NOON + 160 * 60_000 }));
        expect((await user.sync(minutes(8, { at: NOON + 250 * 60_000 }))).points.points).toBe(6);
    });

    it.each([
        ['months apart', 30 * DAY_MS],
        ['that overlap and fill days', DAY_MS / 8],
    ])('holds the points of runs %s under the final switches, in whatever order they arrive', async (_name, apart) => {
        const moment = fc.integer({ min: -3, max: 12 }).map((step) => NOON + step * apart);
        const event = fc.record({ at: moment, on: fc.option(fc.boolean(), { freq: 2 }) });
        for (const events of fc.sample(fc.array(event, { minLength: 14, maxLength: 14 }), { seed: 3, numRuns: 8 })) {
            server.clock.now = NOON;
            const user = await server.signUp(YOUNG);
            server.clock.now += 365 * DAY_MS;
            for (const [index, { at, on }] of events.entries()) {
                if (on === null) await user.sync(minutes(1 + 40 * index, { at }));
                else await user.ok('PATCH', '/profile', { drumPointsEnabled: on, updatedAt: at });
            }
            const { attempts, profile } = await user.sync();
            const stored = server.db.selectFrom('users').select('points').where('id', '=', user.id);
            expect(JSON.parse((await stored.executeTakeFirstOrThrow()).points)).toEqual(
                creditPoints(attempts, earnerOf(profile)),
            );
        }
    });

    it('shares ranks on a tie, shows one word of a name, and drops a user who switches off', async () => {
        const users = [];
        for (const [firstName, earned] of Object.entries({ 'Ann Smith': 9, Bo: 5, Cy: 5, Di: 2 })) {
            users.push(await server.signUp({ ...YOUNG, firstName }));
            await users.at(-1).sync(minutes(earned));
        }
        const board = await users[3].ok('GET', '/boards/yearly');
        expect(board.rows.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
        expect(board.rows[0]).toEqual({ rank: 1, firstName: 'Ann', value: 9, isMe: false });
        expect(board.me).toEqual({ rank: 4, firstName: 'Di', value: 2, isMe: true });

        await users[0].ok('PATCH', '/profile', { drumPointsEnabled: false, updatedAt: ++server.clock.now });
        for (const name of ['yearly', 'allTime']) expect((await users[3].ok('GET', `/boards/${name}`)).me.rank).toBe(3);
        expect(await users[0].call('GET', '/boards/yearly')).toMatchObject(CLOSED);
        await users[0].ok('PATCH', '/profile', { drumPointsEnabled: true, updatedAt: ++server.clock.now });
        expect((await users[0].ok('GET', '/boards/allTime')).me).toMatchObject({ rank: 1, value: 9 });
    });

    it('ranks a viewer who is outside the top 50', async () => {
        const ids = await addUsers(server, 90);
        const rows = ids.map((id, index) => ({ user_id: id, board: 'points:all', value: 1 + (index % 9) }));
        await server.db.insertInto('standings').values(rows).execute();
        const user = await server.signUp(YOUNG);
        expect((await user.ok('GET', '/boards/allTime')).me).toBeNull();
        await user.sync(minutes(2));
        expect(await user.ok('GET', '/boards/allTime')).toMatchObject({ rows: { length: 50 }, me: { rank: 71 } });
    });

    it("stops a 16-year-old's earning at their New Year, and counts December for December", async () => {
        const midnight = Date.parse('2025-01-01T00:00:00+13:00');
        server.clock.now = midnight - 30 * DAY_MS;
        const user = await server.signUp({
            ...YOUNG,
            birthYear: 2008,
            firstName: 'Kiri',
            timeZone: 'Pacific/Auckland',
        });
        const viewer = await server.signUp(YOUNG);

        server.clock.now = midnight + 3_600_000;
        await user.sync(minutes(5, { at: midnight - 60_000 }));
        expect((await user.sync(minutes(7, { at: midnight }))).points).toEqual({
            year: 2025,
            points: 0,
            allTimePoints: 5,
        });
        const kiri = [{ firstName: 'Kiri', value: 5 }];
        expect(await viewer.ok('GET', '/boards/yearly')).toMatchObject({ year: 2024, rows: kiri });

        server.clock.now += DAY_MS;
        expect(await viewer.ok('GET', '/boards/yearly')).toMatchObject({ year: 2025, rows: [] });
        expect(await user.call('GET', '/boards/yearly')).toMatchObject(CLOSED);
        expect((await user.ok('GET', '/boards/allTime')).rows).toMatchObject(kiri);
        await user.ok('PATCH', '/profile', { drumPointsEnabled: false, updatedAt: server.clock.now });
        expect((await viewer.ok('GET', '/boards/allTime')).rows).toEqual([]);
    });

    it('compares practice days within an age group, and moves up those who were away', async () => {
        const join = async (firstName: string, birthYear: number, worldwideOptIn = true) => {
            const user = await server.signUp({ firstName, birthYear, worldwideOptIn });
            await user.sync({
                entries: [entry(), entry(), entry({ date: addDays(TODAY, -30) }), entry({ date: addDays(TODAY, -31) })],
            });
            return user;
        };
        const [twelve, twenty] = [await join('Twelve', 2013), await join('Twenty', 2005)];
        await join('Sixteen', 2009);
        await join('Private', 2005, false);
        const seenBy = async (viewer) => {
            const { ageGroup, rows } = await viewer.ok('GET', '/boards/worldwide');
            return [ageGroup, ...rows.map(({ firstName, value }) => `${firstName} ${value}`).sort()];
        };
        expect(await seenBy(twelve)).toEqual(['0-12', 'Twelve 2']);
        expect(await seenBy(twenty)).toEqual(['17-25', 'Twenty 2']);

        server.clock.now = Date.parse('2026-01-01');
        expect(await seenBy(twenty)).toEqual(['17-25', 'Sixteen 2', 'Twenty 2']);
        expect(await seenBy(twelve)).toEqual(['13-16', 'Twelve 2']);
        await twenty.ok('PATCH', '/profile', { worldwideOptIn: false, updatedAt: server.clock.now });

        server.clock.now = Date.parse('2039-01-01');
        expect(await seenBy(twelve)).toEqual(['26-40', 'Sixteen 2', 'Twelve 2']);
    });
});

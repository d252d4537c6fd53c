import { ADULT, entry, NOON, refused, sharedServer, TODAY } from './harness';
import { DAY_MS } from '../../src/domain/dates/calendar';
import { onBothDatabases } from '../support/databases';

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);

    it('has no profile before onboarding, and private defaults after it', async () => {
        const user = await server.signUp(null);
        expect(await user.call('GET', '/profile')).toMatchObject(refused(404));
        expect(await user.call('PATCH', '/profile', { soundsOn: false, updatedAt: NOON })).toMatchObject(refused(409));
        await user.ok('PUT', '/profile', ADULT);
        expect(await user.ok('GET', '/profile')).toMatchObject({
            ...ADULT,
            id: user.id,
            drumPointsEnabled: false,
            worldwideOptIn: false,
            summary: { current: 0, longest: 0, daysThisYear: 0, practiceDaysTotal: 0 },
            points: { year: 2025, points: 0, allTimePoints: 0 },
        });
    });

    it.each([
        ['firstName', ' '],
        ['firstName', 'x'.repeat(31)],
        ['birthYear', 1800],
        ['dailyGoalMin', 241],
        ['timeZone', 'Mars/Olympus'],
        ['timeZone', 'constructor'],
        ['drumPointsEnabled', true],
    ])('refuses %s = %j', async (field, value) => {
        const user = await server.signUp(null);
        expect(await user.call('PUT', '/profile', { ...ADULT, [field]: value })).toMatchObject(refused(422, { field }));
    });

    it('takes onboarding twice, but never another birth year', async () => {
        const user = await server.signUp(null);
        const first = await user.ok('PUT', '/profile', ADULT);
        server.clock.now += 1000;
        expect(await user.ok('PUT', '/profile', ADULT)).toEqual(first);
        expect(await user.ok('PUT', '/profile', { ...ADULT, firstName: 'Sam' })).toMatchObject({ firstName: 'Sam' });
        expect(await user.call('PUT', '/profile', { ...ADULT, birthYear: 2015 })).toMatchObject(
            refused(422, { field: 'birthYear' }),
        );
    });

    it('merges field by field', async () => {
        const user = await server.signUp({ worldwideOptIn: true });
        await user.ok('PATCH', '/profile', { worldwideOptIn: false, updatedAt: NOON });
        const stale = { worldwideOptIn: true, dailyGoalMin: 45, updatedAt: NOON - 5 };
        expect(await user.ok('PATCH', '/profile', stale)).toMatchObject({ worldwideOptIn: false, dailyGoalMin: 45 });
    });

    it('does not let a fast clock pin a setting', async () => {
        const user = await server.signUp();
        await user.ok('PATCH', '/profile', { firstName: 'Early', updatedAt: NOON + 365 * DAY_MS });
        server.clock.now += 10;
        const profile = await user.ok('PATCH', '/profile', { firstName: 'Later', updatedAt: NOON + 10 });
        expect(profile.firstName).toBe('Later');
    });

    it.each([
        ['while its stamp is still in the future', 365 * DAY_MS],
        ['once its stamp has passed', 30_000],
    ])('knows the replay of a change from a fast clock %s', async (_when, lead) => {
        const user = await server.signUp({ birthYear: 2012 });
        const fast = { worldwideOptIn: true, drumPointsEnabled: true, dailyGoalMin: 45, updatedAt: NOON + lead };
        await user.ok('PATCH', '/profile', fast);
        const later = { worldwideOptIn: false, drumPointsEnabled: false, dailyGoalMin: 10 };
        const profile = await user.ok('PATCH', '/profile', { ...later, updatedAt: (server.clock.now += 10) });
        expect(profile).toMatchObject(later);
        server.clock.now += 60_000;
        expect(await user.ok('PATCH', '/profile', fast)).toEqual(profile);
        expect(await user.ok('PATCH', '/profile', { ...fast, dailyGoalMin: 50 })).toMatchObject({ dailyGoalMin: 50 });
    });

    it('keeps days met when the goal rises', async () => {
        const user = await server.signUp();
        const { since } = await user.sync({ entries: [entry({ minutes: 20 })] });
        const { goals } = await user.ok('PATCH', '/profile', { dailyGoalMin: 30, updatedAt: NOON });
        expect(goals[1]).toMatchObject({ from: TODAY, minutes: 30, alreadyMet: 20 });
        expect((await user.sync({ since })).milestones).toEqual([]);
    });

    it('reckons today in the zone of the profile', async () => {
        const user = await server.signUp({ timeZone: 'America/New_York' });
        await user.sync({ entries: [entry({ date: '2024-07-28' }), entry({ date: '2024-07-29' })] });
        const streak = async () => (await user.ok('GET', '/profile')).summary.current;
        server.clock.now = Date.parse('2024-07-31T05:00:00Z');
        expect(await streak()).toBe(0);
        await user.ok('PATCH', '/profile', { timeZone: 'America/Los_Angeles', updatedAt: server.clock.now });
        expect(await streak()).toBe(2);
    });
});

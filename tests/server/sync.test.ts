import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { attempt, challenge, entry, NOON, refused, sharedServer, TODAY } from './harness';
import { syncReplySchema } from '../../server/modules/sync/replySchema';
import { addDays, DAY_MS } from '../../src/domain/dates/calendar';
import { fingerprint } from '../../src/domain/text/fingerprint';
import { onBothDatabases } from '../support/databases';

const FUTURE = NOON + 365 * DAY_MS;

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);

    it('brings rows to a second device as they were sent, in the documented shape', async () => {
        const user = await server.signUp();
        const entries = [entry({ note: ' "Flams", \\ 🥁\n</b>\'); --', otherNotes: ['older'] }), entry()];
        const challenges = [challenge()];
        await user.sync({ entries, challenges, attempts: [attempt()] });
        const reply = await (await user.signInAgain()).sync();
        expect(reply).toMatchObject({ entries, challenges, more: false, resend: false, rejected: [] });
        expect(syncReplySchema.parse(reply)).toEqual(reply);
    });

    it('keeps the same id apart for two users', async () => {
        const [first, second] = [await server.signUp(), await server.signUp()];
        const row = entry({ note: 'mine' });
        await first.sync({ entries: [row] });
        await second.sync({ entries: [{ id: row.id, deleted: true, updatedAt: NOON }] });
        expect((await first.sync()).entries).toEqual([row]);
    });

    it('writes nothing for a replay or a poll', async () => {
        const user = await server.signUp();
        const push = { entries: [entry({ note: 'once' })], attempts: [attempt()], challenges: [challenge()] };
        const { since } = await user.sync(push);
        const replay = await server.statementsOf(() => user.sync({ since, ...push }));
        expect(replay.filter((sql) => /^(insert|update|delete)/.test(sql))).toEqual([]);
        server.clock.now += 3 * DAY_MS;
        const poll = await server.statementsOf(() => user.sync({ since }));
        expect(poll.map((sql) => sql.split(' ')[0])).toEqual(['select', 'select']);
    });

    it('fails only the push that has a fault, of those that arrive together', async () => {
        const users = [await server.signUp(), await server.signUp(), await server.signUp()];
        await server.db.updateTable('users').set({ points: 'damaged' }).where('id', '=', users[1].id).execute();
        const row = entry();
        const replies = await Promise.all(
            users.map((user) => user.call('POST', '/sync', { since: 0, entries: [row] })),
        );
        expect(replies).toMatchObject([{ body: { entries: [row] } }, refused(500), { body: { entries: [row] } }]);
        expect((await users[0].ok('GET', '/account')).counts.minutes).toBe(row.minutes);
    });

    it('lets the later write win, and tells the loser', async () => {
        const user = await server.signUp();
        const row = entry({ note: 'gone soon' });
        const deletion = { id: row.id, deleted: true, updatedAt: NOON - 500 };
        await user.sync({ entries: [row] });
        const { since } = await user.sync({ entries: [{ ...row, ...deletion }] });
        expect((await user.sync({ since, entries: [{ ...row, updatedAt: NOON - 600 }] })).entries).toEqual([deletion]);
        expect(await server.db.selectFrom('notes').selectAll().where('user_id', '=', user.id).execute()).toEqual([]);

        const restored = { ...row, updatedAt: NOON };
        expect((await user.sync({ since, entries: [restored] })).entries).toEqual([restored]);
    });

    it('delivers a late upload, however old its stamp', async () => {
        const user = await server.signUp();
        const { since } = await user.sync({ entries: [entry()] });
        const late = entry({ updatedAt: 1 });
        await user.sync({ entries: [late] });
        expect((await user.sync({ since })).entries).toEqual([late]);
    });

    it('clamps a stamp from the future, and knows its replay after another edit', async () => {
        const user = await server.signUp();
        const fast = entry({ minutes: 10, updatedAt: FUTURE });
        expect((await user.sync({ entries: [fast] })).entries).toEqual([{ ...fast, updatedAt: NOON }]);
        const edit = { ...fast, minutes: 40, updatedAt: NOON + 1 };
        const { since } = await user.sync({ entries: [edit] });
        server.clock.now += 60_000;
        expect(await user.sync({ since, entries: [fast] })).toMatchObject({ since, entries: [edit] });
    });

    it('lets no replay from a fast clock undo a restored entry or a cancelled challenge', async () => {
        const user = await server.signUp();
        const [row, own] = [entry(), challenge({ updatedAt: FUTURE })];
        const fast = { entries: [{ id: row.id, deleted: true, updatedAt: FUTURE }], challenges: [own] };
        await user.sync(fast);
        const later = {
            entries: [{ ...row, updatedAt: NOON + 1 }],
            challenges: [{ ...own, cancelled: true, updatedAt: NOON + 1 }],
        };
        const { since } = await user.sync(later);
        server.clock.now += 60_000;
        expect(await user.sync({ since, ...fast })).toMatchObject({ since, ...later });
    });

    it('answers a push from an up-to-date device as a pull would', async () => {
        const user = await server.signUp();
        const { since } = await user.sync({ entries: [entry({ minutes: 5 })] });
        const entries = [entry({ note: '}{"note":"}{', otherNotes: ['}{'], replacedNotes: [7] }), entry()];
        const reply = await user.sync({ since, entries, attempts: [attempt()], challenges: [challenge()] });
        expect(reply).toEqual(await user.sync({ since }));
        expect(await user.sync({ since: reply.since, limit: 1, entries: [entry(), entry()] })).toMatchObject({
            since: reply.since + 1,
            more: true,
            entries: { length: 1 },
        });
    });

    it('compresses a long reply for a client that accepts it', async () => {
        const user = await server.signUp();
        const entries = () => Array.from({ length: 400 }, () => entry({ note: 'Café 🥁' }));
        for (let push = 0; push < 3; push++) await user.sync({ entries: entries() });
        const pull = (encodings: string) =>
            server.app.inject({
                method: 'POST',
                url: '/sync',
                payload: { since: 0, limit: 10_000 },
                headers: { authorization: `Bearer ${user.token}`, 'accept-encoding': encodings },
            });
        const [packed, plain] = [await pull('br, gzip'), await pull('gzip;q=0')];
        expect([packed.headers['content-encoding'], plain.headers['content-encoding']]).toEqual(['gzip', undefined]);
        expect(String(gunzipSync(packed.rawPayload))).toBe(plain.body);
        expect(plain.json().entries).toHaveLength(1200);
    });

    it('keeps the losing text of a conflict, and does not bring it back once dismissed', async () => {
        const user = await server.signUp();
        const base = entry({ note: 'base' });
        const edit = (note: string, replaces: string, updatedAt: number) => {
            return { entries: [{ ...base, note, updatedAt, replacedNotes: [fingerprint(replaces)] }] };
        };
        await user.sync({ entries: [base] });
        await user.sync(edit('phone', 'base', NOON - 10));
        const conflict = await user.sync(edit('tablet', 'base', NOON - 20));
        expect(conflict.entries).toMatchObject([{ note: 'phone', otherNotes: ['tablet'] }]);

        await user.sync(edit('phone', 'tablet', NOON));
        const replayed = await user.sync(edit('tablet', 'base', NOON - 20));
        expect(replayed.entries).toEqual([{ ...base, note: 'phone', updatedAt: NOON }]);
    });

    it('rejects bad rows one by one', async () => {
        const user = await server.signUp();
        const faults = [
            ['minutes', 0],
            ['minutes', 601],
            ['minutes', 1.5],
            ['date', '2999-01-01'],
            ['date', '2025-02-30'],
            ['note', '🥁'.repeat(501)],
            ['note', 'nul\0'],
            ['exerciseIds', Array(100_000).fill(7)],
            ['id', 'seven'],
        ] as const;
        const bad = faults.map(([field, value]) => entry({ [field]: value }));
        const good = entry({ note: '🥁'.repeat(500) });
        const reply = await user.sync({ entries: [...bad, null, 7, [], good] });
        expect(reply.entries).toEqual([good]);
        expect(reply.rejected).toMatchObject([
            ...faults.map(([field], index) => ({ field, id: bad[index].id })),
            ...Array(3).fill({ id: '', field: 'id' }),
        ]);
    });

    it('takes 500 rows at their largest, and no more', async () => {
        const user = await server.signUp();
        const text = (index: number) => String.fromCharCode(index + 1).repeat(500);
        const largest = () =>
            entry({
                note: text(0),
                otherNotes: [1, 2, 3, 4, 5].map(text),
                exerciseIds: Array(64).fill('x'.repeat(64)),
                replacedNotes: Array(32).fill(2 ** 32 - 1),
            });
        expect((await user.sync({ limit: 1, entries: Array.from({ length: 500 }, largest) })).rejected).toEqual([]);
        expect(await user.call('POST', '/sync', { since: 0, entries: Array(501).fill(entry()) })).toMatchObject(
            refused(422, { field: 'entries' }),
        );
        const huge = { since: 0, entries: [entry({ note: 'x'.repeat(17 * 2 ** 20) })] };
        expect(await user.call('POST', '/sync', huge)).toMatchObject(refused(413));
    });

    it.each([7, 1100])('pages through every kind of row exactly once, %i at a time', async (limit) => {
        const user = await server.signUp();
        const count = limit > 500 ? 1500 : 30;
        const entries = Array.from({ length: count }, (_, index) => entry({ date: addDays(TODAY, -index) }));
        for (let start = 0; start < count; start += 500)
            await user.sync({ entries: entries.slice(start, start + 500) });
        await user.sync({ attempts: [attempt()], challenges: [challenge()] });

        const kinds = ['entries', 'attempts', 'challenges', 'progress', 'milestones'];
        const pages = [await user.sync({ limit })];
        while (pages.at(-1).more) pages.push(await user.sync({ limit, since: pages.at(-1).since }));
        const whole = await user.sync({ limit: 10_000 });
        expect(whole.entries).toEqual(entries);
        expect(kinds.flatMap((kind) => pages[0][kind])).toHaveLength(limit);
        for (const kind of kinds) expect(pages.flatMap((page) => page[kind])).toEqual(whole[kind]);
    });

    it('asks for everything again when its history is not the one that the device knows', async () => {
        const user = await server.signUp();
        const row = entry();
        const { since, epoch } = await user.sync({ entries: [row] });
        expect(await user.sync({ since, epoch })).toMatchObject({ resend: false, entries: [] });
        expect(await user.sync({ since, epoch: 'another' })).toMatchObject({ resend: true, entries: [row], epoch });
        const ahead = await user.sync({ since: since + 1, epoch, entries: [entry(), entry()] });
        expect(ahead).toMatchObject({ resend: true, entries: { length: 3 } });
    });

    it('lets a user add and cancel a challenge, and nothing more', async () => {
        const user = await server.signUp();
        const own = challenge();
        const forged = { ...own, assignedBy: user.id, groupId: randomUUID() };
        expect((await user.sync({ challenges: [forged] })).challenges).toEqual([own]);
        const cancelled = await user.sync({ challenges: [{ ...own, days: 1, cancelled: true, updatedAt: 5 }] });
        expect(cancelled.challenges).toEqual([{ ...own, cancelled: true, updatedAt: own.updatedAt + 1 }]);
        const revived = await user.sync({ since: cancelled.since, challenges: [{ ...own, updatedAt: NOON }] });
        expect(revived.challenges).toEqual(cancelled.challenges);
    });
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';

import fc from 'fast-check';

import { longEntries, until } from './files';
import { attempt, challenge, entry, EXERCISE, NOON, refused, serverPerTest } from './harness';
import { releasedServer } from './released';
import { IN_MEMORY } from '../../server/db/sqlite';
import { createFairShare } from '../../server/limits/fairShare';
import { DEFAULT_ACCOUNT_MEGABYTES, MEGABYTE } from '../../server/limits/storage';
import { SYNCED_KINDS } from '../../src/domain/sync/kinds';
import { onBothDatabases } from '../support/databases';

const deletionOf = ({ id }, updatedAt = NOON) => ({ id, deleted: true, updatedAt });

async function usageOf({ db }, { id }) {
    return (await db.selectFrom('usage').select('bytes').where('user_id', '=', id).executeTakeFirst())?.bytes ?? 0;
}

function sizeOf(reply) {
    const rows = SYNCED_KINDS.flatMap((kind) => reply[kind]);
    return rows.reduce((sum, row) => sum + Buffer.byteLength(JSON.stringify(row)) + 100, 0);
}

onBothDatabases((newDatabase) => {
    describe("an account's storage", () => {
        const server = serverPerTest(newDatabase, { accountBytes: 10_000 });

        it('takes rows up to the limit, names each of the rest, and takes them once there is room', async () => {
            const [user, other] = [await server.signUp(), await server.signUp()];
            const rows = longEntries(14);
            const { entries, rejected } = await user.sync({ entries: rows });
            expect(entries).toEqual(rows.slice(0, 12));
            const noRoom = { field: 'storage', message: expect.stringContaining('Delete some old entries') };
            expect(rejected).toEqual(rows.slice(12).map(({ id }) => ({ id, ...noRoom })));
            expect((await other.sync({ entries: [entry()] })).rejected).toEqual([]);

            const again = [...rows.slice(0, 3).map((row) => deletionOf(row)), ...rows.slice(12)];
            expect((await user.sync({ entries: again })).rejected).toEqual([]);
        });

        it('is bounded for deletions of rows that were never stored', async () => {
            const user = await server.signUp();
            await user.sync({ entries: longEntries(200).map((row) => deletionOf(row)) });
            expect(await usageOf(server, user)).toBeLessThanOrEqual(12_500);
        });

        it('counts exactly what is stored, through edits, deletions and repeats', async () => {
            const user = await server.signUp();
            const ids = Array.from({ length: 6 }, () => randomUUID());
            const step = fc.record({ id: fc.constantFrom(...ids), note: fc.option(fc.string({ unit: 'grapheme' })) });
            for (const steps of fc.sample(fc.array(step), { seed: 3, numRuns: 20 })) {
                const updatedAt = ++server.clock.now;
                const entries = steps.map((row) =>
                    row.note === null ? deletionOf(row, updatedAt) : entry({ ...row, updatedAt }),
                );
                const pushed = {
                    entries,
                    attempts: [attempt({ id: ids[0] })],
                    challenges: [challenge({ id: ids[1] })],
                };
                await user.sync({ ...pushed, pieces: [{ id: ids[2], title: `Song ${steps.length}`, updatedAt }] });
                expect(await usageOf(server, user)).toBe(sizeOf(await user.sync()));
            }
        });
    });

    describe('an account that was already past the limit', () => {
        const server = releasedServer(newDatabase, { accountBytes: 1000 });

        it('keeps everything, and can still pull, shorten, delete rows and delete itself', async () => {
            const { student } = server;
            const whole = await student.sync();
            expect(whole.entries).toHaveLength(61);
            expect(await usageOf(server, student)).toBe(sizeOf(whole));

            const pieces = [{ id: randomUUID(), title: 'Song', updatedAt: NOON }];
            const more = { entries: [entry()], attempts: [attempt()], challenges: [challenge()], pieces };
            expect((await student.sync(more)).rejected).toMatchObject(Array(4).fill({ field: 'storage' }));
            const [first, second, ...rest] = whole.entries;
            const freeing = [{ ...first, note: '', exerciseIds: [], updatedAt: NOON }, deletionOf(second), ...rest];
            expect((await student.sync({ entries: freeing })).rejected).toEqual([]);
            expect((await student.ok('GET', '/account')).counts.entries).toBe(59);
            await student.ok('DELETE', '/account', { confirm: 'DELETE', recoveryCode: student.recoveryCode });
        });
    });
});

// The rest is counted in memory, whatever the database.
const inMemory = async () => ({ file: IN_MEMORY });

describe('the default limits', () => {
    const server = serverPerTest(inMemory, { rateLimitScale: 1 });

    it('have room for the largest import: 200,000 rows that fill 50 MB', async () => {
        const user = await server.signUp();
        const exerciseIds = [EXERCISE.id, randomUUID()];
        const parts = exerciseIds.map((exerciseId) => ({ exerciseId, minutes: 10, bpm: 120 }));
        await user.sync({ entries: [entry({ note: 'x'.repeat(250), exerciseIds, parts })] });
        expect((await usageOf(server, user)) * 200_000).toBeLessThan(DEFAULT_ACCOUNT_MEGABYTES * MEGABYTE);
    });

    it('take a hundred calls of one account at once', async () => {
        const user = await server.signUp();
        await Promise.all(Array.from({ length: 100 }, () => user.sync({ entries: [entry()], limit: 1 })));
        expect((await user.sync()).entries).toHaveLength(100);
    });

    it('refuse a body of millions of empty lists without parsing it', async () => {
        const user = await server.signUp();
        const body = `{"since":0,"entries":[${'[],'.repeat(2_000_000)}[]]}`;
        const reply = await user.call('POST', '/sync', body, { 'content-type': 'application/json' });
        expect(reply).toMatchObject(refused(413, { code: 'too_large' }));
    });
});

describe('a write rate of 400 KB an hour', () => {
    const server = serverPerTest(inMemory, { rateLimitScale: 0.001 });
    const LIMITED = { ...refused(429, { code: 'rate_limited' }), headers: { 'retry-after': expect.any(String) } };

    it('stops new data, and lets the account pull, delete rows and delete itself', async () => {
        const user = await server.signUp();
        const rows = longEntries(400);
        await user.sync({ entries: rows });
        expect(await user.call('POST', '/sync', { since: 0, entries: longEntries(400) })).toMatchObject(LIMITED);
        expect(await user.call('POST', '/sync', { since: 0, entries: [entry()] })).toMatchObject(LIMITED);
        expect(await user.call('POST', '/groups', { name: 'Drums' })).toMatchObject(LIMITED);

        expect((await user.sync()).entries).toEqual(rows);
        expect((await user.sync({ entries: rows.map((row) => deletionOf(row)) })).rejected).toEqual([]);
        await user.ok('DELETE', '/account', { confirm: 'DELETE' });
    });

    it('counts a body that is sent in chunks', async () => {
        const user = await server.signUp();
        const body = Readable.from([JSON.stringify({ since: 0, padding: 'x'.repeat(500_000) })]);
        const headers = { 'content-type': 'application/json', 'transfer-encoding': 'chunked' };
        expect(await user.call('POST', '/sync', body, headers)).toMatchObject(LIMITED);
    });
});

describe('a limit of two calls at once', () => {
    const server = serverPerTest(inMemory, { rateLimitScale: 0.01 });

    it('lets a call pass a slow upload, refuses a third, and forgets calls that hang up', async () => {
        const [user, other] = [await server.signUp(), await server.signUp()];
        const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
        const statusOf = async ({ call }) => (await call('GET', '/profile')).status;
        async function stalledUpload() {
            const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
            const call = request(`${origin}/sync`, { method: 'POST', headers: { ...headers, 'content-length': 99 } });
            call.on('error', () => {}).write('{');
            await once(server.app.server, 'request');
            return call;
        }

        const uploads = [await stalledUpload()];
        expect(await statusOf(user)).toBe(200);
        uploads.push(await stalledUpload());
        await until(async () => (await statusOf(user)) === 429);
        expect(await statusOf(other)).toBe(200);
        for (const upload of uploads) upload.destroy();
        await until(async () => (await statusOf(user)) === 200);
    });
});

describe('the fair share', () => {
    beforeEach(() => void jest.useFakeTimers());
    afterEach(() => void jest.useRealTimers());

    /** The part of a minute that a greedy account's calls of 100 ms get, when `other` calls once a second. */
    async function greedyShare(other?: string) {
        const takeTurn = createFairShare();
        let [used, longestWait] = [0, 0];
        const again = async () => {
            const end = await takeTurn('greedy');
            used += 100;
            setTimeout(() => Promise.all([end(), again()]), 100);
        };
        for (let i = 0; i < 5; i++) again();
        for (let second = 0; second < 60; second++) {
            const askedAt = Date.now();
            if (other) {
                takeTurn(other).then((end) => {
                    longestWait = Math.max(longestWait, Date.now() - askedAt);
                    end();
                });
            }
            await jest.advanceTimersByTimeAsync(1000);
        }
        return { share: used / 60_000, longestWait };
    }

    it('gives an account all the time while nobody else calls, one call after another', async () => {
        expect((await greedyShare()).share).toBeCloseTo(1, 1);
    });

    it('gives it a quarter beside others, who never wait for it', async () => {
        expect(await greedyShare('other')).toEqual({ share: expect.closeTo(0.25, 1), longestWait: 0 });
    });
});

import { randomUUID } from 'node:crypto';

import { type AppOptions, buildApp } from '../../server/app';
import type { DatabaseLocation } from '../../server/db/database';
import { openDatabase } from '../../server/db/open';
import { CATALOGUE } from '../../src/domain/catalogue';
import type { NewDatabase } from '../support/databases';

export const PASSWORD = 'paradiddle-diddle';
export const TODAY = '2025-06-15';
export const NOON = Date.parse(`${TODAY}T12:00:00Z`);
export const [EXERCISE, OTHER_EXERCISE] = CATALOGUE;

export type Call = (method: string, url: string, body?: unknown, headers?: object) => Promise<any>;

/** A server that is called without a socket, with a clock that the test sets. */
export async function startServer(location: DatabaseLocation, options: Partial<AppOptions> = {}) {
    const clock = { now: NOON };
    const logged: string[] = [];
    const statements: string[] = [];
    const database = await openDatabase(location, ({ query }) => void statements.push(query.sql));
    const log = (line: string) => void logged.push(line);
    const hooks = { afterQuery: (_rows: unknown[]) => {} };
    const db = database.db.withPlugin({
        transformQuery: ({ node }) => node,
        async transformResult({ result }) {
            hooks.afterQuery(result.rows);
            return result;
        },
    });
    const app = await buildApp({
        database: { ...database, db },
        now: () => clock.now,
        rateLimitScale: 0,
        log,
        ...options,
    });

    const call: Call = async (method, url, payload, headers) => {
        const reply = await app.inject({ method, url, payload, headers } as never);
        const isJson = String(reply.headers['content-type']).includes('json') && reply.body !== '';
        return { status: reply.statusCode, headers: reply.headers, text: reply.body, body: isJson && reply.json() };
    };

    /** The statements that `action` runs. */
    async function statementsOf(action: () => Promise<unknown>): Promise<string[]> {
        statements.length = 0;
        await action();
        return [...statements];
    }

    async function close() {
        await app.close();
        await database.db.destroy();
    }

    const signUp = (profile?: object | null, username?: string) => signUpWith(call, profile, username);
    return { app, ...database, location, clock, hooks, logged, call, signUp, statementsOf, close };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
export type User = Awaited<ReturnType<typeof signUpWith>>;

/** One server for a whole suite, whose clock starts each test at NOON. */
export function sharedServer(newDatabase: NewDatabase, options?: Partial<AppOptions>): Server {
    const server = {} as Server;
    beforeAll(async () => void Object.assign(server, await startServer(await newDatabase(), options)));
    beforeEach(() => void (server.clock.now = NOON));
    afterAll(() => server.close());
    return server;
}

/** A server on a new database for each test. */
export function serverPerTest(newDatabase: NewDatabase, options?: Partial<AppOptions>): Server {
    const server = {} as Server;
    beforeEach(async () => void Object.assign(server, await startServer(await newDatabase(), options)));
    afterEach(() => server.close());
    return server;
}

export function withToken(anonymous: Call, token: string) {
    const call: Call = (method, url, body, headers) =>
        anonymous(method, url, body, { authorization: `Bearer ${token}`, ...headers });

    /** The body of a call that must succeed. */
    async function ok(method: string, url: string, body?: unknown) {
        const reply = await call(method, url, body);
        if (reply.status >= 300) throw new Error(`${method} ${url} answered ${reply.status} ${reply.text}`);
        return reply.body;
    }
    return { token, call, ok, sync: (request: object = {}) => ok('POST', '/sync', { since: 0, ...request }) };
}

export const ADULT = { firstName: 'Alex', birthYear: 1990, timeZone: 'UTC', dailyGoalMin: 20 };

/** A new account, onboarded unless `profile` is null. */
export async function signUpWith(call: Call, profile: object | null = {}, username = `user-${randomUUID()}`) {
    const { body } = await call('POST', '/auth/signin', { username, password: PASSWORD, create: true });
    const device = withToken(call, body.token);
    if (profile) await device.ok('PUT', '/profile', { ...ADULT, ...profile });
    const signInAgain = async () =>
        withToken(call, (await call('POST', '/auth/signin', { username, password: PASSWORD })).body.token);
    return { ...device, id: body.userId as string, username, recoveryCode: body.recoveryCode as string, signInAgain };
}

export function entry(fields: object = {}) {
    const stamps = { createdAt: NOON - 1000, updatedAt: NOON - 1000 };
    return {
        id: randomUUID(),
        date: TODAY,
        minutes: 25,
        note: '',
        exerciseIds: [],
        source: 'manual',
        ...stamps,
        ...fields,
    };
}

export function attempt(fields: object = {}) {
    const played = { exerciseId: EXERCISE.id, bpm: EXERCISE.ladder[0], rating: 'ok', seconds: 90 };
    return { id: randomUUID(), ...played, at: NOON, ...fields };
}

export function challenge(fields: object = {}) {
    const terms = { exerciseId: null, minutesPerDay: 3, days: 7, startDate: TODAY, cancelled: false };
    return { id: randomUUID(), ...terms, assignedBy: null, groupId: null, updatedAt: NOON - 1000, ...fields };
}

/** A row of each kind that shares the records table. All their texts hold `mark`. */
export function records(mark: string) {
    const [id, updatedAt] = [randomUUID(), NOON - 1000];
    return {
        pieces: [{ id, title: `${mark} piece`, folder: `${mark} folder`, targetBpm: 120, updatedAt }],
        pins: [{ id, text: `${mark} pin`, updatedAt }],
        breaks: [{ id: randomUUID(), date: '2025-06-05', updatedAt }],
        ownMilestones: [{ id: randomUUID(), title: `${mark} first gig`, date: TODAY, exerciseId: id, updatedAt }],
    };
}

/** Matches a refusal, for `toMatchObject`. */
export function refused(status: number, body: object = {}) {
    return { status, body: { code: expect.any(String), message: expect.any(String), ...body } };
}

/** Every route of the API, as in "GET /groups/{id}". */
export function routesOf({ app }: Server): string[] {
    const paths = Object.entries(app.swagger().paths);
    return paths.flatMap(([url, methods]) => Object.keys(methods).map((method) => `${method.toUpperCase()} ${url}`));
}

/** Every row of every table in the live schema, each as text. */
export async function dump({ db }: Pick<Server, 'db'>): Promise<Record<string, string[]>> {
    const tables = {};
    for (const { name } of await db.introspection.getTables()) {
        // SQLite's record of its own upkeep.
        if (name === 'erasures') continue;
        const rows = await db.selectFrom(name).selectAll().execute();
        const asText = (value) => (Buffer.isBuffer(value) ? value.toString('latin1') : String(value));
        tables[name] = rows.map((row) => Object.values(row).map(asText).join('|')).sort();
    }
    return tables;
}

export function overHttp(origin: string): Call {
    return async (method, url, body, headers) => {
        const reply = await fetch(origin + url, {
            method,
            headers: { 'content-type': 'application/json', ...headers },
            body: JSON.stringify(body),
        });
        const text = await reply.text();
        return { status: reply.status, text, body: text && JSON.parse(text) };
    };
}

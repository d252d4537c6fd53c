import { randomUUID } from 'node:crypto';

import type { Entry } from '../../src/domain/contract/entries';
import { MAX_PUSH_ROWS } from '../../src/domain/contract/sync';
import { addDays, type DateKey, yearOf } from '../../src/domain/dates/calendar';
import { localDate } from '../../src/utils/localDate';

export const PASSWORD = 'paradiddle-88';

export const daysAgo = (days: number): DateKey => addDays(localDate(Date.now()), -days);

export const newUsername = (): string => `drummer-${randomUUID().slice(0, 8)}`;

export function anEntry(content: Partial<Entry> = {}): Entry {
    const now = Date.now();
    return {
        id: randomUUID(),
        date: daysAgo(0),
        minutes: 10,
        note: '',
        exerciseIds: [],
        source: 'manual',
        createdAt: now,
        updatedAt: now,
        ...content,
    };
}

export interface TestAccount {
    username: string;
    userId: string;
    recoveryCode: string;
    token: string;
    /** Calls the API as this account, and throws unless it succeeds. */
    call<Reply = Record<string, unknown>>(method: string, path: string, body?: unknown): Promise<Reply>;
    upload(rows: unknown[], kind?: string): Promise<void>;
}

interface AccountShape {
    origin?: string;
    firstName?: string;
    age?: number;
    dailyGoalMin?: number;
    drumPointsEnabled?: boolean;
    entries?: Entry[];
}

const CONFIRM_CODE = '/auth/recovery-code/confirm';
const describedApi = async (origin = ''): Promise<{ paths: object }> => (await fetch(`${origin}/openapi.json`)).json();

/** Makes an onboarded account through the API. */
export async function createAccount({
    origin = process.env.E2E_ORIGIN,
    age = 30,
    entries = [],
    ...profile
}: AccountShape = {}): Promise<TestAccount> {
    const username = newUsername();
    let token = '';
    async function call<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
        const headers = {
            authorization: `Bearer ${token}`,
            ...(body !== undefined && { 'content-type': 'application/json' }),
        };
        const response = await fetch(origin + path, { method, headers, body: JSON.stringify(body) });
        const text = await response.text();
        if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
        return text && JSON.parse(text);
    }
    async function upload(rows: unknown[], kind = 'entries'): Promise<void> {
        for (let start = 0; start < rows.length; start += MAX_PUSH_ROWS) {
            const body = { since: 0, limit: 1, [kind]: rows.slice(start, start + MAX_PUSH_ROWS) };
            const { rejected } = await call<{ rejected: unknown[] }>('POST', '/sync', body);
            if (rejected.length > 0) throw new Error(`Rows were rejected: ${JSON.stringify(rejected[0])}`);
        }
    }

    const session = await call<{ token: string; userId: string; recoveryCode: string }>('POST', '/auth/signin', {
        username,
        password: PASSWORD,
        create: true,
    });
    token = session.token;
    const { recoveryCode } = session;
    // The benchmark also makes accounts on other versions of the server.
    const { paths } = await describedApi(origin);
    if (CONFIRM_CODE in paths) await call('POST', CONFIRM_CODE, { recoveryCode });
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await call('PUT', '/profile', {
        firstName: 'Sam',
        birthYear: yearOf(daysAgo(0)) - age,
        timeZone,
        dailyGoalMin: 20,
        ...profile,
    });
    await upload(entries);
    return { username, userId: session.userId, recoveryCode, token, call, upload };
}

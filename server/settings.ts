import path from 'node:path';

import envPaths from 'env-paths';
import * as z from 'zod';

import { firstProblem, typedNumber, wholeNumber } from '@/src/domain/contract/fields';

import type { DatabaseLocation } from './db/database';
import { isProxyList } from './http/network';
import { DEFAULT_ACCOUNT_MEGABYTES, MEGABYTE } from './limits/storage';
import type { Operator } from './modules/operator/privacyPage';

export const DEFAULT_PORT = 3000;
export const DEFAULT_DATA_DIR = envPaths('drum-practice-log', { suffix: '' }).data;

const SCALE_MESSAGE = 'Give a number from 0 upwards.';
const PROXY_MESSAGE =
    'Give the addresses of your proxies, such as 10.0.0.0/8, or "loopback" for one on this machine. A count of hops or "true" cannot be used.';

const environmentSchema = z.object({
    PORT: typedNumber(wholeNumber(0, 65_535, 'Give a port from 0 to 65535.')).default(DEFAULT_PORT),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'Give a postgres:// address.')
        .optional(),
    DATABASE_TIMEOUT: typedNumber(wholeNumber(1, 3600, 'Give a number of seconds from 1 to 3600.')).default(10),
    WEB_DIR: z.string().default(path.join(__dirname, 'web')),
    TRUST_PROXY: z.string().refine(isProxyList, PROXY_MESSAGE).optional(),
    OPERATOR_NAME: z.string().trim().optional(),
    OPERATOR_CONTACT: z.string().trim().optional(),
    PRIVACY_NOTE: z.string().trim().optional(),
    ACCOUNT_STORAGE_MB: typedNumber(wholeNumber(1, 1_000_000, 'Give a whole number of megabytes.')).default(
        DEFAULT_ACCOUNT_MEGABYTES,
    ),
    RATE_LIMIT_SCALE: z.coerce.number(SCALE_MESSAGE).min(0, SCALE_MESSAGE).default(1),
});

export interface Settings {
    port: number;
    host: string;
    location: DatabaseLocation;
    databaseTimeoutMs: number;
    webDir: string;
    trustProxy?: string;
    rateLimitScale: number;
    accountBytes: number;
    operator: Operator;
}

/** An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
    const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
    const { data, error } = environmentSchema.safeParse(given);
    if (error) {
        const { field, message } = firstProblem(error);
        throw new Error(`${field}: ${message}`);
    }
    return {
        port: data.PORT,
        host: data.HOST,
        location: data.DATABASE_URL
            ? { url: data.DATABASE_URL }
            : { file: path.resolve(data.DATA_DIR, 'drum-practice-log.sqlite') },
        databaseTimeoutMs: data.DATABASE_TIMEOUT * 1000,
        webDir: data.WEB_DIR,
        trustProxy: data.TRUST_PROXY,
        rateLimitScale: data.RATE_LIMIT_SCALE,
        accountBytes: data.ACCOUNT_STORAGE_MB * MEGABYTE,
        operator: { name: data.OPERATOR_NAME, contact: data.OPERATOR_CONTACT, note: data.PRIVACY_NOTE },
    };
}

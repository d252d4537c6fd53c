import { disk } from './disk';
import type { Secrets } from './secrets.types';

const rowKey = (key: string): string => `secret/${key}`;

/** A browser has no keychain, so tokens sit in the site's own storage. */
export const secrets: Secrets = {
    get: async (key) => (await disk.read(rowKey(key))).get(rowKey(key)) ?? null,
    set: (key, value) => disk.write(new Map([[rowKey(key), value]])),
    remove: (key) => disk.write(new Map([[rowKey(key), null]])),
};

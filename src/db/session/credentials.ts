import * as z from 'zod';

import type { Host } from './host';
import { verifierSchema } from './verifier';
import { StorageWriteError } from '../store/persistence/persist';

const credentialsSchema = z.object({
    token: z.string(),
    username: z.string(),
    /** Kept until its owner says that it is written down. */
    recoveryCode: z.string().optional(),
    /** Whether a reset has just ended the codes before this one. */
    afterReset: z.boolean().optional(),
    /** Opens a kept log without the server. A sign-in made with version 0.1.0 has none. */
    verifier: verifierSchema.optional(),
    signedOutByOwner: z.boolean().optional(),
    /** When the latest wrong tries to open the kept log were made. */
    wrongTries: z.array(z.number()).optional(),
});

/** What secure storage holds for an account. */
export type Credentials = z.output<typeof credentialsSchema>;

const keyOf = (userId: string): string => `account.${userId}`;

export async function readCredentials({ secrets }: Host, userId: string): Promise<Credentials | null> {
    const stored = await secrets.get(keyOf(userId));
    return stored === null ? null : credentialsSchema.parse(JSON.parse(stored));
}

export function writeCredentials({ secrets }: Host, userId: string, credentials: Credentials): Promise<void> {
    return secrets.set(keyOf(userId), JSON.stringify(credentials)).catch((cause) => {
        throw new StorageWriteError(undefined, { cause });
    });
}

export async function updateCredentials(host: Host, userId: string, changes: Partial<Credentials>): Promise<void> {
    const stored = await readCredentials(host, userId);
    if (stored) await writeCredentials(host, userId, { ...stored, ...changes });
}

export function removeCredentials({ secrets }: Host, userId: string): Promise<void> {
    return secrets.remove(keyOf(userId));
}

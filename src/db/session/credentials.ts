import type { Host } from './host';

/** What secure storage holds for an account. */
export interface Credentials {
    token: string;
    username: string;
    /** Kept until its owner says that it is written down. */
    recoveryCode?: string;
}

const keyOf = (userId: string): string => `account.${userId}`;

export async function readCredentials({ secrets }: Host, userId: string): Promise<Credentials | null> {
    return JSON.parse((await secrets.get(keyOf(userId))) ?? 'null');
}

export function writeCredentials({ secrets }: Host, userId: string, credentials: Credentials): Promise<void> {
    return secrets.set(keyOf(userId), JSON.stringify(credentials));
}

export function removeCredentials({ secrets }: Host, userId: string): Promise<void> {
    return secrets.remove(keyOf(userId));
}

import type { Transport } from '@/src/api/transport';
import { ACCOUNT_DELETED } from '@/src/domain/contract/apiError';

import type { Credentials } from './credentials';
import { isDeletionInDoubt, resolveDoubtAsNotDeleted } from './deletion';
import type { OpenSession } from './deviceState';
import { openAccount } from './openAccount';
import { parkEndedSession, wipeDeletedSession } from './revocation';
import { laterAgain, type Runtime } from './runtime';

/** Opens an account's store, and has the device act on what the server's answers say of the account. */
export async function openSession(runtime: Runtime, userId: string, credentials: Credentials): Promise<OpenSession> {
    const { token, username, recoveryCode, afterReset } = credentials;
    const transport: Transport = async (call, bearer) => {
        const doubted = isDeletionInDoubt(runtime, userId);
        const reply = await runtime.host.transport(call, bearer);
        if (doubted) await resolveDoubtAsNotDeleted(runtime, userId);
        return reply;
    };
    const account = await openAccount({ ...runtime.host, transport }, userId, token, (reason) => {
        const end = reason === ACCOUNT_DELETED ? wipeDeletedSession : parkEndedSession;
        runtime.inTurn(() => end(runtime, account)).catch(laterAgain('ending a session'));
    });
    return { token, username, recoveryCode, afterReset, account };
}

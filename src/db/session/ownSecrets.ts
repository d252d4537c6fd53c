import { authCalls } from '@/src/api/authCalls';
import { isRefusal, Refusal, Unreachable } from '@/src/api/errors';
import type { PasswordChange } from '@/src/domain/contract/credentials';

import { updateCredentials } from './credentials';
import { type OpenSession, sessionChanged } from './deviceState';
import type { Account } from './openAccount';
import { isOpen, laterAgain, type Runtime } from './runtime';
import { makeVerifier } from './verifier';

// The password and recovery code of the account that is signed in.

/** Keeps the verifier in step with a password that the server has just accepted. */
async function rememberPassword(runtime: Runtime, account: Account, password: string): Promise<void> {
    const verifier = await makeVerifier(account.userId, password);
    await runtime
        .inTurn(async () => isOpen(runtime, account) && updateCredentials(runtime.host, account.userId, { verifier }))
        .catch(laterAgain('remembering a password'));
}

export async function changePassword(runtime: Runtime, account: Account, change: PasswordChange): Promise<void> {
    await account.call(authCalls.changePassword(change));
    await rememberPassword(runtime, account, change.password);
}

export async function requestRecoveryCode(runtime: Runtime, account: Account, password: string): Promise<string> {
    const { recoveryCode } = await account.call(authCalls.newRecoveryCode(password));
    await rememberPassword(runtime, account, password);
    return recoveryCode;
}

/**
 * Takes the code that came with a sign-in off the device. Resolves to false if a code confirmed elsewhere has
 * replaced it. If the server cannot be told, the code works all the same, and the next sign-in offers another.
 */
export async function confirmSignInCode(runtime: Runtime, session: OpenSession): Promise<boolean> {
    const { account, recoveryCode } = session;
    if (!recoveryCode) return true;
    const works = await account.call(authCalls.confirmRecoveryCode(recoveryCode)).then(
        () => true,
        (error) => {
            if (!(error instanceof Unreachable || error instanceof Refusal)) throw error;
            return !isRefusal(error, 422);
        },
    );
    await runtime.inTurn(async () => {
        if (!isOpen(runtime, account)) return;
        const delivered = { recoveryCode: undefined, afterReset: undefined };
        // On a full disk, the code is shown again at the next start.
        await updateCredentials(runtime.host, account.userId, delivered).catch(laterAgain('confirming a code'));
        runtime.store.dispatch(sessionChanged({ ...session, ...delivered }));
    });
    return works;
}

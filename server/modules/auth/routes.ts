import {
    passwordChangeSchema,
    passwordCheckSchema,
    recoveryCodeSchema,
    recoverySchema,
    sessionSchema,
    signInSchema,
} from '@/src/domain/contract/credentials';

import { changePassword, requestRecoveryCode } from './ownerOnly';
import { confirmRecoveryCode } from './recoveryCodes';
import { recover, signIn } from './signIn';
import { revokeToken, revokeTokensOf } from './tokens';
import type { Api, Context } from '../../context';
import { NO_CONTENT, PUBLIC } from '../../http/openApi';

export function signInRoutes(api: Api, context: Context): void {
    const { limits } = context;
    const response = { 200: sessionSchema };

    api.post(
        '/auth/signin',
        { schema: { ...PUBLIC, summary: 'Sign in, or start an account', body: signInSchema, response } },
        ({ body, ip }) => limits.guess({ guessesFromAddress: ip }, () => signIn(context, body, ip)),
    );

    // Not limited by name: someone who has used up their password guesses needs this route most.
    api.post(
        '/auth/recover',
        { schema: { ...PUBLIC, summary: 'Set a new password with the recovery code', body: recoverySchema, response } },
        ({ body, ip }) => limits.guess({ guessesFromAddress: ip }, () => recover(context, body, ip)),
    );
}

export function sessionRoutes(api: Api, context: Context): void {
    const { db } = context;

    api.post(
        '/auth/password',
        { schema: { summary: 'Change the password', body: passwordChangeSchema, response: NO_CONTENT } },
        async (request, reply) => {
            await changePassword(context, request, request.body);
            return reply.code(204).send();
        },
    );

    api.post(
        '/auth/recovery-code',
        {
            schema: {
                summary: 'Get a new recovery code',
                body: passwordCheckSchema,
                response: { 200: recoveryCodeSchema },
            },
        },
        async ({ userId, body }) => ({ recoveryCode: await requestRecoveryCode(context, userId, body.password) }),
    );

    api.post(
        '/auth/recovery-code/confirm',
        {
            schema: {
                summary: 'Confirm a recovery code, which ends all others',
                body: recoveryCodeSchema,
                response: NO_CONTENT,
            },
        },
        async ({ userId, body }, reply) => {
            // A token alone must not be a way to try codes.
            await context.limits.guess({ passwordGuessesByUser: userId }, () =>
                confirmRecoveryCode(db, userId, body.recoveryCode),
            );
            return reply.code(204).send();
        },
    );

    api.post('/auth/signout', { schema: { summary: 'Sign out', response: NO_CONTENT } }, async (request, reply) => {
        await revokeToken(db, request.tokenHash);
        return reply.code(204).send();
    });

    api.post(
        '/auth/signout-others',
        { schema: { summary: 'Sign out everywhere else', response: NO_CONTENT } },
        async ({ userId, tokenHash }, reply) => {
            await revokeTokensOf(db, userId, tokenHash);
            return reply.code(204).send();
        },
    );
}

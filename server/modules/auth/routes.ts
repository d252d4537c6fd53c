import { passwordChangeSchema, recoverySchema, sessionSchema, signInSchema } from '@/src/domain/contract/credentials';

import { changePassword, recover, signIn, usernameKey } from './credentials';
import { revokeToken, revokeTokensOf } from './tokens';
import type { Api, Context } from '../../context';
import { NO_CONTENT, PUBLIC } from '../../http/openApi';

export function signInRoutes(api: Api, context: Context): void {
    const { limits } = context;
    const response = { 200: sessionSchema };

    api.post(
        '/auth/signin',
        { schema: { ...PUBLIC, summary: 'Sign in, or start an account', body: signInSchema, response } },
        ({ body, ip }) => {
            const name = usernameKey(body.username);
            const keys = { guessesAtNameFromAddress: `${ip} ${name}`, guessesAtName: name, guessesFromAddress: ip };
            return limits.guess(keys, () => signIn(context, body, ip));
        },
    );

    // Not limited by name: someone who has used up their password guesses needs this route most.
    api.post(
        '/auth/recover',
        { schema: { ...PUBLIC, summary: 'Set a new password with the recovery code', body: recoverySchema, response } },
        ({ body, ip }) => limits.guess({ guessesFromAddress: ip }, () => recover(context, body)),
    );
}

export function sessionRoutes(api: Api, { db, limits }: Context): void {
    api.post(
        '/auth/password',
        { schema: { summary: 'Change the password', body: passwordChangeSchema, response: NO_CONTENT } },
        async ({ userId, tokenHash, body }, reply) => {
            await limits.guess({ passwordGuessesByUser: userId }, () => changePassword(db, userId, tokenHash, body));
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

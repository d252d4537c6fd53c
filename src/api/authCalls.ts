import {
    type PasswordChange,
    type Recovery,
    recoveryCodeSchema,
    type Session,
    sessionSchema,
    type SignIn,
} from '@/src/domain/contract/credentials';

import type { Call } from './transport';

export const authCalls = {
    signIn: (body: SignIn): Call<Session> => ({ method: 'POST', path: '/auth/signin', body, reply: sessionSchema }),
    recover: (body: Recovery): Call<Session> => ({ method: 'POST', path: '/auth/recover', body, reply: sessionSchema }),
    changePassword: (body: PasswordChange): Call<void> => ({ method: 'POST', path: '/auth/password', body }),
    newRecoveryCode: (password: string): Call<{ recoveryCode: string }> => ({
        method: 'POST',
        path: '/auth/recovery-code',
        body: { password },
        reply: recoveryCodeSchema,
    }),
    confirmRecoveryCode: (recoveryCode: string): Call<void> => ({
        method: 'POST',
        path: '/auth/recovery-code/confirm',
        body: { recoveryCode },
    }),
    signOut: (): Call<void> => ({ method: 'POST', path: '/auth/signout' }),
    signOutOthers: (): Call<void> => ({ method: 'POST', path: '/auth/signout-others' }),
};

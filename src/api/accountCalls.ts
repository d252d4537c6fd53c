import { type About, aboutSchema } from '@/src/domain/contract/about';
import { DELETE_WORD, type DeletionPreview, deletionPreviewSchema } from '@/src/domain/contract/account';

import type { Call } from './transport';

export const accountCalls = {
    about: (): Call<About> => ({ method: 'GET', path: '/about', reply: aboutSchema }),
    overview: (): Call<DeletionPreview> => ({ method: 'GET', path: '/account', reply: deletionPreviewSchema }),
    /** `secret` is the password or the recovery code. */
    delete: (deleteGroups: boolean, secret?: string): Call<void> => ({
        method: 'DELETE',
        path: '/account',
        body: { confirm: DELETE_WORD, deleteGroups, password: secret, recoveryCode: secret },
    }),
};

import { type AccountOverview, accountSchema, DELETE_WORD } from '@/src/domain/contract/account';

import type { Call } from './transport';

export const accountCalls = {
    overview: (): Call<AccountOverview> => ({ method: 'GET', path: '/account', reply: accountSchema }),
    delete: (deleteGroups: boolean): Call<void> => ({
        method: 'DELETE',
        path: '/account',
        body: { confirm: DELETE_WORD, deleteGroups },
    }),
};

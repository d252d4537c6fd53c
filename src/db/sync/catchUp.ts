import type { AccountThunk } from '../store/accountState';

const PATIENCE_MS = 4000;

/** Syncs, but does not keep the user waiting on a bad connection. Resolves to whether it finished in time. */
export const catchUpBriefly: AccountThunk<Promise<boolean>> = (_dispatch, _getState, { sync }) =>
    new Promise((resolve) => {
        const timer = setTimeout(() => resolve(false), PATIENCE_MS);
        void sync()
            .then(resolve)
            .finally(() => clearTimeout(timer));
    });

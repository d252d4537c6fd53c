import { removalsSettled } from './undoable';
import type { AccountThunk } from '../store/accountState';

const PATIENCE_MS = 4000;

/** Sends everything, but does not keep the user waiting on a bad connection. Resolves to whether it finished in time. */
export const catchUpBriefly: AccountThunk<Promise<boolean>> = (dispatch, _getState, { sync }) =>
    new Promise((resolve) => {
        dispatch(removalsSettled());
        const timer = setTimeout(() => resolve(false), PATIENCE_MS);
        void sync()
            .then(resolve)
            .finally(() => clearTimeout(timer));
    });

import type { UnknownAction } from '@reduxjs/toolkit';

import type { AccountThunk } from './accountState';

/**
 * Applies changes and resolves once they are on the device's storage. If that fails it rejects,
 * but the changes stay in memory, still sync, and are written with the next save.
 */
export function commit(...changes: UnknownAction[]): AccountThunk<Promise<void>> {
    return async (dispatch, _getState, { flush, sync }) => {
        changes.forEach((change) => dispatch(change));
        await flush().finally(() => void sync());
    };
}

/**
 * The stamp for an edit: the server's clock as the device knows it, and always past the version replaced.
 * One past that version is left for taking it back, which any edit must beat.
 */
export function stampAfter(replaced: number | undefined): AccountThunk<number> {
    return (_dispatch, getState, { now }) => Math.max(now() + getState().cursor.clockOffset, (replaced ?? 0) + 2);
}

import { createSelector } from '@reduxjs/toolkit';

import type { AccountState } from './accountState';

type Selector<Result> = (state: AccountState) => Result;

/**
 * A selector that remembers something between calls. `make` runs once for each open account, and what it
 * remembers goes with that account's store, so nothing of a signed-out user stays in memory.
 */
export function perAccount<Result>(make: () => Selector<Result>): Selector<Result> {
    const selectors = new WeakMap<object, Selector<Result>>();
    return (state) => {
        const select = selectors.get(state.identity) ?? make();
        selectors.set(state.identity, select);
        return select(state);
    };
}

/** `createSelector`, remembering per account. */
export function accountSelector<const Inputs extends unknown[], Result>(
    inputs: { [Index in keyof Inputs]: Selector<Inputs[Index]> },
    combine: (...values: NoInfer<Inputs>) => Result,
): Selector<Result> {
    return perAccount(() =>
        createSelector(inputs as Selector<unknown>[], combine as (...values: unknown[]) => Result, {
            // Handing an input on is how a selector keeps its identity while another part of the state changes.
            devModeChecks: { identityFunctionCheck: 'never' },
        }),
    );
}

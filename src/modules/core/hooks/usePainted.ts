import { useDeferredValue } from 'react';

/** False for a component's first paint, which can then leave out what lies below the screen's edge. */
export function usePainted(): boolean {
    return useDeferredValue(true, false);
}

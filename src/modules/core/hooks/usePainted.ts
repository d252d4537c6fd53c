import { useDeferredValue } from 'react';

/** False for a component's first paint, which can then leave out what lies below the screen's edge. */
export function usePainted(): boolean {
    return useDeferredValue(true, false);
}

/** The first `count` items for the first paint, and then all of them. */
export function useFirstItems<Item>(items: readonly Item[], count: number): readonly Item[] {
    return usePainted() || items.length <= count ? items : items.slice(0, count);
}

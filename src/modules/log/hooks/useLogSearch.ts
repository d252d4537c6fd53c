import { useDeferredValue, useEffect, useMemo } from 'react';

import type { LogIndex } from '@/src/db/log/logIndex';
import { type LogFilter, type Matches, prepareSearch, searchLog } from '@/src/db/log/logSearch';
import { selectPieces } from '@/src/db/pieces/pieces';
import { useAccountState } from '@/src/db/store/hooks';
import { searchTerms } from '@/src/domain/text/search';

const PREPARE_AFTER_MS = 300;
const SLICE_MS = 6;

export function isFiltering(filter: LogFilter): boolean {
    return Object.values(filter).some(Boolean);
}

/** `matches` is undefined while nothing is searched for or filtered. */
export function useLogSearch(log: LogIndex, query: string, filter: LogFilter): { terms: string[]; matches?: Matches } {
    const pieces = useAccountState(selectPieces);
    // Folding a long log takes longer than a frame, so it is done in slices once the list is up.
    useEffect(() => {
        const work = prepareSearch(log, pieces);
        function slice(): void {
            const until = Date.now() + SLICE_MS;
            while (Date.now() < until) if (work.next().done) return;
            timer = setTimeout(slice);
        }
        let timer = setTimeout(slice, PREPARE_AFTER_MS);
        return () => clearTimeout(timer);
    }, [log, pieces]);

    const settledQuery = useDeferredValue(query);
    const terms = useMemo(() => searchTerms(settledQuery), [settledQuery]);
    const matches = useMemo(
        () => (terms.length > 0 || isFiltering(filter) ? searchLog(log, terms, filter, pieces) : undefined),
        [log, terms, filter, pieces],
    );
    return { terms, matches };
}

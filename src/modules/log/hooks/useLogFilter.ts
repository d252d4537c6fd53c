import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import type { LogFilter } from '@/src/db/log/logSearch';
import { useAccountState } from '@/src/db/store/hooks';
import { ENTRY_SOURCES } from '@/src/domain/contract/entries';
import { dateField, itemIdField } from '@/src/domain/contract/fields';

/** The filter is in the address, so it outlasts a change of view and other screens can link to it. */
export function useLogFilter(): [LogFilter, (change: LogFilter) => void] {
    const { item, source, from, to } = useLocalSearchParams<Partial<Record<keyof LogFilter, string>>>();
    const filter = useMemo(
        () => ({
            item: item && itemIdField.safeParse(item).data,
            source: ENTRY_SOURCES.find((each) => each === source),
            from: from && dateField.safeParse(from).data,
            to: to && dateField.safeParse(to).data,
        }),
        [item, source, from, to],
    );
    return [filter, (change) => router.setParams({ ...change })];
}

const queriesByAccount = new WeakMap<object, string>();

/** The searched words outlast a change of view too. They stay out of the address, which a browser's history keeps. */
export function useLogQuery(): [string, (query: string) => void] {
    const account = useAccountState((state) => state.identity);
    const [query, setQuery] = useState(() => queriesByAccount.get(account) ?? '');
    function change(typed: string): void {
        queriesByAccount.set(account, typed);
        setQuery(typed);
    }
    return [query, change];
}

import { resolvePieces, titleKey } from '@/src/domain/pieces/resolvePieces';

import type { AccountState } from '../store/accountState';
import { accountSelector } from '../store/selectors';
import { findLiveRow, liveRows } from '../store/tables';

export const selectPieces = accountSelector([(state: AccountState) => state.pieces], (table) =>
    resolvePieces(liveRows(table)),
);

let collator: Intl.Collator | undefined;

/** Alphabetical, with page 9 before page 10. */
function compareTitles(a: string, b: string): number {
    collator ??= new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
    return collator.compare(a, b);
}

export const selectPiecesByTitle = accountSelector([selectPieces], ({ byId }) =>
    [...byId.values()].sort((a, b) => compareTitles(a.title, b.title)),
);

/** The folders in use, alphabetically, by their `titleKey`. */
export const selectFolders = accountSelector([selectPieces], ({ byId }) => {
    const names = new Set([...byId.values()].flatMap(({ folder }) => folder ?? []));
    return new Map([...names].sort(compareTitles).map((name) => [titleKey(name), name]));
});

/** An item's "next time" line, or ''. After a merge it holds the lines of both. */
export function selectPin(state: AccountState, id: string): string {
    const { canonicalId, memberIds } = selectPieces(state);
    const lines = memberIds(canonicalId(id)).map((memberId) => findLiveRow(state.pins, memberId)?.text);
    return [...new Set(lines)].filter(Boolean).join('\n');
}

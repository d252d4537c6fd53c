import i18next from 'i18next';

import type { ItemIndex } from '@/src/db/pieces/itemIndex';
import type { Day } from '@/src/domain/dates/calendar';
import { NEGLECT, neglectOf } from '@/src/domain/pieces/neglect';
import { titleKey } from '@/src/domain/pieces/resolvePieces';
import { hasTerms, searchTerms } from '@/src/domain/text/search';
import type { PickerItem } from '@/src/modules/shared/exercises/pickerSections';

export const LIST_ORDERS = ['folders', 'neglected'] as const;

export type ListOrder = (typeof LIST_ORDERS)[number];
export type PieceListRow = PickerItem | { id: string; heading: string };

interface Group {
    heading: string;
    items: PickerItem[];
}

export interface ListBasis {
    items: readonly PickerItem[];
    index: ItemIndex;
    folders: ReadonlyMap<string, string>;
    today: Day;
}

function byFolder(pieces: PickerItem[], { folders }: ListBasis): Group[] {
    const groups = new Map<string, Group>([...folders].map(([key, heading]) => [key, { heading, items: [] }]));
    const loose: Group = {
        heading: i18next.t(folders.size > 0 ? 'pieces.list.noFolder' : 'pieces.list.all'),
        items: [],
    };
    for (const piece of pieces) (groups.get(titleKey(piece.folder ?? '')) ?? loose).items.push(piece);
    return [...groups.values(), loose];
}

function longestLeftFirst(items: PickerItem[], { index }: ListBasis): PickerItem[] {
    return [...items].sort((a, b) => (index.get(a.id)?.lastDay ?? 0) - (index.get(b.id)?.lastDay ?? 0));
}

function byNeglect(pieces: PickerItem[], basis: ListBasis): Group[] {
    const sorted = longestLeftFirst(pieces, basis);
    return NEGLECT.map((neglect) => ({
        heading: i18next.t(`pieces.list.neglect.${neglect}`),
        items: sorted.filter(({ id }) => neglectOf(basis.index.get(id)?.lastDay, basis.today) === neglect),
    }));
}

/** The pieces under their headings, then the catalogue exercises that were played. A search looks through everything. */
export function listRows(
    basis: ListBasis,
    { order, query, withArchived }: { order: ListOrder; query: string; withArchived: boolean },
): PieceListRow[] {
    const terms = searchTerms(query);
    const searching = terms.length > 0;
    const found = basis.items.filter(({ folded }) => hasTerms(folded, terms));
    const pieces = found.filter(({ level, archived }) => !level && !archived);
    const exercises = found.filter(({ id, level }) => level && (searching || basis.index.has(id)));
    const groups: Group[] = [
        ...(order === 'folders' ? byFolder(pieces, basis) : byNeglect(pieces, basis)),
        {
            heading: i18next.t('pieces.list.exercises'),
            items: order === 'folders' ? exercises : longestLeftFirst(exercises, basis),
        },
        {
            heading: i18next.t('items.archived'),
            items: withArchived || searching ? found.filter(({ archived }) => archived) : [],
        },
    ];
    return groups.flatMap(({ heading, items }, place): PieceListRow[] =>
        items.length > 0 ? [{ id: `${place} ${heading}`, heading }, ...items] : [],
    );
}

import i18next from 'i18next';

import { selectPiecesByTitle } from '@/src/db/pieces/pieces';
import { accountSelector } from '@/src/db/store/selectors';
import { CATALOGUE, type Level, LEVELS } from '@/src/domain/catalogue';
import { foldText, hasTerms, searchTerms } from '@/src/domain/text/search';

import { exerciseName } from './exerciseName';

export interface PickerItem {
    id: string;
    title: string;
    folder?: string;
    archived?: boolean;
    /** Only a catalogue exercise has one. */
    level?: Level;
    /** What a search looks in. */
    folded: string;
}

export interface PickerSection {
    key: 'recent' | 'pieces' | Level;
    title: string;
    items: PickerItem[];
}

/** Pieces by title, then the catalogue in teaching order. */
export const selectPickerItems = accountSelector([selectPiecesByTitle], (pieces): PickerItem[] => [
    ...pieces.map(({ id, title, folder, archived }) => ({
        id,
        title,
        folder: folder ?? undefined,
        archived,
        folded: foldText(`${title}\n${folder ?? ''}`),
    })),
    ...CATALOGUE.map(({ id, level }) => ({ id, level, title: exerciseName(id), folded: foldText(exerciseName(id)) })),
]);

/**
 * Each item that matches is in one section. An archived piece is listed only when searched for, or among `firstIds`.
 * `namedId` is the item whose title the query is, which after a merge can be one that it no longer shows.
 */
export function pickerSections(
    items: readonly PickerItem[],
    firstIds: readonly string[],
    query: string,
    namedId: string | undefined,
): PickerSection[] {
    const terms = searchTerms(query);
    const places = new Map([...new Set(firstIds)].map((id, place) => [id, place]));
    const first: PickerItem[] = [];
    const rest: PickerItem[] = [];
    for (const item of items) {
        if (item.id !== namedId && !hasTerms(item.folded, terms)) continue;
        const place = places.get(item.id);
        if (place !== undefined) first[place] = item;
        else if (item.id === namedId) rest.unshift(item);
        else if (terms.length > 0 || !item.archived) rest.push(item);
    }
    const sections: PickerSection[] = [
        { key: 'recent', title: i18next.t('common.recent'), items: first.filter(Boolean) },
        { key: 'pieces', title: i18next.t('items.picker.yourPieces'), items: rest.filter(({ level }) => !level) },
        ...LEVELS.map((key) => ({
            key,
            title: i18next.t(`common.levels.${key}`),
            items: rest.filter(({ level }) => level === key),
        })),
    ];
    return sections.filter((section) => section.items.length > 0);
}

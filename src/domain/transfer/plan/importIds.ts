import type { EntryContent } from '../../contract/entries';
import { titleKey } from '../../pieces/resolvePieces';
import { fingerprint } from '../../text/fingerprint';

// What an import makes gets its id from its content, so two devices that import the same file before they have
// synced end up with one copy. The ids are version 8 UUIDs; all others are version 4.
//
// An entry's id starts with the date and minutes that it came with, and ends with its row as a whole.
// Both still tell which row it came from after the entry has been edited.

const VERSION_AT = 14;
const ROW_AT = 20;

const hexOf = (hash: number): string => hash.toString(16).padStart(8, '0');

function idFrom(key: string): string {
    let hash = 0;
    let hex = '';
    for (let word = 0; word < 4; word++) {
        hash = fingerprint(`${word} ${hash} ${key}`);
        hex += hexOf(hash);
    }
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
}

export function slotMark({ date, minutes }: EntryContent): string {
    return hexOf(fingerprint(`${date} ${minutes}`));
}

export const slotMarkIn = (id: string): string => id.slice(0, 8);
export const rowMarkIn = (id: string): string => id.slice(ROW_AT);

/** Gives each row that it is handed an id. Identical rows are numbered, and so differ. */
export function entryIdMaker(): (row: EntryContent) => string {
    const repeats = new Map<string, number>();
    return (row) => {
        const parts = row.parts?.length ? JSON.stringify(row.parts) : '';
        const key = `${row.date} ${row.minutes} ${fingerprint(`${row.exerciseIds.join()}${parts} ${row.note}`)}`;
        const repeat = repeats.get(key) ?? 0;
        repeats.set(key, repeat + 1);
        return slotMark(row) + idFrom(`${key} ${repeat}`).slice(8);
    };
}

export function pieceIdFor(title: string): string {
    return idFrom(`piece ${titleKey(title)}`);
}

export function isImportId(id: string): boolean {
    return id[VERSION_AT] === '8';
}

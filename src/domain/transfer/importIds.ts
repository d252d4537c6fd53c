import type { EntryContent } from '../contract/entries';
import { fingerprint } from '../text/fingerprint';

// An imported entry's id comes from its content, so two devices that import the same file before
// they have synced end up with one copy. The ids are version 8 UUIDs; all others are version 4.

const VERSION_AT = 14;

function idFrom(key: string): string {
    let hash = 0;
    let hex = '';
    for (let word = 0; word < 4; word++) {
        hash = fingerprint(`${word} ${hash} ${key}`);
        hex += hash.toString(16).padStart(8, '0');
    }
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
}

/** Gives each row of a file its id. Identical rows are numbered, and so differ. */
export function withImportIds<Row extends EntryContent>(rows: readonly Row[]): (Row & { id: string })[] {
    const repeats = new Map<string, number>();
    return rows.map((row) => {
        const key = `${row.date} ${row.minutes} ${fingerprint(`${row.exerciseIds.join()} ${row.note}`)}`;
        const repeat = repeats.get(key) ?? 0;
        repeats.set(key, repeat + 1);
        return { ...row, id: idFrom(`${key} ${repeat}`) };
    });
}

export function isImportId(id: string): boolean {
    return id[VERSION_AT] === '8';
}

import type { Disk } from '@/src/platform/disk.types';

// A store's state is spread over rows, so that a save rewrites only what it changed:
//
//     <prefix>format            the format version
//     <prefix><slice>           one slice, as JSON
//     <prefix><slice>/<bucket>  one bucket of a table, as JSON

const FORMAT_ROW = 'format';

export type StoredState = Record<string, unknown>;

export interface StoreLayout {
    prefix: string;
    /** The slices that are one row each, and those that are a row per bucket. No others are stored. */
    slices: readonly string[];
    tables: readonly string[];
    /** A slice that describes the others, and is therefore written only once they are. */
    writtenLast?: string;
    /** Step `n` turns format `n + 1` into the next one. The current format is one more than their number. */
    migrations: readonly ((state: StoredState) => StoredState)[];
    /** Checks what was read, and fills in defaults. */
    parse?(state: StoredState): StoredState;
}

export class NewerFormatError extends Error {}

export class DamagedRowsError extends Error {
    /** Removing these rows lets the rest open, and makes the next sync fetch everything again. */
    constructor(readonly keysToRemove: string[]) {
        super();
    }
}

export interface OpenRows {
    state: StoredState;
    /** Stores the rows in which `state` differs from the disk. Calls must not overlap. */
    write(state: StoredState): Promise<void>;
}

function toRows(state: StoredState, layout: StoreLayout): Map<string, unknown> {
    const rows = new Map<string, unknown>([[FORMAT_ROW, layout.migrations.length + 1]]);
    for (const slice of layout.slices) rows.set(slice, state[slice]);
    for (const table of layout.tables) {
        for (const [bucket, value] of Object.entries(state[table] ?? {})) rows.set(`${table}/${bucket}`, value);
    }
    return rows;
}

function fromRows(rows: Map<string, unknown>): StoredState {
    const state: StoredState = {};
    for (const [name, value] of rows) {
        const [slice, bucket] = name.split('/');
        if (bucket) ((state[slice] ??= {}) as StoredState)[bucket] = value;
        else if (name !== FORMAT_ROW) state[slice] = value;
    }
    return state;
}

/** Undefined for a damaged row. */
function parseRow(name: string, text: string): unknown {
    try {
        const value: unknown = JSON.parse(text);
        if (name === FORMAT_ROW) return Number.isInteger(value) && Number(value) > 0 ? value : undefined;
        return (name.includes('/') ? Array.isArray(value) : value && typeof value === 'object') ? value : undefined;
    } catch {
        return undefined;
    }
}

/** Rejects if a row is unreadable, damaged or from a newer app. Nothing can be written until this succeeds. */
export async function openRows(disk: Disk, layout: StoreLayout): Promise<OpenRows> {
    const { prefix, migrations, writtenLast, parse = (state) => state } = layout;
    const texts = await disk.read(prefix);
    const format = Number(texts.get(prefix + FORMAT_ROW) ?? migrations.length + 1);
    if (format > migrations.length + 1) throw new NewerFormatError();

    const onDisk = new Map<string, unknown>();
    const damaged: string[] = [];
    for (const [key, text] of texts) {
        const name = key.slice(prefix.length);
        onDisk.set(name, parseRow(name, text));
        if (onDisk.get(name) === undefined) damaged.push(key);
    }
    if (damaged.length > 0) throw new DamagedRowsError(writtenLast ? [...damaged, prefix + writtenLast] : damaged);

    async function store(names: string[], wanted: Map<string, unknown>): Promise<void> {
        if (names.length === 0) return;
        await disk.write(new Map(names.map((name) => [prefix + name, JSON.stringify(wanted.get(name)) ?? null])));
        for (const name of names) onDisk.set(name, wanted.get(name));
    }

    return {
        state: parse(migrations.slice(format - 1).reduce((state, migrate) => migrate(state), fromRows(onDisk))),
        async write(state) {
            const wanted = toRows(state, layout);
            const names = [...new Set([...wanted.keys(), ...onDisk.keys()])];
            const changed = names.filter((name) => wanted.get(name) !== onDisk.get(name));
            await store(
                changed.filter((name) => name !== writtenLast),
                wanted,
            );
            await store(
                changed.filter((name) => name === writtenLast),
                wanted,
            );
        },
    };
}

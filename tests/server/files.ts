import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { entry } from './harness';

/** Everything in the folder of a SQLite database. */
export function bytesOnDisk({ file }): string {
    const folder = path.dirname(file);
    return readdirSync(folder)
        .map((name) => readFileSync(path.join(folder, name), 'latin1'))
        .join('');
}

export function longEntries(count: number, text = 'x') {
    return Array.from({ length: count }, () => entry({ note: text.repeat(500 / text.length) }));
}

export async function until(condition: () => unknown): Promise<void> {
    while (!(await condition())) await sleep(10);
}

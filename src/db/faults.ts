import * as z from 'zod';

import { Refusal } from '@/src/api/errors';
import type { Disk } from '@/src/platform/disk.types';

// The latest unexpected errors on this device, for its user to copy into a report. Nothing is sent anywhere.

const KEY = 'faults/log';
const KEPT_FAULTS = 30;
const KEPT_FRAMES = 6;

const faultSchema = z.object({ at: z.number(), where: z.string(), what: z.string() });
export type Fault = z.output<typeof faultSchema>;

let faults: readonly Fault[] = [];
let storage: Disk | undefined;
const listeners = new Set<() => void>();

/** A message can quote the data that caused it, so only a TypeError's is kept, without its quotations. */
function describe(error: unknown): string {
    if (error instanceof Refusal) return `The server answered ${error.status} ${error.code}`;
    if (!(error instanceof Error)) return `Thrown: ${typeof error}`;
    const message = error instanceof TypeError ? `: ${error.message.replace(/["'`][^]*["'`]/, '…')}` : '';
    const lines = (error.stack ?? '').replace(error.message, '').split('\n');
    const frames = lines.filter((line) => /(^\s+at |@).*:\d+\)?$/.test(line)).slice(0, KEPT_FRAMES);
    return [error.name + message, ...frames].join('\n');
}

function store(): void {
    // On a disk that fails, the log lasts until the app closes.
    storage?.write(new Map([[KEY, JSON.stringify(faults)]])).catch(() => undefined);
}

/** A fault that repeats is kept once, with its latest time. */
function keep(all: readonly Fault[]): void {
    const isLatest = ({ where, what }: Fault, index: number): boolean =>
        all.findLastIndex((fault) => fault.where === where && fault.what === what) === index;
    faults = all.filter(isLatest).slice(-KEPT_FAULTS);
    // A fault can be met while a screen is being drawn.
    void Promise.resolve().then(() => listeners.forEach((listener) => listener()));
}

/** `where` is a fixed phrase, never the user's text. */
export function recordFault(where: string, error: unknown): void {
    keep([...faults, { at: Date.now(), where, what: describe(error) }]);
    store();
}

export function onFault(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** Oldest first. */
export function recordedFaults(): readonly Fault[] {
    return faults;
}

/** Adds the faults of earlier starts, and stores the log from now on. Never rejects. */
export async function keepFaultsOn(disk: Disk): Promise<void> {
    if (storage === disk) return;
    let earlier: Fault[] = [];
    try {
        earlier = z.array(faultSchema).parse(JSON.parse((await disk.read(KEY)).get(KEY) ?? '[]'));
    } catch (error) {
        recordFault('reading the fault log', error);
    }
    const hasUnstored = faults.length > 0;
    keep([...earlier, ...faults]);
    storage = disk;
    if (hasUnstored) store();
}

import { MAX_PULL_ROWS, MAX_PUSH_ROWS } from '@/src/domain/contract/sync';

const FEWEST_ROWS = 10;
const STEP = 4;
// A page that is one step larger than a quick one still arrives within the transport's time limit.
const QUICK_MS = 1500;

/** How many rows one call carries. It follows the connection, so that a slow one still makes progress. */
export interface Pace {
    rows(): number;
    /** After a call that left more to do. */
    took(milliseconds: number): void;
    timedOut(): void;
}

export function createPace(): Pace {
    let rows = MAX_PUSH_ROWS;
    return {
        rows: () => rows,
        took(milliseconds) {
            if (milliseconds < QUICK_MS) rows = Math.min(rows * STEP, MAX_PULL_ROWS);
        },
        timedOut() {
            rows = Math.max(Math.floor(Math.min(rows, MAX_PUSH_ROWS) / STEP), FEWEST_ROWS);
        },
    };
}

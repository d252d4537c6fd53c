import pLimit, { type Limit } from 'p-limit';

/** While others are being served, an account gets one part in this many of the server's time. */
const SHARES = 4;
/** It can use this much at a stretch first, so ordinary use never waits. */
const BURST_MS = 1000;
/** A call that takes longer is most likely waiting for something, such as a lock, and lets the next one start. */
const LONGEST_TURN_MS = 500;
const COMPANY_MS = 2000;

interface Line {
    inTurn: Limit;
    /** When the time that the account has used is paid off. */
    paidOffAt: number;
    calls: number;
    forget?: NodeJS.Timeout;
}

/** Waits for the account's turn, and gives the function that ends it. */
export type TakeTurn = (userId: string) => Promise<() => void>;

/** An account's calls run one at a time, and slow down once it takes more than its share from others. */
export function createFairShare(): TakeTurn {
    const lines = new Map<string, Line>();
    let latest = { userId: '', at: -Infinity };
    let otherAt = -Infinity;

    function hasCompany(userId: string): boolean {
        return performance.now() - (latest.userId === userId ? otherAt : latest.at) < COMPANY_MS;
    }

    async function runTurn(userId: string, line: Line, start: (end: () => void) => void): Promise<void> {
        const wait = line.paidOffAt - BURST_MS * SHARES - performance.now();
        if (wait > 0 && hasCompany(userId)) await new Promise((resolve) => setTimeout(resolve, wait));
        const startedAt = performance.now();
        if (latest.userId !== userId) otherAt = latest.at;
        latest = { userId, at: startedAt };

        let overdue: NodeJS.Timeout | undefined;
        await new Promise<void>((end) => {
            overdue = setTimeout(end, LONGEST_TURN_MS);
            start(end);
        });
        clearTimeout(overdue);
        // Time that nobody else wanted is not owed.
        const owedUntil = Math.min(Math.max(line.paidOffAt, startedAt), startedAt + BURST_MS * SHARES);
        line.paidOffAt = owedUntil + (performance.now() - startedAt) * SHARES;

        if (--line.calls > 0) return;
        line.forget = setTimeout(() => lines.delete(userId), line.paidOffAt - performance.now()).unref();
    }

    return (userId) => {
        const line = lines.get(userId) ?? { inTurn: pLimit(1), paidOffAt: 0, calls: 0 };
        lines.set(userId, line);
        line.calls++;
        clearTimeout(line.forget);
        return new Promise((start) => line.inTurn(runTurn, userId, line, start));
    };
}

import { fingerprint } from '@/src/domain/text/fingerprint';

const KEPT_RECEIPTS = 32;

/** Pulls a stamp from the future back to now, yet far enough to beat the version that it replaces. */
export function clampStamp(sent: number, now: number, replaced = -1): number {
    return Math.min(sent, Math.max(now, replaced + 1));
}

/**
 * Most changes can safely be merged twice. One that was clamped would get a later stamp and win
 * again, so it leaves a receipt, by which its replay is known. Stored rows depend on this format.
 */
export function receiptFor(sentStamp: number, content: unknown): string {
    return `${sentStamp}:${fingerprint(JSON.stringify(content))}`;
}

/** The latest few, with spaces between them. */
export type Receipts = string | null;

export function hasReceipt(receipts: Receipts, receipt: string): boolean {
    return receipts?.split(' ').includes(receipt) ?? false;
}

export function withReceipts(receipts: Receipts, added: string[]): Receipts {
    return [...(receipts?.split(' ') ?? []), ...added].slice(-KEPT_RECEIPTS).join(' ') || null;
}

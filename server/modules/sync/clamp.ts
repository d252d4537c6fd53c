/** Pulls a stamp from the future back to now, yet far enough to beat the version that it replaces. */
export function clampStamp(sent: number, now: number, replaced = -1): number {
    return Math.min(sent, Math.max(now, replaced + 1));
}

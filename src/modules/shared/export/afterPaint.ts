/** Waits until the screen has been drawn, so that a busy state shows before work that holds the thread. */
export function afterPaint(): Promise<void> {
    return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(() => resolve())));
}

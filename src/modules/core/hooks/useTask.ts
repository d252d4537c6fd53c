import { useRef, useState } from 'react';

import { toastFailure } from '../utils/toasts';

/** Runs what a button starts: once at a time, with a failure shown as a toast. */
export function useTask(): [run: (task: () => Promise<unknown>) => Promise<void>, busy: boolean] {
    const [busy, setBusy] = useState(false);
    const running = useRef(false);

    async function run(task: () => Promise<unknown>): Promise<void> {
        if (running.current) return;
        running.current = true;
        setBusy(true);
        await task().catch(toastFailure);
        running.current = false;
        setBusy(false);
    }

    return [run, busy];
}

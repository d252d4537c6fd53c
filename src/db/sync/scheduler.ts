const POLL_MS = 60_000;
const FIRST_RETRY_MS = 1_000;

export interface Scheduler {
    /** Runs the task now, or once more after the run under way. Resolves to whether that run succeeded. */
    run(): Promise<boolean>;
    stop(): void;
}

/**
 * Runs a task on request and never twice at once. It backs off after a failure, and after a success it polls,
 * or runs again in `dueIn` milliseconds if that is sooner.
 */
export function createScheduler(task: () => Promise<boolean>, dueIn = (): number => Infinity): Scheduler {
    let stopped = false;
    let failures = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let latest = Promise.resolve(true);
    let waiting: Promise<boolean> | undefined;

    async function attempt(): Promise<boolean> {
        waiting = undefined;
        clearTimeout(timer);
        const succeeded = !stopped && (await task());
        failures = succeeded ? 0 : failures + 1;
        // Jitter keeps a class of tablets from retrying in step.
        const backoff = Math.min(POLL_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
        if (!stopped) timer = setTimeout(run, succeeded ? Math.min(POLL_MS, dueIn()) : backoff);
        return succeeded;
    }

    function run(): Promise<boolean> {
        waiting ??= latest = latest.then(attempt);
        return waiting;
    }

    return {
        run,
        stop() {
            stopped = true;
            clearTimeout(timer);
        },
    };
}

import type { Entry } from '../contract/entries';
import { wholeMinutes } from '../contract/fields';
import type { DateKey } from '../dates/calendar';

const MINUTE_MS = 60_000;

export const MAX_COUNTDOWN_MINUTES = 180;
export const countdownField = wholeMinutes(MAX_COUNTDOWN_MINUTES);

/** Only instants are kept, on the device's clock, so the time is right however long the app was away. */
export interface SessionTimer {
    /** Also the id of the entry that it becomes. */
    id: string;
    /** The day on which it started. */
    date: DateKey;
    startedAt: number;
    /** A stopwatch has none. */
    countdownMinutes?: number;
    stoppedAt?: number;
}

export interface TimerReading {
    /** 'over' is a countdown that has run out. */
    phase: 'running' | 'over' | 'stopped';
    /** What the face shows: the seconds left while a countdown runs, and otherwise those gone by. */
    shownSeconds: number;
    /** The whole minutes to log. */
    minutes: number;
}

/** When a countdown runs out, unless it has been stopped. */
export function alarmTime({ startedAt, countdownMinutes, stoppedAt }: SessionTimer): number | undefined {
    return countdownMinutes && stoppedAt === undefined ? startedAt + countdownMinutes * MINUTE_MS : undefined;
}

function elapsedMs({ startedAt, countdownMinutes = Infinity, stoppedAt }: SessionTimer, now: number): number {
    // The device's clock may have been set back.
    return Math.min(Math.max(0, (stoppedAt ?? now) - startedAt), countdownMinutes * MINUTE_MS);
}

export function readTimer(timer: SessionTimer, now: number): TimerReading {
    const seconds = Math.floor(elapsedMs(timer, now) / 1000);
    const minutes = Math.floor(seconds / 60);
    if (timer.stoppedAt !== undefined) return { phase: 'stopped', shownSeconds: seconds, minutes };
    if (minutes === timer.countdownMinutes) return { phase: 'over', shownSeconds: seconds, minutes };
    const shownSeconds = timer.countdownMinutes ? timer.countdownMinutes * 60 - seconds : seconds;
    return { phase: 'running', shownSeconds, minutes };
}

/**
 * The minutes of a stopped timer that the trainer has logged already. A trainer entry is created at the start of
 * its run, on the server's clock, which is `clockOffset` ahead of the timer's.
 */
export function trainerMinutesDuring(
    timer: SessionTimer,
    entries: Iterable<Pick<Entry, 'source' | 'minutes' | 'createdAt'>>,
    clockOffset: number,
): number {
    const start = timer.startedAt + clockOffset;
    const length = elapsedMs(timer, timer.startedAt);
    let total = 0;
    for (const { source, minutes, createdAt } of entries) {
        if (source !== 'trainer' || createdAt < start) continue;
        total += Math.max(0, Math.min(minutes, Math.floor((start + length - createdAt) / MINUTE_MS)));
    }
    return Math.min(total, Math.floor(length / MINUTE_MS));
}

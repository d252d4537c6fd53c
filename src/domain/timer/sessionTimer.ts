import type { Entry } from '../contract/entries';
import { wholeMinutes } from '../contract/fields';
import type { DateKey } from '../dates/calendar';

const MINUTE_MS = 60_000;

export const MAX_COUNTDOWN_MINUTES = 180;
export const countdownField = wholeMinutes(MAX_COUNTDOWN_MINUTES);

interface Span {
    from: number;
    to: number;
}

/** Only instants are kept, on the device's clock, so the time is right however long the app was away. */
export interface SessionTimer {
    /** Also the id of the entry that it becomes. */
    id: string;
    /** The day on which it started. */
    date: DateKey;
    startedAt: number;
    /** A stopwatch has none. */
    countdownMinutes?: number;
    /** Those that have ended, oldest first. */
    pauses?: Span[];
    /** Set by Pause and by Finish, until it is resumed. */
    stoppedAt?: number;
}

export interface TimerReading {
    /** 'over' is a countdown that has run out. */
    phase: 'running' | 'paused' | 'over';
    /** What the face shows: the seconds left of a countdown that has some, and otherwise those played. */
    shownSeconds: number;
    /** The whole minutes to log. */
    minutes: number;
}

/** The spans in which it ran, up to the end of a countdown. */
function playedSpans(
    { startedAt, countdownMinutes = Infinity, pauses = [], stoppedAt }: SessionTimer,
    now: number,
): Span[] {
    let left = countdownMinutes * MINUTE_MS;
    return [startedAt, ...pauses.map(({ to }) => to)].map((from, index) => {
        const end = pauses[index]?.from ?? stoppedAt ?? now;
        // The device's clock may have been set back.
        const length = Math.min(Math.max(0, end - from), left);
        left -= length;
        return { from, to: from + length };
    });
}

export function playedMs(timer: SessionTimer, now: number): number {
    return playedSpans(timer, now).reduce((sum, { from, to }) => sum + to - from, 0);
}

/** When a countdown runs out, unless it has been stopped. */
export function alarmTime(timer: SessionTimer): number | undefined {
    if (!timer.countdownMinutes || timer.stoppedAt !== undefined) return undefined;
    return playedSpans(timer, Infinity).at(-1)?.to;
}

export function readTimer(timer: SessionTimer, now: number): TimerReading {
    const seconds = Math.floor(playedMs(timer, now) / 1000);
    const minutes = Math.floor(seconds / 60);
    if (minutes === timer.countdownMinutes) return { phase: 'over', shownSeconds: seconds, minutes };
    return {
        phase: timer.stoppedAt === undefined ? 'running' : 'paused',
        shownSeconds: timer.countdownMinutes ? timer.countdownMinutes * 60 - seconds : seconds,
        minutes,
    };
}

/** The timer running on from `now`, if it was paused. */
export function resumedAt(timer: SessionTimer, now: number): SessionTimer {
    const { stoppedAt, pauses = [], ...running } = timer;
    if (stoppedAt === undefined || readTimer(timer, now).phase === 'over') return timer;
    return { ...running, pauses: [...pauses, { from: stoppedAt, to: now }] };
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
    const spans = playedSpans(timer, timer.startedAt);
    let total = 0;
    for (const { source, minutes, createdAt } of entries) {
        const start = createdAt - clockOffset;
        const span = source === 'trainer' && spans.find(({ from, to }) => from <= start && start < to);
        if (span) total += Math.min(minutes, Math.floor((span.to - start) / MINUTE_MS));
    }
    return Math.min(total, readTimer(timer, timer.startedAt).minutes);
}

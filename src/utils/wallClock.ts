import { DAY_MS } from '@/src/domain/dates/calendar';

// `Date`'s local time is never used: Hermes keeps the offset that it saw at start-up, also after a flight.
// A new formatter asks the system for the device's zone.

let formatter: Intl.DateTimeFormat | undefined;

/** Making a formatter is slow, so one serves until the code that is running now has finished. */
function currentFormatter(): Intl.DateTimeFormat {
    if (!formatter) {
        formatter = new Intl.DateTimeFormat('en-US', {
            year: 'numeric',
            month: 'numeric',
            day: 'numeric',
            hour: 'numeric',
            minute: 'numeric',
            second: 'numeric',
            hourCycle: 'h23',
        });
        void Promise.resolve().then(() => (formatter = undefined));
    }
    return formatter;
}

/** What the device's clock shows at `instant`, to the second, as the instant at which a UTC clock shows the same. */
export function wallClockAt(instant: number): number {
    // On iOS, Hermes's `formatToParts` mislabels parts.
    const [month, day, year, hour, minute, second] = currentFormatter().format(instant).split(/\D+/).map(Number);
    return Date.UTC(year, month - 1, day, hour, minute, second);
}

/** The first instant at which the device's clock shows `wallClock`. A time that the clocks skip falls that much later. */
export function instantShowing(wallClock: number): number {
    const [byEarlierOffset, byLaterOffset] = [wallClock - DAY_MS, wallClock + DAY_MS].map(
        (nearby) => wallClock - (wallClockAt(nearby) - nearby),
    );
    if (byEarlierOffset === byLaterOffset) return byEarlierOffset;
    return [byEarlierOffset, byLaterOffset].find((instant) => wallClockAt(instant) === wallClock) ?? byEarlierOffset;
}

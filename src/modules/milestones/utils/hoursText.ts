import { numberText } from '@/src/modules/core/utils/formatting';

// From 100 hours on, a decimal would not fit a small phone.
const TENTHS_BELOW_MINUTES = 6000;

/** Hours as a bare figure, rounded down so that it never shows a milestone that has not been reached. */
export function hoursText(minutes: number): string {
    return numberText(minutes < TENTHS_BELOW_MINUTES ? Math.floor(minutes / 6) / 10 : Math.floor(minutes / 60));
}

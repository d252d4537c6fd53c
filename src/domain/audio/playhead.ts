import { LEAD_IN_SECONDS } from './clickTrack';

/** What an audio output last said about itself. */
export interface Playhead {
    /** Seconds of audio played, over all turns of the loop. */
    seconds: number;
    playing: boolean;
    /** When it said so, in milliseconds on a steady clock. */
    at: number;
}

// An output reports several times a second, so one that has said nothing for longer cannot be taken to be playing.
const LONGEST_GUESS_SECONDS = 1;

// Reported positions jitter. A step back that is smaller than this is not a new turn of the loop.
const JITTER_SECONDS = 1;

export function secondsAt({ seconds, playing, at }: Playhead, now: number): number {
    return seconds + (playing ? Math.min((now - at) / 1000, LONGEST_GUESS_SECONDS) : 0);
}

/**
 * The total played, from the previous total and a position inside the loop. No clock is involved, so reports that
 * arrive late, as they can in the background, still add up correctly.
 */
export function totalAtPosition(previousTotal: number, position: number, loopSeconds: number): number {
    const turns = Math.max(0, Math.ceil((previousTotal - JITTER_SECONDS - position) / loopSeconds));
    return turns * loopSeconds + position;
}

/** Click n sounds as this passes n, counting from 0. It is negative before the first click. */
export function beatAt(seconds: number, bpm: number): number {
    return ((seconds - LEAD_IN_SECONDS) * bpm) / 60;
}

import { FULL_SCALE } from './wav';

export interface Tempo {
    bpm: number;
    beatsPerBar: number;
}

/** The silence before the first click. It puts the seam of the loop between two clicks. */
export const LEAD_IN_SECONDS = 0.06;

const CLICK_SECONDS = 0.04;
const CLICK_DECAY_SECONDS = 0.009;
const SHORTEST_LOOP_SECONDS = 30;
const LONGEST_LOOP_SECONDS = 60;

// Within these limits a bar fits into the loop, and a click is over before the seam.
const MIN_BPM = 20;
const MAX_BPM = 400;
const MAX_BEATS_PER_BAR = 9;

function click(hz: number, gain: number, sampleRate: number): Int16Array {
    return new Int16Array(Math.round(CLICK_SECONDS * sampleRate)).map((_, index) => {
        const t = index / sampleRate;
        const tone = 0.7 * Math.sin(2 * Math.PI * hz * t) + 0.3 * Math.sin(2 * Math.PI * hz * 2.3 * t);
        return gain * FULL_SCALE * tone * Math.exp(-t / CLICK_DECAY_SECONDS);
    });
}

/** The whole bars that come closest to whole samples, since what is rounded off adds up with every turn. */
function barsPerLoop({ bpm, beatsPerBar }: Tempo, sampleRate: number): number {
    const barsIn = (seconds: number) => (seconds * bpm) / (60 * beatsPerBar);
    const drift = (bars: number) => {
        const remainder = (bars * beatsPerBar * 60 * sampleRate) % bpm;
        return Math.min(remainder, bpm - remainder) / bars;
    };
    let best = Math.ceil(barsIn(SHORTEST_LOOP_SECONDS));
    for (let bars = best + 1; bars <= barsIn(LONGEST_LOOP_SECONDS); bars++) {
        if (drift(bars) < drift(best)) best = bars;
    }
    return best;
}

/** 30 to 60 seconds of whole bars, to be looped. Beat 1 is higher and louder. */
export function clickTrack(tempo: Tempo, sampleRate: number): Int16Array {
    const { bpm, beatsPerBar } = tempo;
    if (!(bpm >= MIN_BPM && bpm <= MAX_BPM)) throw new RangeError(`The tempo is from ${MIN_BPM} to ${MAX_BPM} BPM.`);
    if (!Number.isInteger(beatsPerBar) || beatsPerBar < 1 || beatsPerBar > MAX_BEATS_PER_BAR) {
        throw new RangeError(`A bar has from 1 to ${MAX_BEATS_PER_BAR} beats.`);
    }
    const beats = barsPerLoop(tempo, sampleRate) * beatsPerBar;
    const sampleAt = (beat: number) => Math.round((beat * 60 * sampleRate) / bpm);
    const leadIn = Math.round(LEAD_IN_SECONDS * sampleRate);
    const accent = click(1760, 1, sampleRate);
    const plain = click(1175, 0.7, sampleRate);

    // Two clicks are worked out and then copied: a loop over every sample would be slow on a phone.
    const track = new Int16Array(sampleAt(beats));
    for (let beat = 0; beat < beats; beat++) {
        track.set(beat % beatsPerBar === 0 ? accent : plain, leadIn + sampleAt(beat));
    }
    return track;
}

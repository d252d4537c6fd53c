import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { bell, block, cymbal, marimba, snare, tom, type Voice } from './instruments';
import { encodeWav, FULL_SCALE } from '../../src/domain/audio/wav';

const SAMPLE_RATE = 22_050;
const PEAK = 0.8;
const FADE_SECONDS = 0.2;
const [C5, E5, G5, C6, E6, G6] = [523.25, 659.26, 783.99, 1046.5, 1318.51, 1567.98];

type Hit = [at: number, voice: Voice, gain: number];

const run = (start: number, gap: number, gain: number, voices: Voice[]): Hit[] =>
    voices.map((voice, index) => [start + index * gap, voice, gain]);

const swell = (strokes: number, gap: number): Hit[] =>
    Array.from({ length: strokes }, (_, index) => [index * gap, snare(), 0.15 + (0.5 * index) / strokes]);

const SOUNDS: Record<string, { seconds: number; hits: Hit[] }> = {
    // Down the toms, landing on a chord.
    goal: {
        seconds: 1,
        hits: [
            ...run(0, 0.1, 0.8, [330, 262, 196].map(tom)),
            ...run(0.32, 0, 0.45, [C5, E5, G5].map(marimba)),
            [0.32, cymbal(), 0.25],
        ],
    },
    // A flam, then one step up.
    streak: {
        seconds: 0.8,
        hits: [[0, snare(), 0.25], [0.03, snare(), 0.7], ...run(0.16, 0.13, 0.8, [G5, C6].map(marimba))],
    },
    // A roll that opens into bells.
    milestone: {
        seconds: 1.5,
        hits: [...swell(10, 0.045), [0.47, cymbal(), 0.45], ...run(0.47, 0.1, 0.5, [C6, E6, G6].map(bell))],
    },
    // Wood blocks, climbing.
    tempo: {
        seconds: 0.7,
        hits: [...run(0, 0.075, 0.9, [C5, E5, G5].map(block)), [0.225, marimba(C6), 0.8]],
    },
    // A whole fill and a fanfare.
    level: {
        seconds: 1.8,
        hits: [
            ...run(0, 0.08, 0.7, [snare(), snare(), ...[330, 330, 247, 185].map(tom)]),
            ...run(0.5, 0.1, 0.7, [C5, E5, G5].map(marimba)),
            ...run(0.84, 0, 0.35, [C6, E6, G6].map(bell)),
            [0.84, tom(131), 0.6],
            [0.84, cymbal(), 0.5],
        ],
    },
    // A two-note chime, twice.
    timerEnd: {
        seconds: 1.7,
        hits: [0, 0.65].flatMap((start) => run(start, 0.2, 1, [E6, C6].map(bell))),
    },
};

function mix(seconds: number, hits: Hit[]): Int16Array {
    const signal = Float64Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
        const t = index / SAMPLE_RATE;
        const sum = hits.reduce((total, [at, voice, gain]) => (t < at ? total : total + gain * voice(t - at)), 0);
        return sum * Math.min(1, (seconds - t) / FADE_SECONDS);
    });
    const loudest = signal.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
    return Int16Array.from(signal, (value) => Math.round((value / loudest) * PEAK * FULL_SCALE));
}

for (const [name, { seconds, hits }] of Object.entries(SOUNDS)) {
    const file = path.join(__dirname, '../../assets/sounds', `${name}.wav`);
    writeFileSync(file, encodeWav(mix(seconds, hits), SAMPLE_RATE));
}

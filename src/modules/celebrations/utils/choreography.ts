import type { Feat } from '@/src/domain/milestones/celebrations';

/** A movement and a sound of the same name. */
export type Fanfare = 'goal' | 'streak' | 'milestone' | 'tempo' | 'level';

export const FANFARES: Record<Feat['kind'], Fanfare> = {
    goal: 'goal',
    step: 'goal',
    streak: 'streak',
    milestone: 'milestone',
    own: 'milestone',
    challenge: 'milestone',
    tempo: 'tempo',
    mastered: 'tempo',
    best: 'tempo',
    level: 'level',
};

// Each movement is a function of the time `t`, which runs from 0 to 1. They run on the UI thread.

export interface Pose {
    x?: number;
    y?: number;
    /** In degrees. */
    turn?: number;
    scale?: number;
    /** Below 1 it is seen side-on, as a spinning coin is. */
    width?: number;
    opacity?: number;
}

export interface Choreography {
    emblem(t: number): Pose;
    particle: { shape: 'ripple' | 'ember' | 'confetti' | 'beam'; count: number };
    /** `place` runs from 0 to 1 across the particles, and `luck` is scattered over the same range. */
    flight(t: number, place: number, luck: number): Pose;
}

/** How far `t` is through the part from `start` to `end`, slowing towards the end. */
function through(t: number, start: number, end: number): number {
    'worklet';
    return 1 - (1 - Math.min(1, Math.max(0, (t - start) / (end - start)))) ** 2;
}

/** Swings between 1 and -1 so many times, dying away to 0. */
function swing(t: number, times: number): number {
    'worklet';
    return Math.sin(t * times * 2 * Math.PI) * (1 - t);
}

function visibleWhile(progress: number): number {
    'worklet';
    return progress > 0 ? Math.min(1, 3 * (1 - progress)) : 0;
}

export const CHOREOGRAPHIES: Record<Fanfare, Choreography> = {
    // A drum head, struck three times.
    goal: {
        emblem: (t) => {
            'worklet';
            return { scale: 1 + 0.2 * Math.abs(swing(t, 2)) };
        },
        particle: { shape: 'ripple', count: 3 },
        flight: (t, place) => {
            'worklet';
            const out = through(t, place * 0.75, place * 0.75 + 0.5);
            return { scale: 1 + out * 1.1, opacity: out > 0 ? 1 - out : 0 };
        },
    },
    // A flame that flares and gives off embers.
    streak: {
        emblem: (t) => {
            'worklet';
            return { scale: 1 + 0.18 * Math.sin(t * Math.PI), turn: 5 * swing(t, 7) };
        },
        particle: { shape: 'ember', count: 14 },
        flight: (t, place, luck) => {
            'worklet';
            const up = through(t, luck * 0.5, luck * 0.5 + 0.5);
            const x = (place - 0.5) * 56 + 8 * Math.sin(up * 7 + place * 20);
            return { x, y: 10 - up * 70, scale: 1.2 - up * 0.8, opacity: visibleWhile(up) };
        },
    },
    // A medal that spins in under confetti.
    milestone: {
        emblem: (t) => {
            'worklet';
            const spun = through(t, 0, 0.55);
            return { width: Math.abs(Math.cos(spun * 2 * Math.PI)), scale: 1 + 0.3 * Math.sin(spun * Math.PI) };
        },
        particle: { shape: 'confetti', count: 22 },
        flight: (t, place, luck) => {
            'worklet';
            const x = (place - 0.2) * 300 * through(t, 0.1, 1);
            const y = (luck * 150 - 60) * through(t, 0.1, 0.55) + 150 * t ** 3;
            return { x, y, turn: (luck - 0.5) * 1400 * t, opacity: t > 0.1 ? visibleWhile(t) : 0 };
        },
    },
    // A pendulum, with a click flying off each side in turn.
    tempo: {
        emblem: (t) => {
            'worklet';
            return { turn: 26 * swing(t, 3), x: 8 * swing(t, 3) };
        },
        particle: { shape: 'ember', count: 6 },
        flight: (t, place) => {
            'worklet';
            const out = through(t, place * 0.8 + 0.05, place * 0.8 + 0.33);
            const side = Math.round(place * 6) % 2 === 0 ? 1 : -1;
            return { x: side * (20 + out * 34), y: -10 - out * 30, scale: 1.4, opacity: visibleWhile(out) };
        },
    },
    // The badge swells in a wheel of stage lights.
    level: {
        emblem: (t) => {
            'worklet';
            const lifted = through(t, 0, 0.3) - through(t, 0.75, 1);
            return { scale: 1 + 0.3 * lifted };
        },
        particle: { shape: 'beam', count: 16 },
        flight: (t, place) => {
            'worklet';
            const angle = (place + t / 4) * 2 * Math.PI;
            const reach = 64 * through(t, 0.1, 0.4);
            const [x, y] = [reach * Math.sin(angle), -reach * Math.cos(angle)];
            return { x, y, turn: (angle * 180) / Math.PI, opacity: through(t, 0.1, 0.3) - through(t, 0.7, 0.9) };
        },
    },
};

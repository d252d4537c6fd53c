/** The value of a struck instrument, `t` seconds after the stroke. Call it once per sample, in order. */
export type Voice = (t: number) => number;

const sine = (hz: number, t: number) => Math.sin(2 * Math.PI * hz * t);
const decay = (seconds: number, t: number) => Math.exp(-t / seconds);

// Park and Miller's generator, so that every run writes the same bytes.
let seed = 40;
function noise(): number {
    seed = (seed * 48271) % 2147483647;
    return seed / 2 ** 30 - 1;
}

/** Noise without its low end. */
function hiss(): () => number {
    let low = 0;
    return () => {
        const white = noise();
        low += 0.45 * (white - low);
        return white - low;
    };
}

/** A head is tighter, and so higher, just after it is struck. */
export function tom(hz: number): Voice {
    return (t) => {
        const bent = t + 0.02 * (1 - decay(0.035, t));
        const head = sine(hz, bent) * decay(0.11, t) + 0.4 * sine(hz * 1.59, bent) * decay(0.05, t);
        return head + 0.3 * noise() * decay(0.004, t);
    };
}

export function snare(): Voice {
    const wires = hiss();
    return (t) => (0.5 * sine(200, t) + 0.3 * sine(345, t)) * decay(0.03, t) + wires() * decay(0.05, t);
}

export function cymbal(): Voice {
    const wash = hiss();
    return (t) => {
        const ring = [2970, 3860, 4730, 6110].reduce((sum, hz) => sum + sine(hz, t), 0);
        return (wash() + 0.04 * ring) * decay(0.28, t);
    };
}

export function marimba(hz: number): Voice {
    return (t) => sine(hz, t) * decay(0.17, t) + 0.3 * sine(hz * 4, t) * decay(0.035, t);
}

export function bell(hz: number): Voice {
    return (t) =>
        sine(hz, t) * decay(0.3, t) +
        0.3 * sine(hz * 2.76, t) * decay(0.12, t) +
        0.08 * sine(hz * 5.4, t) * decay(0.04, t);
}

export function block(hz: number): Voice {
    return (t) => sine(hz, t) * decay(0.028, t) + 0.45 * sine(hz * 2.3, t) * decay(0.01, t);
}

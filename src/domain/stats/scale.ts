/** The values at a chart's rules: `sections` steps of `step`, upwards from `floor`. */
export interface Scale {
    floor: number;
    step: number;
    sections: number;
}

const MOST_SECTIONS = 4;

/** The finest scale from `low` to `high` whose steps are 1, 2 or 5 times a power of ten. */
export function roundScale(low: number, high: number): Scale {
    for (let index = 0; ; index++) {
        const step = [1, 2, 5][index % 3] * 10 ** Math.floor(index / 3);
        const first = Math.floor(low / step);
        const sections = Math.max(1, Math.ceil(high / step) - first);
        if (!(sections > MOST_SECTIONS)) return { floor: first * step, step, sections };
    }
}

/** Like `roundScale` from zero, in steps that read well as a duration: minutes up to an hour, then hours. */
export function minutesScale(high: number): Scale {
    const step = [5, 10, 15].find((minutes) => high <= minutes * MOST_SECTIONS);
    if (step) return { floor: 0, step, sections: Math.max(1, Math.ceil(high / step)) };
    const hours = roundScale(0, high / 60);
    return { ...hours, step: hours.step * 60 };
}

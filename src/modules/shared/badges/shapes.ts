import type { MilestoneType } from '@/src/domain/milestones/derive';

import type { Metal } from './metals';

// Everything is drawn around the origin, in a square 100 wide.

/** A filled path or, with `line`, a stroke of that width. */
export interface Shape {
    d: string;
    paint: keyof Metal;
    line?: number;
}

function polar(radius: number, turn: number, x = 0, y = 0): string {
    const angle = turn * 2 * Math.PI;
    return `${(x + radius * Math.sin(angle)).toFixed(1)} ${(y - radius * Math.cos(angle)).toFixed(1)}`;
}

/** A polygon whose corners take each of `radii` in turn. */
function polygon(corners: number, radii: number[], { twist = 0, x = 0, y = 0 } = {}): string {
    const points = Array.from({ length: corners }, (_, i) => polar(radii[i % radii.length], i / corners + twist, x, y));
    return `M${points.join('L')}Z`;
}

const disc = (x: number, y: number, r: number): string =>
    `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

const star = (x: number, y: number, r: number): string => polygon(10, [r, r / 2], { x, y });

const glint = (x: number, y: number, r: number): string =>
    `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;

/** Each type has its own outline, so that they differ without colour. */
export const OUTLINES: Record<MilestoneType, string> = {
    streak: 'M0-37Q14-30 31-30V2Q31 26 0 39Q-31 26-31 2V-30Q-14-30 0-37Z',
    totalMinutes: disc(0, 0, 35.5),
    goalDays: polygon(8, [37], { twist: 1 / 16 }),
    tempoUnlocked: polygon(6, [38]),
    levelUp: polygon(24, [38, 33.5]),
};

const FLAME = 'M1-24C2-16 11-13 11-4A11 10.5 0 0 1-11-4C-11-9-8.5-11-6.5-14C-5.5-11-4.5-10-3.5-9C-5-15-3-21 1-24Z';

export const MOTIFS: Record<MilestoneType, Shape[]> = {
    // A snare on fire.
    streak: [
        { d: 'M-16 6V16A16 5 0 0 0 16 16V6A16 5 0 0 0-16 6Z', paint: 'light' },
        { d: 'M-13.5 6A13.5 3.2 0 0 0 13.5 6A13.5 3.2 0 0 0-13.5 6Z', paint: 'deep' },
        { d: 'M-11 12.5V16.5M-3.8 14V18M3.8 14V18M11 12.5V16.5', paint: 'deep', line: 1.7 },
        { d: FLAME, paint: 'deep', line: 3 },
        { d: FLAME, paint: 'bright' },
        { d: 'M.5-7.5C2-4.5 5-3.5 5 0A5 4.5 0 0 1-5 0C-5-3-1-3.5 .5-7.5Z', paint: 'mid' },
    ],
    // A field drum and its sticks.
    totalMinutes: [
        { d: 'M-19-3V13A19 7 0 0 0 19 13V-3A19 7 0 0 0-19-3Z', paint: 'bright' },
        { d: 'M-16.3-3A16.3 4.8 0 0 0 16.3-3A16.3 4.8 0 0 0-16.3-3Z', paint: 'deep' },
        { d: 'M-19 0A19 6.5 0 0 0 19 0M-19 10A19 7 0 0 0 19 10', paint: 'deep', line: 1.2 },
        { d: 'M-17 3-12 15-6 6.5 0 17 6 6.5 12 15 17 3', paint: 'face', line: 1.4 },
        { d: 'M-16-19-5-6M16-19 5-6', paint: 'deep', line: 5.5 },
        { d: 'M-16-19-4-5M16-19 4-5', paint: 'light', line: 2.6 },
        { d: disc(-3.5, -4.3, 2.1) + disc(3.5, -4.3, 2.1), paint: 'light' },
    ],
    // A stick landing in the middle of a practice pad.
    goalDays: [
        { d: disc(-1, 1, 17.5), paint: 'bright', line: 3.6 },
        { d: disc(-1, 1, 10), paint: 'light', line: 3.2 },
        { d: 'M3-3 17-17', paint: 'face', line: 8 },
        { d: 'M-1.8.2 16.2-18.8A1.8 1.8 0 0 1 18.8-16.2L-.2 1.8Z', paint: 'bright' },
        { d: disc(-1, 1, 3.8), paint: 'bright' },
    ],
    tempoUnlocked: [
        { d: 'M-4.5-20H4.5L15 17H-15Z', paint: 'bright' },
        { d: 'M-4.5-20H4.5L15 17H-15Z', paint: 'bright', line: 3 },
        { d: 'M-2.8-17H2.8L9.5 7H-9.5Z', paint: 'deep' },
        { d: 'M2 4 15-15', paint: 'deep', line: 5.4 },
        { d: 'M0 7 15.5-15.5', paint: 'light', line: 2.4 },
        { d: disc(11.5, -9.7, 3.5), paint: 'light' },
        { d: 'M-6 12.5H6', paint: 'deep', line: 1.8 },
    ],
    // The whole kit.
    levelUp: [
        { d: 'M-17-9V15M17-12V15M-7 14-10 18M7 14 10 18', paint: 'light', line: 1.6 },
        { d: 'M-23-8Q-18-13.5-11-10.5ZM23-11Q18-16.5 11-13.5Z', paint: 'light', line: 1.8 },
        { d: 'M-10.5-13.5-2.5-15-1.5-8.5-9.5-7ZM10.5-13.5 2.5-15 1.5-8.5 9.5-7Z', paint: 'bright' },
        { d: disc(0, 6, 12), paint: 'bright' },
        { d: disc(0, 6, 9.5), paint: 'deep' },
        { d: star(0, 6.3, 6.8), paint: 'light' },
    ],
};

interface Ornament extends Shape {
    fromRank: number;
}

/** What the higher tiers add behind the badge. */
export const BACK_ORNAMENTS: Ornament[] = [
    { fromRank: 8, d: disc(0, 0, 48.5), paint: 'dark', line: 1 },
    { fromRank: 7, d: disc(0, 0, 44.5), paint: 'dark', line: 2.5 },
    {
        fromRank: 5,
        d: 'M-28-17-49-21Q-49-11-41-7L-48-7Q-46 2-39 4L-44 6Q-40 14-28 15ZM28-17 49-21Q49-11 41-7L48-7Q46 2 39 4L44 6Q40 14 28 15Z',
        paint: 'mid',
    },
    { fromRank: 2, d: 'M-37 40 34-37M37 40-34-37', paint: 'mid', line: 4 },
    { fromRank: 2, d: disc(35.5, -38.5, 3.4) + disc(-35.5, -38.5, 3.4), paint: 'mid' },
];

export const FRONT_ORNAMENTS: Ornament[] = [
    { fromRank: 4, d: star(-15, -35, 6.5) + star(15, -35, 6.5), paint: 'dark', line: 2.5 },
    { fromRank: 4, d: star(-15, -35, 6.5) + star(15, -35, 6.5), paint: 'light' },
    { fromRank: 3, d: star(0, -38, 9), paint: 'dark', line: 2.5 },
    { fromRank: 3, d: star(0, -38, 9), paint: 'light' },
    { fromRank: 6, d: glint(-30, -18, 8) + glint(31, 10, 6), paint: 'bright' },
];

export const RIBBON: Shape[] = [
    { d: 'M-36 28H36L31 35.5 36 43H-36L-31 35.5Z', paint: 'dark' },
    { d: 'M-24 24H24V40H-24Z', paint: 'dark', line: 4 },
    { d: 'M-24 24H24V40H-24Z', paint: 'light', line: 1.5 },
    { d: 'M-24 24H24V40H-24Z', paint: 'light' },
];

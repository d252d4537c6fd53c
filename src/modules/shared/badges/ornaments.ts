import { disc, glint, type Shape, star } from './shapes';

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

import type { OwnBadge } from '@/src/domain/contract/ownMilestones';
import type { MilestoneType } from '@/src/domain/milestones/series';

import { disc, polar, polygon, type Shape, star } from './shapes';

/** Each type has its own outline, so that they differ without colour. */
export const OUTLINES: Record<MilestoneType, string> = {
    streak: 'M0-37Q14-30 31-30V2Q31 26 0 39Q-31 26-31 2V-30Q-14-30 0-37Z',
    totalMinutes: disc(0, 0, 35.5),
    goalDays: polygon(8, [37], { twist: 1 / 16 }),
    tempoUnlocked: polygon(6, [38]),
    levelUp: polygon(24, [38, 33.5]),
    practiceDays: 'M-21-32H21Q32-32 32-21V22Q32 33 21 33H-21Q-32 33-32 22V-21Q-32-32-21-32Z',
    // A side for each day of the week.
    weekStreak: polygon(7, [38]),
    // An arch.
    pieceMinutes: 'M-31 20V-5A31 31 0 0 1 31-5V20Q31 33 18 33H-18Q-31 33-31 20Z',
    pieceTempo: 'M0-40Q27-27 40 0Q27 27 0 38Q-27 27-40 0Q-27-27 0-40Z',
};

/** A rosette, for the drummer's own milestones. */
export const OWN_OUTLINE = `M${polar(33, 0.05)}${Array.from({ length: 10 }, (_, i) => `A13 13 0 0 1 ${polar(33, 0.15 + i / 10)}`).join('')}Z`;

/** A small step is a plain coin. */
export const STEP_OUTLINE = disc(0, 0, 33);

const NOTES: Shape[] = [
    { d: 'M-7 11V-14L15-18V7', paint: 'bright', line: 3 },
    { d: 'M-7-15 15-19V-12L-7-8Z', paint: 'bright' },
    { d: disc(-12, 11.5, 6.4) + disc(10, 7.5, 6.4), paint: 'light' },
];

const JINGLES = Array.from({ length: 7 }, (_, i) => `M${polar(16, i / 7)}h0`).join('');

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
    // A calendar, with a note on its page.
    practiceDays: [
        { d: 'M-16-14H16V16H-16Z', paint: 'bright', line: 4 },
        { d: 'M-16-14H16V16H-16Z', paint: 'bright' },
        { d: 'M-18-7H18', paint: 'deep', line: 1.8 },
        { d: 'M-9-19V-13M9-19V-13', paint: 'deep', line: 5.5 },
        { d: 'M-9-19V-13M9-19V-13', paint: 'light', line: 2.8 },
        { d: 'M1.2 10.5V-2.5Q2.5 1.5 7 2.5', paint: 'face', line: 2.2 },
        { d: disc(-2, 10.5, 4.2), paint: 'face' },
    ],
    // A tambourine with seven jingles, ticked.
    weekStreak: [
        { d: disc(0, 0, 16), paint: 'bright', line: 3.4 },
        { d: JINGLES, paint: 'deep', line: 10.5 },
        { d: JINGLES, paint: 'light', line: 7.5 },
        { d: 'M-6 .5-1.8 4.8 6-4.2', paint: 'bright', line: 3.4 },
    ],
    // A sheet of music and a clock.
    pieceMinutes: [
        { d: 'M-15-19H5L12-12V16H-15Z', paint: 'bright', line: 2.5 },
        { d: 'M-15-19H5L12-12V16H-15Z', paint: 'bright' },
        { d: 'M-6.5 1.5V-11L3-13V-1', paint: 'face', line: 1.9 },
        { d: disc(-8.8, 1.8, 3.2) + disc(0.7, -0.6, 3.2), paint: 'face' },
        { d: disc(11, 11, 10.5), paint: 'deep' },
        { d: disc(11, 11, 8.5), paint: 'light' },
        { d: 'M11 6V11L14.5 13', paint: 'deep', line: 1.9 },
    ],
    // A dial, with a stick for its needle.
    pieceTempo: [
        { d: 'M-17 12A20 20 0 1 1 17 12', paint: 'bright', line: 3.6 },
        { d: 'M-14 2H-11.5M-10-8.5-8.2-6.7M0-12.5V-10M14 2H11.5', paint: 'light', line: 2 },
        { d: 'M0 4 14-13', paint: 'face', line: 7 },
        { d: 'M-2.2 2.2 13.6-14.2 15.2-12.8 2.2 5.8Z', paint: 'light' },
        { d: disc(14.6, -13.7, 2.4) + disc(0, 4, 4.6), paint: 'light' },
    ],
};

export const OWN_MOTIFS: Record<OwnBadge, Shape[]> = {
    star: [
        { d: star(0, 1, 20), paint: 'bright', line: 3 },
        { d: star(0, 1, 20), paint: 'bright' },
        { d: star(0, 1, 9), paint: 'mid' },
    ],
    // A microphone.
    gig: [
        { d: 'M0-13V-1', paint: 'bright', line: 15 },
        { d: 'M-7.5-11H-2M-7.5-6.5H-2M-7.5-2H-2M2-11H7.5M2-6.5H7.5M2-2H7.5', paint: 'face', line: 1.5 },
        { d: 'M-12.5-2A12.5 13 0 0 0 12.5-2M0 11.5V19M-8 19H8', paint: 'light', line: 3 },
    ],
    // A certificate with its seal.
    exam: [
        { d: 'M-18-14H18V11H-18Z', paint: 'bright', line: 3 },
        { d: 'M-18-14H18V11H-18Z', paint: 'bright' },
        { d: 'M-12-8H12M-12-2.5H1M-12 3H-3', paint: 'face', line: 2 },
        { d: 'M5 11 3.5 21 9 18 14.5 21 13 11Z', paint: 'light' },
        { d: disc(9, 7, 7.5), paint: 'face' },
        { d: disc(9, 7, 5.3), paint: 'light' },
    ],
    trophy: [
        { d: 'M-11-13H-18Q-18-1-8 0M11-13H18Q18-1 8 0M0 6V15', paint: 'light', line: 3 },
        { d: 'M-12-18H12V-6A12 13 0 0 1-12-6Z', paint: 'bright' },
        { d: 'M-8 17H8', paint: 'bright', line: 5 },
        { d: star(0, -7, 6.5), paint: 'face' },
    ],
    song: NOTES,
    kit: MOTIFS.levelUp,
    // A record.
    recording: [
        { d: disc(0, 0, 20), paint: 'bright' },
        { d: disc(0, 0, 17.5), paint: 'deep' },
        { d: 'M-12.5-3A13 13 0 0 1-3-12.5M12.5 3A13 13 0 0 1 3 12.5', paint: 'mid', line: 1.6 },
        { d: disc(0, 0, 7), paint: 'light' },
        { d: disc(0, 0, 1.8), paint: 'deep' },
    ],
    // A heart and its beat.
    heart: [
        { d: 'M0 19C-30-1-17-25 0-10C17-25 30-1 0 19Z', paint: 'bright' },
        { d: 'M-13 0H-6L-3-5 2 7 5 0H13', paint: 'face', line: 2.2 },
    ],
};

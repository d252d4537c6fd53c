import * as z from 'zod';

import type { DateKey } from '../dates/calendar';
import { isYoungDrummer, type Profile } from '../profile/profile';

export const BOARD_NAMES = ['yearly', 'allTime', 'worldwide'] as const;
export const BOARD_SIZE = 50;
/** The worldwide board counts no earlier day, so that an import wins nothing. */
export const DAYS_BEFORE_SIGN_UP = 30;

/** The 403 to someone who may not be on a board, and so may not view it. */
export const NOT_ON_BOARD = 'not_on_board';

export const AGE_GROUPS = [
    { id: '0-12', oldest: 12 },
    { id: '13-16', oldest: 16 },
    { id: '17-25', oldest: 25 },
    { id: '26-40', oldest: 40 },
    { id: '41+', oldest: null },
] as const;

export type BoardName = (typeof BOARD_NAMES)[number];
export type AgeGroup = (typeof AGE_GROUPS)[number];

const placeSchema = z.object({ rank: z.int(), firstName: z.string(), value: z.int(), isMe: z.boolean() });

export const boardSchema = z.object({
    /** The top 50. Ties share a rank. */
    rows: z.array(placeSchema),
    /** Null until the viewer has a point or a practice day. */
    me: placeSchema.nullable(),
    /** On the yearly board. */
    year: z.int().optional(),
    /** On the worldwide board. */
    ageGroup: z.enum(AGE_GROUPS.map(({ id }) => id)).optional(),
});

export type BoardPlace = z.output<typeof placeSchema>;
export type Board = z.output<typeof boardSchema>;

export function ageGroupOf(age: number): AgeGroup {
    return AGE_GROUPS.find(({ oldest }) => oldest !== null && age <= oldest) ?? AGE_GROUPS[AGE_GROUPS.length - 1];
}

/** Someone may have typed their full name. Strangers see its first word only. */
export function boardFirstName(firstName: string): string {
    return firstName.split(/\s/, 1)[0];
}

/** Only those who may be on a board can view it. Past 16, that leaves the all-time board of the two for points. */
export function canViewBoard(
    board: BoardName,
    profile: Pick<Profile, 'birthYear' | 'drumPointsEnabled' | 'worldwideOptIn'>,
    today: DateKey,
): boolean {
    if (board === 'worldwide') return profile.worldwideOptIn;
    return profile.drumPointsEnabled && (board === 'allTime' || isYoungDrummer(today, profile.birthYear));
}

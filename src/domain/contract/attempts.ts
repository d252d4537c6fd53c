import * as z from 'zod';

import { findExercise } from '../catalogue';
import { MAX_ENTRY_MINUTES } from './entries';
import { dateUpTo, idField, instantField, wholeNumber } from './fields';
import { latestToday } from '../dates/calendar';

export const RATINGS = ['hard', 'ok', 'easy'] as const;
export const MAX_ATTEMPT_SECONDS = MAX_ENTRY_MINUTES * 60;

/** One run of the metronome. An attempt never changes once it is recorded. */
export const attemptSchema = z
    .object({
        id: idField,
        exerciseId: z.string().refine((id) => findExercise(id) !== undefined, 'There is no such exercise.'),
        bpm: z.int('Give the tempo as a whole number.'),
        /** Null when "How did it feel?" was skipped. */
        rating: z.enum(RATINGS, 'The rating is hard, ok or easy.').nullable().default(null),
        seconds: wholeNumber(1, MAX_ATTEMPT_SECONDS, `An attempt lasts from 1 to ${MAX_ATTEMPT_SECONDS} seconds.`),
        /** When the run started. */
        at: instantField,
        /** The local date on which the run started. Without it, the server uses the profile's zone. */
        date: dateUpTo(() => latestToday(Date.now())).optional(),
        /** It came from an export. It counts for the ladder, and earns no Drum Points. */
        restored: z.literal(true).optional(),
        updatedAt: instantField.optional(),
    })
    .refine(({ exerciseId, bpm }) => findExercise(exerciseId)?.ladder.includes(bpm) ?? true, {
        path: ['bpm'],
        message: 'This tempo is not on the ladder of the exercise.',
    });

type SentAttempt = z.output<typeof attemptSchema>;

export type Attempt = SentAttempt & Required<Pick<SentAttempt, 'date' | 'updatedAt'>>;
export type Rating = (typeof RATINGS)[number];

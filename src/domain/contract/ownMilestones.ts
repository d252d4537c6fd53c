import * as z from 'zod';

import { dateUpTo, idField, itemIdField, requiredText } from './fields';
import { versionShape } from './rows';
import { type DateKey, latestToday } from '../dates/calendar';

export const MAX_OWN_MILESTONES = 2000;
export const MAX_OWN_MILESTONE_TITLE_LENGTH = 80;

export const OWN_BADGES = ['star', 'gig', 'exam', 'trophy', 'song', 'kit', 'recording', 'heart'] as const;

export type OwnBadge = (typeof OWN_BADGES)[number];

/** A milestone that the user names, such as a first gig. */
export const ownMilestoneSchema = z.object({
    id: idField,
    title: requiredText(MAX_OWN_MILESTONE_TITLE_LENGTH, 'Enter a title.'),
    date: dateUpTo(() => latestToday(Date.now())),
    // Any name passes, so that a newer app's badges can sync through an older server.
    badge: z
        .string()
        .regex(/^\w{1,32}$/, 'This is not the name of a badge.')
        .default('star'),
    /** A piece or a catalogue exercise. */
    exerciseId: itemIdField.nullable().default(null),
    ...versionShape,
});

export type OwnMilestone = z.output<typeof ownMilestoneSchema>;

/** The part of an own milestone that its owner chooses. */
export type OwnMilestoneContent = Pick<OwnMilestone, 'title' | 'date' | 'badge' | 'exerciseId'>;

/** The form refuses a day that has not come on this device. */
export function ownMilestoneFormSchema(today: DateKey): z.ZodType<OwnMilestoneContent, OwnMilestoneContent> {
    const { title, badge, exerciseId } = ownMilestoneSchema.shape;
    return z.object({ title, date: dateUpTo(() => today), badge: badge.unwrap(), exerciseId: exerciseId.unwrap() });
}

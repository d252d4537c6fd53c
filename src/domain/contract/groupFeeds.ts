import * as z from 'zod';

import { instantField, requiredText, typedNumber } from './fields';
import { onceId } from './groups';

export const FEED_PAGE_SIZE = 30;
export const MAX_POST_LENGTH = 1000;
export const MAX_TITLE_LENGTH = 100;
export const MAX_GROUP_EVENTS = 2000;
export const MAX_GROUP_POSTS = 5000;
export const MAX_GROUP_AWARDS = 5000;
/** For each member of a group, so that one cannot use up the others' cheers. */
export const MAX_MEMBER_CHEERS = 5000;
export const CHEER_PRESETS = ['greatJob', 'keepGoing', 'onFire', 'respect', 'tempoBoss'] as const;

/** Newest first. `next` is the `before` that fetches the following page, or null on the last. */
export interface FeedPage<Item> {
    items: Item[];
    next: number | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<FeedPage<Item>> {
    return z.object({ items: z.array(item), next: z.int().nullable() });
}

export const feedQuerySchema = z.object({ before: typedNumber(instantField).optional() });

const titleField = requiredText(MAX_TITLE_LENGTH, 'Enter a title.');
const presetField = z.enum(CHEER_PRESETS, 'Choose one of the cheers.');

export const newPostSchema = z.object({ id: onceId, text: requiredText(MAX_POST_LENGTH, 'Write something to post.') });
export const newAwardSchema = z.object({ id: onceId, userId: z.guid('Choose a student.'), title: titleField });
export const newCheerSchema = z.object({ id: onceId, presetId: presetField });

export const newEventSchema = z
    .object({ id: onceId, title: titleField, startsAt: instantField, endsAt: instantField.nullable().default(null) })
    .refine(({ startsAt, endsAt }) => endsAt === null || endsAt >= startsAt, {
        path: ['endsAt'],
        message: 'An event cannot end before it starts.',
    });

/** Events that touch the time from `from` up to, but not including, `to`. */
export const eventQuerySchema = z.object({
    from: typedNumber(instantField).optional(),
    to: typedNumber(instantField).optional(),
});

/** `firstName` is that of the member whom the item names. */
const feedItemSchema = z.object({ id: z.string(), groupId: z.string(), firstName: z.string(), at: z.int() });

export const postSchema = feedItemSchema.extend({ authorId: z.string(), text: z.string() });
/** An entry in the Hall of Fame. */
export const awardSchema = feedItemSchema.extend({ userId: z.string(), title: z.string() });
export const cheerSchema = feedItemSchema.extend({ senderId: z.string(), presetId: presetField });

export const eventSchema = z.object({
    id: z.string(),
    groupId: z.string(),
    title: z.string(),
    startsAt: z.int(),
    endsAt: z.int().nullable(),
});

export const eventListSchema = z.object({ events: z.array(eventSchema) });

export type CheerPreset = (typeof CHEER_PRESETS)[number];
export type NewPost = z.output<typeof newPostSchema>;
export type NewAward = z.output<typeof newAwardSchema>;
export type NewCheer = z.output<typeof newCheerSchema>;
export type NewEvent = z.output<typeof newEventSchema>;
export type Post = z.output<typeof postSchema>;
export type Award = z.output<typeof awardSchema>;
export type Cheer = z.output<typeof cheerSchema>;
export type GroupEvent = z.output<typeof eventSchema>;

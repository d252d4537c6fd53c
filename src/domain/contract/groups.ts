import * as z from 'zod';

import { idField, requiredText } from './fields';

/** Capitals and digits, without 0, O, 1 and I. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 6;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_GROUP_MEMBERS = 500;
export const MAX_GROUPS_PER_USER = 100;
export const ROLES = ['teacher', 'student'] as const;

/** The 404s of `POST /groups/join`, and of any call on a group that the user is not in. */
export const CODE_NOT_FOUND = 'code_not_found';
export const GROUP_NOT_FOUND = 'group_not_found';

/** Chosen by the client, so that a double tap or a retry adds one item. */
export const onceId = idField.optional();

export function tidyCode(typed: string): string {
    return typed.replace(/\s/g, '').toUpperCase();
}

/** ZZZZZZ is kept free, as a code that is certain to be unknown. */
export function isIssuableCode(code: string): boolean {
    return code.length === CODE_LENGTH && code !== 'ZZZZZZ' && [...code].every((sign) => CODE_ALPHABET.includes(sign));
}

export const newGroupSchema = z.object({
    id: onceId,
    name: requiredText(MAX_GROUP_NAME_LENGTH, 'Enter a name for the group.'),
});

export const joinSchema = z.object({ code: requiredText(32, 'Enter the invite code.') });

export const removalQuerySchema = z.object({ newCode: z.stringbool('Give true or false.').optional() });

export const groupSchema = z.object({
    id: z.string(),
    name: z.string(),
    teacherId: z.string(),
    /** The teacher's first name. */
    teacherName: z.string().optional(),
    /** Only the teacher is given it. */
    inviteCode: z.string().optional(),
    createdAt: z.int(),
    /** The viewer's role. */
    role: z.enum(ROLES),
    /** The teacher included. */
    memberCount: z.int(),
});

/** All that members see of each other. The figures are as of the member's own today. */
export const memberSchema = z.object({
    userId: z.string(),
    firstName: z.string(),
    role: z.enum(ROLES),
    /** Students are numbered as they join, from 1, which tells apart two who share a name. */
    number: z.int().optional(),
    streak: z.int(),
    minutesLast7Days: z.int(),
});

export const groupListSchema = z.object({ groups: z.array(groupSchema) });
export const groupDetailSchema = groupSchema.extend({
    members: z.array(memberSchema),
    /** For the teacher: the students who lack a challenge that the whole group is doing. */
    lateJoinerIds: z.array(z.string()).optional(),
});

export type Role = (typeof ROLES)[number];
export type NewGroup = z.output<typeof newGroupSchema>;
export type Group = z.output<typeof groupSchema>;
export type Member = z.output<typeof memberSchema>;
export type GroupDetail = z.output<typeof groupDetailSchema>;

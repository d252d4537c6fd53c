import * as z from 'zod';

import { yearOf } from '@/src/domain/dates/calendar';
import { summarizeStreaks } from '@/src/domain/log/streaks';
import { onboardingSchema, profileChangeSchema, profileSchema } from '@/src/domain/profile/profile';
import { pointsTotals, pointsTotalsSchema } from '@/src/domain/trainer/points';

import { completeOnboarding, editProfile } from './changes';
import type { Api, Context } from '../../context';
import { notFound } from '../../http/refusal';
import { changeUser } from '../derived/changeUser';
import { readUserWithTotals } from '../users/queries';
import { localDate } from '../users/zones';

const fullProfileSchema = profileSchema.extend({
    summary: z.object({ current: z.int(), longest: z.int(), daysThisYear: z.int(), practiceDaysTotal: z.int() }),
    points: pointsTotalsSchema,
});

export function profileRoutes(api: Api, context: Context): void {
    const response = { 200: profileSchema };

    api.put(
        '/profile',
        { schema: { summary: 'Complete onboarding', body: onboardingSchema, response } },
        async ({ userId, body }) =>
            (await changeUser(context, userId, (change) => completeOnboarding(change, body))).result,
    );

    api.patch(
        '/profile',
        { schema: { summary: 'Change settings, field by field', body: profileChangeSchema, response } },
        async ({ userId, body }) => (await changeUser(context, userId, (change) => editProfile(change, body))).result,
    );

    api.get(
        '/profile',
        {
            schema: {
                summary: 'The profile, with streaks and points as of today',
                response: { 200: fullProfileSchema },
            },
        },
        async ({ userId }) => {
            const { profile, totals, points } = await readUserWithTotals(context.db, userId);
            if (!profile) throw notFound('Finish setting up your profile first.', 'onboarding_needed');
            const today = localDate(profile, context.now());
            return {
                ...profile,
                summary: summarizeStreaks(totals, today),
                points: pointsTotals(points, yearOf(today)),
            };
        },
    );
}

import * as z from 'zod';

import type { SyncReply, SyncRequest } from '@/src/domain/contract/sync';
import { type Onboarding, type Profile, type ProfileChange, profileSchema } from '@/src/domain/profile/profile';

import type { Call } from './transport';

// A reply can hold ten years of rows, so it is recognised and not checked row by row.
const envelope = z.object({ since: z.number(), epoch: z.string(), serverTime: z.number() });
const syncReply = z.custom<SyncReply>((reply) => envelope.safeParse(reply).success);

export const syncCalls = {
    onboard: (body: Onboarding): Call<Profile> => ({ method: 'PUT', path: '/profile', body, reply: profileSchema }),
    changeProfile: (body: ProfileChange): Call<Profile> => ({
        method: 'PATCH',
        path: '/profile',
        body,
        reply: profileSchema,
    }),
    sync: (body: SyncRequest): Call<SyncReply> => ({
        method: 'POST',
        path: '/sync',
        body,
        reply: syncReply,
    }),
};

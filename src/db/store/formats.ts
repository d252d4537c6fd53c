import { profileSchema } from '@/src/domain/profile/profile';

import type { StoredState, StoreLayout } from './persistence/rows';
import { keepOnlyTouchedFields } from '../log/draftsFormat1';

/** A released step never changes. Add a new one at the end. */
export const MIGRATIONS: StoreLayout['migrations'] = [
    // Format 2 has more tables, and its cursor names the kinds that it covers.
    // Its drafts hold only what was touched.
    // It remembers withdrawn milestones instead of held ones, and has yet to count those of the new types.
    ({ cursor, ...state }: StoredState): StoredState => ({
        ...keepOnlyTouchedFields(state),
        celebrated: { withdrawn: {}, gainedByUpdate: cursor ? null : 0, lookBackSeen: '' },
        ...(cursor ? { cursor: { ...cursor, kinds: ['attempts', 'challenges', 'entries'], backfill: {} } } : {}),
    }),
];

/** Gives a stored profile the settings that were added since, with their defaults. */
export function parseStored(state: StoredState): StoredState {
    const profile = state.profile as { confirmed?: unknown } | undefined;
    if (!profile?.confirmed) return state;
    return { ...state, profile: { ...profile, confirmed: profileSchema.parse(profile.confirmed) } };
}

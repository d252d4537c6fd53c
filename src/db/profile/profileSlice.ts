import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Profile, profileAsChanges, type ProfileChange } from '@/src/domain/profile/profile';
import type { PointsTotals } from '@/src/domain/trainer/points';

import { resendRequested, signedIn, signedOutKeepingUnsent, syncReplied } from '../sync/events';

export interface ProfileState {
    /** As the server last gave it; null before onboarding. */
    confirmed: Profile | null;
    pending: ProfileChange[];
    points: PointsTotals | null;
}

const initialState: ProfileState = { confirmed: null, pending: [], points: null };

/** Keeps the old object when nothing changed, so that a poll redraws and rewrites nothing. */
function fresher<Value>(current: Value, incoming: Value): Value {
    return JSON.stringify(current) === JSON.stringify(incoming) ? current : incoming;
}

const slice = createSlice({
    name: 'profile',
    initialState,
    reducers: {
        onboarded(state, { payload }: PayloadAction<Profile>) {
            state.confirmed = payload;
        },
        changeMade(state, { payload }: PayloadAction<ProfileChange>) {
            state.pending.push(payload);
        },
        changeAnswered(state, { payload }: PayloadAction<{ updatedAt: number; profile?: Profile }>) {
            const index = state.pending.findIndex(({ updatedAt }) => updatedAt === payload.updatedAt);
            if (index >= 0) state.pending.splice(index, 1);
            state.confirmed = payload.profile ?? state.confirmed;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(signedIn, (state, { payload }) => {
                state.confirmed ??= payload.profile;
            })
            .addCase(syncReplied, (state, { payload: { reply } }) => {
                // A reply without a profile may have been on its way while onboarding finished.
                if (reply.profile || reply.resend) state.confirmed = fresher(state.confirmed, reply.profile);
                if (!state.confirmed) state.pending = [];
                state.points = fresher(state.points, reply.points);
            })
            .addCase(resendRequested, (state) => {
                if (state.confirmed) state.pending.unshift(...profileAsChanges(state.confirmed));
            })
            .addCase(signedOutKeepingUnsent, ({ pending }) => ({ ...initialState, pending })),
});

export const profileReducer = slice.reducer;
export const { onboarded, changeMade, changeAnswered } = slice.actions;

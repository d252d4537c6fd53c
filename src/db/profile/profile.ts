import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isRefusal } from '@/src/api/errors';
import { syncCalls } from '@/src/api/syncCalls';
import {
    applyProfileChange,
    type Onboarding,
    type Profile,
    type ProfileChange,
    type ProfileSettings,
    profileAsChanges,
} from '@/src/domain/profile/profile';
import type { PointsTotals } from '@/src/domain/trainer/points';

import { selectMinutesToday } from '../log/logIndex';
import type { AccountState, AccountThunk } from '../store/accountState';
import { commit, stampAfter } from '../store/commit';
import { accountSelector } from '../store/selectors';
import { selectToday } from '../store/status';
import { resendRequested, signedIn, signedOutKeepingUnsent, syncReplied } from '../sync/events';

interface ProfileState {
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
        onboarded: (state, { payload }: PayloadAction<Profile>) => void (state.confirmed = payload),
        changeMade: (state, { payload }: PayloadAction<ProfileChange>) => void state.pending.push(payload),
        changeAnswered(state, { payload }: PayloadAction<{ updatedAt: number; profile?: Profile }>) {
            const index = state.pending.findIndex(({ updatedAt }) => updatedAt === payload.updatedAt);
            if (index >= 0) state.pending.splice(index, 1);
            state.confirmed = payload.profile ?? state.confirmed;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(signedIn, (state, { payload }) => void (state.confirmed ??= payload.profile))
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
export const { changeAnswered } = slice.actions;

/** The profile with this device's unsent changes applied, or null before onboarding. */
export const selectProfileIfAny = accountSelector(
    [(state: AccountState) => state.profile.confirmed, (state: AccountState) => state.profile.pending, selectToday],
    (confirmed, pending, date) =>
        confirmed &&
        pending.reduce((profile, change) => applyProfileChange(profile, change, { date, minutes: 0 }), confirmed),
);

/** For the screens behind onboarding. */
export function selectProfile(state: AccountState): Profile {
    const profile = selectProfileIfAny(state);
    if (!profile) throw new Error('Onboarding has not finished.');
    return profile;
}

export function changeSettings(settings: Partial<ProfileSettings>): AccountThunk<Promise<void>> {
    return (dispatch, getState) => {
        const state = getState();
        const updatedAt = dispatch(stampAfter(Math.max(0, ...Object.values(selectProfile(state).stamps))));
        const goalDay = settings.dailyGoalMin
            ? { date: selectToday(state), minutes: selectMinutesToday(state) }
            : undefined;
        return dispatch(commit(slice.actions.changeMade({ ...settings, goalDay, updatedAt })));
    };
}

/** Needs a connection. */
export function completeOnboarding(answers: Omit<Onboarding, 'timeZone'>): AccountThunk<Promise<void>> {
    return async (dispatch, _getState, { call, timeZone }) => {
        const profile = await call(syncCalls.onboard({ ...answers, timeZone: timeZone() })).catch((error) => {
            // The user cannot fix a zone that the server has never heard of.
            if (!isRefusal(error, 422) || error.field !== 'timeZone') throw error;
            return call(syncCalls.onboard({ ...answers, timeZone: 'UTC' }));
        });
        await dispatch(commit(slice.actions.onboarded(profile)));
    };
}

import { isRefusal } from '@/src/api/errors';
import { syncCalls } from '@/src/api/syncCalls';
import { type DateKey, toDay } from '@/src/domain/dates/calendar';
import { minutesOn } from '@/src/domain/log/dayTotals';
import {
    applyProfileChange,
    type Onboarding,
    type Profile,
    type ProfileChange,
    type ProfileSettings,
    settingStamps,
} from '@/src/domain/profile/profile';

import { changeMade, onboarded } from './profileSlice';
import { selectTotals } from '../log/logIndex';
import type { AccountState, AccountThunk } from '../store/accountState';
import { commit, stampAfter } from '../store/commit';
import { accountSelector } from '../store/selectors';
import { selectToday } from '../store/status';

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

/** A daily goal applies from `goalDate`, which is today unless the device's clock is wrong. */
export function changeSettings(
    settings: Omit<ProfileChange, 'updatedAt' | 'goalDay'>,
    goalDate?: DateKey,
): AccountThunk<Promise<void>> {
    return (dispatch, getState) => {
        const state = getState();
        const updatedAt = dispatch(stampAfter(Math.max(0, ...Object.values(settingStamps(selectProfile(state))))));
        const date = goalDate ?? selectToday(state);
        const goalDay = settings.dailyGoalMin
            ? { date, minutes: minutesOn(selectTotals(state), toDay(date)) }
            : undefined;
        return dispatch(commit(changeMade({ ...settings, goalDay, updatedAt })));
    };
}

/** Sets starting values, which lose to any choice that the user makes on any device, earlier or later. */
export function suggestSettings(settings: Partial<ProfileSettings>): AccountThunk<Promise<void>> {
    return commit(changeMade({ ...settings, updatedAt: 0 }));
}

/** Needs a connection. */
export function completeOnboarding(answers: Omit<Onboarding, 'timeZone'>): AccountThunk<Promise<void>> {
    return async (dispatch, _getState, { call, timeZone }) => {
        const profile = await call(syncCalls.onboard({ ...answers, timeZone: timeZone() })).catch((error) => {
            // The user cannot fix a zone that the server has never heard of.
            if (!isRefusal(error, 422) || error.field !== 'timeZone') throw error;
            return call(syncCalls.onboard({ ...answers, timeZone: 'UTC' }));
        });
        await dispatch(commit(onboarded(profile)));
    };
}

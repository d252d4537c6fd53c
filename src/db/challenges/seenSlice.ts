import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ChallengeStatus } from '@/src/domain/challenges/progress';

import { signedOutKeepingUnsent } from '../sync/events';

/** The outcome that the user has seen on this device, for each challenge that ended lately. */
type SeenOutcomes = Readonly<Record<string, ChallengeStatus>>;

const slice = createSlice({
    name: 'seenOutcomes',
    initialState: {} as SeenOutcomes,
    reducers: { outcomesSeen: (_seen, { payload }: PayloadAction<SeenOutcomes>) => payload },
    extraReducers: (builder) => builder.addCase(signedOutKeepingUnsent, () => ({})),
});

export const seenOutcomesReducer = slice.reducer;
export const { outcomesSeen } = slice.actions;

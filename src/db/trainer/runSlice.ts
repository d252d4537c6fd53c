import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TrainerRun } from '@/src/domain/trainer/trainerRun';

/** By id: the run that is playing, as of its last checkpoint, and those whose question waits. */
const initialState: Record<string, TrainerRun> = {};

const slice = createSlice({
    name: 'trainerRun',
    initialState,
    reducers: {
        runKept(runs, { payload }: PayloadAction<TrainerRun>) {
            runs[payload.id] = payload;
        },
        runLogged(runs, { payload: id }: PayloadAction<string>) {
            if (runs[id]) runs[id].logged = true;
        },
        runDropped(runs, { payload: id }: PayloadAction<string>) {
            delete runs[id];
        },
    },
});

export const trainerRunReducer = slice.reducer;
export const { runKept, runLogged, runDropped } = slice.actions;

import { createReducer } from '@reduxjs/toolkit';

export const timerReducer = createReducer({}, () => undefined);

import { createReducer } from '@reduxjs/toolkit';

export const remindersReducer = createReducer({}, () => undefined);

import { createReducer } from '@reduxjs/toolkit';

export const trainerRunReducer = createReducer({}, () => undefined);

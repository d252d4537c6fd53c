import { createReducer } from '@reduxjs/toolkit';

export const serverCacheReducer = createReducer({}, () => undefined);

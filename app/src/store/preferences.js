import { createSlice } from '@reduxjs/toolkit';

/** Small choices that this device remembers, such as the theme. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system' },
  reducers: { preferencesChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { preferencesChanged } = preferencesSlice.actions;

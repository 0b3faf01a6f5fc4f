import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { preferencesSlice } from './preferences';
import { sessionSlice, signedOut } from './session';

const slices = combineSlices(sessionSlice, preferencesSlice);

export const store = configureStore({
  // Only the theme outlives a sign-out.
  reducer: (state, action) =>
    slices(signedOut.match(action) ? { preferences: { theme: state.preferences.theme } } : state, action),
});

export function addReducers(features) {
  for (const { reducers = {} } of Object.values(features)) {
    for (const [reducerPath, reducer] of Object.entries(reducers)) slices.inject({ reducerPath, reducer });
  }
}

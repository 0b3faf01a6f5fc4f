import { createSlice } from '@reduxjs/toolkit';

const initialState = { status: 'starting', isLocked: false, endedBy: null, accountId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }) => ({ ...initialState, status: 'signedIn', ...payload }),
    signedOut: (_, { payload }) => ({ ...initialState, status: 'signedOut', ...payload }),
    suspended: () => initialState,
    locked: state => ({ ...state, isLocked: state.status === 'signedIn' }),
    unlocked: state => ({ ...state, isLocked: false }),
    accountSelected: (state, { payload }) => ({ ...state, accountId: payload }),
  },
});

export const { signedIn, signedOut, suspended, locked, unlocked, accountSelected } = sessionSlice.actions;
export const selectAccountId = state => state.session.accountId;
export const selectIsSignedIn = state => state.session.status === 'signedIn';

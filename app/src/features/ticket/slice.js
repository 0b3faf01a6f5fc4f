import { createSlice } from '@reduxjs/toolkit';

export const ticketSlice = createSlice({
  name: 'ticket',
  // `kept` is what was last typed. `unconfirmed` is an order that was sent and whose answer never came.
  initialState: { kept: null, unconfirmed: null, placedCount: 0 },
  reducers: {
    ticketKept: (state, { payload }) => ({ ...state, kept: payload }),
    answerMissed: (state, { payload }) => ({ ...state, unconfirmed: payload }),
    orderWithdrawn: state => ({ ...state, unconfirmed: null }),
    orderPlaced: state => ({ kept: null, unconfirmed: null, placedCount: state.placedCount + 1 }),
  },
});

export const { ticketKept, answerMissed, orderWithdrawn, orderPlaced } = ticketSlice.actions;
export const selectUnconfirmed = state => state.ticket.unconfirmed;
export const selectPlacedCount = state => state.ticket.placedCount;
